import type {
  PullResponse,
  PushRequest,
  PushResponse,
} from '@frondlet/core/sync';
import {TRANSFER_TIMEOUT_MS} from '../../../config';
import type {ApiClient, QueryParameters} from '../api.types';

export function checkServerHealth(api: ApiClient): Promise<unknown> {
  return api.requestJson({path: '/health', isPublic: true});
}

export function pushItems(
  api: ApiClient,
  body: PushRequest,
  timeoutMs: number,
): Promise<PushResponse> {
  return api.requestJson({method: 'POST', path: '/sync/push', body, timeoutMs});
}

export function pullPage(
  api: ApiClient,
  query: QueryParameters,
): Promise<PullResponse> {
  return api.requestJson({
    path: '/sync/pull',
    query,
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
}
