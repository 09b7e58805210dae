import {useIsFocused} from '@react-navigation/native';
import {useDeferredValue, type ReactNode} from 'react';
import {Platform, StyleSheet, type ViewStyle} from 'react-native';
import {Box} from '../../shared/components';
import {DeferredFocusContext} from '../../shared/hooks/useDeferredFocus';

/** Unlike `display: none`, content-visibility keeps the layout for the user's return. */
function createHiddenStyle(): ViewStyle {
  if (Platform.OS !== 'web') {
    return {};
  }
  return CSS.supports('content-visibility', 'hidden')
    ? ({contentVisibility: 'hidden'} as ViewStyle)
    : {display: 'none'};
}

/** In a browser, removes a screen without focus from view, from the keyboard order and from screen readers. */
export function ScreenVisibility({children}: {children: ReactNode}): ReactNode {
  const isFocused = useIsFocused();
  return (
    <Box style={[styles.screen, !isFocused && styles.hidden]}>
      <DeferredFocusContext value={useDeferredValue(isFocused)}>
        {children}
      </DeferredFocusContext>
    </Box>
  );
}

const styles = StyleSheet.create({
  // The tab navigator changes pointerEvents, which would otherwise restyle every descendant.
  screen: {flex: 1, pointerEvents: 'auto'},
  hidden: createHiddenStyle(),
});
