import {skipToken, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {
  acceptInvitationRequestSchema,
  type AcceptInvitationRequest,
  type InvitationSummary,
} from '@frondlet/core/auth';
import {
  acceptInvitation,
  inspectInvitation,
} from '../../../services/api/endpoints/account.api';
import {getErrorCode, useAppServices} from '../../../shared/hooks/data';
import {
  useAppNavigation,
  useRouteParams,
} from '../../../shared/hooks/useAppNavigation';
import {
  useFormSubmission,
  type FormSubmission,
} from '../../../shared/hooks/useFormSubmission';
import {useSchemaForm} from '../../../shared/hooks/useSchemaForm';
import {
  useServerAddress,
  type ServerAddress,
} from '../../auth/hooks/useServerAddress';

type AcceptanceValues = Omit<AcceptInvitationRequest, 'useCookie'>;

interface InvitationAcceptance extends FormSubmission<
  AcceptanceValues,
  AcceptInvitationRequest
> {
  serverAddress: ServerAddress;
  /** The invitation of the link that opened the screen. */
  invitation?: InvitationSummary;
  isLinkInvalid: boolean;
  hasCodeField: boolean;
}

export function useAcceptInvitation(): InvitationAcceptance {
  const {t} = useTranslation();
  const {api, device, session} = useAppServices();
  const {returnTo} = useAppNavigation();
  const [{invitationCode = ''}] = useRouteParams<'AcceptInvitation'>();
  const serverAddress = useServerAddress();
  const linkQuery = useQuery({
    queryKey: ['invitation', invitationCode],
    queryFn: invitationCode
      ? () => inspectInvitation(api, invitationCode)
      : skipToken,
    gcTime: 0,
  });
  const form = useSchemaForm(acceptInvitationRequestSchema, {
    invitationCode,
    displayName: '',
    password: '',
  });
  const submission = useFormSubmission(
    form,
    async values => {
      const response = await acceptInvitation(api, {
        ...values,
        useCookie: device.usesRefreshCookie,
      });
      // This route also exists in a session, so starting one would not close it.
      returnTo({name: 'SignIn'});
      await session.startSession(response);
    },
    {
      prepareRequest: serverAddress.saveAddress,
      fieldErrors: {
        invalid_token: {
          name: 'invitationCode',
          message: t('account.invitation.invalidCode'),
        },
        conflict: {
          name: 'invitationCode',
          message: t('account.invitation.emailInUse'),
        },
      },
    },
  );
  const {errors, dirtyFields} = form.formState;
  return {
    ...submission,
    serverAddress,
    invitation: linkQuery.data,
    isLinkInvalid: getErrorCode(linkQuery.error) === 'invalid_token',
    hasCodeField: Boolean(
      !invitationCode || errors.invitationCode || dirtyFields.invitationCode,
    ),
  };
}
