import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, ProgressBar, Row, Touchable} from '../../../shared/components';
import {useDocument} from '../../../shared/hooks/data';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {colors, radii, spacing} from '../../../theme';
import type {FrequencyItem} from '../statistics.types';

export const FREQUENCY_ROW_HEIGHT = 52;

interface FrequencyRowProps {
  item: FrequencyItem;
  maxRentalCount: number;
}

export function FrequencyRow({
  item,
  maxRentalCount,
}: FrequencyRowProps): ReactNode {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const isPlant = 'code' in item;
  const species = useDocument('species', isPlant ? item.speciesId : undefined);
  const name = isPlant ? item.code : item.commonName;
  const description = isPlant
    ? (species?.commonName ?? '')
    : t('domain.plantCount', {count: item.plantCount});
  return (
    <Touchable
      aria-label={t('statistics.frequency.row', {
        name,
        description,
        count: item.rentalCount,
      })}
      link={
        isPlant
          ? {name: 'PlantDetail', params: {plantId: item.id}}
          : {
              name: 'PlantList',
              params: {speciesId: item.id, sort: 'rentalCount', order: 'desc'},
            }
      }
      style={styles.row}
      activeStyle={styles.activeRow}>
      <Row align="baseline">
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        <AppText
          variant="hint"
          color={colors.textOnTint}
          numberOfLines={1}
          style={styles.description}>
          {description}
        </AppText>
        <AppText variant="itemTitle">{formatNumber(item.rentalCount)}</AppText>
      </Row>
      <ProgressBar fraction={item.rentalCount / maxRentalCount} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  activeRow: {backgroundColor: colors.inset},
  name: {flexShrink: 1},
  description: {flex: 1},
});
