import type {
  AcceptInvitationRequest,
  ChangePasswordRequest,
  InvitationSummary,
  ResetCodeRequest,
  ResetPasswordRequest,
  SessionResponse,
} from '@frondlet/core/auth';
import type {ApiClient} from '../api.types';
import {postWithoutToken} from './auth.api';

export function inspectInvitation(
  api: ApiClient,
  invitationCode: string,
): Promise<InvitationSummary> {
  return postWithoutToken(api, '/auth/inspect-invitation', {invitationCode});
}

export function acceptInvitation(
  api: ApiClient,
  body: AcceptInvitationRequest,
): Promise<SessionResponse> {
  return postWithoutToken(api, '/auth/accept-invitation', body);
}

export function requestResetCode(
  api: ApiClient,
  body: ResetCodeRequest,
): Promise<void> {
  return postWithoutToken(api, '/auth/request-password-reset', body);
}

export function resetPassword(
  api: ApiClient,
  body: ResetPasswordRequest,
): Promise<void> {
  return postWithoutToken(api, '/auth/reset-password', body);
}

export function changePassword(
  api: ApiClient,
  body: ChangePasswordRequest,
): Promise<void> {
  return api.requestJson({method: 'POST', path: '/auth/change-password', body});
}
