import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {StatementStatus} from '@frondlet/core/billing';
import {StatusChip} from '../../../shared/components';

const STATUS_TONES = {issued: 'info', voided: 'neutral'} as const;

export function StatementStatusChip({
  status,
}: {
  status: StatementStatus;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <StatusChip
      label={t(`billing.status.${status}`)}
      tone={STATUS_TONES[status]}
    />
  );
}
