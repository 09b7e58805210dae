import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SignatureSnapshot} from '@frondlet/core/documents';
import {countRentalDays} from '@frondlet/core/rentals';
import {AppText} from '../../../../shared/components';
import {useFormatters} from '../../../../shared/hooks/useFormatters';
import {joinMetadata} from '../../../../shared/utils/metadata.utils';
import {colors} from '../../../../theme';
import {useRentalTexts} from '../../hooks/useRentalTexts';
import {formatPeriod} from '../../utils/rentalDates.utils';
import {groupItems, type Group} from '../../utils/summary.utils';

interface SummaryGroupProps {
  /** Plants that differ in code and placement only. */
  snapshots: Group<SignatureSnapshot>;
}

export function SummaryGroup({snapshots}: SummaryGroupProps): ReactNode {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {formatAmount, formatCondition} = useRentalTexts();
  const [snapshot] = snapshots;
  const {startDate, returnDate, dailyRate, amountDue, speciesName} = snapshot;
  const count = snapshots.length;
  const rate = dailyRate && formatAmount(dailyRate);
  const price =
    rate &&
    (amountDue && startDate && returnDate
      ? t('rentals.summary.charge', {
          count,
          days: t('domain.dayCount', {
            count: countRentalDays(startDate, returnDate),
          }),
          rate,
          amount: formatAmount(amountDue),
        })
      : t('rentals.summary.rate', {count, rate}));
  const terms = [
    formatPeriod(
      [startDate, returnDate ?? snapshot.plannedReturnDate],
      formatDate,
    ),
    price,
    formatCondition(snapshot),
    snapshot.conditionNote,
  ];
  const codeLists = groupItems(snapshots, ({placement}) => placement).map(
    group =>
      [group[0].placement, group.map(({plantCode}) => plantCode).join(', ')]
        .filter(Boolean)
        .join(': '),
  );

  return (
    <View style={styles.group}>
      <AppText variant="itemTitle">
        {count === 1
          ? joinMetadata([snapshot.plantCode, speciesName, snapshot.placement])
          : `${count} × ${speciesName}`}
      </AppText>
      {terms.map((text, index) =>
        text ? <AppText key={index}>{text}</AppText> : null,
      )}
      {count > 1 && (
        <AppText variant="metadata" color={colors.textOnTint}>
          {codeLists.join('\n')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: 2},
});
