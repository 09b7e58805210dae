import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';
import {FormScrollView} from '../layout/FormScrollView';

/** The padded, scrolling content of a panel or sheet. */
export function OverlayContent({children}: {children: ReactNode}): ReactNode {
  return (
    <FormScrollView contentContainerStyle={styles.content}>
      {children}
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.lg, padding: spacing.lg},
});
