import type {ReactNode} from 'react';
import {NotFoundScreen, Screen, SkeletonList} from '../../../shared/components';
import {useSyncStatus} from '../../../shared/hooks/data';

interface PendingRecordScreenProps {
  title: string;
  isLoading?: boolean;
}

/** Stands in for a form whose plant or customer is absent: loading during the first sync, else not found. */
export function PendingRecordScreen({
  title,
  isLoading,
}: PendingRecordScreenProps): ReactNode {
  const isFirstSync = useSyncStatus(({firstSync}) => firstSync !== undefined);
  return isLoading || isFirstSync ? (
    <Screen title={title} width="form">
      <SkeletonList rowCount={3} />
    </Screen>
  ) : (
    <NotFoundScreen />
  );
}
