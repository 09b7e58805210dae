import type {TFunction} from 'i18next';
import * as z from 'zod';
import {validation} from '../../i18n/locales/en/validation';

function hasReasonText(
  reason: unknown,
): reason is keyof typeof validation.reasons {
  return typeof reason === 'string' && reason in validation.reasons;
}

/** Returns the user's text for an issue from a parse with `reportInput: true`. */
function describeValidationIssue(
  issue: z.core.$ZodIssue,
  t: TFunction,
): string {
  if (issue.code === 'custom' && hasReasonText(issue.params?.reason)) {
    return t(`validation.reasons.${issue.params.reason}`);
  }
  if (issue.input === undefined || issue.input === '') {
    return t('validation.required');
  }
  switch (issue.code) {
    case 'too_small':
      return t(
        issue.origin === 'string'
          ? 'validation.tooShort'
          : 'validation.tooSmall',
        {limit: Number(issue.minimum)},
      );
    case 'too_big':
      return t(
        issue.origin === 'string'
          ? 'validation.tooLong'
          : 'validation.tooLarge',
        {limit: Number(issue.maximum)},
      );
    case 'invalid_format':
      return t(
        issue.format === 'email'
          ? 'validation.invalidEmail'
          : 'validation.invalid',
      );
    case 'invalid_type':
      return t(
        ['int', 'number'].includes(issue.expected)
          ? 'validation.invalidInteger'
          : 'validation.invalid',
      );
    default:
      return t('validation.invalid');
  }
}

/** Wraps `schema` so that blank fields are absent and messages are translated. */
export function createFormSchema<Values extends object, Output>(
  schema: z.ZodType<Output>,
  t: TFunction,
): z.ZodType<Output, Values> {
  return z.transform((values: Values, context) => {
    const filledValues = Object.fromEntries(
      Object.entries(values).filter(([, value]) => value !== ''),
    );
    const result = schema.safeParse(filledValues, {reportInput: true});
    for (const issue of result.error?.issues ?? []) {
      context.issues.push({
        code: 'custom',
        input: issue.input,
        path: issue.path,
        message: describeValidationIssue(issue, t),
      });
    }
    return result.data ?? z.NEVER;
  });
}

/** Adapts a number schema to the text of an integer field. */
export function acceptIntegerText<Output>(
  schema: z.ZodType<Output>,
): z.ZodType<Output> {
  return z.preprocess(
    value =>
      typeof value === 'string' && /^\s*\d+\s*$/.test(value)
        ? Number(value)
        : value,
    schema,
  );
}
