import {isAxiosError, type AxiosResponse} from 'axios';
import {
  HTTP_STATUS_BY_ERROR_CODE,
  type ErrorResponse,
} from '@frondlet/core/errors';
import type {SharedFile} from '../device/device.types';
import {ApiError} from './ApiError';

const ENCODED_FILE_NAME_PATTERN = /filename\*=UTF-8''([^;]+)/i;
const FILE_NAME_PATTERN = /filename="?([^";]+)/i;

/** A download's error body arrives as bytes. Error codes are ASCII. */
function parseErrorBody({data, config}: AxiosResponse): Partial<ErrorResponse> {
  try {
    return config.responseType === 'arraybuffer'
      ? JSON.parse(String.fromCharCode(...new Uint8Array(data)))
      : data;
  } catch {
    return {};
  }
}

export function convertToApiError(error: unknown): ApiError {
  const {code, response} = isAxiosError(error)
    ? error
    : {code: undefined, response: undefined};
  if (!response || response.status < 300) {
    return new ApiError(
      code === 'ETIMEDOUT' ? 'timeout' : 'network',
      String(error),
    );
  }
  const {status} = response;
  const body = parseErrorBody(response)?.error;
  if (body?.code && body.code in HTTP_STATUS_BY_ERROR_CODE) {
    return new ApiError(body.code, body.message, status, body.details);
  }
  // A proxy answered, or the address belongs to another service.
  return new ApiError(
    status === HTTP_STATUS_BY_ERROR_CODE.limit_exceeded
      ? 'limit_exceeded'
      : 'service_unavailable',
    `the response with status=${status} has no error code`,
    status,
  );
}

export function convertToFile({data, headers}: AxiosResponse): SharedFile {
  const disposition = String(headers['content-disposition'] ?? '');
  const encodedName = ENCODED_FILE_NAME_PATTERN.exec(disposition)?.[1];
  return {
    // axios yields a Buffer under Node.
    bytes: new Uint8Array(data).buffer,
    mimeType: String(headers['content-type'] ?? '').replace(/;.*/, ''),
    fileName: encodedName
      ? decodeURIComponent(encodedName)
      : (FILE_NAME_PATTERN.exec(disposition)?.[1] ?? 'download'),
  };
}
