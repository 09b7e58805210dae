import {useCallback, useEffect, useEffectEvent, useRef, useState} from 'react';
import type {
  CameraPermission,
  CameraPreviewHandle,
  CameraPreviewProps,
} from '../../../services/device/device.types';
import {useDeviceServices} from '../../../shared/hooks/useDeviceServices';
import {decodeQrFrame} from '../scanning.utils';

const FRAME_INTERVAL_MS = 150;
/** A code is reported again only after it has been out of view for this long. */
const REPEAT_DELAY_MS = 2_000;

export interface QrCamera {
  /** Undefined while the permission request is open. */
  permission: CameraPermission | undefined;
  requestPermission: () => void;
  previewProps: CameraPreviewProps;
}

export function useQrCamera(onDecodeText: (text: string) => void): QrCamera {
  const {camera, clock, lifecycle} = useDeviceServices();
  const previewRef = useRef<CameraPreviewHandle>(null);
  const [permission, setPermission] = useState<CameraPermission>();
  const [isReady, setIsReady] = useState(false);
  const reportText = useEffectEvent(onDecodeText);

  const requestPermission = useCallback(() => {
    camera
      .requestPermission()
      .then(setPermission, () => setPermission('unavailable'));
  }, [camera]);

  useEffect(requestPermission, [requestPermission]);

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    const lastDetectionTimesMs = new Map<string, number>();
    let isStopped = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function scanFrame(): Promise<void> {
      const frame =
        lifecycle.isInForeground() &&
        (await previewRef.current?.captureFrame().catch(() => null));
      if (isStopped) {
        return;
      }
      timer = setTimeout(scanFrame, FRAME_INTERVAL_MS);
      const text = frame && decodeQrFrame(frame);
      if (text) {
        const timeMs = clock.getMonotonicTimeMs();
        const lastDetectionTimeMs = lastDetectionTimesMs.get(text) ?? -Infinity;
        lastDetectionTimesMs.set(text, timeMs);
        if (timeMs - lastDetectionTimeMs > REPEAT_DELAY_MS) {
          reportText(text);
        }
      }
    }

    void scanFrame();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [isReady, clock, lifecycle]);

  return {
    permission,
    requestPermission,
    previewProps: {
      ref: previewRef,
      onReady: () => setIsReady(true),
      onError: () => {
        setIsReady(false);
        setPermission('unavailable');
      },
    },
  };
}
