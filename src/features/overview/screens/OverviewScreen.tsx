import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  ErrorState,
  Row,
  Screen,
  Stack,
  TextLink,
} from '../../../shared/components';
import {spacing} from '../../../theme';
import {NoPlantsState} from '../../plants/components/NoPlantsState';
import {CustomerStock} from '../components/CustomerStock';
import {ActivityCards, AttentionCards} from '../components/FigureCards';
import {StatusTiles} from '../components/StatusTiles';
import {useOverview, type Figures} from '../hooks/useOverview';
import {RECENT_DAY_COUNT} from '../overview.utils';

interface SectionProps {
  title: string;
  accessory?: ReactNode;
  children: ReactNode;
}

function Section({title, accessory, children}: SectionProps): ReactNode {
  return (
    <Stack gap="sm" style={styles.section}>
      <Row justify="space-between" isWrapping>
        <AppText variant="sectionLabel" headingLevel={2}>
          {title}
        </AppText>
        {accessory}
      </Row>
      {children}
    </Stack>
  );
}

function OverviewSections({figures}: {figures: Figures}): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <StatusTiles figures={figures} />
      <Section title={t('overview.attention')}>
        <AttentionCards figures={figures} />
      </Section>
      <Section
        title={t('overview.customers.title')}
        accessory={
          <TextLink
            variant="label"
            label={t('overview.customers.showAll')}
            link={{
              name: 'PlantList',
              params: {status: 'rented', sort: 'customerName'},
            }}
          />
        }>
        <CustomerStock customers={figures.customers.page?.rows} />
      </Section>
      <Section
        title={t('overview.activity')}
        accessory={
          <AppText variant="hint">
            {t('overview.activityPeriod', {dayCount: RECENT_DAY_COUNT})}
          </AppText>
        }>
        <ActivityCards figures={figures} />
      </Section>
    </>
  );
}

export function OverviewScreen(): ReactNode {
  const {t} = useTranslation();
  const overview = useOverview();
  return (
    <Screen title={t('navigation.items.Overview.label')} isTopLevel>
      {overview.status === 'ready' && (
        <OverviewSections figures={overview.figures} />
      )}
      {overview.status === 'failed' && (
        <ErrorState error={overview.error} onRetry={overview.retry} />
      )}
      {overview.status === 'empty' && (
        <NoPlantsState
          icon="view-dashboard-outline"
          title={t('overview.empty')}
          hint={t('overview.emptyHint')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: {marginTop: spacing.xs},
});
