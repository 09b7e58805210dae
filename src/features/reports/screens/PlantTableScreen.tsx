import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PLANT_STATUSES} from '@frondlet/core/documents';
import {AppText, TextLink} from '../../../shared/components';
import {useAppNavigation} from '../../../shared/hooks/useAppNavigation';
import {PrintLabelsButton} from '../../labels/components/PrintLabelsButton';
import {useResolveScannedPlant} from '../../scanning/hooks/useResolveScannedPlant';
import {OptionFilter} from '../components/filters/OptionFilter';
import {RatingFilters} from '../components/filters/RatingFilters';
import {RecordFilter} from '../components/filters/RecordFilter';
import {ReportScreen} from '../components/ReportScreen';
import {useReport} from '../hooks/useReport';
import type {ColumnLayout} from '../hooks/useReportColumns';

const COLUMNS: ColumnLayout<'plants'>[] = [
  {key: 'code', width: 100},
  {key: 'speciesName', width: 150, flexGrow: 2},
  {key: 'status', width: 122},
  {key: 'customerName', width: 159, flexGrow: 3},
  {key: 'plannedReturnDate', width: 110, isOptional: true},
  {key: 'plantRating', width: 115},
  {key: 'potRating', width: 110},
  {key: 'potDescription', width: 190, flexGrow: 2, isOptional: true},
  {key: 'purchaseDate', width: 120, isOptional: true},
  {key: 'rentalCount', width: 136},
];

const NO_SELECTION: ReadonlySet<string> = new Set();

export function PlantTableScreen(): ReactNode {
  const {t} = useTranslation();
  const {navigateTo} = useAppNavigation();
  const resolveScannedPlant = useResolveScannedPlant();
  const report = useReport('plants');
  const [selectedKeys, setSelectedKeys] = useState(NO_SELECTION);
  const hasSelection = selectedKeys.size > 0;

  function openScannedPlant(searchText: string): boolean {
    const plant = resolveScannedPlant(searchText);
    if (plant) {
      navigateTo({name: 'PlantDetail', params: {plantId: plant.id}});
    }
    return Boolean(plant);
  }

  return (
    <ReportScreen
      report={report}
      columns={COLUMNS}
      isImportable
      action={{
        label: t('plants.add'),
        icon: 'plus',
        link: {name: 'PlantCreate'},
      }}
      accessory={
        report.page &&
        !report.isEmpty && (
          <PrintLabelsButton
            selection={
              hasSelection
                ? {plantIds: [...selectedKeys]}
                : {filter: report.query, plantCount: report.page.totalCount}
            }
          />
        )
      }
      search={{label: t('plants.list.search'), onSubmit: openScannedPlant}}
      filters={
        <>
          <OptionFilter
            name="status"
            label={t('reports.columns.status')}
            values={PLANT_STATUSES}
            getLabel={status => t(`domain.plantStatus.${status}`)}
          />
          <RecordFilter name="speciesId" />
          <RecordFilter name="customerId" />
          <RatingFilters />
        </>
      }
      formatCount={count => t('domain.plantCount', {count})}
      summary={
        hasSelection && (
          <>
            <AppText variant="cell">
              {t('reports.table.selected', {total: selectedKeys.size})}
            </AppText>
            <TextLink
              variant="label"
              label={t('reports.table.clearSelection')}
              onPress={() => setSelectedKeys(NO_SELECTION)}
            />
          </>
        )
      }
      selection={{
        selectedKeys,
        getRowName: plant => plant.code,
        onChange: setSelectedKeys,
      }}
      getRowAction={({id}) => ({
        link: {name: 'PlantDetail', params: {plantId: id}},
      })}
      emptyState={{
        icon: 'sprout-outline',
        title: t('plants.list.empty'),
        hint: t('plants.list.emptyHint'),
      }}
    />
  );
}
