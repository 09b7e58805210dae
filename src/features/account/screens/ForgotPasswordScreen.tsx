import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {RESET_CODE_LIFETIME_MINUTES} from '@frondlet/core/auth';
import {
  BrandedScreen,
  Button,
  FormTextField,
  Stack,
  SubmitButton,
} from '../../../shared/components';
import {useAppNavigation} from '../../../shared/hooks/useAppNavigation';
import {ServerAddressField} from '../../auth/components/ServerAddressField';
import {SignInButton} from '../components/SignInButton';
import {useForgotPassword} from '../hooks/useForgotPassword';

export function ForgotPasswordScreen(): ReactNode {
  const {t} = useTranslation();
  const {replaceWith} = useAppNavigation();
  const submission = useForgotPassword();
  const {form, serverAddress, submittedEmail, editEmail, submitForm} =
    submission;
  if (submittedEmail) {
    return (
      <BrandedScreen
        title={t('account.forgot.sentTitle')}
        subtitle={t('account.forgot.sentMessage', {
          email: submittedEmail,
          minutes: RESET_CODE_LIFETIME_MINUTES,
        })}>
        <Button
          label={t('account.forgot.enterCode')}
          onPress={() => replaceWith({name: 'ResetPassword'})}
        />
        <Stack gap="xs">
          <Button
            variant="text"
            label={t('account.forgot.retry')}
            onPress={editEmail}
          />
          <SignInButton />
        </Stack>
      </BrandedScreen>
    );
  }
  return (
    <BrandedScreen
      title={t('account.forgot.title')}
      subtitle={t('account.forgot.subtitle')}>
      <ServerAddressField address={serverAddress} />
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        inputType="email"
        autoComplete="username"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <SubmitButton
        form={submission}
        label={t('account.forgot.submit')}
        isFullWidth
      />
      <SignInButton />
    </BrandedScreen>
  );
}
