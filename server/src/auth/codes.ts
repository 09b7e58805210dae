import {randomInt} from 'node:crypto';
import {ApiError} from '../http/ApiError';
import type {ServerContext} from '../http/http.types';
import {AttemptCounter} from './AttemptCounter';
import {hashToken} from './tokens';

// Codes are typed on phones, so the alphabet omits 0, 1, I and O. 20 characters hold 100 bits.
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const CODE_FORMAT = 'xxxxx-xxxxx-xxxxx-xxxxx';

/** Returns an invitation or reset code. */
export function generateCode(): string {
  return CODE_FORMAT.replace(/x/g, () =>
    ALPHABET.charAt(randomInt(ALPHABET.length)),
  );
}

/** Ignores case, spaces and hyphens. */
export function hashCode(code: string): Buffer {
  return hashToken(code.toUpperCase().replace(/[\s-]/g, ''));
}

/** Returns the row that `findRow` selects for `code`. Wrong codes are rate limited per client address. */
export async function findByCode<Row>(
  context: ServerContext,
  code: string,
  clientAddress: string,
  findRow: (codeHash: Buffer) => Promise<Row | undefined>,
): Promise<Row> {
  const counter = new AttemptCounter(context, 'wrongCode', [clientAddress]);
  const row = await counter.limitFailures(() => findRow(hashCode(code)));
  if (!row) {
    throw createInvalidCodeError();
  }
  return row;
}

export function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_token', 'the code is unknown, used or expired');
}
