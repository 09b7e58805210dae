import type {ErrorCode} from '@frondlet/core/errors';

export type ApiErrorCode = ErrorCode | 'network' | 'timeout' | 'insecure_url';

const CONTENT_ERROR_CODES: readonly ApiErrorCode[] = [
  'invalid_request',
  'invalid_file',
  'limit_exceeded',
  'forbidden',
  'conflict',
];

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** Absent when no response arrived. */
  readonly status?: number;
  readonly details?: Record<string, unknown>;

  constructor(
    code: ApiErrorCode,
    message: string,
    status?: number,
    details?: Record<string, unknown>,
  ) {
    super(message);
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}

export function isUnauthorizedError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status === 401;
}

/** True when the server refuses the request's content, so that other requests can still succeed. */
export function isContentError(error: unknown): error is ApiError {
  return CONTENT_ERROR_CODES.includes(getErrorCode(error));
}
