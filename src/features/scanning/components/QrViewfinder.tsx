import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Banner, type Action} from '../../../shared/components';
import {useDeviceServices} from '../../../shared/hooks/useDeviceServices';
import {colors, radii, spacing} from '../../../theme';
import {useQrCamera} from '../hooks/useQrCamera';

interface QrViewfinderProps {
  onDecodeText: (text: string) => void;
}

export function QrViewfinder({onDecodeText}: QrViewfinderProps): ReactNode {
  const {t} = useTranslation();
  const {camera, openSystemSettings} = useDeviceServices();
  const {permission, requestPermission, previewProps} =
    useQrCamera(onDecodeText);

  if (permission === 'denied' || permission === 'unavailable') {
    const actions: Action[] = [
      {label: t('common.retry'), onPress: requestPermission},
    ];
    if (permission === 'denied' && openSystemSettings) {
      actions.unshift({
        label: t('scanning.camera.openSettings'),
        onPress: openSystemSettings,
      });
    }
    return (
      <Banner
        tone="neutral"
        icon="camera-off-outline"
        title={t(`scanning.camera.${permission}`)}
        message={t('scanning.camera.alternative')}
        actions={actions}
      />
    );
  }
  return (
    <View style={styles.viewfinder}>
      {permission && (
        <View style={StyleSheet.absoluteFill}>
          <camera.Preview {...previewProps} />
        </View>
      )}
      <View style={styles.target} />
      <AppText
        variant="label"
        color={colors.onPrimary}
        align="center"
        style={styles.hint}>
        {t('scanning.camera.hint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 260,
    maxHeight: 520,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.group,
    backgroundColor: colors.mediaSurface,
  },
  target: {
    width: 176,
    height: 176,
    borderRadius: radii.dialog,
    borderWidth: 3,
    borderColor: colors.onPrimary,
  },
  hint: {
    // Paints it above the preview in a browser.
    position: 'relative',
    paddingVertical: 6,
    paddingHorizontal: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.group,
    backgroundColor: colors.mediaScrim,
  },
});
