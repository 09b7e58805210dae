import type {UseQueryResult} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {StatementRow} from '@frondlet/core/billing';
import {
  getErrorCode,
  useApi,
  useCollection,
  useSyncNow,
} from '../../../shared/hooks/data';
import {
  useAsyncAction,
  type AsyncAction,
} from '../../../shared/hooks/useAsyncAction';
import {useToast} from '../../../shared/hooks/useToast';
import {mailStatement} from '../billing.api';
import {useRefreshBilling, useUnmailedStatements} from './useBillingQueries';

interface RunMailing extends AsyncAction {
  query: UseQueryResult<StatementRow[]>;
  mailableCount: number;
  /** The customers of unmailed statements who have no email. */
  skippedCustomerNames: string[];
  /** The fraction of mailableCount that the running action has processed. */
  progress?: number;
}

/** Queues one mail per unmailed statement of a run. Unmounting stops before the next one. */
export function useRunMailing(runId: string, onMailed: () => void): RunMailing {
  const {t} = useTranslation();
  const api = useApi();
  const syncNow = useSyncNow();
  const showToast = useToast();
  const refreshBilling = useRefreshBilling();
  const customers = useCollection('customers');
  const query = useUnmailedStatements(runId);
  const controllerRef = useRef<AbortController>(undefined);
  const [batch, setBatch] = useState<{index: number; size: number}>();
  const statements = query.data ?? [];
  const mailableStatements = statements.filter(
    ({customerId}) => customers.get(customerId)?.email,
  );

  useEffect(() => () => controllerRef.current?.abort(), []);

  const action = useAsyncAction(async () => {
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    let count = 0;
    try {
      // The server reads each recipient from its own copy of the customer.
      await syncNow();
      for (const [index, {id}] of mailableStatements.entries()) {
        if (signal.aborted) {
          return;
        }
        setBatch({index, size: mailableStatements.length});
        try {
          await mailStatement(api, id, {unlessMailed: true});
          count += 1;
        } catch (error) {
          // A conflict means that the statement was mailed, voided or erased meanwhile.
          if (getErrorCode(error) !== 'conflict') {
            throw error;
          }
        }
      }
      onMailed();
    } finally {
      if (count > 0) {
        showToast(t('billing.runMail.queued', {count}));
      }
      setBatch(undefined);
      await refreshBilling();
    }
  });

  return {
    ...action,
    query,
    mailableCount: batch?.size ?? mailableStatements.length,
    skippedCustomerNames: statements.flatMap(({customerId}) => {
      const customer = customers.get(customerId);
      return customer && !customer.email && !customer.erasedAt
        ? customer.name
        : [];
    }),
    progress: batch && batch.index / batch.size,
  };
}
