import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {APP_NAME} from '../../../config/app.config';
import {
  Banner,
  BrandedScreen,
  Button,
  FormTextField,
  Stack,
  SubmitButton,
} from '../../../shared/components';
import {ServerAddressField} from '../components/ServerAddressField';
import {UnsentWorkNotice} from '../components/UnsentWorkNotice';
import {useSignIn} from '../hooks/useSignIn';

export function SignInScreen(): ReactNode {
  const {t} = useTranslation();
  const submission = useSignIn();
  const {form, serverAddress, unsentWork, signOutText, submitForm} = submission;
  return (
    <BrandedScreen title={APP_NAME} subtitle={t('auth.subtitle')}>
      {signOutText ? <Banner tone="info" message={signOutText} /> : null}
      {unsentWork.map((work, index) => (
        <UnsentWorkNotice
          key={index}
          work={work}
          currentServerUrl={serverAddress.serverUrl}
        />
      ))}
      <ServerAddressField address={serverAddress} />
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        inputType="email"
        autoComplete="username"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth.password')}
        inputType="password"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <SubmitButton form={submission} label={t('auth.signIn')} isFullWidth />
      <Stack gap="xs">
        <Button
          variant="text"
          size="compact"
          label={t('auth.forgotPassword')}
          link={{name: 'ForgotPassword'}}
        />
        <Button
          variant="text"
          size="compact"
          label={t('auth.acceptInvitation')}
          link={{name: 'AcceptInvitation'}}
        />
      </Stack>
    </BrandedScreen>
  );
}
