import type {CameraService} from '../device.types';
import {
  closeCameraStream,
  createCapturedImage,
  openCameraStream,
} from './camera.utils';
import {CameraPreview} from './CameraPreview';
import {selectFiles} from './file.utils';

export const cameraService: CameraService = {
  async requestPermission() {
    try {
      closeCameraStream(await openCameraStream());
      return 'granted';
    } catch (error) {
      return error instanceof DOMException && error.name === 'NotAllowedError'
        ? 'denied'
        : 'unavailable';
    }
  },
  Preview: CameraPreview,
  async pickFromLibrary(selectionLimit) {
    const files = await selectFiles({
      // iOS converts HEIC to JPEG when the list omits it.
      accept: 'image/jpeg,image/png,image/webp',
      multiple: selectionLimit > 1,
    });
    return files.map(createCapturedImage);
  },
};
