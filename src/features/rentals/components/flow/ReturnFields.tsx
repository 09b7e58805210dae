import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DateField, Stack} from '../../../../shared/components';
import type {RentalFlow} from '../../hooks/useRentalFlow';
import {useRentalTexts} from '../../hooks/useRentalTexts';
import {listSnapshots, sumSnapshots} from '../../utils/summary.utils';
import {CustomerLocationField} from './CustomerLocationField';

/** The date and address at which plants come back. */
export function ReturnFields({flow}: {flow: RentalFlow}): ReactNode {
  const {t} = useTranslation();
  const {formatAmount} = useRentalTexts();
  const {today} = flow.references;
  const {returnDate} = flow.values.details;
  const amountDue = sumSnapshots(
    listSnapshots(flow.lines, 'return'),
    'amountDue',
  );

  function describeError(): string | undefined {
    if (!returnDate || !flow.describeMissing('return', ['returnDate'])[0]) {
      return undefined;
    }
    return t(
      returnDate > today
        ? 'rentals.errors.future'
        : 'rentals.errors.beforeStart',
    );
  }

  return (
    <Stack gap="lg">
      <DateField
        label={t('rentals.fields.returnDate')}
        hint={
          amountDue &&
          t('rentals.returnRental.amountHint', {
            amount: formatAmount(amountDue),
          })
        }
        error={describeError()}
        maximumDate={today}
        value={returnDate}
        onChange={date => flow.changeDetails({returnDate: date})}
      />
      <CustomerLocationField flow={flow} label={t('location.address')} />
    </Stack>
  );
}
