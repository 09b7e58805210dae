import {Piscina} from 'piscina';
import {ApiError} from '../http/ApiError';
import {createFileError} from '../spreadsheets/fileErrors';
import type {ImportFile, ParsedFile, ParseOutcome} from './importFile.worker';

const MAX_THREAD_COUNT = 2;
const MAX_QUEUE_LENGTH = 10;
const MAX_HEAP_SIZE_MB = 1_536;
const IDLE_TIMEOUT_MS = 60_000;
const PARSE_TIMEOUT_MS = 90_000;

/** Reads and validates files in worker threads, since a large one takes seconds of CPU time. */
export class ImportFileParser {
  private readonly workerPool = new Piscina<ImportFile, ParseOutcome>({
    filename: require.resolve('./importFile.worker'),
    // A thread does not inherit a TypeScript loader that its process registered in code.
    execArgv: ['--require', require.resolve('tsx/cjs')],
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: {maxOldGenerationSizeMb: MAX_HEAP_SIZE_MB},
    recordTiming: false,
  });

  async parseFile(file: ImportFile): Promise<ParsedFile> {
    if (this.workerPool.queueSize >= MAX_QUEUE_LENGTH) {
      throw new ApiError(
        'service_unavailable',
        `the import queue has reached its limit of ${MAX_QUEUE_LENGTH} files`,
      );
    }
    const signal = AbortSignal.timeout(PARSE_TIMEOUT_MS);
    const outcome = await this.workerPool.run(file, {signal}).catch(error => {
      throw signal.aborted || error.code === 'ERR_WORKER_OUT_OF_MEMORY'
        ? createFileError('too_complex')
        : error;
    });
    if ('error' in outcome) {
      const {code, message, details} = outcome.error;
      throw new ApiError(code, message, details);
    }
    return outcome;
  }

  close(): Promise<void> {
    return this.workerPool.destroy();
  }
}
