import {useEffect, useReducer, useState} from 'react';
import {useStore} from 'zustand';
import type {HistoryCollection} from '../../../services/documents/documents.types';
import {useUserServices} from './useSession';

export type ReadStatus = 'loading' | 'ready' | 'failed';

interface HistoryRead<Value> {
  status: ReadStatus;
  value?: Value;
  retry: () => void;
}

/** Calls the memoised `read` whenever `collection` changes, and keeps its previous value meanwhile. */
export function useHistoryRead<Value>(
  collection: HistoryCollection,
  read: () => Promise<Value>,
): HistoryRead<Value> {
  const revision = useStore(
    useUserServices().state,
    state => state.historyRevisions[collection],
  );
  const [retryCount, retry] = useReducer((count: number) => count + 1, 0);
  const [result, setResult] = useState<{
    read: unknown;
    status: ReadStatus;
    value?: Value;
  }>();

  useEffect(() => {
    let isCurrent = true;
    read().then(
      value => isCurrent && setResult({read, status: 'ready', value}),
      () => isCurrent && setResult({read, status: 'failed'}),
    );
    return () => {
      isCurrent = false;
    };
  }, [read, revision, retryCount]);

  return result?.read === read
    ? {status: result.status, value: result.value, retry}
    : {status: 'loading', retry};
}
