import {setTimeout} from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/** Polls `readValue` and returns its first truthy result. */
export async function waitUntil<Value>(
  readValue: () => Value | Promise<Value>,
  description: string,
  timeoutMs = 30_000,
): Promise<NonNullable<Value>> {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await readValue();
    if (value) {
      return value;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`timeoutMs=${timeoutMs} elapsed waiting for ${description}`);
}
