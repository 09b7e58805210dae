import {useCallback} from 'react';
import type {
  SaveResult,
  UserAction,
} from '../../../services/outbox/outbox.types';
import type {FormDraftHandle} from './useFormDraft';
import {useUserServices} from './useSession';

export type SaveAction = (
  action: UserAction & {formDraft?: FormDraftHandle},
) => Promise<SaveResult>;

export function useSaveAction(): SaveAction {
  const services = useUserServices();
  return useCallback(
    async ({formDraft, ...action}) => {
      const result = await services.saveAction(action, formDraft?.draftKey);
      if (result.status === 'saved') {
        formDraft?.closeDraft();
      }
      return result;
    },
    [services],
  );
}
