import {createContext, useContext} from 'react';

export const DeferredFocusContext = createContext(true);

/** Like useIsFocused, but it changes in a background render, after the navigation has been painted. */
export function useDeferredFocus(): boolean {
  return useContext(DeferredFocusContext);
}
