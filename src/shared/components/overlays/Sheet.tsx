import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../../../theme';
import {useIsDesktop} from '../../hooks/useIsDesktop';
import {BottomSheet} from './BottomSheet';
import {ModalPanel, type OverlayProps} from './ModalPanel';

/** Short content such as filters, a menu or a small form: a bottom sheet on a phone, a panel on desktop. */
export function Sheet({
  isOpen,
  children,
  ...overlayProps
}: OverlayProps): ReactNode {
  const isDesktop = useIsDesktop();
  if (!isOpen) {
    return null;
  }
  const content = (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
  return isDesktop ? (
    <ModalPanel isOpen fitsContent {...overlayProps}>
      {content}
    </ModalPanel>
  ) : (
    <BottomSheet {...overlayProps}>{content}</BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.lg, padding: spacing.lg},
});
