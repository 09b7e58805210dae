import {Piscina} from 'piscina';
import {ApiError} from '../http/ApiError';

const MAX_THREAD_COUNT = 2;
const MAX_QUEUE_LENGTH = 100;
const IDLE_TIMEOUT_MS = 5 * 60_000;

// One pool per process, since it bounds the process's CPU use. Idle threads do not keep it alive.
const workerPool = new Piscina({
  filename: require.resolve('./pdfWorker'),
  execArgv: [],
  minThreads: 0,
  maxThreads: MAX_THREAD_COUNT,
  idleTimeout: IDLE_TIMEOUT_MS,
  recordTiming: false,
});

/**
 * Calls the default export of the *.pdf.ts module at `templatePath` with `data`.
 * Layout is synchronous and can take seconds, so it runs in a worker thread.
 */
export async function renderPdf<Data>(
  templatePath: string,
  data: Data,
): Promise<Buffer> {
  if (workerPool.queueSize >= MAX_QUEUE_LENGTH) {
    throw new ApiError(
      'service_unavailable',
      `the PDF queue has reached its limit of ${MAX_QUEUE_LENGTH} documents`,
    );
  }
  const bytes: Uint8Array = await workerPool.run({templatePath, data});
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
