import {createContext, type ReactNode} from 'react';
import type {ViewInstance, ViewStyle} from 'react-native';

/** Provided around tab screens, whose phone header shows `accessory` and no back arrow. */
export const TabHeaderContext = createContext<{accessory: ReactNode} | null>(
  null,
);

/** The style that centres and pads content to the enclosing Screen's width. */
export const ContentStyleContext = createContext<ViewStyle | null>(null);

/** Enables or disables scrolling of the enclosing Screen, for controls that track a drag. */
export const ScrollLockContext = createContext<
  ((isLocked: boolean) => void) | null
>(null);

/** Scrolls the enclosing FormScrollView until `field` is in view. */
export const ScrollToFieldContext = createContext<
  ((field: ViewInstance) => void) | null
>(null);
