import {useTranslation} from 'react-i18next';
import {
  voidRequestSchema,
  type Statement,
  type VoidRequest,
} from '@frondlet/core/billing';
import {useApi} from '../../../shared/hooks/data';
import {
  useFormSubmission,
  type FormSubmission,
} from '../../../shared/hooks/useFormSubmission';
import {useSchemaForm} from '../../../shared/hooks/useSchemaForm';
import {useToast} from '../../../shared/hooks/useToast';
import {voidStatement} from '../billing.api';
import {useRefreshBilling} from './useBillingQueries';

export function useVoidStatement(
  {id, statementNumber}: Statement,
  onVoided: () => void,
): FormSubmission<VoidRequest, VoidRequest> {
  const {t} = useTranslation();
  const api = useApi();
  const showToast = useToast();
  const refreshBilling = useRefreshBilling();
  return useFormSubmission(
    useSchemaForm(voidRequestSchema, {reason: ''}),
    async request => {
      await voidStatement(api, id, request);
      await refreshBilling();
      showToast(t('billing.voiding.done', {statementNumber}));
      onVoided();
    },
    {
      fieldErrors: {
        conflict: {name: 'reason', message: t('billing.voiding.notLatest')},
      },
    },
  );
}
