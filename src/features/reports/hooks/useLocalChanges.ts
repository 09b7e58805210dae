import {useEffect, useMemo, useState} from 'react';
import {useStore} from 'zustand';
import type {DocumentOf} from '@frondlet/core/documents';
import type {ReportCollection} from '@frondlet/core/reports';
import {
  getItemState,
  isItemAcknowledged,
  isItemConfirmed,
} from '../../../services/outbox/outbox.utils';
import {
  useUserServices,
  type DataReader,
  type OutboxItem,
} from '../../../shared/hooks/data';

export interface LocalChanges<Name extends ReportCollection> {
  /** The changed documents of every collection. */
  changedIds: ReadonlySet<unknown>;
  /** The changed documents that the server has not received. */
  unsentIds: ReadonlySet<string>;
  /** The documents of the table's collection whose rows the changes affect; undefined when deleted. */
  documents: ReadonlyMap<string, DocumentOf<Name> | undefined>;
}

/** The payload field through which a change in another collection affects a row's derived fields. */
const REFERENCE_FIELDS = {
  plants: 'plantId',
  customers: 'customerId',
  species: 'speciesId',
} as const;

async function readChangedDocuments(
  reader: DataReader,
  collection: ReportCollection,
  items: readonly OutboxItem[],
): Promise<LocalChanges<ReportCollection>['documents']> {
  const docIds = items
    .filter(item => item.collection === collection)
    .map(item => item.docId);
  if (
    collection === 'plants' ||
    collection === 'customers' ||
    collection === 'species'
  ) {
    await reader.loadLatestEntries();
    const documents = reader.getCollection(collection);
    const referencedIds = items.flatMap(
      ({payload}) =>
        (payload?.[REFERENCE_FIELDS[collection]] as string | undefined) ?? [],
    );
    return new Map(
      [...docIds, ...referencedIds].map(id => [id, documents.get(id)]),
    );
  }
  const documents = await reader.readDocuments(collection, docIds);
  return new Map<string, DocumentOf<ReportCollection> | undefined>([
    ...docIds.map(id => [id, undefined] as const),
    ...documents.map(document => [document.id, document] as const),
  ]);
}

/** Returns this device's changes that a page as of `lastServerUpdatedAt` lacks, if there are any. */
export function useLocalChanges<Name extends ReportCollection>(
  collection: Name,
  lastServerUpdatedAt: string | undefined,
): LocalChanges<Name> | undefined {
  const {state, reader} = useUserServices();
  const actions = useStore(state, current => current.actions);
  const [observed, setObserved] = useState({
    actions,
    completedItems: [] as OutboxItem[],
  });
  const [changes, setChanges] = useState<LocalChanges<ReportCollection>>();

  // An item leaves the outbox before the page is fetched again.
  if (observed.actions !== actions) {
    const actionIds = new Set(actions.map(action => action.id));
    const completedItems = observed.actions
      .flatMap(action => (actionIds.has(action.id) ? [] : action.items))
      .concat(observed.completedItems)
      .filter(
        item =>
          isItemAcknowledged(item) &&
          !isItemConfirmed(item, lastServerUpdatedAt),
      );
    setObserved({actions, completedItems});
  }
  const items = useMemo(
    () =>
      observed.completedItems
        .concat(observed.actions.flatMap(action => action.items))
        .filter(
          item =>
            getItemState(item) !== 'failed' &&
            !isItemConfirmed(item, lastServerUpdatedAt),
        ),
    [observed, lastServerUpdatedAt],
  );

  useEffect(() => {
    if (items.length === 0) {
      setChanges(undefined);
      return undefined;
    }
    let isCurrent = true;
    const changedIds = new Set(items.map(item => item.docId));
    const unsentIds = new Set(
      items.filter(item => !isItemAcknowledged(item)).map(item => item.docId),
    );
    readChangedDocuments(reader, collection, items).then(
      documents => isCurrent && setChanges({changedIds, unsentIds, documents}),
      // The server's page shows the changes after the next sync.
      () => isCurrent && setChanges(undefined),
    );
    return () => {
      isCurrent = false;
    };
  }, [reader, collection, items]);

  return items.length > 0
    ? (changes as LocalChanges<Name> | undefined)
    : undefined;
}
