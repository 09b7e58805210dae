import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Columns, FormTextField, Stack} from '../../../shared/components';
import type {CustomerForm} from '../hooks/useCustomerForm';

export function CustomerFormFields({form}: {form: CustomerForm}): ReactNode {
  const {t} = useTranslation();
  const {control, values, submitForm} = form;
  return (
    <Stack gap="lg">
      <FormTextField
        control={control}
        name="name"
        label={t('customers.fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={values.name === ''}
        onSubmitEditing={submitForm}
      />
      <Columns minColumnWidth={240}>
        <FormTextField
          control={control}
          name="contact"
          label={t('customers.fields.contact')}
          hint={t('customers.form.contactHint')}
          autoCorrect={false}
          isOptional
          onSubmitEditing={submitForm}
        />
        <FormTextField
          control={control}
          name="email"
          label={t('customers.fields.email')}
          hint={t('customers.form.emailHint')}
          inputType="email"
          isOptional
          onSubmitEditing={submitForm}
        />
      </Columns>
      <FormTextField
        control={control}
        name="billingAddress"
        label={t('customers.fields.billingAddress')}
        inputType="multiline"
        autoCorrect={false}
        isOptional
      />
    </Stack>
  );
}
