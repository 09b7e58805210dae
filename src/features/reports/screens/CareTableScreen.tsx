import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CARE_TYPES} from '@frondlet/core/documents';
import {
  AppText,
  ContentStyleContext,
  Screen,
  type ScreenProps,
} from '../../../shared/components';
import {spacing} from '../../../theme';
import {CareDueList} from '../../care/components/CareDueList';
import {CareViewLinks, useHasDueColumn} from '../components/CareViewLinks';
import {EntryFilters} from '../components/filters/EntryFilters';
import {OptionFilter} from '../components/filters/OptionFilter';
import {ReportScreen} from '../components/ReportScreen';
import {useReport} from '../hooks/useReport';
import type {ColumnLayout} from '../hooks/useReportColumns';
import {useTableParams} from '../hooks/useTableParams';

const COLUMNS: ColumnLayout<'careEntries'>[] = [
  {key: 'plantCode', width: 82},
  {key: 'speciesName', width: 112, flexGrow: 3},
  {key: 'type', width: 128},
  {key: 'capturedAt', width: 134},
  {key: 'customerName', width: 126, flexGrow: 4},
  {key: 'rentalStartDate', width: 120},
  {key: 'userName', width: 120},
  {key: 'note', width: 116, flexGrow: 8, isOptional: true},
];

function CareTable(
  headerProps: Pick<ScreenProps, 'title' | 'action' | 'accessory'>,
): ReactNode {
  const {t} = useTranslation();
  return (
    <ReportScreen
      {...headerProps}
      report={useReport('careEntries')}
      columns={COLUMNS}
      search={{label: t('reports.careEntries.search')}}
      filters={
        <EntryFilters>
          <OptionFilter
            name="type"
            label={t('reports.columns.type')}
            values={CARE_TYPES}
            getLabel={type => t(`domain.careType.${type}`)}
          />
        </EntryFilters>
      }
      formatCount={count => t('reports.careEntries.count', {count})}
      getRowAction={({id}) => ({
        link: {name: 'CareEntryDetail', params: {entryId: id}},
      })}
      emptyState={{
        icon: 'watering-can-outline',
        title: t('reports.careEntries.empty'),
        hint: t('reports.careEntries.emptyHint'),
      }}>
      {useHasDueColumn() && (
        <View role="complementary" style={styles.dueColumn}>
          <AppText variant="title" headingLevel={2}>
            {t('reports.careViews.due')}
          </AppText>
          <ContentStyleContext value={null}>
            <CareDueList />
          </ContentStyleContext>
        </View>
      )}
    </ReportScreen>
  );
}

export function CareTableScreen(): ReactNode {
  const {t} = useTranslation();
  const [{view}] = useTableParams();
  const isDueView = !useHasDueColumn() && view === 'due';
  const headerProps = {
    title: t('care.title'),
    action: {
      label: t('care.visit.title'),
      icon: 'plus',
      link: {name: 'RecordCare'},
    },
    accessory: (
      <CareViewLinks currentView={isDueView ? 'due' : 'careEntries'} />
    ),
  } as const;
  return isDueView ? (
    <Screen {...headerProps} width="table" isScrollable={false}>
      <CareDueList />
    </Screen>
  ) : (
    <CareTable {...headerProps} />
  );
}

const styles = StyleSheet.create({
  dueColumn: {width: 360, marginLeft: spacing.xxl, paddingTop: spacing.md},
});
