import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {LIMITS} from '@frondlet/core/limits';
import {Banner, Button, Field, Row, Stack} from '../../../shared/components';
import {useDeviceServices} from '../../../shared/hooks/useDeviceServices';
import {useIsDesktop} from '../../../shared/hooks/useIsDesktop';
import {usePhotoField, type PhotoFieldOptions} from '../hooks/usePhotoField';
import {CameraModal} from './CameraModal';
import {PhotoGrid} from './PhotoGrid';

interface PhotoFieldProps extends PhotoFieldOptions {
  label?: string;
  isOptional?: boolean;
}

/** The photos of an unsaved record, from the camera or the library. */
export function PhotoField({
  label,
  isOptional,
  ...options
}: PhotoFieldProps): ReactNode {
  const {t} = useTranslation();
  const {openSystemSettings} = useDeviceServices();
  const buttonStyle = !useIsDesktop() && styles.phoneButton;
  const {cameraState, isBusy, error, ...field} = usePhotoField(options);
  const {photoIds} = options;
  const limit = LIMITS.photosPerRecord;
  const errorText =
    error?.reason === 'limitExceeded'
      ? t('photos.errors.limitExceeded', {limit, count: error.omittedCount})
      : error && t(`photos.errors.${error.reason}`, {limit});

  return (
    <Field
      label={label ?? t('photos.label')}
      isOptional={isOptional}
      hint={
        photoIds.length > 0
          ? t('photos.usage', {number: photoIds.length, limit})
          : undefined
      }
      error={errorText}>
      <Stack gap="sm">
        <PhotoGrid photoIds={photoIds} onRemove={field.removePhoto} />
        {cameraState === 'unavailable' && (
          <Banner
            tone="warning"
            icon="camera-off-outline"
            message={t('photos.camera.unavailable')}
          />
        )}
        {cameraState === 'denied' && (
          <Banner
            tone="warning"
            icon="camera-off-outline"
            title={t('photos.camera.denied')}
            message={t(
              openSystemSettings
                ? 'photos.camera.allowInSettings'
                : 'photos.camera.allowInBrowser',
            )}
            actions={
              openSystemSettings && [
                {
                  label: t('photos.camera.openSettings'),
                  onPress: openSystemSettings,
                },
              ]
            }
          />
        )}
        <Row align="stretch" isWrapping>
          <Button
            variant="tinted"
            size="compact"
            icon="camera-outline"
            label={t('photos.takePhoto')}
            isDisabled={isBusy}
            onPress={field.openCamera}
            style={buttonStyle}
          />
          <Button
            variant="secondary"
            size="compact"
            icon="image-multiple-outline"
            label={t('photos.fromLibrary')}
            isLoading={isBusy}
            onPress={field.pickFromLibrary}
            style={buttonStyle}
          />
        </Row>
      </Stack>
      {cameraState === 'open' && (
        <CameraModal
          photoIds={photoIds}
          isBusy={isBusy}
          onCapture={field.capturePhoto}
          onError={() => field.setCameraState('unavailable')}
          onClose={() => field.setCameraState('closed')}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  phoneButton: {flexGrow: 1},
});
