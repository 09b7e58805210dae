import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SignatureSnapshot} from '@frondlet/core/documents';
import {countRentalDays} from '@frondlet/core/rentals';
import {AppText, Stack} from '../../../../shared/components';
import {useFormatters} from '../../../../shared/hooks/useFormatters';
import {joinMetadata} from '../../../../shared/utils/metadata.utils';
import {colors} from '../../../../theme';
import {useRentalTexts} from '../../hooks/useRentalTexts';
import {formatPlantCodes, groupSnapshots} from '../../utils/summary.utils';

interface SummaryPlantsProps {
  snapshots: readonly SignatureSnapshot[];
}

/** Lists plants in groups with equal terms. Dates and ratings that hold for all groups are stated once. */
export function SummaryPlants({snapshots}: SummaryPlantsProps): ReactNode {
  const {t} = useTranslation();
  const {formatPeriod} = useFormatters();
  const {formatAmount, formatCondition} = useRentalTexts();

  function formatPrice(
    {startDate, returnDate, dailyRate, amountDue}: SignatureSnapshot,
    count: number,
  ): string | undefined {
    const rate = dailyRate && formatAmount(dailyRate);
    if (!amountDue || !startDate || !returnDate) {
      return rate && t('rentals.summary.rate', {count, rate});
    }
    const dayCount = countRentalDays(startDate, returnDate);
    const days = t('domain.dayCount', {count: dayCount});
    const amount = formatAmount(amountDue);
    return t('rentals.summary.charge', {count, days, rate, amount});
  }

  const groups = groupSnapshots(snapshots).map(members => {
    const [snapshot] = members;
    const {plantCode, speciesName, placement, startDate, returnDate} = snapshot;
    const count = members.length;
    const price = formatPrice(snapshot, count);
    return {
      price,
      title:
        count === 1
          ? joinMetadata([plantCode, speciesName, placement])
          : `${count} × ${speciesName}`,
      terms: [
        formatPeriod(startDate, returnDate ?? snapshot.plannedReturnDate),
        price,
        formatCondition(snapshot),
        snapshot.conditionNote,
      ].filter(Boolean),
      codes: count > 1 && formatPlantCodes(members),
    };
  });
  const sharedTerms =
    groups[1]?.terms.filter(term =>
      groups.every(({terms, price}) => term !== price && terms.includes(term)),
    ) ?? [];

  return (
    <Stack>
      {sharedTerms.length > 0 && <AppText>{sharedTerms.join('\n')}</AppText>}
      {groups.map(({title, terms, codes}, index) => (
        <View key={index} style={styles.group}>
          <AppText variant="itemTitle">{title}</AppText>
          <AppText>
            {terms.filter(term => !sharedTerms.includes(term)).join('\n')}
          </AppText>
          {codes ? (
            <AppText variant="metadata" color={colors.textOnTint}>
              {codes}
            </AppText>
          ) : null}
        </View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  group: {gap: 2},
});
