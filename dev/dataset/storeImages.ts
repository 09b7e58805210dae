import {availableParallelism} from 'node:os';
import {Readable} from 'node:stream';
import sharp from 'sharp';
import type {ServerContext} from '../../server/src/http/http.types';
import {storeImage} from '../../server/src/media/media.service';
import type {DatasetImage} from './dataset.types';

export type DatasetTarget = Pick<ServerContext, 'database' | 'mediaStore'>;

// A rental's two photos are equal, and so are the images of two loads with one seed.
const bytesBySvg = new Map<string, Buffer>();

async function renderImage({svg, format}: DatasetImage): Promise<Buffer> {
  const bytes =
    bytesBySvg.get(svg) ??
    (await sharp(Buffer.from(svg)).toFormat(format).toBuffer());
  bytesBySvg.set(svg, bytes);
  return bytes;
}

/** A repeated call restores the files that are missing from the media store. */
export function storeImages(
  target: DatasetTarget,
  owner: {orgId: string; userId: string},
  images: readonly DatasetImage[],
): Promise<void> {
  return Readable.from(images).forEach(
    async (image: DatasetImage) =>
      storeImage(target, {
        ...owner,
        id: image.id,
        bytes: await renderImage(image),
      }),
    {concurrency: 2 * availableParallelism()},
  );
}
