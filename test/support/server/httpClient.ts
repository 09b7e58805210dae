import {Agent} from 'node:https';
import axios, {type AxiosInstance} from 'axios';

/** Returns a client that trusts only `certificate` and resolves for every status. */
export function createHttpClient(
  {url, certificate}: {url: string; certificate: string},
  accessToken?: string,
): AxiosInstance {
  return axios.create({
    baseURL: url,
    httpsAgent: new Agent({ca: certificate, keepAlive: true}),
    headers: accessToken ? {authorization: `Bearer ${accessToken}`} : {},
    proxy: false,
    maxRedirects: 0,
    validateStatus: () => true,
  });
}
