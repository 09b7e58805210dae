/** A problem that the operator can correct. Commands print its message without a stack trace. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
