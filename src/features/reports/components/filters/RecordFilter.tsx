import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  OptionPicker,
  type OptionPickerProps,
} from '../../../../shared/components';
import {useCollection, useDocument} from '../../../../shared/hooks/data';
import {sortByName} from '../../../../shared/utils/textIndex.utils';
import {useTableParams} from '../../hooks/useTableParams';
import {
  getRecordName,
  type NamedCollection,
  type NamedRecord,
} from '../../utils/recordName.utils';
import {FilterMenu} from './FilterMenu';

const RECORD_FILTERS = {
  plantId: {collection: 'plants', column: 'plantCode'},
  speciesId: {collection: 'species', column: 'speciesName'},
  customerId: {collection: 'customers', column: 'customerName'},
  lenderUserId: {collection: 'users', column: 'lenderName'},
  userId: {collection: 'users', column: 'userName'},
} as const;

interface RecordFilterProps {
  name: keyof typeof RECORD_FILTERS;
  label?: string;
}

function RecordOptions({
  collection,
  ...pickerProps
}: {collection: NamedCollection} & Omit<
  OptionPickerProps,
  'options'
>): ReactNode {
  const {t} = useTranslation();
  const records = useCollection(collection);
  const options = useMemo(
    () => [
      {value: '', label: t('common.all')},
      ...sortByName<NamedRecord>(records, getRecordName).map(record => ({
        value: record.id,
        label: getRecordName(record),
        description: 'commonName' in record ? record.botanicalName : undefined,
      })),
    ],
    [records, t],
  );
  return <OptionPicker options={options} {...pickerProps} />;
}

export function RecordFilter({name, label}: RecordFilterProps): ReactNode {
  const {t} = useTranslation();
  const [{[name]: docId}] = useTableParams();
  const {collection, column} = RECORD_FILTERS[name];
  const record = useDocument(collection, docId);
  const recordName = record
    ? getRecordName(record)
    : t('reports.filters.unknown');
  return (
    <FilterMenu
      label={label ?? t(`reports.columns.${column}`)}
      valueText={docId ? recordName : undefined}
      width={340}
      height={420}
      renderContent={(_closeMenu, applyParams) => (
        <RecordOptions
          collection={collection}
          value={docId ?? ''}
          onSelect={value => applyParams({[name]: value || undefined})}
        />
      )}
    />
  );
}
