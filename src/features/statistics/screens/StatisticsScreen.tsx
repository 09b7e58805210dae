import {useContext, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {
  ContentStyleContext,
  Row,
  Screen,
  SkeletonList,
  ViewSwitch,
} from '../../../shared/components';
import {useIsDesktop} from '../../../shared/hooks/useIsDesktop';
import {colors, radii, spacing} from '../../../theme';
import {NoPlantsState} from '../../plants/components/NoPlantsState';
import {FirstSyncProgress} from '../../sync/components/FirstSyncProgress';
import {FrequencyList} from '../components/FrequencyList';
import {MonthlySection} from '../components/MonthlySection';
import {StatusBreakdown} from '../components/StatusBreakdown';
import {useStatistics, type Statistics} from '../hooks/useStatistics';

const DESKTOP_VIEWS = ['plants', 'species'] as const;
const PHONE_VIEWS = [...DESKTOP_VIEWS, 'months'] as const;
const VIEW_ICONS = {
  plants: 'sprout-outline',
  species: 'leaf',
  months: 'calendar-month-outline',
} as const;

interface LayoutProps {
  statistics: Statistics;
  viewSwitch: ReactNode;
  statusBreakdown: ReactNode;
}

function PhoneLayout({
  statistics,
  viewSwitch,
  statusBreakdown,
}: LayoutProps): ReactNode {
  const contentStyle = useContext(ContentStyleContext);
  return (
    <>
      {viewSwitch}
      {statistics.view === 'months' ? (
        <ScrollView
          tabIndex={0}
          contentContainerStyle={[contentStyle, styles.charts]}>
          <MonthlySection />
        </ScrollView>
      ) : (
        <FrequencyList
          statistics={statistics}
          header={statistics.view === 'plants' && statusBreakdown}
        />
      )}
    </>
  );
}

function DesktopLayout({
  statistics,
  viewSwitch,
  statusBreakdown,
}: LayoutProps): ReactNode {
  const contentStyle = useContext(ContentStyleContext);
  return (
    <Row gap="lg" align="stretch" isFlexible style={contentStyle}>
      <ScrollView
        style={styles.chartColumn}
        contentContainerStyle={styles.charts}>
        {statusBreakdown}
        <MonthlySection />
      </ScrollView>
      <View style={styles.listCard}>
        <ContentStyleContext value={styles.listContent}>
          {viewSwitch}
          <FrequencyList statistics={statistics} />
        </ContentStyleContext>
      </View>
    </Row>
  );
}

export function StatisticsScreen(): ReactNode {
  const {t} = useTranslation();
  const isDesktop = useIsDesktop();
  const views = isDesktop ? DESKTOP_VIEWS : PHONE_VIEWS;
  const statistics = useStatistics(views);
  const {isLoading, plantCount, statusCounts, view, changeView} = statistics;
  const title = t('navigation.items.Statistics.label');
  if (isLoading) {
    return (
      <Screen title={title}>
        <FirstSyncProgress />
        <SkeletonList />
      </Screen>
    );
  }
  if (plantCount === 0) {
    return (
      <Screen title={title}>
        <NoPlantsState
          icon="chart-bar"
          title={t('statistics.empty')}
          hint={t('statistics.emptyHint')}
        />
      </Screen>
    );
  }
  const Layout = isDesktop ? DesktopLayout : PhoneLayout;
  return (
    <Screen title={title} isScrollable={false}>
      <Layout
        statistics={statistics}
        statusBreakdown={
          <StatusBreakdown
            plantCount={plantCount}
            statusCounts={statusCounts}
          />
        }
        viewSwitch={
          <ViewSwitch
            options={views.map(value => ({
              value,
              label: t(`statistics.views.${value}`),
              icon: VIEW_ICONS[value],
            }))}
            value={view}
            onSelect={changeView}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  chartColumn: {flex: 1},
  charts: {gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.lg},
  listCard: {
    width: '35%',
    marginTop: spacing.sm,
    marginBottom: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  listContent: {paddingHorizontal: spacing.lg},
});
