import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, StatusBar, StyleSheet, View, type ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText, IconButton, Row} from '../../../shared/components';
import {useCloseOnBlur} from '../../../shared/hooks/useCloseOnBlur';
import {colors, spacing} from '../../../theme';

interface MediaModalProps extends Pick<ViewProps, 'onKeyDown'> {
  accessibilityLabel: string;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The dark full-screen frame of the camera and the gallery. */
export function MediaModal({
  accessibilityLabel,
  title,
  onClose,
  onKeyDown,
  children,
}: MediaModalProps): ReactNode {
  useCloseOnBlur(onClose);
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={accessibilityLabel}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      {/* tabIndex keeps the keyboard focus inside onKeyDown's subtree after a click. */}
      <View
        tabIndex={-1}
        onKeyDown={onKeyDown}
        style={[
          styles.surface,
          {paddingTop: insets.top, paddingBottom: insets.bottom},
        ]}>
        <Row justify="space-between" style={styles.header}>
          <AppText
            variant="title"
            headingLevel={2}
            color={colors.onPrimary}
            aria-live="polite">
            {title}
          </AppText>
          <IconButton
            icon="close"
            label={t('common.close')}
            isOnDark
            onPress={onClose}
          />
        </Row>
        <View style={styles.content}>{children}</View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  surface: {
    flex: 1,
    backgroundColor: colors.mediaSurface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  header: {minHeight: 58, paddingLeft: spacing.lg, paddingRight: spacing.sm},
  content: {flex: 1},
});
