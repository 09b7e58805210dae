import {useMemo, useState} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {compareKeys} from '@frondlet/core/text';
import type {
  FormDraft,
  FormDraftKey,
} from '../../../services/storage/localStore.types';
import {useUserServices} from './useSession';

export interface FormDraftHandle {
  draftKey: FormDraftKey;
  /** Removes the draft and ignores later saveDraft calls. */
  closeDraft: () => void;
}

export interface FormDraftResult<Values> extends FormDraftHandle {
  /** The stored values at the first render with this kind and key. */
  initialValues?: Values;
  saveDraft: (values: Values, mediaIds?: readonly string[]) => void;
  clearDraft: () => void;
  hasSaveFailed: boolean;
}

export function useFormDraft<Values>(
  kind: string,
  key: string,
): FormDraftResult<Values> {
  const {formDrafts} = useUserServices();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const handle = useMemo(() => {
    const draftKey = {kind, key};
    let isClosed = false;
    function clearDraft(): void {
      void formDrafts.clearDraft(draftKey);
    }
    return {
      draftKey,
      initialValues: formDrafts.getDraft(draftKey)?.values as
        Values | undefined,
      saveDraft: (values: Values, mediaIds: readonly string[] = []) => {
        if (!isClosed) {
          void formDrafts
            .saveDraft(draftKey, values, mediaIds)
            .then(isSaved => setHasSaveFailed(!isSaved));
        }
      },
      clearDraft,
      closeDraft: () => {
        isClosed = true;
        clearDraft();
      },
    };
  }, [formDrafts, kind, key]);
  return useMemo(() => ({...handle, hasSaveFailed}), [handle, hasSaveFailed]);
}

/** Lists the unfinished forms of `kind`, newest first. */
export function useFormDrafts<Values>(kind: string): FormDraft<Values>[] {
  return useStore(
    useUserServices().state,
    useShallow(state =>
      [...state.formDrafts.values()]
        .filter(draft => draft.kind === kind)
        .sort((left, right) => compareKeys(right.updatedAt, left.updatedAt)),
    ),
  ) as FormDraft<Values>[];
}
