import {useStore} from 'zustand';
import type {SyncStatus} from '../../../services/sync/sync.types';
import {useUserServices} from './useSession';

export function useSyncStatus<Selection = SyncStatus>(
  select: (status: SyncStatus) => Selection = status => status as Selection,
): Selection {
  return useStore(useUserServices().sync.status, select);
}

export function useIsOnline(): boolean {
  return useSyncStatus(status => status.isOnline);
}

export function useSyncNow(): () => Promise<void> {
  return useUserServices().sync.syncNow;
}
