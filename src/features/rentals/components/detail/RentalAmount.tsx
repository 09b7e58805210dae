import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {CalendarDate} from '@frondlet/core/dates';
import type {Rental} from '@frondlet/core/documents';
import {computeAmountDue, countRentalDays} from '@frondlet/core/rentals';
import {AppText} from '../../../../shared/components';
import {useFormatters} from '../../../../shared/hooks/useFormatters';
import {useRentalTexts} from '../../hooks/useRentalTexts';

interface RentalAmountProps {
  rental: Rental;
  today: CalendarDate;
}

/** The amount due of a returned rental, or the amount up to today of an active one. */
export function RentalAmount({rental, today}: RentalAmountProps): ReactNode {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {formatAmount} = useRentalTexts();
  const {state, dailyRate, startDate, returnDate = today} = rental;
  if (
    !dailyRate ||
    !startDate ||
    (state !== 'active' && state !== 'returned')
  ) {
    return null;
  }
  const hasStarted = startDate <= returnDate;
  const amount =
    rental.amountDue ??
    (hasStarted ? computeAmountDue(dailyRate, startDate, returnDate) : '0.00');
  const count = countRentalDays(startDate, returnDate);
  return (
    <View>
      <AppText variant="sectionLabel">
        {t(
          state === 'active'
            ? 'rentals.detail.amountSoFar'
            : 'rentals.amountDue',
        )}
      </AppText>
      <AppText variant="figure">{formatAmount(amount)}</AppText>
      <AppText variant="hint">
        {hasStarted
          ? `${t('domain.dayCount', {count})} × ${formatAmount(dailyRate)}`
          : t('rentals.detail.startsOn', {date: formatDate(startDate)})}
      </AppText>
    </View>
  );
}
