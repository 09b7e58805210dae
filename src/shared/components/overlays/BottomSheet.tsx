import {useEffect, useRef, type ReactNode} from 'react';
import {Modal, StyleSheet, useWindowDimensions, View} from 'react-native';
import ActionSheet, {type ActionSheetRef} from 'react-native-actions-sheet';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {colors, radii} from '../../../theme';
import type {OverlayProps} from './ModalPanel';
import {OverlayFooter} from './OverlayFooter';
import {OverlayHeader} from './OverlayHeader';

const MAX_HEIGHT_RATIO = 0.88;

/** Opens when it mounts. */
export function BottomSheet({
  title,
  onClose,
  footer,
  children,
}: Omit<OverlayProps, 'isOpen'>): ReactNode {
  const sheetRef = useRef<ActionSheetRef>(null);
  const {height} = useWindowDimensions();

  useEffect(() => sheetRef.current?.show(), []);

  // The library's own Modal cannot be given an accessible name, so this one replaces it.
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.root}>
        <ActionSheet
          ref={sheetRef}
          isModal={false}
          disableElevation
          drawUnderStatusBar={false}
          defaultOverlayOpacity={1}
          overlayColor={colors.backdrop}
          containerStyle={SHEET_STYLE}
          onClose={onClose}>
          <View
            style={[styles.content, {maxHeight: height * MAX_HEIGHT_RATIO}]}>
            <OverlayHeader title={title} onClose={onClose} />
            {children}
            <OverlayFooter>{footer}</OverlayFooter>
          </View>
        </ActionSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const SHEET_STYLE = {
  borderTopLeftRadius: radii.dialog,
  borderTopRightRadius: radii.dialog,
  backgroundColor: colors.card,
};

const styles = StyleSheet.create({
  root: {flex: 1},
  content: {flexShrink: 1},
});
