import type {ApiClient} from '../api/api.types';
import {ApiError, isContentError} from '../api/ApiError';
import {uploadImage} from '../api/endpoints/media.api';
import {deletePhotos} from '../media/media.service';
import type {Photo} from '../media/media.types';
import {
  isItemAcknowledged,
  listItemMediaIds,
  listUnsentPhotos,
} from '../outbox/outbox.utils';
import type {LocalStore} from '../storage/LocalStore';

const CONCURRENT_UPLOAD_COUNT = 3;
const ATTEMPTS_BEFORE_FAILURE = 3;

/** Lists the unsent images whose record the server has, those with the fewest attempts first. */
function listUploadablePhotos(store: LocalStore): Photo[] {
  const photos = store.listActions().flatMap(action => {
    const mediaIds = listItemMediaIds(action.items.filter(isItemAcknowledged));
    return listUnsentPhotos({...action, mediaIds}, store.photos.records);
  });
  return [...new Set(photos)].sort(
    (left, right) => left.attempts - right.attempts,
  );
}

/** Rejects only when further uploads would fail too. */
async function uploadPhoto(
  store: LocalStore,
  api: ApiClient,
  {id, takenAt, attempts}: Photo,
): Promise<void> {
  const recordAttempt = (
    result: Pick<Photo, 'uploadState' | 'remoteUrl' | 'lastError'>,
  ): Promise<void> =>
    store.runTransaction(() =>
      store.commitWrites(
        store.photos.prepareWrite([
          {id, takenAt, attempts: attempts + 1, ...result},
        ]),
      ),
    );

  const file = await store.mediaDirectory.getUploadFile(id);
  if (!file) {
    return recordAttempt({uploadState: 'failed', lastError: 'not_found'});
  }
  try {
    const orgId = store.getSession().organisation.id;
    const {remoteUrl} = await uploadImage(api, {id, orgId, takenAt}, file);
    await recordAttempt({uploadState: 'uploaded', remoteUrl});
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    if (error.details?.reason === 'erased') {
      return store.runTransaction(() => deletePhotos(store, [id]));
    }
    await recordAttempt({
      uploadState:
        isContentError(error) || attempts + 1 >= ATTEMPTS_BEFORE_FAILURE
          ? 'failed'
          : 'pending',
      lastError: error.code,
    });
    if (!isContentError(error)) {
      throw error;
    }
  }
}

/** Starts no further upload once `shouldYield` is true, so that new records are not kept waiting. */
export async function uploadPhotos(
  store: LocalStore,
  api: ApiClient,
  shouldYield: () => boolean,
): Promise<void> {
  const queue = listUploadablePhotos(store);
  const errors: unknown[] = [];
  await Promise.all(
    Array.from({length: CONCURRENT_UPLOAD_COUNT}, async () => {
      for (let photo = queue.shift(); photo; photo = queue.shift()) {
        await uploadPhoto(store, api, photo).catch(error => errors.push(error));
        if (errors.length > 0 || shouldYield()) {
          return;
        }
      }
    }),
  );
  if (errors.length > 0) {
    throw errors[0];
  }
}
