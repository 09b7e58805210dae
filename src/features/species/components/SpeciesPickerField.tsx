import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PickerField, type InlineFormProps} from '../../../shared/components';
import {InlineRecordForm} from '../../../shared/components/forms/RecordForm';
import type {RecordPickerFieldProps} from '../../../shared/components/forms/recordPicker.types';
import {useSpeciesForm} from '../hooks/useSpeciesForm';
import {useSpeciesOptions} from '../hooks/useSpeciesOptions';
import {SpeciesFormFields} from './SpeciesFormFields';

function InlineSpeciesForm({
  searchText,
  onCreated,
  ...frameProps
}: InlineFormProps): ReactNode {
  const form = useSpeciesForm({
    inlineValues: {commonName: searchText},
    onSaved: onCreated,
  });
  return (
    <InlineRecordForm form={form} {...frameProps}>
      <SpeciesFormFields form={form} />
    </InlineRecordForm>
  );
}

export function SpeciesPickerField({
  isClearable,

  ...pickerProps
}: RecordPickerFieldProps): ReactNode {
  const {t} = useTranslation();
  const options = useSpeciesOptions();
  return (
    <PickerField
      label={t('species.picker.label')}
      options={options}
      isClearable={isClearable}
      inlineCreation={
        isClearable
          ? undefined
          : {
              getLabel: name =>
                name ? t('species.picker.addNamed', {name}) : t('species.add'),
              renderForm: formProps => <InlineSpeciesForm {...formProps} />,
            }
      }
      {...pickerProps}
    />
  );
}
