import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PLANT_STATUSES, type PlantStatus} from '@frondlet/core/documents';
import {
  AppText,
  Avatar,
  memoizeControl,
  Row,
  Stack,
  Touchable,
} from '../../../shared/components';
import {useSession} from '../../../shared/hooks/data';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {colors, radii, spacing} from '../../../theme';
import {SyncBadge} from '../../sync/components/SyncBadge';

interface PlantHeroProps {
  /** Absent while the plants load. */
  statusCounts?: Record<PlantStatus, number>;
  selectedStatus?: PlantStatus;
  onSelectStatus: (status: PlantStatus | undefined) => void;
}

/** The organisation, the sync badge and a count per status that toggles its filter. */
export const PlantHero = memoizeControl(function PlantHeroView({
  statusCounts,
  selectedStatus,
  onSelectStatus,
}: PlantHeroProps): ReactNode {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const {organisation, user} = useSession();
  return (
    <Stack gap="lg" style={styles.hero}>
      <Row gap="md">
        <Avatar name={organisation.name} size={46} isOnPrimary />
        <View style={styles.names}>
          <AppText
            variant="heading"
            headingLevel={1}
            color={colors.onPrimary}
            numberOfLines={2}>
            {organisation.name}
          </AppText>
          <AppText
            variant="metadata"
            color={colors.onPrimarySecondary}
            numberOfLines={1}>
            {user.displayName}
          </AppText>
        </View>
        <SyncBadge isOnPrimary />
      </Row>
      <Row role="group" aria-label={t('plants.fields.status')} align="stretch">
        {PLANT_STATUSES.map(status => {
          const isSelected = selectedStatus === status;
          const color = isSelected ? colors.primary : colors.onPrimary;
          const label = t(`domain.plantStatus.${status}`);
          const countText = statusCounts
            ? formatNumber(statusCounts[status])
            : '–';
          return (
            <Touchable
              key={status}
              role="checkbox"
              aria-label={`${label}: ${countText}`}
              aria-checked={isSelected}
              onPress={() => onSelectStatus(isSelected ? undefined : status)}
              style={[styles.tile, isSelected && styles.selectedTile]}>
              <AppText
                variant="title"
                color={color}
                maxFontSizeMultiplier={1.3}
                style={styles.count}>
                {countText}
              </AppText>
              <AppText
                variant="metadata"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </Stack>
  );
});

const styles = StyleSheet.create({
  hero: {padding: spacing.lg, backgroundColor: colors.primary},
  names: {flex: 1},
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.onPrimarySurface,
  },
  selectedTile: {backgroundColor: colors.onPrimary},
  count: {fontWeight: '800'},
});
