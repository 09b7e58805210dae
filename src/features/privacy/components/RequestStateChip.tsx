import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {DeletionRequest} from '@frondlet/core/documents';
import {StatusChip} from '../../../shared/components';

const STATE_TONES = {
  open: 'warning',
  completed: 'success',
  rejected: 'neutral',
} as const;

export function RequestStateChip({
  state,
}: Pick<DeletionRequest, 'state'>): ReactNode {
  const {t} = useTranslation();
  return (
    <StatusChip label={t(`privacy.state.${state}`)} tone={STATE_TONES[state]} />
  );
}
