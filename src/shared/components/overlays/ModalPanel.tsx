import type {ReactNode} from 'react';
import {Modal, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radii, spacing} from '../../../theme';
import {useCloseOnBlur} from '../../hooks/useCloseOnBlur';
import {useIsDesktop} from '../../hooks/useIsDesktop';
import {BackgroundMount} from '../layout/BackgroundMount';
import {ContentStyleContext} from '../layout/screenContexts';
import {Backdrop} from './Backdrop';
import {OverlayFooter} from './OverlayFooter';
import {OverlayHeader} from './OverlayHeader';

export interface OverlayProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

interface ModalPanelProps extends OverlayProps {
  /** Sizes the desktop panel to its content instead of a fixed height. */
  fitsContent?: boolean;
}

function OpenPanel({
  title,
  onClose,
  footer,
  fitsContent,
  children,
}: Omit<ModalPanelProps, 'isOpen'>): ReactNode {
  const isDesktop = useIsDesktop();
  const insets = useSafeAreaInsets();
  useCloseOnBlur(onClose);
  return (
    <BackgroundMount>
      <Modal
        aria-label={title}
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={onClose}>
        {!isDesktop && <StatusBar barStyle="dark-content" />}
        <Backdrop onPress={onClose}>
          <View
            style={
              isDesktop
                ? [styles.desktopPanel, !fitsContent && styles.fixedHeight]
                : [
                    styles.phonePanel,
                    {
                      paddingTop: insets.top,
                      paddingRight: insets.right,
                      paddingBottom: insets.bottom,
                      paddingLeft: insets.left,
                    },
                  ]
            }>
            <OverlayHeader title={title} onClose={onClose} />
            <ContentStyleContext value={styles.content}>
              {children}
            </ContentStyleContext>
            <OverlayFooter>{footer}</OverlayFooter>
          </View>
        </Backdrop>
      </Modal>
    </BackgroundMount>
  );
}

/** A modal for content that scrolls itself: full screen on a phone, centred on desktop. */
export function ModalPanel({
  isOpen,
  ...panelProps
}: ModalPanelProps): ReactNode {
  return isOpen && <OpenPanel {...panelProps} />;
}

const styles = StyleSheet.create({
  phonePanel: {flex: 1, width: '100%', backgroundColor: colors.card},
  desktopPanel: {
    width: 560,
    maxHeight: '88%',
    overflow: 'hidden',
    borderRadius: radii.dialog,
    backgroundColor: colors.card,
  },
  fixedHeight: {height: 660},
  content: {paddingHorizontal: spacing.lg},
});
