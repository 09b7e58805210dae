import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {RentalSide, SignatureSnapshot} from '@frondlet/core/documents';
import {AppText, Row, Stack} from '../../../../shared/components';
import {joinMetadata} from '../../../../shared/utils/metadata.utils';
import {colors, radii, spacing} from '../../../../theme';
import type {FlowLine} from '../../flow.types';
import {useRentalTexts} from '../../hooks/useRentalTexts';
import {listSnapshots, sumSnapshots} from '../../utils/summary.utils';
import {SummaryPlants} from './SummaryPlants';

interface SideSummaryProps {
  side: RentalSide;
  snapshots: readonly SignatureSnapshot[];
}

function SideSummary({side, snapshots}: SideSummaryProps): ReactNode {
  const {t} = useTranslation();
  const {formatAmount, formatDailyRate} = useRentalTexts();
  const count = snapshots.length;
  const amountDue = sumSnapshots(snapshots, 'amountDue');
  const totalRate =
    side === 'out' && count > 1 && sumSnapshots(snapshots, 'dailyRate');
  const total = amountDue
    ? formatAmount(amountDue)
    : totalRate && formatDailyRate(totalRate);
  if (count === 0) {
    return null;
  }
  return (
    <Stack gap="sm" style={styles.section}>
      <AppText variant="sectionLabel">
        {joinMetadata([
          t(`domain.rentalSide.${side}`),
          count > 1 && t('domain.plantCount', {count}),
        ])}
      </AppText>
      <SummaryPlants snapshots={snapshots} />
      {total ? (
        <Row justify="space-between" isWrapping>
          <AppText variant="bodyStrong">
            {t(amountDue ? 'rentals.amountDue' : 'rentals.summary.total')}
          </AppText>
          <AppText variant="heading">{total}</AppText>
        </Row>
      ) : null}
    </Stack>
  );
}

/** Shows the lines' snapshots, which are stored with the signature. */
export const SignatureSummary = memo(function SnapshotList({
  lines,
}: {
  lines: readonly FlowLine[];
}): ReactNode {
  const {t} = useTranslation();
  if (!lines[0]) {
    return null;
  }
  const {customerName, address, terms, organisationName, organisationAddress} =
    lines[0].snapshot;
  return (
    <Stack
      role="group"
      aria-label={t('rentals.summary.title')}
      style={styles.summary}>
      <View>
        <AppText variant="title">
          {customerName ?? t('rentals.noCustomer')}
        </AppText>
        {address ? (
          <AppText variant="hint" color={colors.textOnTint}>
            {address}
          </AppText>
        ) : null}
      </View>
      <SideSummary side="return" snapshots={listSnapshots(lines, 'return')} />
      <SideSummary side="out" snapshots={listSnapshots(lines, 'out')} />
      <Stack gap="xs" style={styles.section}>
        {terms ? (
          <>
            <AppText variant="sectionLabel">
              {t('rentals.summary.terms')}
            </AppText>
            <AppText variant="cell">{terms}</AppText>
          </>
        ) : null}
        <AppText variant="metadata" color={colors.textOnTint}>
          {joinMetadata([
            organisationName,
            organisationAddress?.replace(/\s*\n\s*/g, ', '),
          ])}
        </AppText>
      </Stack>
    </Stack>
  );
});

const styles = StyleSheet.create({
  summary: {
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.inset,
  },
  section: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.borderStrong,
  },
});
