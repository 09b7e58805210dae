import type {DeletionRequest} from '@frondlet/core/documents';
import type {ErasurePreview} from '@frondlet/core/privacy';
import type {ApiClient} from '../api.types';

export function fetchErasurePreview(
  api: ApiClient,
  requestId: string,
): Promise<ErasurePreview> {
  return api.requestJson({path: `/deletion-requests/${requestId}/preview`});
}

export function resolveDeletionRequest(
  api: ApiClient,
  requestId: string,
  resolution: 'complete' | 'reject',
): Promise<DeletionRequest> {
  return api.requestJson({
    method: 'POST',
    path: `/deletion-requests/${requestId}/${resolution}`,
  });
}
