import {calendarDateSchema, idSchema} from '@frondlet/core/documents';
import * as z from 'zod';
import {ApiError} from '../http/ApiError';
import type {SortTerm, SortValueType} from './reportSource.types';

export type SortValue = string | number | null;

/** Selects the rows after or before the row whose sort values are `values`. */
export interface Cursor {
  direction: 'after' | 'before';
  values: SortValue[];
}

const VALUE_SCHEMAS: Record<SortValueType, z.ZodType> = {
  text: z.string().regex(/^[^\0]*$/),
  uuid: idSchema,
  integer: z.int32(),
  numeric: z.string().regex(/^\d{1,20}(\.\d{1,2})?$/),
  date: calendarDateSchema,
  timestamptz: z.iso.datetime().regex(/^[1-9]/),
};

/** `sortName` identifies the collection, sort and order. */
export function encodeCursor(
  sortName: string,
  {direction, values}: Cursor,
): string {
  return Buffer.from(JSON.stringify([sortName, direction, ...values])).toString(
    'base64url',
  );
}

export function decodeCursor(
  cursorText: string,
  sortName: string,
  terms: readonly SortTerm[],
): Cursor {
  const schema = z.tuple([
    z.literal(sortName),
    z.enum(['after', 'before']),
    ...terms.map(({type, isNullable}) =>
      isNullable ? VALUE_SCHEMAS[type].nullable() : VALUE_SCHEMAS[type],
    ),
  ]);
  try {
    const json = Buffer.from(cursorText, 'base64url').toString();
    const [, direction, ...values] = schema.parse(
      JSON.parse(json),
    ) as unknown[];
    return {direction, values} as Cursor;
  } catch {
    throw new ApiError(
      'invalid_request',
      `cursor was not issued for the report "${sortName}"`,
    );
  }
}
