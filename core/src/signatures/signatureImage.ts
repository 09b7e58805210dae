import {buf as computeCrc32} from 'crc-32';
import {strToU8, zlibSync} from 'fflate';
import {SIGNATURE_VIEW_BOX} from '../documents';
import {
  parseStrokes,
  SIGNATURE_INK_WIDTH,
  type StrokePoint,
} from './signaturePath';

// Hermes has no canvas, so the image is rasterised here and is identical on every platform.

const {width: WIDTH, height: HEIGHT} = SIGNATURE_VIEW_BOX;
/** Each PNG scanline starts with a filter type byte. */
const SCANLINE_LENGTH = WIDTH + 1;
/** Coverage falls from 1 to 0 over the pixel that the edge of the ink crosses. */
const INK_RADIUS = SIGNATURE_INK_WIDTH / 2 + 0.5;
const WHITE = 255;
const PNG_MAGIC_BYTES = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
/** Bit depth 8, greyscale, deflate, adaptive filtering, no interlace. */
const PNG_FORMAT_BYTES = [8, 0, 0, 0, 0];

function drawSegment(
  scanlines: Uint8Array,
  start: StrokePoint,
  end: StrokePoint,
): void {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY || 1;
  const left = Math.max(0, Math.floor(Math.min(start.x, end.x) - INK_RADIUS));
  const top = Math.max(0, Math.floor(Math.min(start.y, end.y) - INK_RADIUS));
  const right = Math.min(WIDTH, Math.max(start.x, end.x) + INK_RADIUS);
  const bottom = Math.min(HEIGHT, Math.max(start.y, end.y) + INK_RADIUS);
  for (let row = top; row < bottom; row += 1) {
    for (let column = left; column < right; column += 1) {
      const x = column + 0.5 - start.x;
      const y = row + 0.5 - start.y;
      const projection = (x * deltaX + y * deltaY) / squaredLength;
      const fraction = Math.min(1, Math.max(0, projection));
      const distance = Math.hypot(x - fraction * deltaX, y - fraction * deltaY);
      if (distance < INK_RADIUS) {
        const index = row * SCANLINE_LENGTH + 1 + column;
        const luminance = WHITE * Math.max(0, 1 - INK_RADIUS + distance);
        scanlines[index] = Math.min(scanlines[index] ?? WHITE, luminance);
      }
    }
  }
}

function encodeUint32(value: number): number[] {
  const bytes = new Uint8Array(4);
  new DataView(bytes.buffer).setUint32(0, value);
  return [...bytes];
}

function encodeChunk(chunkType: string, data: Iterable<number>): number[] {
  const body = [...strToU8(chunkType, true), ...data];
  return [
    ...encodeUint32(body.length - chunkType.length),
    ...body,
    ...encodeUint32(computeCrc32(body)),
  ];
}

/** Renders a path that appendStroke returned as a PNG file, black on white, at one pixel per view box unit. */
export function renderSignaturePng(svgPath: string): Uint8Array {
  const scanlines = new Uint8Array(SCANLINE_LENGTH * HEIGHT);
  for (let row = 0; row < HEIGHT; row += 1) {
    scanlines.fill(
      WHITE,
      row * SCANLINE_LENGTH + 1,
      (row + 1) * SCANLINE_LENGTH,
    );
  }
  for (const stroke of parseStrokes(svgPath)) {
    stroke.forEach((point, index) =>
      drawSegment(scanlines, stroke[index - 1] ?? point, point),
    );
  }
  return Uint8Array.from([
    ...PNG_MAGIC_BYTES,
    ...encodeChunk('IHDR', [
      ...encodeUint32(WIDTH),
      ...encodeUint32(HEIGHT),
      ...PNG_FORMAT_BYTES,
    ]),
    ...encodeChunk('IDAT', zlibSync(scanlines)),
    ...encodeChunk('IEND', []),
  ]);
}
