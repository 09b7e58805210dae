import type {FastifyError, FastifyRequest} from 'fastify';
import * as z from 'zod';
import {ApiError} from './ApiError';

const MEGABYTE = 1024 * 1024;

/** The schema of a file part in a body that createMultipartParser has read. */
export const filePartSchema = z
  .instanceof(Buffer, {error: 'expected a file part'})
  .meta({type: 'string', format: 'binary'});

/** Returns a preValidation hook that reads one file and its fields, in any order, into request.body. */
export function createMultipartParser(
  maxByteCount: number,
): (request: FastifyRequest) => Promise<void> {
  const limits = {
    fileSize: maxByteCount,
    files: 1,
    fields: 10,
    fieldSize: 4096,
  };
  return async request => {
    const entries: [string, unknown][] = [];
    try {
      for await (const part of request.parts({limits})) {
        entries.push([
          part.fieldname,
          part.type === 'file' ? await part.toBuffer() : part.value,
        ]);
      }
    } catch (cause) {
      const {code, message} = cause as FastifyError;
      throw code === 'FST_REQ_FILE_TOO_LARGE'
        ? new ApiError(
            'limit_exceeded',
            `file exceeds the limit of ${maxByteCount / MEGABYTE} MB`,
            {limit: maxByteCount},
          )
        : new ApiError('invalid_request', `invalid multipart body: ${message}`);
    }
    request.body = Object.fromEntries(entries);
  };
}
