import {JPEG_QUALITY_PERCENT, type ImageSize} from '../common/image.utils';

/** Draws `source` at `size` over white, because JPEG encodes transparent pixels as black. */
export function drawImage(
  source: CanvasImageSource,
  {width, height}: ImageSize,
): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  });
  if (!context) {
    throw new Error(
      `Cannot create a canvas with width=${width} and height=${height}`,
    );
  }
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  return context;
}

export function encodeJpeg(
  source: CanvasImageSource,
  size: ImageSize,
): Promise<Blob> {
  return drawImage(source, size).canvas.convertToBlob({
    type: 'image/jpeg',
    quality: JPEG_QUALITY_PERCENT / 100,
  });
}

/** The element's size and pixels have the EXIF orientation applied. */
export async function decodeImage(uri: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return image;
}
