import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Columns,
  FormDateField,
  FormTextField,
  Stack,
} from '../../../shared/components';
import {PhotoField} from '../../photos/components/PhotoField';
import {SpeciesPickerField} from '../../species/components/SpeciesPickerField';
import type {PlantForm} from '../hooks/usePlantForm';

export function PlantFormFields({form}: {form: PlantForm}): ReactNode {
  const {t} = useTranslation();
  const {control, values, submitForm} = form;
  const speciesInput = useController({control, name: 'speciesId'});
  const photosInput = useController({control, name: 'photoIds'});
  return (
    <Stack gap="lg">
      <Columns minColumnWidth={240}>
        <FormTextField
          control={control}
          name="code"
          label={t('plants.fields.code')}
          placeholder={t('plants.form.codePlaceholder')}
          inputType="code"
          autoCapitalize="characters"
          autoFocus={values.code === ''}
          onSubmitEditing={values.speciesId ? submitForm : undefined}
        />
        <SpeciesPickerField
          value={values.speciesId || undefined}
          onChange={speciesInput.field.onChange}
          error={speciesInput.fieldState.error?.message}
        />
      </Columns>
      <Columns minColumnWidth={240}>
        <FormTextField
          control={control}
          name="potDescription"
          label={t('plants.fields.potDescription')}
          placeholder={t('plants.form.potPlaceholder')}
          isOptional
          onSubmitEditing={submitForm}
        />
        <FormDateField
          control={control}
          name="purchaseDate"
          label={t('plants.fields.purchaseDate')}
          isOptional
        />
      </Columns>
      <FormTextField
        control={control}
        name="notes"
        label={t('plants.fields.notes')}
        inputType="multiline"
        isOptional
      />
      <PhotoField
        photoIds={values.photoIds}
        onChange={photosInput.field.onChange}
        onBusyChange={form.setIsStoringPhotos}
        isOptional
      />
    </Stack>
  );
}
