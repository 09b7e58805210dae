import {createHash} from 'node:crypto';
import {sql} from 'kysely';
import type {Database, DatabaseTransaction} from '../database/database.types';
import {createConflictError} from '../http/ApiError';
import type {ServerContext} from '../http/http.types';
import {enqueueJob} from '../jobs/JobRunner';
import {decodeImage, THUMBNAIL_CONTENT_TYPE} from './images';
import type {MediaStore} from './media.types';

export const DELETE_ERASED_MEDIA_TASK = 'deleteErasedMedia';
const DELETION_BATCH_SIZE = 25;

type MediaContext = Pick<ServerContext, 'database' | 'mediaStore'>;

interface ImageUpload {
  orgId: string;
  userId: string;
  id: string;
  takenAt?: string;
  bytes: Buffer;
}

interface MediaRow {
  objectKey: string | null;
  contentType: string | null;
  erasedAt: string | null;
}

/** The content hash keeps two concurrent uploads of one id from overwriting each other. */
function createObjectKey({orgId, id, bytes}: ImageUpload): string {
  const contentHash = createHash('sha256').update(bytes).digest('hex');
  return `${orgId}/${id.slice(-2)}/${id}.${contentHash.slice(0, 32)}`;
}

function getThumbnailKey(objectKey: string): string {
  return `${objectKey}.thumbnail`;
}

async function deleteImageObjects(
  mediaStore: MediaStore,
  objectKey: string,
): Promise<void> {
  await mediaStore.deleteObject(objectKey);
  await mediaStore.deleteObject(getThumbnailKey(objectKey));
}

function findMediaRow(
  database: Database,
  orgId: string,
  id: string,
): Promise<MediaRow | undefined> {
  return database
    .selectFrom('media')
    .select(['objectKey', 'contentType', 'erasedAt'])
    .where(({and}) => and({orgId, id}))
    .executeTakeFirst();
}

/** Resolves once the image, its thumbnail and its row are durable. A repeated id keeps the first image. */
export async function storeImage(
  {database, mediaStore}: MediaContext,
  upload: ImageUpload,
): Promise<void> {
  const {orgId, id, userId, takenAt, bytes} = upload;
  const objectKey = createObjectKey(upload);
  let row = await findMediaRow(database, orgId, id);
  // The same content is written again, which restores an object that a backup lacked.
  if (!row || (row.objectKey === objectKey && !row.erasedAt)) {
    const {contentType, thumbnail} = await decodeImage(bytes);
    await Promise.all([
      mediaStore.writeObject(objectKey, bytes, contentType),
      mediaStore.writeObject(
        getThumbnailKey(objectKey),
        thumbnail,
        THUMBNAIL_CONTENT_TYPE,
      ),
    ]);
    // The no-op update returns the row of a concurrent upload or erasure.
    row = await database
      .insertInto('media')
      .values({orgId, id, objectKey, contentType, takenAt, uploadedBy: userId})
      .onConflict(conflict =>
        conflict.columns(['id', 'orgId']).doUpdateSet({id}),
      )
      .returning(['objectKey', 'contentType', 'erasedAt'])
      .executeTakeFirstOrThrow();
  }
  if (row.erasedAt || row.objectKey !== objectKey) {
    await deleteImageObjects(mediaStore, objectKey);
  }
  if (row.erasedAt) {
    throw createConflictError('erased', `media id=${id} is erased`);
  }
}

/** Returns undefined for an image that is erased or has not been uploaded. */
export async function readImage(
  {database, mediaStore}: MediaContext,
  orgId: string,
  id: string,
  size: 'original' | 'thumbnail' = 'original',
): Promise<{contentType: string; bytes: Buffer} | undefined> {
  const row = await findMediaRow(database, orgId, id);
  if (!row?.objectKey || !row.contentType || row.erasedAt) {
    return undefined;
  }
  const [objectKey, contentType] =
    size === 'thumbnail'
      ? [getThumbnailKey(row.objectKey), THUMBNAIL_CONTENT_TYPE]
      : [row.objectKey, row.contentType];
  const bytes = await mediaStore.readObject(objectKey);
  return bytes && {contentType, bytes};
}

/** Refuses `mediaIds` from now on, uploaded or not, and queues the deletion of their objects. */
export async function markMediaErased(
  transaction: DatabaseTransaction,
  orgId: string,
  mediaIds: readonly string[],
): Promise<void> {
  if (mediaIds.length === 0) {
    return;
  }
  await sql`
    INSERT INTO media (org_id, id, erased_at)
    SELECT ${orgId}, unnest(${[...new Set(mediaIds)]}::uuid[]), now()
    ON CONFLICT (id, org_id) DO UPDATE
      SET erased_at = now(), content_type = NULL, taken_at = NULL, uploaded_by = NULL
  `.execute(transaction);
  await enqueueJob(transaction, DELETE_ERASED_MEDIA_TASK, {orgId});
}

export async function deleteErasedMedia(
  {database, mediaStore}: MediaContext,
  orgId: string,
): Promise<void> {
  const rows = await database
    .selectFrom('media')
    .select(['id', 'objectKey'])
    .where('orgId', '=', orgId)
    .where('erasedAt', 'is not', null)
    .where('objectKey', 'is not', null)
    .$narrowType<{objectKey: string}>()
    .execute();
  for (let index = 0; index < rows.length; index += DELETION_BATCH_SIZE) {
    const batch = rows.slice(index, index + DELETION_BATCH_SIZE);
    await Promise.all(
      batch.map(({objectKey}) => deleteImageObjects(mediaStore, objectKey)),
    );
    await database
      .updateTable('media')
      .set({objectKey: null})
      .where('orgId', '=', orgId)
      .where(
        'id',
        'in',
        batch.map(({id}) => id),
      )
      .execute();
  }
}
