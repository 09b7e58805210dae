import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ButtonBar,
  Card,
  Columns,
  DateField,
  ErrorBanner,
  Screen,
} from '../../../shared/components';
import {useSession, useToday} from '../../../shared/hooks/data';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {CustomerPickerField} from '../../customers/components/CustomerPickerField';
import {RunPreviewSection} from '../components/RunPreviewSection';
import {useBillingRun} from '../hooks/useBillingRun';

export function BillingRunScreen(): ReactNode {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {billingStartDate} = useSession().organisation;
  const today = useToday();
  const run = useBillingRun();
  const {customerId, isDateValid, previewQuery, errorText, changeScope} = run;
  const preview =
    isDateValid && previewQuery.isSuccess ? previewQuery.data : undefined;
  const issueButtonBar = preview?.customers.length ? (
    <ButtonBar
      buttons={[
        {
          label: t('billing.run.issue', {count: preview.customers.length}),
          icon: 'check',
          isLoading: run.isIssuing,
          onPress: () => run.confirmAndIssue(preview),
        },
      ]}
    />
  ) : null;
  return (
    <Screen
      title={t('billing.run.title')}
      footer={
        (errorText ?? issueButtonBar) && (
          <>
            <ErrorBanner message={errorText} />
            {issueButtonBar}
          </>
        )
      }>
      <Card>
        <Columns minColumnWidth={260}>
          <DateField
            label={t('billing.run.periodEndDate')}
            value={run.periodEndDate}
            maximumDate={today}
            hint={
              billingStartDate &&
              t('billing.run.startDateHint', {
                date: formatDate(billingStartDate),
              })
            }
            error={
              isDateValid ? undefined : t('billing.run.periodEndDateError')
            }
            onChange={(periodEndDate = '') => changeScope({periodEndDate})}
          />
          <CustomerPickerField
            isClearable
            placeholder={t('billing.run.allCustomers')}
            value={customerId}
            onChange={value => changeScope({customerId: value})}
          />
        </Columns>
      </Card>
      {isDateValid && (
        <RunPreviewSection query={previewQuery} customerId={customerId} />
      )}
    </Screen>
  );
}
