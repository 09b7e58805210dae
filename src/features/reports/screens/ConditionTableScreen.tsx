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
  {key: 'plantCode', width: 80},
  {key: 'speciesName', width: 140, flexGrow: 2},
  {key: 'plantRating', width: 115},
  {key: 'potRating', width: 110},
  {key: 'capturedAt', width: 150},
  {key: 'customerName', width: 180, flexGrow: 3},
  {key: 'userName', width: 135},
  {key: 'note', width: 180, flexGrow: 8, isOptional: true},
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
