import {LIMITS} from '@frondlet/core/limits';
import sharp from 'sharp';
import {ApiError} from '../http/ApiError';

export const THUMBNAIL_CONTENT_TYPE = 'image/jpeg';
const THUMBNAIL_LONG_EDGE_PX = 400;

// Matched first, so that none of libvips's other decoders sees an upload.
const FILE_SIGNATURES = [
  {contentType: 'image/jpeg', hexPattern: /^ffd8ff/},
  {contentType: 'image/png', hexPattern: /^89504e470d0a1a0a/},
  {contentType: 'image/webp', hexPattern: /^52494646.{8}57454250/},
];

function throwInvalidFileError(): never {
  throw new ApiError(
    'invalid_file',
    'file is not a complete JPEG, PNG or WebP image',
  );
}

/** Decodes the whole image, which is what detects a truncated file. */
export async function decodeImage(
  bytes: Buffer,
): Promise<{contentType: string; thumbnail: Buffer}> {
  const header = bytes.toString('hex', 0, 12);
  const {contentType} =
    FILE_SIGNATURES.find(({hexPattern}) => hexPattern.test(header)) ??
    throwInvalidFileError();
  // Some phone cameras write JPEGs that decode with warnings.
  const image = sharp(bytes, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: false,
  });
  const {width, height} = await image.metadata().catch(throwInvalidFileError);
  if (width * height > LIMITS.imagePixelCount) {
    throw new ApiError(
      'limit_exceeded',
      `image of ${width}x${height} pixels exceeds the limit of ${LIMITS.imagePixelCount / 1e6} megapixels`,
      {limit: LIMITS.imagePixelCount},
    );
  }
  const thumbnail = await image
    .resize(THUMBNAIL_LONG_EDGE_PX, THUMBNAIL_LONG_EDGE_PX, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({background: 'white'})
    .jpeg({quality: 75})
    .toBuffer()
    .catch(throwInvalidFileError);
  return {contentType, thumbnail};
}
