import {test} from 'node:test';
import {expect} from 'expect';
import {
  getNextPlantStatus,
  getStatusAfterCareEntry,
} from '@frondlet/core/plants';

const STATUSES = ['available', 'rented', 'inCare', 'retired'];
const EXPECTED_STATUSES_BY_EVENT = {
  activateRental: ['rented', undefined, undefined, undefined],
  returnRental: [undefined, 'available', undefined, undefined],
  setInCare: ['inCare', undefined, 'inCare', 'inCare'],
  clearInCare: [undefined, undefined, 'available', undefined],
  retire: ['retired', undefined, 'retired', undefined],
};

for (const [event, expectedStatuses] of Object.entries(
  EXPECTED_STATUSES_BY_EVENT,
)) {
  test(`getNextPlantStatus allows only the specified transitions for event=${event}`, () => {
    expect(STATUSES.map(status => getNextPlantStatus(status, event))).toEqual(
      expectedStatuses,
    );
  });
}

test('getStatusAfterCareEntry ignores an entry captured before statusChangedAt', () => {
  const plant = {status: 'inCare', statusChangedAt: '2027-03-02T00:00:00.000Z'};
  expect(
    getStatusAfterCareEntry(plant, {
      inCare: false,
      capturedAt: '2027-03-01T00:00:00.000Z',
    }),
  ).toBe('inCare');
  expect(
    getStatusAfterCareEntry(plant, {
      inCare: false,
      capturedAt: '2027-03-03T00:00:00.000Z',
    }),
  ).toBe('available');
});
