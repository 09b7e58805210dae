import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Rental} from '@frondlet/core/documents';
import {
  Banner,
  ButtonBar,
  Card,
  Columns,
  EmptyState,
  FormDateField,
  FormTextField,
  NotFoundScreen,
  Screen,
  SkeletonList,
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
  const {form, errorText, ...correction} = useRentalCorrection(rental);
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
        <>
          {errorText ? <Banner tone="danger" message={errorText} /> : null}
          <ButtonBar
            buttons={[
              {
                label: t('billing.correction.save'),
                isLoading: correction.isSubmitting,
                onPress: correction.submitForm,
              },
            ]}
          />
        </>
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
  const {status, document, retry} = useHistoryDocument('rentals', rentalId);
  if (status === 'notFound') {
    return <NotFoundScreen />;
  }
  if (document?.state === 'active' || document?.state === 'returned') {
    return (
      <CorrectionPage
        key={document.state}
        rental={document}
        state={document.state}
      />
    );
  }
  return (
    <Screen title={t('billing.correction.title')} width="form">
      {status === 'loading' && <SkeletonList rowCount={3} />}
      {status === 'unavailable' && (
        <EmptyState
          icon="cloud-off-outline"
          title={t('common.loadFailed')}
          hint={t('errors.network')}
          action={{label: t('common.retry'), onPress: retry}}
        />
      )}
      {status === 'ready' && (
        <Banner
          tone="neutral"
          message={t('billing.correction.refusal.not_confirmed')}
        />
      )}
    </Screen>
  );
}
