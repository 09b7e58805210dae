import {useCallback} from 'react';
import {useSaveAction, type SaveAction, type SaveResult} from './data';

type SavedResult = Extract<SaveResult, {status: 'saved'}>;

/** Like useSaveAction, but a failure rejects with an error whose `code` useErrorText translates. */
export function useSaveOrThrow(): (
  action: Parameters<SaveAction>[0],
) => Promise<SavedResult> {
  const saveAction = useSaveAction();
  return useCallback(
    async action => {
      const result = await saveAction(action);
      if (result.status === 'saved') {
        return result;
      }
      const {reason: code, message} = result;
      throw Object.assign(
        new Error(
          `action kind=${action.kind} failed with code=${code}: ${message}`,
        ),
        {code},
      );
    },
    [saveAction],
  );
}
