import {useAsyncAction} from './useAsyncAction';
import {useConfirm, type ConfirmOptions} from './useConfirm';
import {useErrorText} from './useErrorText';
import {useToast} from './useToast';

interface ConfirmedRequestOptions {
  /** Without it, the request is sent at once. */
  confirmation?: ConfirmOptions;
  sendRequest: () => Promise<unknown>;
  successText: string;
}

/** The props of the button that starts the request. */
export interface ConfirmedRequest {
  onPress: () => void;
  isLoading: boolean;
}

/** Asks for confirmation, sends a request, and reports its outcome in a toast. */
export function useConfirmedRequest({
  confirmation,
  sendRequest,
  successText,
}: ConfirmedRequestOptions): ConfirmedRequest {
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const getErrorText = useErrorText();
  const {runAction, isRunning} = useAsyncAction(() =>
    sendRequest().then(
      () => showToast(successText),
      error => showToast(getErrorText(error), 'danger'),
    ),
  );

  async function confirmAndSend(): Promise<void> {
    if (!confirmation || (await requestConfirmation(confirmation))) {
      await runAction();
    }
  }

  return {
    onPress: () => {
      void confirmAndSend();
    },
    isLoading: isRunning,
  };
}
