import * as z from 'zod';
import {isValidTimeZone} from '../dates';
import {LIMITS} from '../limits';
import {parseMoneyInput} from '../money';

// With the `u` flag, the surrogate range matches unpaired surrogates only.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;
const SUPPORTED_YEAR_PATTERN = /^(19|2\d)\d\d-/;
const NORMALIZED_INSTANT_LENGTH = 24;

/** `params.reason` of the custom issues; the app selects the user's text by it. */
export type FieldIssueReason =
  'unstorableCharacter' | 'invalidMoney' | 'invalidDate' | 'invalidTimeZone';

function describeIssue(
  reason: FieldIssueReason,
  error: string,
): {error: string; params: {reason: FieldIssueReason}} {
  return {error, params: {reason}};
}

const YEAR_RANGE_ISSUE = describeIssue(
  'invalidDate',
  'year is outside 1900..2999',
);

/** Accepts null or an absent value for `schema`, and yields undefined for both. */
export function makeOptional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodOptional<
  z.ZodPipe<
    z.ZodNullable<Schema>,
    z.ZodTransform<
      NonNullable<z.output<Schema>> | undefined,
      z.output<Schema> | null
    >
  >
> {
  return z
    .pipe(
      z.nullable(schema),
      z.transform(
        (value: z.output<Schema> | null) => value ?? undefined,
      ) as z.ZodTransform<
        NonNullable<z.output<Schema>> | undefined,
        z.output<Schema> | null
      >,
    )
    .optional();
}

/** Trimmed text that PostgreSQL can store. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      text => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      describeIssue(
        'unstorableCharacter',
        'text contains a NUL character or an unpaired surrogate',
      ),
    );
}

export const idSchema = z.guid().toLowerCase();
export const nameSchema = createTextSchema(LIMITS.nameLength).min(1);
export const freeTextSchema = createTextSchema(LIMITS.freeTextLength);

/** Free text for which null, an absent value and blank text all yield undefined. */
export const optionalTextSchema = freeTextSchema
  .nullable()
  .transform(text => text || undefined)
  .optional();

export const emailSchema = createTextSchema(254).check(
  z.email({pattern: z.regexes.unicodeEmail}),
);

export const optionalEmailSchema = z
  .string()
  .trim()
  .nullable()
  .transform(text => text || undefined)
  .pipe(emailSchema.optional())
  .optional();

export const calendarDateSchema = z.iso
  .date()
  .refine(date => SUPPORTED_YEAR_PATTERN.test(date), YEAR_RANGE_ISSUE);

/** Accepts any ISO time with an offset and yields UTC with milliseconds. */
export const instantSchema = z.iso
  .datetime({offset: true, abort: true})
  .refine(time => SUPPORTED_YEAR_PATTERN.test(time), YEAR_RANGE_ISSUE)
  .transform(time =>
    time.length === NORMALIZED_INSTANT_LENGTH && time.endsWith('Z')
      ? time
      : new Date(time).toISOString(),
  );

/** Accepts "2.5", "2.50" and "2,50", and yields "2.50". */
export const moneySchema = z
  .string()
  .refine(
    text => parseMoneyInput(text) !== undefined,
    describeIssue(
      'invalidMoney',
      'expected a decimal in 0..999999.99 with at most 2 fraction digits',
    ),
  )
  .overwrite(text => parseMoneyInput(text) ?? text);

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(
    isValidTimeZone,
    describeIssue(
      'invalidTimeZone',
      'expected an IANA time zone such as Europe/Berlin',
    ),
  );

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'expected an ISO 4217 code such as EUR');

export const careIntervalDaysSchema = z.int().min(1).max(365);

export const photoIdsSchema = z
  .array(idSchema)
  .max(LIMITS.photosPerRecord)
  .nullish()
  .transform(photoIds => photoIds ?? []);
