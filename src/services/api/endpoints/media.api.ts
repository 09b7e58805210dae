import type {Instant} from '@frondlet/core/dates';
import {TRANSFER_TIMEOUT_MS} from '../../../config';
import type {SharedFile, UploadFile} from '../../device/device.types';
import type {ImageSize} from '../../media/media.types';
import type {ApiClient} from '../api.types';

export function uploadImage(
  api: ApiClient,
  fields: {id: string; orgId: string; takenAt: Instant},
  file: UploadFile,
): Promise<{id: string; remoteUrl: string}> {
  const body = new FormData();
  Object.entries(fields).forEach(([name, value]) => body.append(name, value));
  file.appendToForm(body, 'file');
  return api.requestJson({
    method: 'POST',
    path: '/media',
    body,
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
}

export function downloadImage(
  api: ApiClient,
  mediaId: string,
  size: ImageSize,
): Promise<SharedFile> {
  return api.downloadFile({
    path: `/media/${encodeURIComponent(mediaId)}`,
    query: size === 'thumbnail' ? {size} : undefined,
  });
}
