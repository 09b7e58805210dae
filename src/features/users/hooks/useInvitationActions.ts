import {useTranslation} from 'react-i18next';
import type {Invitation} from '@frondlet/core/users';
import {
  deleteInvitation,
  resendInvitation,
} from '../../../services/api/endpoints/users.api';
import type {ButtonProps} from '../../../shared/components';
import {useApi} from '../../../shared/hooks/data';
import {useConfirmedRequest} from '../../../shared/hooks/useConfirmedRequest';
import {useUserListRefresh} from './useUserList';

export function useInvitationActions({id, email}: Invitation): ButtonProps[] {
  const {t} = useTranslation();
  const api = useApi();
  const refreshUserList = useUserListRefresh();
  const resendRequest = useConfirmedRequest({
    sendRequest: () => resendInvitation(api, id).finally(refreshUserList),
    successText: t('users.invite.success', {email}),
  });
  const revokeRequest = useConfirmedRequest({
    confirmation: {
      title: t('users.revoke.title'),
      message: t('users.revoke.message', {email}),
      confirmLabel: t('users.revoke.label'),
      icon: 'email-remove-outline',
      isDestructive: true,
    },
    sendRequest: () => deleteInvitation(api, id).finally(refreshUserList),
    successText: t('users.revoke.success'),
  });
  return [
    {...resendRequest, label: t('users.resend'), variant: 'secondary'},
    {
      ...revokeRequest,
      label: t('users.revoke.label'),
      variant: 'dangerOutline',
    },
  ];
}
