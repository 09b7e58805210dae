import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {INVITATION_LIFETIME_DAYS} from '@frondlet/core/auth';
import {ROLES} from '@frondlet/core/documents';
import {
  ButtonBar,
  ChoiceField,
  ErrorBanner,
  FormTextField,
  Sheet,
} from '../../../shared/components';
import {useInvitationForm} from '../hooks/useInvitationForm';

interface InvitationSheetProps {
  onClose: () => void;
}

export function InvitationSheet({onClose}: InvitationSheetProps): ReactNode {
  const {t} = useTranslation();
  const {form, errorText, isSubmitting, submitForm} =
    useInvitationForm(onClose);
  const role = form.watch('role');
  return (
    <Sheet
      isOpen
      title={t('users.invite.title')}
      onClose={onClose}
      footer={
        <ButtonBar
          buttons={[
            {label: t('common.cancel'), onPress: onClose},
            {
              label: t('users.invite.submit'),
              isLoading: isSubmitting,
              onPress: submitForm,
            },
          ]}
        />
      }>
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        hint={t('users.invite.hint', {days: INVITATION_LIFETIME_DAYS})}
        inputType="email"
        autoComplete="off"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <ChoiceField
        label={t('users.invite.role')}
        hint={t(`users.roleHints.${role}`)}
        options={ROLES.map(value => ({
          value,
          label: t(`domain.role.${value}`),
        }))}
        value={role}
        onSelect={value => form.setValue('role', value)}
      />
      <ErrorBanner message={errorText} />
    </Sheet>
  );
}
