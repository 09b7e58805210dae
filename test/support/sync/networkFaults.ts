import {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import type {TestDevice} from './TestDevice';

export const NETWORK_FAULTS = [
  'lostRequest',
  'lostResponse',
  'serverError',
  'expiredToken',
] as const;
export type NetworkFault = (typeof NETWORK_FAULTS)[number];

/** Rejects as axios does for a response without an error body, such as a proxy's. */
export function rejectWithStatus(
  config: InternalAxiosRequestConfig,
  status: number,
): Promise<never> {
  const response = {status, statusText: '', data: '', headers: {}, config};
  return Promise.reject(
    new AxiosError(`status=${status}`, undefined, config, undefined, response),
  );
}

export async function sendWithFault(
  adapter: AxiosAdapter,
  config: InternalAxiosRequestConfig,
  fault?: NetworkFault,
): ReturnType<AxiosAdapter> {
  switch (fault) {
    case 'lostRequest':
      throw new AxiosError(fault, AxiosError.ERR_NETWORK);
    case 'lostResponse':
      await Promise.allSettled([adapter(config)]);
      throw new AxiosError(fault, AxiosError.ETIMEDOUT);
    case 'serverError':
      return rejectWithStatus(config, 502);
    case 'expiredToken':
      config.headers.set('Authorization', 'Bearer expired');
  }
  return adapter(config);
}

/** Applies `faults` to the device's next requests to `path`, one each; undefined lets one pass. */
export function injectFaults(
  device: TestDevice,
  path: string,
  faults: (NetworkFault | undefined)[],
): void {
  const {adapter} = device;
  device.adapter = config =>
    sendWithFault(
      adapter,
      config,
      config.url === path ? faults.shift() : undefined,
    );
}
