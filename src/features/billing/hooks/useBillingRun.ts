import type {UseQueryResult} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getDefaultPeriodEndDate,
  type RunPreview,
  type RunScope,
} from '@frondlet/core/billing';
import type {CalendarDate} from '@frondlet/core/dates';
import {calendarDateSchema} from '@frondlet/core/documents';
import {
  getErrorCode,
  useApi,
  useSyncNow,
  useToday,
} from '../../../shared/hooks/data';
import {
  useAppNavigation,
  useRouteParams,
} from '../../../shared/hooks/useAppNavigation';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useConfirm} from '../../../shared/hooks/useConfirm';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useToast} from '../../../shared/hooks/useToast';
import {executeRun} from '../billing.api';
import {useRefreshBilling, useRunPreview} from './useBillingQueries';

interface BillingRun {
  /** Undefined while the field is empty. */
  periodEndDate?: CalendarDate;
  customerId?: string;
  isDateValid: boolean;
  changeScope: (changes: RunScope) => void;
  previewQuery: UseQueryResult<RunPreview>;
  confirmAndIssue: (preview: RunPreview) => Promise<void>;
  isIssuing: boolean;
  errorText?: string;
}

export function useBillingRun(): BillingRun {
  const {t} = useTranslation();
  const {formatDate, formatMoney} = useFormatters();
  const api = useApi();
  const today = useToday();
  const syncNow = useSyncNow();
  const showToast = useToast();
  const requestConfirmation = useConfirm();
  const refreshBilling = useRefreshBilling();
  const {replaceWith} = useAppNavigation();
  const [isOutdated, setIsOutdated] = useState(false);
  const [{customerId, ...params}, setParams] = useRouteParams<'BillingRun'>();
  const periodEndDate = calendarDateSchema.safeParse(
    params.periodEndDate ?? getDefaultPeriodEndDate(today),
  ).data;
  const isDateValid = periodEndDate !== undefined && periodEndDate <= today;

  const issuance = useAsyncAction(async (preview: RunPreview) => {
    setIsOutdated(false);
    // Unsent work of this device then changes the figures before, not after, the run.
    await syncNow();
    try {
      const {runId, statements} = await executeRun(api, {
        periodEndDate: preview.periodEndDate,
        customerId,
        expectedChecksum: preview.checksum,
        omitLines: true,
      });
      showToast(t('billing.run.issued', {count: statements.length}));
      const statementId = customerId && statements[0]?.id;
      replaceWith(
        statementId
          ? {name: 'StatementDetail', params: {statementId}}
          : {name: 'Billing', params: {runId: runId ?? undefined}},
      );
    } catch (error) {
      if (getErrorCode(error) !== 'conflict') {
        throw error;
      }
      setIsOutdated(true);
    } finally {
      await refreshBilling();
    }
  });

  async function confirmAndIssue(preview: RunPreview): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'receipt-text-outline',
      title: t('billing.run.confirmTitle', {count: preview.customers.length}),
      message: t('billing.run.confirmMessage', {
        amount: formatMoney(preview.totalAmount, preview.currency),
        date: formatDate(preview.periodEndDate),
      }),
      confirmLabel: t('billing.run.confirm'),
    });
    if (isConfirmed) {
      await issuance.runAction(preview);
    }
  }

  return {
    periodEndDate,
    customerId,
    isDateValid,
    changeScope: changes => {
      setIsOutdated(false);
      setParams(changes);
    },
    previewQuery: useRunPreview({periodEndDate, customerId}, isDateValid),
    confirmAndIssue,
    isIssuing: issuance.isRunning,
    errorText: isOutdated ? t('billing.run.outdated') : issuance.errorText,
  };
}
