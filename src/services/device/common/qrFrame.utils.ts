import encodeQR from 'qr';
import type {RgbaFrame} from '../device.types';

/** A frame that shows `text` as a QR code. */
export function createQrFrame(text: string): RgbaFrame {
  const rows = encodeQR(text, 'raw', {scale: 4, border: 4});
  return {
    width: rows.length,
    height: rows.length,
    data: Uint8Array.from(
      rows
        .flat()
        .flatMap(isDark => (isDark ? [0, 0, 0, 255] : [255, 255, 255, 255])),
    ),
  };
}
