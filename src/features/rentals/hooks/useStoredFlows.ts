import {useMemo} from 'react';
import {compareKeys} from '@frondlet/core/text';
import {useUserServices, type FormDraft} from '../../../shared/hooks/data';
import type {FlowKind, FlowValues, StoredFlow} from '../flow.types';
import {listPhotoIds} from '../utils/flowDetails.utils';
import {groupPreparedDrafts} from '../utils/savedDraft.utils';

/** A draft rental cannot hold a condition check or a signature, so the device that saved it keeps them. */
const UNSYNCED_VALUES_KIND = 'rentalDraftValues';

export interface StoredFlows {
  /** Newest first. */
  listFlows: (kind: FlowKind) => FormDraft<StoredFlow>[];
  discardFlow: (kind: FlowKind, formId: string) => Promise<unknown>;
  getUnsyncedValues: (groupId: string) => FlowValues | undefined;
  saveUnsyncedValues: (groupId: string, values: FlowValues) => Promise<unknown>;
  /** Removes the values of the drafts that have been completed or cancelled. */
  pruneUnsyncedValues: () => void;
}

/** Reads and writes the flows' form drafts without subscribing to them. */
export function useStoredFlows(): StoredFlows {
  const {formDrafts, reader, state} = useUserServices();
  return useMemo(() => {
    function listDrafts(kind: string): FormDraft<StoredFlow>[] {
      return [...state.getState().formDrafts.values()]
        .filter(draft => draft.kind === kind)
        .sort((left, right) =>
          compareKeys(right.updatedAt, left.updatedAt),
        ) as FormDraft<StoredFlow>[];
    }

    return {
      listFlows: listDrafts,
      discardFlow: (kind, key) => formDrafts.clearDraft({kind, key}),
      getUnsyncedValues: groupId =>
        listDrafts(UNSYNCED_VALUES_KIND).find(({key}) => key === groupId)
          ?.values,
      saveUnsyncedValues: (key, values) =>
        formDrafts.saveDraft(
          {kind: UNSYNCED_VALUES_KIND, key},
          values,
          listPhotoIds(values.details),
        ),
      pruneUnsyncedValues: () => {
        const groups = groupPreparedDrafts(reader.getCollection('openRentals'));
        for (const {kind, key} of listDrafts(UNSYNCED_VALUES_KIND)) {
          if (!groups.has(key)) {
            void formDrafts.clearDraft({kind, key});
          }
        }
      },
    };
  }, [formDrafts, reader, state]);
}
