import {
  useImperativeHandle,
  useMemo,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import {createQrFrame} from '../../src/services/device/common/qrFrame.utils';
import type {CameraPreviewProps} from '../../src/services/device/device.types';
import {renderPlantSvg} from '../illustrations';
import {getControl} from './controls';

const PHOTO_SIZE_PX = 1_200;

/** Shows a generated plant, and another one after each photo. */
export function FakeCameraPreview({
  ref,
  onReady,
}: CameraPreviewProps): ReactElement {
  const [seed, setSeed] = useState(() => Date.now() % 100_000);
  const uri = useMemo(
    () =>
      `data:image/svg+xml,${encodeURIComponent(renderPlantSvg({seed, size: PHOTO_SIZE_PX}))}`,
    [seed],
  );

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      setSeed(seed + 1);
      return {uri};
    },
    async captureFrame() {
      const qrText = getControl('qrText').value;
      return qrText ? createQrFrame(qrText) : null;
    },
  }));

  return <img src={uri} alt="" onLoad={() => onReady()} style={imageStyle} />;
}

const imageStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
