import {
  useImperativeHandle,
  useRef,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  type CameraRef,
} from 'react-native-vision-camera';
import type {CameraPreviewProps} from '../device.types';
import {convertToFileUri} from './fileSystem.utils';
import {lifecycleService} from './lifecycle.service';
import {useFrameSource} from './useFrameSource';

export function CameraPreview({
  ref,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const isInForeground = useSyncExternalStore(
    lifecycleService.subscribeToChanges,
    lifecycleService.isInForeground,
  );
  const frameSource = useFrameSource();
  const photoOutput = usePhotoOutput({
    // The default on iOS is HEIC.
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const {filePath} = await photoOutput.capturePhotoToFile({}, {});
      return {uri: convertToFileUri(filePath)};
    },
    captureFrame: async () =>
      cameraRef.current?.preview
        ? frameSource.captureFrame(cameraRef.current)
        : null,
  }));

  return (
    <Camera
      ref={cameraRef}
      device="back"
      isActive={isInForeground}
      outputs={[photoOutput, ...frameSource.outputs]}
      resizeMode="cover"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={onReady}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
