import {useTranslation} from 'react-i18next';
import {
  changePasswordRequestSchema,
  type ChangePasswordRequest,
} from '@frondlet/core/auth';
import {changePassword} from '../../../services/api/endpoints/account.api';
import {useApi} from '../../../shared/hooks/data';
import {useAppNavigation} from '../../../shared/hooks/useAppNavigation';
import {
  useFormSubmission,
  type FormSubmission,
} from '../../../shared/hooks/useFormSubmission';
import {useSchemaForm} from '../../../shared/hooks/useSchemaForm';
import {useToast} from '../../../shared/hooks/useToast';

export function useChangePassword(): FormSubmission<
  ChangePasswordRequest,
  ChangePasswordRequest
> {
  const {t} = useTranslation();
  const api = useApi();
  const showToast = useToast();
  const {goBack} = useAppNavigation();
  return useFormSubmission(
    useSchemaForm(changePasswordRequestSchema, {
      currentPassword: '',
      newPassword: '',
    }),
    async values => {
      await changePassword(api, values);
      showToast(t('account.change.success'));
      goBack();
    },
    {
      fieldErrors: {
        forbidden: {
          name: 'currentPassword',
          message: t('account.change.wrongPassword'),
        },
      },
    },
  );
}
