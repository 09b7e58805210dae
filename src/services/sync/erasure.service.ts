import {deletePhotos} from '../media/media.service';
import {updateActions} from '../outbox/outbox.service';
import type {OutboxItem} from '../outbox/outbox.types';
import {filterActionItems, listItemMediaIds} from '../outbox/outbox.utils';
import type {LocalStore} from '../storage/LocalStore';

/**
 * Removes the items, form drafts and images that concern the erased subjects or the
 * rentals in `relatedIds`. An unsent item stays, because the server keeps its dates
 * and amounts. Returns false when one stays.
 */
export function purgeRelatedData(
  store: LocalStore,
  relatedIds: readonly string[],
): Promise<boolean> {
  return store.runTransaction(async () => {
    const retained = store.openRetainedActions();
    const items = [
      ...(await retained.loadRecords()).values(),
      ...store.listActions(),
    ].flatMap(action => action.items);

    const ids = new Set<unknown>(relatedIds);
    const isRelated = ({docId, payload = {}}: OutboxItem): boolean =>
      [docId, payload.customerId, payload.rentalId, payload.subjectId].some(
        id => id !== undefined && ids.has(id),
      );
    for (const {docId, payload = {}} of items.filter(isRelated)) {
      [docId, payload.outConditionId, payload.returnConditionId]
        .filter(Boolean)
        .forEach(id => ids.add(id));
    }
    const isKept = (item: OutboxItem): boolean =>
      !item.result || !isRelated(item);

    const drafts = [...store.formDrafts.records.values()].filter(draft => {
      const text = JSON.stringify(draft);
      return [...ids].some(id => text.includes(String(id)));
    });
    await deletePhotos(store, [
      ...listItemMediaIds(items.filter(isRelated)),
      ...drafts.flatMap(draft => draft.mediaIds),
    ]);
    await store.commitWrites(
      store.formDrafts.prepareWrite(
        [],
        drafts.map(draft => draft.id),
      ),
    );
    for (const actions of [retained, store.outbox]) {
      await updateActions(store, actions, action =>
        filterActionItems(action, isKept),
      );
    }
    return !items.some(item => isKept(item) && isRelated(item));
  });
}

/** Completes the erasures that pulls have reported. `onErasure` covers the data outside this store. */
export async function applyErasures(
  store: LocalStore,
  onErasure: (relatedIds: readonly string[]) => Promise<void>,
): Promise<void> {
  const {documents} = store;
  const customers = documents.tables.resident.customers.rows;
  // A form that was open during an earlier erasure can be saved after it.
  const erasedSubjectIds = store
    .listActions()
    .flatMap(action => action.items)
    .map(({docId, payload}) => String(payload?.customerId ?? docId))
    .filter(customerId => customers.get(customerId)?.erasedAt)
    .concat(documents.manifest.erasedSubjectIds ?? []);
  if (erasedSubjectIds.length === 0) {
    return;
  }
  const snapshot = await store.runTransaction(() =>
    documents.takeSnapshot('rentals'),
  );
  const rentals = await snapshot.readReferrers(erasedSubjectIds);
  const relatedIds = erasedSubjectIds.concat(
    [...rentals.values()]
      .filter(({customerId = ''}) => erasedSubjectIds.includes(customerId))
      .map(rental => rental.id),
  );
  const isPurged = await purgeRelatedData(store, relatedIds);
  await onErasure(relatedIds);
  if (isPurged) {
    await store.runTransaction(() =>
      documents.commitChanges({erasedSubjectIds: undefined}),
    );
  }
}
