import {decodeQR} from 'qr/decode.js';
import type {RgbaFrame} from '../../services/device/device.types';

/** Returns the text of the QR code in `frame`, or undefined when it shows none. */
export function decodeQrFrame(frame: RgbaFrame): string | undefined {
  try {
    return decodeQR(frame);
  } catch {
    return undefined;
  }
}
