import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DateRangeFilter} from './DateRangeFilter';
import {RecordFilter} from './RecordFilter';

export function EntryFilters({children}: {children: ReactNode}): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      {children}
      <RecordFilter name="speciesId" />
      <RecordFilter name="customerId" />
      <RecordFilter name="userId" />
      <DateRangeFilter label={t('reports.columns.capturedAt')} />
    </>
  );
}
