import type {ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {colors} from '../../../theme';

interface BackdropProps {
  onPress: () => void;
  children: ReactNode;
}

/** Dims the window and centres `children` above the keyboard. */
export function Backdrop({onPress, children}: BackdropProps): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
      {/* A Pressable here would receive the modal's initial keyboard focus. */}
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onPress}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
});
