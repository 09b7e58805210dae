export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_credentials: 401,
  invalid_token: 401,
  user_inactive: 401,
  plan_inactive: 403,
  forbidden: 403,
  not_found: 404,
  history_diverged: 409,
  last_admin: 409,
  /** The stored state forbids the request; `details.reason` names the rule. */
  conflict: 409,
  limit_exceeded: 413,
  invalid_file: 422,
  missing_column: 422,
  ambiguous_date_order: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** `details.reason` of the account, media and erasure routes. */
export type ErrorReason =
  | 'email_in_use'
  | 'wrong_password'
  | 'erased'
  | 'active_rentals'
  | 'request_resolved';
