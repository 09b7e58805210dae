import {HTTP_STATUS_BY_ERROR_CODE, type ErrorCode} from '@frondlet/core/errors';
import axios, {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import {ZodError} from 'zod';

export interface FakeRequest {
  method: string;
  path: string;
  params: Record<string, string>;
  query: Record<string, string>;
  /** Parsed JSON, or the FormData of an upload. */
  body: unknown;
  accessToken?: string;
}

/** Returns the response body; undefined answers 204. */
export type FakeHandler<Request = FakeRequest> = (request: Request) => unknown;

export class FakeApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string = code,
    readonly details?: Record<string, unknown>,
  ) {
    super(message);
  }
}

/** A response body that is not JSON. */
export class RawBody {
  constructor(readonly content: unknown) {}
}

/** Express-style routing behind an axios adapter. */
export class FakeRouter {
  readonly requests: FakeRequest[] = [];
  private readonly routes: {
    method: string;
    pattern: RegExp;
    handler: FakeHandler;
  }[] = [];

  readonly adapter: AxiosAdapter = async config => {
    const {status, data} = await this.handleRequest(config);
    const response = {status, data, statusText: '', headers: {}, config};
    if (config.validateStatus && !config.validateStatus(status)) {
      throw new AxiosError(
        `Request failed with status code ${status}`,
        status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE,
        config,
        undefined,
        response,
      );
    }
    return response;
  };

  /** `path` may hold `:name` parameters. The route that was registered last wins. */
  registerPublicRoute(method: string, path: string, handler: FakeHandler) {
    const pattern = new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    this.routes.unshift({method: method.toUpperCase(), pattern, handler});
  }

  private async handleRequest(config: InternalAxiosRequestConfig) {
    const url = new URL(axios.getUri(config), 'https://frondlet.test');
    const path = url.pathname;
    const method = (config.method ?? 'get').toUpperCase();
    const route = this.routes.find(
      candidate => candidate.method === method && candidate.pattern.test(path),
    );
    const request: FakeRequest = {
      method,
      path,
      params: {...route?.pattern.exec(path)?.groups},
      query: Object.fromEntries(url.searchParams),
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      accessToken: /^Bearer (.+)$/.exec(
        String(config.headers.get('authorization')),
      )?.[1],
    };
    this.requests.push(request);
    try {
      if (!route) {
        throw new FakeApiError('not_found', `no route for ${method} ${path}`);
      }
      const body = await route.handler(request);
      return {
        status: body === undefined ? 204 : 200,
        data:
          body instanceof RawBody
            ? body.content
            : JSON.parse(JSON.stringify(body ?? '')),
      };
    } catch (error) {
      const apiError =
        error instanceof ZodError
          ? new FakeApiError('invalid_request', error.message)
          : error;
      if (!(apiError instanceof FakeApiError)) {
        throw error;
      }
      const {code, message, details} = apiError;
      return {
        status: HTTP_STATUS_BY_ERROR_CODE[code],
        data: {error: {code, message, details}},
      };
    }
  }
}
