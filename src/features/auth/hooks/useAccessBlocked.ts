import {useState} from 'react';
import {
  useAppServices,
  useSessionState,
  type BlockReason,
} from '../../../shared/hooks/data';
import {
  useAsyncAction,
  type AsyncAction,
} from '../../../shared/hooks/useAsyncAction';

export interface AccessBlocked {
  /** Absent once entry is no longer blocked. */
  reason?: BlockReason;
  hasRetried: boolean;
  retry: AsyncAction;
  signOut: AsyncAction;
}

export function useAccessBlocked(): AccessBlocked {
  const {session} = useAppServices();
  const sessionState = useSessionState();
  const [hasRetried, setHasRetried] = useState(false);
  return {
    reason: sessionState.status === 'blocked' ? sessionState.reason : undefined,
    hasRetried,
    retry: useAsyncAction(async () => {
      setHasRetried(false);
      await session.checkAccess();
      setHasRetried(true);
    }),
    signOut: useAsyncAction(session.signOut),
  };
}
