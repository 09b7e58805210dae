import {useDeferredValue, type ReactNode} from 'react';

/** Mounts its children in an interruptible background render, so that the tap that shows them is painted first. */
export function BackgroundMount({children}: {children: ReactNode}): ReactNode {
  return useDeferredValue(true, false) && children;
}
