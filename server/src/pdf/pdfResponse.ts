import {create as createContentDisposition} from 'content-disposition';
import type {FastifyReply} from 'fastify';
import {filePartSchema} from '../http/multipart';
import type {MailAttachment} from '../mail/mail.types';

const PDF_CONTENT_TYPE = 'application/pdf';
const MAX_NAME_PART_LENGTH = 40;

export const PDF_RESPONSE = {
  200: {content: {[PDF_CONTENT_TYPE]: {schema: filePartSchema}}},
};

/** Names the file after `nameParts`, reduced to letters, digits and hyphens. */
export function createPdfFile(
  nameParts: readonly string[],
  content: Buffer,
): MailAttachment {
  const baseName = nameParts
    .flatMap(
      part =>
        part.slice(0, MAX_NAME_PART_LENGTH).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [],
    )
    .join('-');
  return {filename: `${baseName}.pdf`, contentType: PDF_CONTENT_TYPE, content};
}

export function sendPdfFile(
  reply: FastifyReply,
  {filename, contentType, content}: MailAttachment,
): FastifyReply {
  return reply
    .type(contentType)
    .header('content-disposition', createContentDisposition(filename))
    .send(content);
}
