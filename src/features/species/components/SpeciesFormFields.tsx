import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Columns, FormTextField, Stack} from '../../../shared/components';
import {useSession} from '../../../shared/hooks/data';
import type {SpeciesForm} from '../hooks/useSpeciesForm';

export function SpeciesFormFields({form}: {form: SpeciesForm}): ReactNode {
  const {t} = useTranslation();
  const {organisation} = useSession();
  const {control, values, submitForm} = form;
  return (
    <Stack gap="lg">
      <Columns minColumnWidth={240}>
        <FormTextField
          control={control}
          name="commonName"
          label={t('species.fields.commonName')}
          autoFocus={values.commonName === ''}
          onSubmitEditing={submitForm}
        />
        <FormTextField
          control={control}
          name="botanicalName"
          label={t('species.fields.botanicalName')}
          autoCorrect={false}
          isOptional
          onSubmitEditing={submitForm}
        />
      </Columns>
      <FormTextField
        control={control}
        name="careNotes"
        label={t('species.fields.careNotes')}
        hint={t('species.form.careNotesHint')}
        inputType="multiline"
        isOptional
      />
      <Columns minColumnWidth={240}>
        <FormTextField
          control={control}
          name="defaultDailyRate"
          label={t('species.fields.defaultDailyRate')}
          hint={t('species.form.defaultDailyRateHint')}
          inputType="decimal"
          suffix={organisation.currency}
          isOptional
          onSubmitEditing={submitForm}
        />
        <FormTextField
          control={control}
          name="careIntervalDays"
          label={t('species.fields.careIntervalDays')}
          hint={t('species.form.careIntervalHint', {
            count: organisation.careIntervalDays,
          })}
          inputType="integer"
          suffix={t('species.form.days')}
          isOptional
          onSubmitEditing={submitForm}
        />
      </Columns>
    </Stack>
  );
}
