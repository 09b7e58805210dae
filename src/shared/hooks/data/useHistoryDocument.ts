import {useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';
import {idSchema, type DocumentOf} from '@frondlet/core/documents';
import {fetchReport} from '../../../services/api/endpoints/reports.api';
import type {HistoryCollection} from '../../../services/documents/documents.types';
import {useApi} from './useAppServices';
import {useDataReader} from './useCollection';
import {useHistoryRead} from './useHistoryRead';

/** "unavailable": the document is not on the device, and the server could not be asked. */
export type HistoryDocumentResult<Document> = {retry: () => void} & (
  | {status: 'ready'; document: Document}
  | {status: 'loading' | 'notFound' | 'unavailable'; document?: undefined}
);

export function useHistoryDocument<Name extends HistoryCollection>(
  collection: Name,
  docId: string | undefined,
): HistoryDocumentResult<DocumentOf<Name>> {
  const api = useApi();
  const reader = useDataReader();
  const local = useHistoryRead(
    collection,
    useCallback(
      () =>
        reader.readDocuments(collection, docId ? [docId] : [], {
          includeDeleted: true,
        }),
      [reader, collection, docId],
    ),
  );
  const localDocument = local.value?.[0];
  const isValidId = idSchema.safeParse(docId).success;
  const isRemote = isValidId && local.status !== 'loading' && !localDocument;
  const remote = useQuery({
    queryKey: ['historyDocument', collection, docId],
    queryFn: ({signal}) =>
      fetchReport<DocumentOf<Name>>(api, collection, {id: docId}, signal),
    enabled: isRemote,
  });

  function retryRead(): void {
    local.retry();
    if (isRemote) {
      void remote.refetch();
    }
  }

  const document = isRemote ? remote.data?.rows[0] : localDocument;
  if (document && !document.deleted) {
    return {status: 'ready', document, retry: retryRead};
  }
  if (!isValidId || document || (isRemote && remote.data)) {
    return {status: 'notFound', retry: retryRead};
  }
  return {
    status: isRemote && remote.isError ? 'unavailable' : 'loading',
    retry: retryRead,
  };
}
