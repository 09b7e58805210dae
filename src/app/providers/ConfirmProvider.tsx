import {useCallback, useState, type ReactNode} from 'react';
import {Keyboard} from 'react-native';
import {ConfirmDialog} from '../../shared/components/overlays/ConfirmDialog';
import {
  ConfirmContext,
  type ConfirmOptions,
  type RequestConfirmation,
} from '../../shared/hooks/useConfirm';

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

export function ConfirmProvider({children}: {children: ReactNode}): ReactNode {
  const [request, setRequest] = useState<ConfirmRequest>();
  const requestConfirmation = useCallback<RequestConfirmation>(options => {
    // An open keyboard would cover the dialog's buttons.
    Keyboard.dismiss();
    return new Promise(resolve =>
      setRequest(previousRequest => {
        previousRequest?.resolve(false);
        return {options, resolve};
      }),
    );
  }, []);

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && (
        <ConfirmDialog
          {...request.options}
          onResolve={isConfirmed => {
            setRequest(undefined);
            request.resolve(isConfirmed);
          }}
        />
      )}
    </ConfirmContext>
  );
}
