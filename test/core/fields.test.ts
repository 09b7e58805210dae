import {test} from 'node:test';
import {expect} from 'expect';
import fc from 'fast-check';
import {getDateInTimeZone} from '@frondlet/core/dates';
import {
  calendarDateSchema,
  customerFieldsSchema,
  freeTextSchema,
  instantSchema,
  moneySchema,
  rentalFieldsSchema,
} from '@frondlet/core/documents';
import {compareKeys, createSortKey} from '@frondlet/core/text';

test('moneySchema accepts a decimal point or comma and rejects ambiguous text', () => {
  for (const text of ['2.50', '2,50', '2.5', ' 02,5 ']) {
    expect(moneySchema.parse(text)).toBe('2.50');
  }
  for (const text of ['', ',', '1,234', '-1', '1e3', '1.000,50', '1000000']) {
    expect(moneySchema.safeParse(text).success).toBe(false);
  }
});

test('field schemas reject values that PostgreSQL cannot store', () => {
  expect(freeTextSchema.safeParse('a\0b').success).toBe(false);
  expect(freeTextSchema.safeParse('a\ud800b').success).toBe(false);
  expect(freeTextSchema.parse('fern 🌿')).toBe('fern 🌿');
  expect(calendarDateSchema.safeParse('0000-01-01').success).toBe(false);
  expect(calendarDateSchema.safeParse('2027-02-29').success).toBe(false);
  expect(instantSchema.safeParse('0000-01-01T00:00:00Z').success).toBe(false);
});

test('instantSchema yields UTC with milliseconds', () => {
  expect(instantSchema.parse('2027-03-01T01:00:00+02:00')).toBe(
    '2027-02-28T23:00:00.000Z',
  );
});

test('optional fields accept null, blank text and absence', () => {
  expect(
    customerFieldsSchema.parse({name: ' Acme ', contact: null, email: ' '}),
  ).toEqual({name: 'Acme'});
});

test('rentalFieldsSchema requires only plantId for a draft', () => {
  const plantId = crypto.randomUUID();
  expect(rentalFieldsSchema.parse({plantId})).toEqual({
    plantId,
    state: 'draft',
    deliveryLocation: {source: 'none'},
    outPhotoIds: [],
    returnPhotoIds: [],
  });
});

test('getDateInTimeZone returns the date in the given zone', () => {
  expect(
    getDateInTimeZone('2027-03-01T03:00:00.000Z', 'America/Los_Angeles'),
  ).toBe('2027-02-28');
  expect(getDateInTimeZone('2027-02-28T23:30:00.000Z', 'Europe/Berlin')).toBe(
    '2027-03-01',
  );
});

test('createSortKey orders digit runs by value and ignores case and accents', () => {
  const expectedOrder = [
    '0',
    '7',
    '12',
    'Äpfel',
    'Birne',
    'p-2',
    'P-10',
    'P-011',
  ];
  expect(
    [...expectedOrder]
      .reverse()
      .sort((left, right) =>
        compareKeys(createSortKey(left), createSortKey(right)),
      ),
  ).toEqual(expectedOrder);
});

test('createSortKey encodes a final number like any other', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom(...'0019aZ-Ä', '7'.repeat(98)),
  });
  fc.assert(
    fc.property(textArbitrary, text => {
      expect(`${createSortKey(text)}.`).toBe(createSortKey(`${text}.`));
    }),
    {seed: 1, numRuns: 1_000},
  );
});

test('createSortKey has the same order in UTF-16 and UTF-8', () => {
  const keyArbitrary = fc.string({unit: 'binary'}).map(createSortKey);
  fc.assert(
    fc.property(keyArbitrary, keyArbitrary, (left, right) => {
      expect(compareKeys(left, right)).toBe(
        Buffer.compare(Buffer.from(left), Buffer.from(right)),
      );
    }),
    {seed: 1},
  );
});
