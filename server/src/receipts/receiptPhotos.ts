import type {ServerContext} from '../http/http.types';
import {readImage} from '../media/media.service';
import type {Receipt, ReceiptPhoto} from './receipt.types';
import type {SignedSide} from './signatureGroup';

// About 6 MB of thumbnails, which mail servers still accept.
const MAX_PHOTO_COUNT = 240;
const READ_BATCH_SIZE = 6;

export async function loadReceiptPhotos(
  context: ServerContext,
  orgId: string,
  group: readonly SignedSide[],
): Promise<
  Pick<Receipt, 'photos' | 'awaitedPhotoCount' | 'omittedPhotoCount'>
> {
  const plantCodesByPhotoId = new Map<string, string[]>();
  for (const {rental, side, signature} of group) {
    for (const photoId of new Set(rental[`${side}PhotoIds`])) {
      plantCodesByPhotoId.set(photoId, [
        ...(plantCodesByPhotoId.get(photoId) ?? []),
        signature.snapshot?.plantCode ?? '',
      ]);
    }
  }
  const entries = [...plantCodesByPhotoId]
    .sort(([, left], [, right]) => right.length - left.length)
    .slice(0, MAX_PHOTO_COUNT);
  const photos: ReceiptPhoto[] = [];
  for (let index = 0; index < entries.length; index += READ_BATCH_SIZE) {
    const batch = await Promise.all(
      entries
        .slice(index, index + READ_BATCH_SIZE)
        .map(async ([photoId, plantCodes]) => {
          const image = await readImage(context, orgId, photoId, 'thumbnail');
          const isShared = plantCodes.length === group.length;
          return image
            ? {jpegBytes: image.bytes, plantCodes: isShared ? [] : plantCodes}
            : [];
        }),
    );
    photos.push(...batch.flat());
  }
  return {
    photos,
    awaitedPhotoCount: entries.length - photos.length,
    omittedPhotoCount: plantCodesByPhotoId.size - entries.length,
  };
}
