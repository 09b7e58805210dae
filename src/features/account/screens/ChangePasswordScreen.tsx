import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Card,
  FormTextField,
  Screen,
  SubmitButton,
} from '../../../shared/components';
import {useSession} from '../../../shared/hooks/data';
import {NewPasswordField} from '../components/NewPasswordField';
import {useChangePassword} from '../hooks/useChangePassword';

export function ChangePasswordScreen(): ReactNode {
  const {t} = useTranslation();
  const {user} = useSession();
  const submission = useChangePassword();
  const {form, submitForm} = submission;
  const title = t('navigation.items.ChangePassword.label');
  return (
    <Screen
      title={title}
      subtitle={user.email}
      width="form"
      footer={<SubmitButton form={submission} label={title} />}>
      <Card>
        <FormTextField
          control={form.control}
          name="currentPassword"
          label={t('account.change.currentPassword')}
          inputType="password"
          autoComplete="current-password"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <NewPasswordField
          control={form.control}
          name="newPassword"
          onSubmit={submitForm}
        />
      </Card>
      <Banner tone="neutral" message={t('account.change.notice')} />
    </Screen>
  );
}
