import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {MIN_PASSWORD_LENGTH} from '@frondlet/core/auth';
import {FormTextField, type FormBinding} from '../../../shared/components';

interface NewPasswordFieldProps<
  Values extends FieldValues,
  Output,
> extends FormBinding<Values, Output> {
  onSubmit: () => unknown;
}

export function NewPasswordField<Values extends FieldValues, Output>({
  onSubmit,
  ...binding
}: NewPasswordFieldProps<Values, Output>): ReactElement {
  const {t} = useTranslation();
  return (
    <FormTextField
      {...binding}
      label={t('account.newPassword')}
      hint={t('account.passwordHint', {limit: MIN_PASSWORD_LENGTH})}
      inputType="password"
      autoComplete="new-password"
      returnKeyType="go"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
