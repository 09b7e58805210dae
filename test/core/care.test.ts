import {test} from 'node:test';
import {
  applyDeliveryAddress,
  createCareScheduler,
  listCustomerCareSchedules,
  type CareDueSources,
  type CareRental,
} from '@frondlet/core/care';
import type {Location} from '@frondlet/core/documents';
import {decodeLabelPayload, encodeLabelPayload} from '@frondlet/core/labels';
import {expect} from 'expect';
import fc from 'fast-check';

const METRES_PER_DEGREE = 111_195;

function createSources(careTimes: Record<string, string> = {}): CareDueSources {
  return {
    organisation: {timeZone: 'Pacific/Auckland', careIntervalDays: 14},
    plants: new Map([
      ['fern', {speciesId: 'weekly'}],
      ['palm', {speciesId: 'default'}],
    ]),
    species: new Map([
      ['weekly', {careIntervalDays: 7}],
      ['default', {}],
    ]),
    latestEntries: new Map(
      Object.entries(careTimes).map(([plantId, capturedAt]) => [
        plantId,
        {careEntry: {capturedAt}},
      ]),
    ),
  };
}

function createRental(overrides: Partial<CareRental> = {}): CareRental {
  return {
    state: 'active',
    plantId: 'palm',
    customerId: 'hotel',
    startDate: '2027-03-01',
    outSignature: {signedAt: '2027-03-01T01:00:00.000Z'},
    ...overrides,
  };
}

test('lastCareDate changes at local midnight for the offset +05:45', () => {
  const getCareSchedule = createCareScheduler({
    ...createSources({
      fern: '2027-03-04T18:14:59.999Z',
      palm: '2027-03-04T18:15:00.000Z',
    }),
    organisation: {timeZone: 'Asia/Kathmandu', careIntervalDays: 14},
  });
  expect(
    ['fern', 'palm'].map(
      plantId => getCareSchedule(createRental({plantId})).lastCareDate,
    ),
  ).toEqual(['2027-03-04', '2027-03-05']);
});

const DUE_DATE_CASES: [
  string,
  Partial<CareRental>,
  Record<string, string>,
  string,
][] = [
  ["the handover plus the organisation's interval", {}, {}, '2027-03-15'],
  [
    "the species' interval when it has one",
    {plantId: 'fern'},
    {},
    '2027-03-08',
  ],
  [
    "the care entry's date in the organisation's time zone",
    {},
    {palm: '2027-03-04T20:00:00.000Z'},
    '2027-03-19',
  ],
  [
    'the handover when the care entry precedes it',
    {},
    {palm: '2027-01-04T20:00:00.000Z'},
    '2027-03-15',
  ],
  [
    'startDate for a handover that was entered late',
    {startDate: '2027-02-01'},
    {},
    '2027-02-15',
  ],
  [
    'the signature date for a rental that starts later',
    {startDate: '2027-03-02'},
    {},
    '2027-03-15',
  ],
];

for (const [title, fields, careTimes, expectedDate] of DUE_DATE_CASES) {
  test(`dueDate uses ${title}`, () => {
    const getCareSchedule = createCareScheduler(createSources(careTimes));
    expect(getCareSchedule(createRental(fields)).dueDate).toBe(expectedDate);
  });
}

test('listCustomerCareSchedules counts active rentals only, as due from dueDate on', () => {
  const rentals = [
    createRental(),
    createRental({plantId: 'fern'}),
    createRental({customerId: 'office', state: 'draft'}),
  ];
  const listSchedules = (today: string) =>
    listCustomerCareSchedules(rentals, createSources(), today);
  expect(listSchedules('2027-03-08')).toEqual([
    {
      customerId: 'hotel',
      plantCount: 2,
      duePlantCount: 1,
      dueDate: '2027-03-08',
    },
  ]);
  expect(listSchedules('2027-03-07')).toMatchObject([{duePlantCount: 0}]);
});

test('applyDeliveryAddress takes the nearest address within 150 m and never replaces a typed one', () => {
  const fix: Location = {lat: 60, lng: 10, source: 'gps'};
  // At 60° latitude, a degree of longitude is half as long.
  const createDelivery = (distanceM: number): Location => ({
    ...fix,
    lng: 10 + (2 * distanceM) / METRES_PER_DEGREE,
    address: `${distanceM} m`,
  });
  const getAddress = (location: Location, ...distancesM: number[]) =>
    applyDeliveryAddress(location, [
      {address: 'No coordinates', source: 'manual'},
      ...distancesM.map(createDelivery),
    ]).address;
  expect(getAddress(fix, 149)).toBe('149 m');
  expect(getAddress(fix, 151)).toBeUndefined();
  expect(getAddress(fix, 100, 20, 90)).toBe('20 m');
  expect(getAddress({...fix, address: 'Typed', source: 'manual'}, 5)).toBe(
    'Typed',
  );
  expect(getAddress({source: 'none'}, 5)).toBeUndefined();
});

test('a label payload decodes to its plant id on US, French, Czech, Thai and Persian layouts', () => {
  const digitRows = [
    '0123456789',
    'à&é"\'(-è_ç',
    'é+ěščřžýáí',
    'จๅ/-ภถุึคต',
    '۰۱۲۳۴۵۶۷۸۹',
  ];
  fc.assert(
    fc.property(
      fc.uuid(),
      fc.constantFrom(...digitRows),
      (plantId, digitRow) => {
        const typedText = encodeLabelPayload(plantId).replace(
          /./g,
          digit => digitRow[Number(digit)]!,
        );
        expect(decodeLabelPayload(`${typedText}\r`)).toBe(plantId);
      },
    ),
    {seed: 1},
  );
});

test('decodeLabelPayload refuses codes, URLs, and truncated or out-of-range payloads', () => {
  const payload = encodeLabelPayload('00000000-0000-4000-8000-00000000ffff');
  for (const text of [
    '',
    'P-001',
    'https://example.test/',
    payload.slice(1),
    payload.slice(0, -1),
    `${payload}0`,
    payload.replace('65535', '65536'),
  ]) {
    expect(decodeLabelPayload(text)).toBeUndefined();
  }
});
