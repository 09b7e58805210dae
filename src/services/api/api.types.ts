import type {CreateAxiosDefaults} from 'axios';
import type {SharedFile} from '../device/device.types';

export type QueryParameters = Record<
  string,
  string | number | boolean | undefined
>;

export interface ApiRequest {
  /** GET when absent. */
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: QueryParameters;
  /** JSON or FormData. */
  body?: unknown;
  /** Sends no token, and needs no session. */
  isPublic?: boolean;
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** Both methods reject with ApiError. */
export interface ApiClient {
  requestJson<Result = void>(request: ApiRequest): Promise<Result>;
  downloadFile(request: ApiRequest): Promise<SharedFile>;
}

export type TransportOptions = Pick<
  CreateAxiosDefaults,
  'adapter' | 'httpsAgent'
>;
