import {useTranslation} from 'react-i18next';
import {
  resetPasswordRequestSchema,
  type ResetPasswordRequest,
} from '@frondlet/core/auth';
import {resetPassword} from '../../../services/api/endpoints/account.api';
import {useApi} from '../../../shared/hooks/data';
import {
  useAppNavigation,
  useRouteParams,
} from '../../../shared/hooks/useAppNavigation';
import {
  useFormSubmission,
  type FormSubmission,
} from '../../../shared/hooks/useFormSubmission';
import {useSchemaForm} from '../../../shared/hooks/useSchemaForm';
import {useToast} from '../../../shared/hooks/useToast';

export function useResetPassword(): FormSubmission<
  ResetPasswordRequest,
  ResetPasswordRequest
> {
  const {t} = useTranslation();
  const api = useApi();
  const showToast = useToast();
  const {returnTo} = useAppNavigation();
  const [{resetCode = ''}] = useRouteParams<'ResetPassword'>();
  return useFormSubmission(
    useSchemaForm(resetPasswordRequestSchema, {resetCode, password: ''}),
    async values => {
      await resetPassword(api, values);
      showToast(t('account.reset.success'));
      returnTo({name: 'SignIn'});
    },
    {
      fieldErrors: {
        invalid_token: {
          name: 'resetCode',
          message: t('account.reset.invalidCode'),
        },
      },
    },
  );
}
