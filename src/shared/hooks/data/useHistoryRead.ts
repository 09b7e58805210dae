import {useEffect, useReducer, useState} from 'react';
import {useStore} from 'zustand';
import type {HistoryCollection} from '../../../services/documents/documents.types';
import {useUserServices} from './useSession';

export type ReadStatus = 'loading' | 'ready' | 'failed';

export interface HistoryRead<Value> {
  status: ReadStatus;
  value?: Value;
  /** The result of an earlier `read` function, while `status` is "loading". */
  previousValue?: Value;
  retry: () => void;
}

/** Calls the memoised `read` whenever `collection` changes, and keeps its previous value meanwhile. */
export function useHistoryRead<Value>(
  collection: HistoryCollection,
  read: (signal: AbortSignal) => Promise<Value>,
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
    const controller = new AbortController();
    const {signal} = controller;
    read(signal).then(
      value => signal.aborted || setResult({read, status: 'ready', value}),
      () => signal.aborted || setResult({read, status: 'failed'}),
    );
    return () => controller.abort();
  }, [read, revision, retryCount]);

  return result?.read === read
    ? {status: result.status, value: result.value, retry}
    : {status: 'loading', previousValue: result?.value, retry};
}
