import {
  HTTP_STATUS_BY_ERROR_CODE,
  type ErrorResponse,
} from '@frondlet/core/errors';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {isConnectionError} from '../database/connection';
import {ApiError} from './ApiError';

const MAX_REPORTED_ISSUE_COUNT = 20;

function convertValidationError(error: FastifyError): ApiError {
  const issues = (error.validation ?? [])
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({instancePath, message}) => ({
      path: instancePath.slice(1).replaceAll('/', '.'),
      message,
    }));
  return new ApiError(
    'invalid_request',
    issues
      .map(
        ({path, message}) => `${path || error.validationContext}: ${message}`,
      )
      .join('; '),
    {issues},
  );
}

function convertError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.validation) {
    return convertValidationError(error);
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const limit = request.routeOptions.bodyLimit;
    return new ApiError(
      'limit_exceeded',
      `request body exceeds the limit of ${limit} bytes`,
      {limit},
    );
  }
  if (error.statusCode === 413) {
    return new ApiError('limit_exceeded', error.message);
  }
  if ((error.statusCode ?? 500) < 500 || request.raw.errored) {
    return new ApiError('invalid_request', error.message);
  }
  request.log.error({err: error}, 'request failed');
  return isConnectionError(error)
    ? new ApiError('service_unavailable', 'the database is unavailable')
    : new ApiError('internal_error', `request id=${request.id} failed`);
}

export function sendErrorResponse(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const {code, message, details} = convertError(error, request);
  if (code === 'rate_limited') {
    reply.header('retry-after', details?.retryAfterSeconds);
  }
  // Fastify would close the connection, and a client that is still sending would get EPIPE instead of the 413.
  if (code === 'limit_exceeded') {
    reply.removeHeader('connection');
  }
  return reply
    .status(HTTP_STATUS_BY_ERROR_CODE[code])
    .removeHeader('content-disposition')
    .type('application/json; charset=utf-8')
    .send(
      JSON.stringify({error: {code, message, details}} satisfies ErrorResponse),
    );
}
