import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {errors} from '../../i18n/locales/en/errors';

function hasErrorText(code: unknown): code is keyof typeof errors {
  return typeof code === 'string' && code in errors;
}

/** Returns a function that gives the user's text for a thrown value, by its `code`. */
export function useErrorText(): (error: unknown) => string {
  const {t} = useTranslation();
  return useCallback(
    error => {
      const code = (error as {code?: unknown} | null | undefined)?.code;
      return t(`errors.${hasErrorText(code) ? code : 'unknown'}`);
    },
    [t],
  );
}
