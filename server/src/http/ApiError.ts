import type {ErrorCode, ErrorReason} from '@frondlet/core/errors';

/** An expected failure. The response status follows from `code`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: Record<string, unknown>,
  ) {
    super(message);
  }
}

export function createNotFoundError(entityName: string, id: string): ApiError {
  return new ApiError('not_found', `${entityName} id=${id} does not exist`);
}

export function createConflictError(
  reason: ErrorReason,
  message: string,
): ApiError {
  return new ApiError('conflict', message, {reason});
}
