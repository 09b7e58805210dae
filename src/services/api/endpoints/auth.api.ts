import type {LoginRequest, SessionResponse} from '@frondlet/core/auth';
import type {ApiClient} from '../api.types';

export function postWithoutToken<Result = void>(
  api: ApiClient,
  path: string,
  body: object,
): Promise<Result> {
  return api.requestJson({method: 'POST', path, body, isPublic: true});
}

export function requestLogin(
  api: ApiClient,
  request: LoginRequest,
): Promise<SessionResponse> {
  return postWithoutToken(api, '/auth/login', request);
}

/** Without `refreshToken`, the server reads the cookie. */
export function requestRefresh(
  api: ApiClient,
  refreshToken?: string,
): Promise<SessionResponse> {
  return postWithoutToken(api, '/auth/refresh', {refreshToken});
}

export function requestLogout(
  api: ApiClient,
  refreshToken?: string,
): Promise<void> {
  return postWithoutToken(api, '/auth/logout', {refreshToken});
}
