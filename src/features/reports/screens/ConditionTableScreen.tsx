import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsDesktop} from '../../../shared/hooks/useIsDesktop';
import {CareViewLinks} from '../components/CareViewLinks';
import {EntryFilters} from '../components/filters/EntryFilters';
import {RatingFilters} from '../components/filters/RatingFilters';
import {ReportScreen} from '../components/ReportScreen';
import {useReport} from '../hooks/useReport';
import type {ColumnLayout} from '../hooks/useReportColumns';

const COLUMNS: ColumnLayout<'conditionEntries'>[] = [
  {key: 'plantCode', width: 76},
  {key: 'speciesName', width: 112, flexGrow: 2},
  {key: 'plantRating', width: 110},
  {key: 'potRating', width: 110},
  {key: 'capturedAt', width: 134},
  {key: 'customerName', width: 126, flexGrow: 3},
  {key: 'rentalStartDate', width: 120},
  {key: 'userName', width: 120},
  {key: 'note', width: 150, flexGrow: 8, isOptional: true},
];

export function ConditionTableScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <ReportScreen
      report={useReport('conditionEntries')}
      columns={COLUMNS}
      title={t('reports.careViews.conditionEntries')}
      {...(useIsDesktop() && {
        accessory: <CareViewLinks currentView="conditionEntries" />,
        action: {
          label: t('care.visit.title'),
          icon: 'plus',
          link: {name: 'RecordCare'},
        },
      })}
      search={{label: t('reports.conditionEntries.search')}}
      filters={
        <EntryFilters>
          <RatingFilters />
        </EntryFilters>
      }
      formatCount={count => t('reports.conditionEntries.count', {count})}
      getRowAction={({id}) => ({
        link: {name: 'ConditionEntryDetail', params: {entryId: id}},
      })}
      emptyState={{
        icon: 'clipboard-check-outline',
        title: t('reports.conditionEntries.empty'),
        hint: t('reports.conditionEntries.emptyHint'),
      }}
    />
  );
}
