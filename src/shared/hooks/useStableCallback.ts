import {useCallback, useLayoutEffect, useRef} from 'react';

/** Returns a function of constant identity that calls the latest `callback`, for the props of a memoised row. */
export function useStableCallback(callback: () => unknown): () => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback(() => {
    callbackRef.current();
  }, []);
}
