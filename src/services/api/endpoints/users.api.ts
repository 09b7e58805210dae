import type {User} from '@frondlet/core/documents';
import type {
  Invitation,
  InvitationRequest,
  UserChanges,
  UserListResponse,
} from '@frondlet/core/users';
import type {ApiClient} from '../api.types';

export function fetchUserList(api: ApiClient): Promise<UserListResponse> {
  return api.requestJson({path: '/users'});
}

export function updateUser(
  api: ApiClient,
  userId: string,
  body: UserChanges,
): Promise<User> {
  return api.requestJson({method: 'PATCH', path: `/users/${userId}`, body});
}

export function createInvitation(
  api: ApiClient,
  body: InvitationRequest,
): Promise<Invitation> {
  return api.requestJson({method: 'POST', path: '/users/invitations', body});
}

export function resendInvitation(
  api: ApiClient,
  invitationId: string,
): Promise<Invitation> {
  return api.requestJson({
    method: 'POST',
    path: `/users/invitations/${invitationId}/resend`,
  });
}

export function deleteInvitation(
  api: ApiClient,
  invitationId: string,
): Promise<void> {
  return api.requestJson({
    method: 'DELETE',
    path: `/users/invitations/${invitationId}`,
  });
}
