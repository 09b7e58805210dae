import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {PLANT_STATUSES, type PlantStatus} from '@frondlet/core/documents';
import {AppText, Card, Row, Touchable} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useIsDesktop} from '../../../shared/hooks/useIsDesktop';
import {PLANT_STATUS_TONES} from '../../../shared/utils/appearance.utils';
import {colors, MIN_TARGET_SIZE, radii, spacing, tones} from '../../../theme';

interface StatusBreakdownProps {
  plantCount: number;
  statusCounts: Record<PlantStatus, number>;
}

function getFillStyle(status: PlantStatus): ViewStyle {
  return {backgroundColor: tones[PLANT_STATUS_TONES[status]].accent};
}

export function StatusBreakdown({
  plantCount,
  statusCounts,
}: StatusBreakdownProps): ReactNode {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const isDesktop = useIsDesktop();
  return (
    <Card>
      <AppText variant="figure" headingLevel={2}>
        {t('domain.plantCount', {count: plantCount})}
      </AppText>
      <View aria-hidden style={styles.bar}>
        {PLANT_STATUSES.filter(status => statusCounts[status] > 0).map(
          status => (
            <View
              key={status}
              style={[
                styles.segment,
                getFillStyle(status),
                {flexGrow: statusCounts[status]},
              ]}
            />
          ),
        )}
      </View>
      <Row isWrapping justify="space-between" style={styles.legend}>
        {PLANT_STATUSES.map(status => {
          const label = t(`domain.plantStatus.${status}`);
          const value = formatNumber(statusCounts[status]);
          return (
            <Touchable
              key={status}
              aria-label={t('statistics.labelledValue', {label, value})}
              link={{name: 'PlantList', params: {status}}}
              style={[styles.legendItem, !isDesktop && styles.halfWidth]}
              activeStyle={styles.activeItem}>
              <View style={[styles.dot, getFillStyle(status)]} />
              <AppText variant="hint" style={styles.label}>
                {label}
              </AppText>
              <AppText variant="itemTitle">{value}</AppText>
            </Touchable>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 16,
    overflow: 'hidden',
    borderRadius: radii.control,
  },
  segment: {flexBasis: 0, minWidth: 4},
  legend: {gap: 0, margin: -spacing.sm, marginTop: -spacing.xs},
  legendItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  halfWidth: {width: '50%'},
  activeItem: {backgroundColor: colors.page},
  dot: {width: 10, height: 10, borderRadius: radii.pill},
  label: {flexShrink: 1},
});
