import {test} from 'node:test';
import {LANGUAGES} from '@frondlet/core/documents';
import {expect} from 'expect';
import {loadLocale} from '../../src/app/providers/loadLocale';
import {loadLanguageResources} from '../../src/i18n/languageResources';
import {en} from '../../src/i18n/locales/en';

/** Replaces each text with the set of its `{{variable, format}}` placeholders. */
function extractVariables(texts: object | string): object {
  return typeof texts === 'string'
    ? new Set(texts.match(/\{\{.*?\}\}/g))
    : Object.fromEntries(
        Object.entries(texts).map(([key, value]) => [
          key,
          extractVariables(value),
        ]),
      );
}

async function expectPluralsAndLists(): Promise<void> {
  const french = await loadLocale('fr', ['fr-CA']);
  const spanish = await loadLocale('es', ['es-ES']);
  expect(french.i18n.t('domain.plantCount', {count: 0})).toBe('0 plante');
  // The plural category of 1,000,000 is `many`, which has no key of its own.
  expect(spanish.i18n.t('domain.plantCount', {count: 1_000_000})).toBe(
    '1.000.000 plantas',
  );
  expect(french.formatters.formatList(['a', 'b', 'c'])).toBe('a, b et c');
}

test('every language has the interpolation variables of English', async () => {
  for (const language of LANGUAGES) {
    const {translation} = await loadLanguageResources(language);
    expect({[language]: extractVariables(translation)}).toEqual({
      [language]: extractVariables(en),
    });
  }
});

test('numbers follow the region that the device has for the language', async () => {
  for (const [language, deviceLocale, expectedText, expectedSeparator] of [
    ['es', 'es-MX', '12,345 plantas', '.'],
    ['es', 'es-ES', '12.345 plantas', ','],
    ['de', 'en-US', '12.345 Pflanzen', ','],
    ['en', 'en-US@posix', '12,345 plants', '.'],
  ] as const) {
    const {i18n, formatters} = await loadLocale(language, [deviceLocale]);
    expect(i18n.t('domain.plantCount', {count: 12_345})).toBe(expectedText);
    expect(formatters.getDecimalSeparator()).toBe(expectedSeparator);
  }
});

test('plurals and lists are correct with and without the Intl classes that Hermes lacks', async () => {
  await expectPluralsAndLists();
  for (const className of ['PluralRules', 'ListFormat', 'Locale']) {
    Reflect.deleteProperty(Intl, className);
  }
  require('intl-pluralrules');
  await expectPluralsAndLists();
});
