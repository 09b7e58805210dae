import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../../../theme';

export function OverlayFooter({children}: {children: ReactNode}): ReactNode {
  return children ? <View style={styles.footer}>{children}</View> : null;
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
