import {LIMITS} from '@frondlet/core/limits';
import type {CapturedImage} from '../device.types';

const CAPTURED_IMAGE_LIFETIME_MS = 60 * 60 * 1_000;

export function openCameraStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    video: {
      facingMode: 'environment',
      width: LIMITS.photoLongEdgePx,
      height: (LIMITS.photoLongEdgePx * 3) / 4,
    },
  });
}

export function closeCameraStream(stream: MediaStream | undefined): void {
  stream?.getTracks().forEach(track => track.stop());
}

export function createCapturedImage(blob: Blob): CapturedImage {
  const uri = URL.createObjectURL(blob);
  setTimeout(() => URL.revokeObjectURL(uri), CAPTURED_IMAGE_LIFETIME_MS);
  return {uri};
}
