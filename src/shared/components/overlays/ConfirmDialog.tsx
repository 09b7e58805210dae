import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, Platform, ScrollView, StyleSheet, View} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';
import {colors, radii, spacing} from '../../../theme';
import type {ConfirmOptions} from '../../hooks/useConfirm';
import {Row} from '../layout/Flex';
import {AppText} from '../ui/AppText';
import {Button} from '../ui/Button';
import {IconTile} from '../ui/IconTile';
import {Backdrop} from './Backdrop';

interface ConfirmDialogProps extends ConfirmOptions {
  onResolve: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  icon,
  isDestructive,
  onResolve,
}: ConfirmDialogProps): ReactNode {
  const {t} = useTranslation();
  const cancelDialog = (): void => onResolve(false);
  const tone = isDestructive ? 'danger' : 'primary';
  const dialog = (
    <Backdrop onPress={cancelDialog}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <IconTile
            icon={
              icon ?? (isDestructive ? 'alert-outline' : 'help-circle-outline')
            }
            tone={tone}
            size={64}
            isRound
          />
          <AppText
            variant="heading"
            headingLevel={2}
            align="center"
            style={styles.text}>
            {title}
          </AppText>
          <AppText color={colors.textOnTint} align="center" style={styles.text}>
            {message}
          </AppText>
        </ScrollView>
        <Row align="stretch" isWrapping>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={cancelDialog}
            style={styles.button}
          />
          <Button
            variant={tone}
            label={confirmLabel}
            onPress={() => onResolve(true)}
            style={styles.button}
          />
        </Row>
      </View>
    </Backdrop>
  );

  // iOS does not present a Modal while a sibling Modal, such as a sheet, is open.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{dialog}</FullWindowOverlay>
  ) : (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={cancelDialog}>
      {dialog}
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '90%',
    maxWidth: 420,
    maxHeight: '88%',
    gap: spacing.xl,
    padding: spacing.xxl,
    borderRadius: radii.dialog,
    backgroundColor: colors.card,
  },
  content: {alignItems: 'center', gap: spacing.md},
  text: {alignSelf: 'stretch'},
  button: {flexGrow: 1, minWidth: '46%', paddingHorizontal: spacing.sm},
});
