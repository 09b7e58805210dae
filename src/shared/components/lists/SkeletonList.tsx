import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../theme';
import {Box} from '../layout/Box';
import {Row, Stack} from '../layout/Flex';
import {LIST_CARD_HEIGHTS} from './ListCard';

interface SkeletonListProps {
  rowCount?: number;
}

export function SkeletonList({rowCount = 6}: SkeletonListProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Stack
      gap="sm"
      accessible
      role="progressbar"
      aria-label={t('common.loading')}>
      {Array.from({length: rowCount}, (_value, index) => (
        <Row key={index} gap="md" style={styles.card}>
          <Box style={styles.tile} />
          <Stack gap="sm" isFlexible>
            <Box style={[styles.line, styles.shortLine]} />
            <Box style={styles.line} />
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: {
    height: LIST_CARD_HEIGHTS.twoLines,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tile: {
    width: 40,
    height: 40,
    borderRadius: radii.card,
    backgroundColor: colors.skeleton,
  },
  line: {
    width: '65%',
    height: 10,
    borderRadius: radii.xs,
    backgroundColor: colors.inset,
  },
  shortLine: {width: '35%', backgroundColor: colors.skeleton},
});
