import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  Dimensions,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import ActionSheet, {type ActionSheetRef} from 'react-native-actions-sheet';
import {colors, radii} from '../../../theme';
import {useCloseOnBlur} from '../../hooks/useCloseOnBlur';
import {BackgroundMount} from '../layout/BackgroundMount';
import {memoizeControl} from '../memoizeControl';
import type {OverlayProps} from './ModalPanel';
import {OverlayFooter} from './OverlayFooter';
import {OverlayHeader} from './OverlayHeader';

const RESIZE_DELAY_MS = 100;
const MAX_HEIGHT_RATIO = 0.88;

const ContentContext = createContext<ReactNode>(null);

/** ActionSheet has no prop for its Modal's accessible name, which browsers require of a dialog. */
function labelEnclosingDialog(content: unknown, title: string): void {
  if (Platform.OS === 'web' && content instanceof Element) {
    content.closest('[aria-modal]')?.setAttribute('aria-label', title);
  }
}

function SheetContent(): ReactNode {
  return useContext(ContentContext);
}

/** ActionSheet is slow to render, so its content reaches it through a context. */
const SheetFrame = memoizeControl(function SheetFrameView({
  onClose,
}: Pick<OverlayProps, 'onClose'>): ReactNode {
  const sheetRef = useRef<ActionSheetRef>(null);
  useEffect(() => sheetRef.current?.show(), []);
  return (
    <ActionSheet
      ref={sheetRef}
      disableElevation
      drawUnderStatusBar={false}
      defaultOverlayOpacity={1}
      overlayColor={colors.backdrop}
      containerStyle={SHEET_STYLE}
      onClose={onClose}>
      <SheetContent />
    </ActionSheet>
  );
});

/** Opens when it mounts. */
export function BottomSheet({
  title,
  onClose,
  footer,
  children,
}: Omit<OverlayProps, 'isOpen'>): ReactNode {
  const {height} = useWindowDimensions();
  const [paddingBottom, setPaddingBottom] = useState(0);

  // ActionSheet repositions itself only when its content is laid out, which a browser's keyboard does not cause.
  useEffect(() => {
    const subscription = Dimensions.addEventListener('change', () =>
      setTimeout(
        () => setPaddingBottom(padding => (padding + 1) % 3),
        RESIZE_DELAY_MS,
      ),
    );
    return () => subscription.remove();
  }, []);

  useCloseOnBlur(onClose);
  const content = (
    <View
      ref={view => labelEnclosingDialog(view, title)}
      style={[
        styles.content,
        {maxHeight: height * MAX_HEIGHT_RATIO, paddingBottom},
      ]}>
      <OverlayHeader title={title} onClose={onClose} />
      {children}
      <OverlayFooter>{footer}</OverlayFooter>
    </View>
  );
  return (
    <ContentContext value={content}>
      <BackgroundMount>
        <SheetFrame onClose={onClose} />
      </BackgroundMount>
    </ContentContext>
  );
}

const SHEET_STYLE = {
  borderTopLeftRadius: radii.dialog,
  borderTopRightRadius: radii.dialog,
  backgroundColor: colors.card,
};

const styles = StyleSheet.create({
  content: {flexShrink: 1},
});
