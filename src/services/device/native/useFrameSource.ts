import {useCallback, useRef} from 'react';
import {Platform} from 'react-native';
import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type CameraRef,
  type ScannedObject,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import {
  computeScaledSize,
  SCAN_FRAME_LONG_EDGE_PX,
} from '../common/image.utils';
import {createQrFrame} from '../common/qrFrame.utils';
import type {RgbaFrame} from '../device.types';

const SCANNED_TYPES: ScannedObjectType[] = ['qr'];
const MAX_DETECTION_AGE_MS = 1_000;

interface FrameSource {
  /** Outputs that the camera session needs for captureFrame. */
  outputs: CameraOutput[];
  captureFrame(camera: CameraRef): Promise<RgbaFrame | null>;
}

async function captureSnapshotFrame(
  camera: CameraRef,
): Promise<RgbaFrame | null> {
  // takeSnapshot rejects while the preview has no surface, for example during a rotation.
  const snapshot = await camera.takeSnapshot().catch(() => null);
  if (!snapshot) {
    return null;
  }
  const size = computeScaledSize(snapshot, SCAN_FRAME_LONG_EDGE_PX);
  const scaledImage = await snapshot.resizeAsync(size.width, size.height);
  // The bytes of an Android ARGB_8888 bitmap are in RGBA order.
  const {width, height, buffer} = await scaledImage.toRawPixelDataAsync();
  scaledImage.dispose();
  snapshot.dispose();
  return {width, height, data: new Uint8Array(buffer)};
}

function useSnapshotFrameSource(): FrameSource {
  return {outputs: [], captureFrame: captureSnapshotFrame};
}

/**
 * iOS has no preview snapshot, and some regions enforce the shutter sound on every photo.
 * AVFoundation detects QR codes silently, so the frame is drawn from the latest detection.
 */
function useDetectionFrameSource(): FrameSource {
  const detectionRef = useRef<{text: string; timeMs: number}>(undefined);
  const handleObjectsScanned = useCallback((objects: ScannedObject[]) => {
    const text = objects.find(isScannedCode)?.value;
    detectionRef.current = text ? {text, timeMs: performance.now()} : undefined;
  }, []);
  const output = useObjectOutput({
    types: SCANNED_TYPES,
    onObjectsScanned: handleObjectsScanned,
  });

  return {
    outputs: [output],
    async captureFrame() {
      const detection = detectionRef.current;
      return detection &&
        performance.now() - detection.timeMs <= MAX_DETECTION_AGE_MS
        ? createQrFrame(detection.text)
        : null;
    },
  };
}

export const useFrameSource =
  Platform.OS === 'ios' ? useDetectionFrameSource : useSnapshotFrameSource;
