import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ConditionEntry} from '@frondlet/core/documents';
import {Row, StatusChip} from '../../../shared/components';
import {
  PLANT_RATING_TONES,
  POT_RATING_TONES,
} from '../../../shared/utils/appearance.utils';

export function ConditionChips({
  entry: {plantRating, potRating},
}: {
  entry: ConditionEntry;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <Row gap="xs" isWrapping style={styles.chips}>
      <StatusChip
        label={t('plants.condition.plant', {
          rating: t(`domain.plantRating.${plantRating}`),
        })}
        tone={PLANT_RATING_TONES[plantRating]}
      />
      <StatusChip
        label={t('plants.condition.pot', {
          rating: t(`domain.potRating.${potRating}`),
        })}
        tone={POT_RATING_TONES[potRating]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: {maxWidth: '100%'},
});
