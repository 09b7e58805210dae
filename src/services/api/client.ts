import axios, {
  type AxiosInstance,
  type AxiosResponse,
  type ResponseType,
} from 'axios';
import {REQUEST_TIMEOUT_MS, TRANSFER_TIMEOUT_MS} from '../../config';
import type {ApiClient, ApiRequest, TransportOptions} from './api.types';
import {ApiError, isUnauthorizedError} from './ApiError';
import {convertToApiError, convertToFile} from './response.utils';

export interface Authenticator {
  getAccessToken(): Promise<string>;
  /** Concurrent callers share one refresh. */
  replaceAccessToken(rejectedToken: string): Promise<string>;
  reportPlanInactive(): void;
}

export interface ApiTarget {
  serverUrl?: string;
  authenticator?: Authenticator;
  /** Aborts the requests that have no signal of their own. */
  signal?: AbortSignal;
}

export function createTransport(options?: TransportOptions): AxiosInstance {
  return axios.create({
    ...options,
    maxRedirects: 0,
    transitional: {clarifyTimeoutError: true},
  });
}

/** A request keeps its initial target, so that it is never repeated as another user. */
export function createApiClient(
  transport: AxiosInstance,
  getTarget: () => ApiTarget,
): ApiClient {
  async function sendRequest(
    request: ApiRequest,
    responseType: ResponseType,
    defaultTimeoutMs: number,
  ): Promise<AxiosResponse> {
    const {serverUrl, authenticator, signal} = getTarget();
    if (!serverUrl?.startsWith('https://')) {
      throw new ApiError('insecure_url', `serverUrl=${serverUrl} is not https`);
    }

    async function sendOnce(accessToken?: string): Promise<AxiosResponse> {
      try {
        return await transport.request({
          method: request.method ?? 'GET',
          baseURL: serverUrl,
          url: request.path,
          allowAbsoluteUrls: false,
          params: request.query,
          // Without a body, axios would declare a form encoding that the server refuses.
          data: request.body ?? (request.method === 'POST' ? {} : undefined),
          headers: accessToken ? {Authorization: `Bearer ${accessToken}`} : {},
          responseType,
          timeout: request.timeoutMs ?? defaultTimeoutMs,
          signal: request.signal ?? signal,
        });
      } catch (error) {
        const apiError = convertToApiError(error);
        if (accessToken && apiError.code === 'plan_inactive') {
          authenticator?.reportPlanInactive();
        }
        throw apiError;
      }
    }

    if (request.isPublic) {
      return sendOnce();
    }
    if (!authenticator) {
      throw new ApiError(
        'invalid_token',
        `path=${request.path} needs a session`,
      );
    }
    const accessToken = await authenticator.getAccessToken();
    try {
      return await sendOnce(accessToken);
    } catch (error) {
      if (!isUnauthorizedError(error)) {
        throw error;
      }
      return sendOnce(await authenticator.replaceAccessToken(accessToken));
    }
  }

  return {
    requestJson: async request => {
      const {data} = await sendRequest(
        request,
        'json',
        request.body instanceof FormData
          ? TRANSFER_TIMEOUT_MS
          : REQUEST_TIMEOUT_MS,
      );
      if (typeof data === 'string' && data !== '') {
        throw new ApiError(
          'service_unavailable',
          `the response of path=${request.path} is not JSON`,
        );
      }
      return data;
    },
    downloadFile: async request =>
      convertToFile(
        await sendRequest(request, 'arraybuffer', TRANSFER_TIMEOUT_MS),
      ),
  };
}
