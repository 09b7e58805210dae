import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Columns, DateField, SortField} from '../../../shared/components';
import {SpeciesPickerField} from '../../species/components/SpeciesPickerField';
import {UserPickerField} from '../../users/components/UserPickerField';
import type {CareEntryListState} from '../hooks/useCareEntryList';
import {CARE_SORT_KEYS} from '../utils/careEntryQuery.utils';

export function CareEntryFilters({
  list: {filter, changeFilter, sort, changeSort},
}: {
  list: CareEntryListState;
}): ReactNode {
  const {t} = useTranslation();

  return (
    <>
      <SortField
        options={CARE_SORT_KEYS.map(key => ({
          value: key,
          label: t(`care.entries.sort.${key}`),
        }))}
        value={sort}
        onChange={changeSort}
      />
      <SpeciesPickerField
        isClearable
        placeholder={t('common.all')}
        value={filter.speciesId}
        onChange={speciesId => changeFilter({speciesId})}
      />
      <UserPickerField
        isClearable
        label={t('care.entry.author')}
        placeholder={t('common.all')}

        value={filter.userId}
        onChange={userId => changeFilter({userId})}
      />
      <Columns minColumnWidth={180} gap="md">
        <DateField
          isClearable
          label={t('care.entries.fromDate')}
          value={filter.fromDate}
          maximumDate={filter.toDate}
          onChange={fromDate => changeFilter({fromDate})}
        />
        <DateField
          isClearable
          label={t('care.entries.toDate')}
          value={filter.toDate}
          minimumDate={filter.fromDate}
          onChange={toDate => changeFilter({toDate})}
        />
      </Columns>
    </>
  );
}
