import {useTranslation} from 'react-i18next';
import type {Money} from '@frondlet/core/money';
import {useSignedInState} from '../../../shared/hooks/data';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinMetadata} from '../../../shared/utils/metadata.utils';
import type {Condition} from '../flow.types';

export interface RentalTexts {
  /** In the organisation's currency. */
  formatAmount: (amount: Money) => string;
  formatDailyRate: (dailyRate: Money) => string;
  formatCondition: (condition: Condition) => string;
}

export function useRentalTexts(): RentalTexts {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const currency = useSignedInState(
    ({session}) => session.organisation.currency,
  );
  return {
    formatAmount: amount => formatMoney(amount, currency),
    formatDailyRate: dailyRate =>
      t('rentals.summary.rate', {
        count: 1,
        rate: formatMoney(dailyRate, currency),
      }),
    formatCondition: ({plantRating, potRating}) =>
      joinMetadata([
        plantRating &&
          t('plants.condition.plant', {
            rating: t(`domain.plantRating.${plantRating}`),
          }),
        potRating &&
          t('plants.condition.pot', {
            rating: t(`domain.potRating.${potRating}`),
          }),
      ]),
  };
}
