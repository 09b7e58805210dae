import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BrandedScreen,
  FormTextField,
  SubmitButton,
} from '../../../shared/components';
import {ServerAddressField} from '../../auth/components/ServerAddressField';
import {NewPasswordField} from '../components/NewPasswordField';
import {SignedOutGuard} from '../components/SignedOutGuard';
import {SignInButton} from '../components/SignInButton';
import {useAcceptInvitation} from '../hooks/useAcceptInvitation';

function AcceptInvitationForm(): ReactNode {
  const {t} = useTranslation();
  const submission = useAcceptInvitation();
  const {
    form,
    serverAddress,
    invitation,
    isLinkInvalid,
    hasCodeField,
    submitForm,
  } = submission;
  if (isLinkInvalid) {
    return (
      <BrandedScreen
        title={t('account.invitation.invalidLinkTitle')}
        subtitle={t('account.invitation.invalidLinkMessage')}>
        <SignInButton variant="primary" />
      </BrandedScreen>
    );
  }
  return (
    <BrandedScreen
      title={
        invitation
          ? t('account.invitation.namedTitle', {
              name: invitation.organisationName,
            })
          : t('account.invitation.title')
      }
      subtitle={
        invitation
          ? t('account.invitation.namedSubtitle', {email: invitation.email})
          : t('account.invitation.subtitle')
      }>
      <ServerAddressField address={serverAddress} />
      {hasCodeField && (
        <FormTextField
          control={form.control}
          name="invitationCode"
          label={t('account.invitation.code')}
          hint={t('account.codeHint')}
          inputType="code"
          autoCapitalize="characters"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('displayName')}
        />
      )}
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('account.invitation.displayName')}
        autoComplete="name"
        autoCapitalize="words"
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
        label={t('account.invitation.submit')}
        isFullWidth
      />
      <SignInButton />
    </BrandedScreen>
  );
}

export function AcceptInvitationScreen(): ReactNode {
  return (
    <SignedOutGuard>
      <AcceptInvitationForm />
    </SignedOutGuard>
  );
}
