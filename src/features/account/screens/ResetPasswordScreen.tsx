import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BrandedScreen,
  Button,
  FormTextField,
  Stack,
  SubmitButton,
} from '../../../shared/components';
import {useAppNavigation} from '../../../shared/hooks/useAppNavigation';
import {NewPasswordField} from '../components/NewPasswordField';
import {SignedOutGuard} from '../components/SignedOutGuard';
import {SignInButton} from '../components/SignInButton';
import {useResetPassword} from '../hooks/useResetPassword';

function ResetPasswordForm(): ReactNode {
  const {t} = useTranslation();
  const {replaceWith} = useAppNavigation();
  const submission = useResetPassword();
  const {form, submitForm} = submission;
  return (
    <BrandedScreen
      title={t('account.reset.title')}
      subtitle={t('account.reset.subtitle')}>
      <FormTextField
        control={form.control}
        name="resetCode"
        label={t('account.reset.code')}
        hint={t('account.codeHint')}
        inputType="code"
        autoCapitalize="characters"
        autoComplete="one-time-code"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        onSubmit={submitForm}
      />
      <SubmitButton
        form={submission}
        label={t('account.reset.submit')}
        isFullWidth
      />
      <Stack gap="xs">
        <Button
          variant="text"
          label={t('account.reset.requestCode')}
          onPress={() => replaceWith({name: 'ForgotPassword'})}
        />
        <SignInButton />
      </Stack>
    </BrandedScreen>
  );
}

export function ResetPasswordScreen(): ReactNode {
  return (
    <SignedOutGuard>
      <ResetPasswordForm />
    </SignedOutGuard>
  );
}
