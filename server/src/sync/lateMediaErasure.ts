import {listMediaIds} from '@frondlet/core/erasure';
import {sql} from 'kysely';
import type {DocumentTransaction} from '../documents';
import {markMediaErased} from '../media/media.service';

const COLLECTIONS_WITH_MEDIA = [
  'plants',
  'rentals',
  'careEntries',
  'conditionEntries',
] as const;

/**
 * Erases the images of records that arrived for an erased customer. An uploaded image
 * that another record references is kept: naming its id must not destroy evidence.
 */
export async function eraseUnreferencedMedia(
  {database, orgId}: DocumentTransaction,
  mediaIds: readonly string[],
): Promise<void> {
  if (mediaIds.length === 0) {
    return;
  }
  const uploads = await database
    .selectFrom('media')
    .select('id')
    .where('orgId', '=', orgId)
    .where('erasedAt', 'is', null)
    .where(sql<boolean>`id = ANY(${mediaIds})`)
    .execute();
  const patterns = uploads.map(({id}) => `%${id}%`);
  const unreferencedIds = new Set(mediaIds);
  for (const collection of patterns.length > 0 ? COLLECTIONS_WITH_MEDIA : []) {
    const referrers = await database
      .selectFrom(collection)
      .select('document')
      .where('orgId', '=', orgId)
      .where(sql<boolean>`document::text LIKE ANY(${patterns})`)
      .execute();
    referrers
      .flatMap(({document}) => listMediaIds(document))
      .forEach(mediaId => unreferencedIds.delete(mediaId));
  }
  await markMediaErased(database, orgId, [...unreferencedIds]);
}
