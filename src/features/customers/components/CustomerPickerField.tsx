import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PickerField, type InlineFormProps} from '../../../shared/components';
import {InlineRecordForm} from '../../../shared/components/forms/RecordForm';
import type {RecordPickerFieldProps} from '../../../shared/components/forms/recordPicker.types';
import {useCollection} from '../../../shared/hooks/data';
import {sortByName} from '../../../shared/utils/textIndex.utils';
import {useCustomerForm} from '../hooks/useCustomerForm';
import {formatAddressLine, getCustomerName} from '../utils/customer.utils';
import {CustomerFormFields} from './CustomerFormFields';

function InlineCustomerForm({
  searchText,
  onCreated,
  ...frameProps
}: InlineFormProps): ReactNode {
  const form = useCustomerForm({
    inlineValues: {name: searchText},
    onSaved: onCreated,
  });
  return (
    <InlineRecordForm form={form} {...frameProps}>
      <CustomerFormFields form={form} />
    </InlineRecordForm>
  );
}

export function CustomerPickerField({
  value,
  isClearable,

  ...pickerProps
}: RecordPickerFieldProps): ReactNode {
  const {t} = useTranslation();
  const customers = useCollection('customers');
  const options = useMemo(
    () =>
      sortByName(customers, getCustomerName)
        .filter(({id, erasedAt}) => !erasedAt || id === value)
        .map(customer => ({
          value: customer.id,
          label: customer.name,
          description: formatAddressLine(customer) ?? customer.contact,
        })),
    [customers, value],
  );
  return (
    <PickerField
      label={t('customers.picker.label')}
      options={options}
      value={value}
      isClearable={isClearable}
      inlineCreation={
        isClearable
          ? undefined
          : {
              getLabel: name =>
                name
                  ? t('customers.picker.addNamed', {name})
                  : t('customers.add'),
              renderForm: formProps => <InlineCustomerForm {...formProps} />,
            }
      }
      {...pickerProps}
    />
  );
}
