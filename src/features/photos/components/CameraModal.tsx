import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {LIMITS} from '@frondlet/core/limits';
import type {CameraPreviewHandle} from '../../../services/device/device.types';
import {Button, Row, Stack, Touchable} from '../../../shared/components';
import {useDeviceServices} from '../../../shared/hooks/useDeviceServices';
import {colors, radii, spacing} from '../../../theme';
import {MediaImage} from './MediaImage';
import {MediaModal} from './MediaModal';

interface CameraModalProps {
  photoIds: readonly string[];
  isBusy: boolean;
  onCapture: (preview: CameraPreviewHandle) => void;
  onError: () => void;
  onClose: () => void;
}

/** Stays open after a shot, so that several photos can be taken in a row. */
export function CameraModal({
  photoIds,
  isBusy,
  onCapture,
  onError,
  onClose,
}: CameraModalProps): ReactNode {
  const {t} = useTranslation();
  const {Preview} = useDeviceServices().camera;
  const previewRef = useRef<CameraPreviewHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const canCapture = isReady && !isBusy;
  const lastPhotoId = photoIds.at(-1);
  return (
    <MediaModal
      accessibilityLabel={t('photos.camera.label')}
      title={t('photos.usage', {
        number: photoIds.length,
        limit: LIMITS.photosPerRecord,
      })}
      onClose={onClose}>
      <View style={styles.preview}>
        <Preview
          ref={previewRef}
          onReady={() => setIsReady(true)}
          onError={onError}
        />
      </View>
      <Row style={styles.controls}>
        <Stack isFlexible>
          {lastPhotoId && (
            <MediaImage
              mediaId={lastPhotoId}
              isOnDark
              style={styles.lastPhoto}
            />
          )}
        </Stack>
        <Touchable
          aria-label={t('photos.camera.shutter')}
          disabled={!canCapture}
          onPress={() => previewRef.current && onCapture(previewRef.current)}
          style={styles.shutterRing}>
          <View style={styles.shutter}>
            {!canCapture && (
              <ActivityIndicator aria-hidden color={colors.primary} />
            )}
          </View>
        </Touchable>
        <Row isFlexible justify="flex-end">
          <Button
            variant="secondary"
            label={t('common.done')}
            isDisabled={isBusy}
            onPress={onClose}
          />
        </Row>
      </Row>
    </MediaModal>
  );
}

const styles = StyleSheet.create({
  preview: {flex: 1, overflow: 'hidden'},
  controls: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    padding: spacing.xl,
  },
  lastPhoto: {width: 52, height: 52, borderRadius: radii.card},
  shutterRing: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.onPrimary,
  },
  shutter: {
    width: 60,
    height: 60,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimary,
  },
});
