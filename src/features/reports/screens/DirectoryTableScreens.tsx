import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusChip} from '../../../shared/components';
import {ReportScreen} from '../components/ReportScreen';
import {useReport} from '../hooks/useReport';
import type {ColumnLayout} from '../hooks/useReportColumns';

const CUSTOMER_COLUMNS: ColumnLayout<'customers'>[] = [
  {key: 'name', width: 155, flexGrow: 2},
  {key: 'contact', width: 150, flexGrow: 2},
  {key: 'email', width: 190, flexGrow: 2},
  {key: 'billingAddress', width: 165, flexGrow: 3},
  {key: 'activeRentalCount', width: 145},
  {
    key: 'overdueRentalCount',
    width: 115,
    renderCell: ({overdueRentalCount}) =>
      overdueRentalCount > 0 ? (
        <StatusChip tone="danger" label={String(overdueRentalCount)} />
      ) : undefined,
  },
];

export function CustomerTableScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <ReportScreen
      report={useReport('customers')}
      columns={CUSTOMER_COLUMNS}
      isImportable
      action={{
        label: t('customers.add'),
        icon: 'plus',
        link: {name: 'CustomerCreate'},
      }}
      search={{label: t('customers.list.search')}}
      formatCount={count => t('customers.list.count', {count})}
      getRowAction={({id}) => ({
        link: {name: 'CustomerDetail', params: {customerId: id}},
      })}
      emptyState={{
        icon: 'office-building-outline',
        title: t('customers.list.empty'),
        hint: t('customers.list.emptyHint'),
      }}
    />
  );
}

export function SpeciesTableScreen(): ReactNode {
  const {t} = useTranslation();
  const columns = useMemo(
    (): ColumnLayout<'species'>[] => [
      {key: 'commonName', width: 170},
      {key: 'botanicalName', width: 190},
      {key: 'careNotes', width: 260, flexGrow: 6, isOptional: true},
      {key: 'defaultDailyRate', width: 120},
      {
        key: 'careIntervalDays',
        width: 125,
        renderCell: ({careIntervalDays: count}) =>
          count && t('domain.dayCount', {count}),
      },
      {key: 'plantCount', width: 100},
      {key: 'availablePlantCount', width: 120},
    ],
    [t],
  );
  return (
    <ReportScreen
      report={useReport('species')}
      columns={columns}
      isImportable
      isTopLevel={false}
      action={{
        label: t('species.add'),
        icon: 'plus',
        link: {name: 'SpeciesCreate'},
      }}
      search={{label: t('species.list.search')}}
      formatCount={count => t('species.list.count', {count})}
      getRowAction={({id}) => ({
        link: {name: 'SpeciesEdit', params: {speciesId: id}},
      })}
      emptyState={{
        icon: 'leaf',
        title: t('species.list.empty'),
        hint: t('species.list.emptyHint'),
      }}
    />
  );
}
