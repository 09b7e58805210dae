import {expect, test} from '@jest/globals';
import {screen} from '@testing-library/react-native';
import {getPeriodEndDate} from '../../src/features/rentals/utils/rentalDates.utils';
import {fillField, listSyncedEntries} from '../support/app';
import {
  addEvidence,
  openApp,
  pressControls,
  pressText,
  signAndComplete,
  syncDocuments,
} from '../support/app/rentalFlows';
import {buildStock} from '../support/documents/stock';

test('Replace starts the new rental the next day, and collecting it at once charges one day', async () => {
  const stock = buildStock(2, {defaultDailyRate: '9.00'});
  const deliveryLocation = {address: 'Quay 1', source: 'manual'} as const;
  const oldRental = stock.addRental('P-001', {
    plannedReturnDate: '2026-03-05',
    placement: 'Lobby',
    deliveryLocation,
  });
  const app = await openApp(stock, {name: 'ReplacePlant'});
  await pressControls(/^Customer:/, 'Harbour Hotel');
  await pressText('P-001');
  await addEvidence('Dead');
  await pressControls(/in care$/, 'Next', 'Choose plant');
  await pressText('P-002');
  await addEvidence();
  await pressControls('Next');
  await signAndComplete('P-002 replaces P-001.');

  const {plants, rentals} = await syncDocuments(app);
  const returnedRental = rentals.find(({id}) => id === oldRental.id);
  const newRental = rentals.find(({id}) => id !== oldRental.id);
  expect(plants.find(({code}) => code === 'P-001')?.status).toBe('inCare');
  expect(await listSyncedEntries(app, 'careEntries')).toMatchObject([
    {inCare: true, rentalId: oldRental.id, location: {source: 'gps'}},
  ]);
  expect(returnedRental?.amountDue).toBe('25.00');
  expect(newRental).toMatchObject({
    state: 'active',
    replacesRentalId: oldRental.id,
    customerId: stock.customer.id,
    startDate: '2026-03-11',
    plannedReturnDate: '2026-03-11',
    dailyRate: '2.50',
    placement: 'Lobby',
    deliveryLocation,
    outSignatureGroupId: returnedRental?.returnSignatureGroupId,
  });

  await pressControls(/^Collect/);
  await addEvidence();
  await signAndComplete('P-002 is back. Amount due: €2.50');
});

test('Extend moves several planned return dates and shortens none', async () => {
  const stock = buildStock(3);
  stock.addRental('P-001', {plannedReturnDate: '2026-03-05'});
  stock.addRental('P-002', {placement: 'Lobby'});
  stock.addRental('P-003', {plannedReturnDate: '2026-12-31'});
  const app = await openApp(stock, {
    name: 'ExtendRentals',
    params: {customerId: stock.customer.id},
  });
  await pressControls('Select all 3');
  await fillField('New planned return date', '2026-06-30');
  screen.getByText('1 rental already runs that long and stays as it is.');
  await pressControls('Save');
  await screen.findByText('2 rentals are extended.');

  const {rentals} = await syncDocuments(app);
  expect(
    rentals.map(rental => [rental.plannedReturnDate, rental.placement]).sort(),
  ).toEqual([
    ['2026-06-30', undefined],
    ['2026-06-30', 'Lobby'],
    ['2026-12-31', undefined],
  ]);
});

test.each([
  ['2027-01-31', {months: 1}, '2027-02-28'],
  ['2027-01-28', {months: 1}, '2027-02-27'],
  ['2028-02-29', {years: 1}, '2029-02-28'],
  ['2027-01-31', {weeks: 1}, '2027-02-06'],
])(
  'the period from %s of %j ends on %s',
  (firstDate, duration, expectedDate) => {
    expect(getPeriodEndDate(firstDate, duration)).toBe(expectedDate);
  },
);
