import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DateField, Pill, Row, Stack} from '../../../../shared/components';
import type {RentalFlow} from '../../hooks/useRentalFlow';
import {useRentalTexts} from '../../hooks/useRentalTexts';
import {listSnapshots, sumSnapshots} from '../../utils/summary.utils';

export function ReturnDateField({flow}: {flow: RentalFlow}): ReactNode {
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
    <Stack gap="xs">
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
      {returnDate !== today && (
        <Row>
          <Pill
            label={t('rentals.returnRental.today')}
            onPress={() => flow.changeDetails({returnDate: today})}
          />
        </Row>
      )}
    </Stack>
  );
}
