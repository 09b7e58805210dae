import {launchImageLibrary} from 'react-native-image-picker';
import {getDefaultCameraDevice, VisionCamera} from 'react-native-vision-camera';
import type {CameraService} from '../device.types';
import {CameraPreview} from './CameraPreview';

export const cameraService: CameraService = {
  async requestPermission() {
    if (!(await getDefaultCameraDevice('back').catch(() => undefined))) {
      return 'unavailable';
    }
    const isGranted =
      VisionCamera.cameraPermissionStatus === 'authorized' ||
      (await VisionCamera.requestCameraPermission());
    return isGranted ? 'granted' : 'denied';
  },
  Preview: CameraPreview,
  async pickFromLibrary(selectionLimit) {
    // The picker reads selectionLimit=0 as unlimited.
    if (selectionLimit < 1) {
      return [];
    }
    const {
      assets = [],
      errorCode,
      errorMessage = '',
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(
        `launchImageLibrary failed with errorCode=${errorCode}: ${errorMessage}`,
      );
    }
    return assets.flatMap(({uri}) => (uri ? [{uri}] : []));
  },
};
