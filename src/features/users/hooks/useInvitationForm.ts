import {useTranslation} from 'react-i18next';
import {
  invitationRequestSchema,
  type InvitationRequest,
} from '@frondlet/core/users';
import {createInvitation} from '../../../services/api/endpoints/users.api';
import {useApi} from '../../../shared/hooks/data';
import {
  useFormSubmission,
  type FormSubmission,
} from '../../../shared/hooks/useFormSubmission';
import {useSchemaForm} from '../../../shared/hooks/useSchemaForm';
import {useToast} from '../../../shared/hooks/useToast';
import {useUserListRefresh} from './useUserList';

const DEFAULT_VALUES: InvitationRequest = {email: '', role: 'staff'};

export function useInvitationForm(
  onInvited: () => void,
): FormSubmission<InvitationRequest, InvitationRequest> {
  const {t} = useTranslation();
  const api = useApi();
  const showToast = useToast();
  const refreshUserList = useUserListRefresh();
  return useFormSubmission(
    useSchemaForm(invitationRequestSchema, DEFAULT_VALUES),
    async values => {
      await createInvitation(api, values);
      await refreshUserList();
      showToast(t('users.invite.success', {email: values.email}));
      onInvited();
    },
    {
      fieldErrors: {
        conflict: {name: 'email', message: t('users.invite.emailInUse')},
      },
    },
  );
}
