import {type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Columns, DateField, SortField} from '../../../shared/components';
import {CustomerPickerField} from '../../customers/components/CustomerPickerField';
import {SpeciesPickerField} from '../../species/components/SpeciesPickerField';
import {UserPickerField} from '../../users/components/UserPickerField';
import type {RentalList} from '../hooks/useRentalList';
import {RENTAL_SORT_KEYS} from '../utils/rentalSort.utils';

const DATE_FILTER_NAMES = [
  'fromDate',
  'toDate',
  'returnFromDate',
  'returnToDate',
] as const;

export function RentalFilterFields({list}: {list: RentalList}): ReactNode {
  const {t} = useTranslation();
  const {filters, changeFilters} = list;
  const pickerProps = {isClearable: true, placeholder: t('common.all')};

  return (
    <>
      <SortField
        options={RENTAL_SORT_KEYS.map(key => ({
          value: key,
          label: t(`rentals.list.sort.${key}`),
        }))}
        value={list.sort}
        onChange={list.changeSort}
      />
      <UserPickerField
        {...pickerProps}
        label={t('rentals.list.sort.lenderName')}

        value={filters.lenderUserId}
        onChange={lenderUserId => changeFilters({lenderUserId})}
      />
      <CustomerPickerField
        {...pickerProps}
        value={filters.customerId}
        onChange={customerId => changeFilters({customerId})}
      />
      <SpeciesPickerField
        {...pickerProps}
        value={filters.speciesId}
        onChange={speciesId => changeFilters({speciesId})}
      />
      <Columns minColumnWidth={200}>
        {DATE_FILTER_NAMES.map(name => (
          <DateField
            key={name}
            label={t(`rentals.list.${name}`)}
            isClearable
            value={filters[name]}
            onChange={date => changeFilters({[name]: date})}
          />
        ))}
      </Columns>
    </>
  );
}
