import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile, ListCard} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinMetadata} from '../../../shared/utils/metadata.utils';
import {ACTION_ICONS} from '../action.utils';
import type {PendingAction} from '../hooks/useSyncOverview';

export function PendingActionCard({
  action: {kind, savedAt, attempts, lastError, isAwaitingLocation},
  subjects,
  remainingPhotoCount,
}: PendingAction): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();

  function describeProgress(): string {
    if (remainingPhotoCount !== undefined) {
      return t('sync.pending.images', {count: remainingPhotoCount});
    }
    if (isAwaitingLocation) {
      return t('sync.pending.location');
    }
    return lastError
      ? t('sync.pending.attempts', {count: attempts})
      : t('sync.pending.saved');
  }

  return (
    <ListCard
      leading={<IconTile icon={ACTION_ICONS[kind]} />}
      title={joinMetadata([t(`sync.kind.${kind}`), subjects])}
      metadata={[formatDateTime(savedAt)]}
      detail={[describeProgress()]}
    />
  );
}
