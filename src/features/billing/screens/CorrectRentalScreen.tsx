import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Rental} from '@frondlet/core/documents';
import {
  Banner,
  Card,
  Columns,
  FormDateField,
  FormTextField,
  MissingRecordScreen,
  Screen,
  SubmitButton,
} from '../../../shared/components';
import {
  useDocument,
  useHistoryDocument,
  useSession,
} from '../../../shared/hooks/data';
import {useRouteParams} from '../../../shared/hooks/useAppNavigation';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinMetadata} from '../../../shared/utils/metadata.utils';
import {useRentalCorrection} from '../hooks/useRentalCorrection';

const DATE_FIELDS_BY_STATE = {
  active: ['startDate', 'plannedReturnDate'],
  returned: ['startDate', 'plannedReturnDate', 'returnDate'],
} as const;

interface CorrectionPageProps {
  rental: Rental;
  state: keyof typeof DATE_FIELDS_BY_STATE;
}

function CorrectionPage({rental, state}: CorrectionPageProps): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const {currency} = useSession().organisation;
  const plant = useDocument('plants', rental.plantId);
  const customer = useDocument('customers', rental.customerId);
  const {form, ...correction} = useRentalCorrection(rental);
  const [previousAmount, amount] = [
    correction.previousAmount,
    correction.correctedAmount,
  ].map(value => value && formatMoney(value, currency));
  return (
    <Screen
      title={t('billing.correction.title')}
      subtitle={joinMetadata([plant?.code, customer?.name])}
      width="form"
      footer={
        <SubmitButton form={correction} label={t('billing.correction.save')} />
      }>
      <Card>
        <FormTextField
          control={form.control}
          name="dailyRate"
          inputType="decimal"
          label={t('billing.correction.dailyRate', {currency})}
          hint={t('billing.correction.dailyRateHint')}
        />
        <Columns minColumnWidth={180} gap="md">
          {DATE_FIELDS_BY_STATE[state].map(name => (
            <FormDateField
              key={name}
              control={form.control}
              name={name}
              label={t(`billing.correction.${name}`)}
            />
          ))}
        </Columns>
        <FormTextField
          control={form.control}
          name="reason"
          label={t('billing.correction.reason')}
          hint={t('billing.correction.reasonHint')}
        />
      </Card>
      <Banner
        tone="info"
        title={
          amount &&
          t(`billing.correction.amount.${state}`, {
            amount:
              previousAmount && previousAmount !== amount
                ? t('billing.correction.amountChange', {amount, previousAmount})
                : amount,
          })
        }
        message={t('billing.correction.introduction')}
      />
    </Screen>
  );
}

export function CorrectRentalScreen(): ReactNode {
  const {t} = useTranslation();
  const [{rentalId}] = useRouteParams<'CorrectRental'>();
  const result = useHistoryDocument('rentals', rentalId);
  const title = t('billing.correction.title');
  if (result.status !== 'ready') {
    return <MissingRecordScreen title={title} result={result} />;
  }
  const {state} = result.document;
  return state === 'active' || state === 'returned' ? (
    <CorrectionPage key={state} rental={result.document} state={state} />
  ) : (
    <Screen title={title} width="form">
      <Banner
        tone="neutral"
        message={t('billing.correction.refusal.not_confirmed')}
      />
    </Screen>
  );
}
