import {expect, test} from '@jest/globals';
import {act, screen} from '@testing-library/react-native';
import type {RouteTarget} from '../../src/app/navigation/route.types';
import type {PositionResult} from '../../src/services/device/device.types';
import {DEFAULT_FAKE_POSITION} from '../fakes/fakeDeviceServices';
import {fillField} from '../support/app';
import {
  addEvidence,
  drawSignature,
  openApp,
  pressControls,
  pressText,
  signAndComplete,
  syncDocuments,
} from '../support/app/rentalFlows';
import {buildStock} from '../support/documents/stock';

test('Rent out names what is missing, survives a restart and activates the rental', async () => {
  const stock = buildStock(1);
  const route: RouteTarget = {
    name: 'RentOut',
    params: {plantId: stock.getPlantId('P-001')},
  };
  let app = await openApp(stock, route);
  await screen.findByText('Still needed: customer');
  await pressControls(/^Customer:/, 'Harbour Hotel', 'Next');

  await fillField('Planned return date', '2026-03-09');
  await fillField('Daily rate', '2,505');
  screen.getByText('The return date can’t be before the start date.');
  screen.getByText('Enter an amount such as 2.50.');
  screen.getByText('Still needed: planned return date and daily rate');
  await fillField('Daily rate', '2,5');
  await pressControls('1 week', 'Next');

  screen.getByText(
    'Still needed: photo, condition check, printed name and signature',
  );
  await addEvidence();
  expect(screen.getByLabelText('Complete')).toBeDisabled();
  await drawSignature();

  app = await app.restartApp();
  await app.navigateTo({name: 'RentalList'});
  await pressText('Rent out · P-001 · 10 Mar');
  await screen.findByText('Water weekly.');
  await pressControls('Complete');
  await screen.findByText('P-001 is rented out.');

  expect(await syncDocuments(app)).toMatchObject({
    plants: [{status: 'rented', rentalCount: 1}],
    rentals: [
      {
        state: 'active',
        startDate: '2026-03-10',
        plannedReturnDate: '2026-03-16',
        dailyRate: '2.50',
        outPhotoIds: [expect.any(String)],
        outSignature: {
          svgPath: 'M20 40L400 200',
          imageId: expect.any(String),
          snapshot: {plantCode: 'P-001', terms: 'Water weekly.'},
        },
      },
    ],
  });
  await app.navigateTo({name: 'RentalList'});
  expect(screen.queryByText('To finish')).toBeNull();
});

test('Collect keeps the signature when the position arrives late, and Rent out then warns about the rating', async () => {
  const stock = buildStock(1);
  const {lat, lng} = DEFAULT_FAKE_POSITION;
  const {id: rentalId, plantId} = stock.addRental('P-001', {
    deliveryLocation: {lat, lng, address: 'Quay 1', source: 'manual'},
  });
  const app = await openApp(stock, {name: 'RentalDetail', params: {rentalId}});
  let resolvePosition = (_position: PositionResult) => {};
  app.device.controls.position = new Promise(resolve => {
    resolvePosition = resolve;
  });
  await screen.findByText('10 days × €2.50');
  expect(screen.queryByLabelText('Correct')).toBeNull();
  await pressControls('Collect');

  await fillField('Return date', '2026-03-11');
  screen.getByText('The return date can’t be in the future.');
  await fillField('Return date', '2026-02-28');
  screen.getByText('The return date can’t be before the start date.');
  await pressControls('Today');
  await addEvidence('Poor');
  expect(screen.getByLabelText(/in care$/)).not.toBeChecked();
  await drawSignature();
  await act(async () => resolvePosition(DEFAULT_FAKE_POSITION));
  await screen.findByDisplayValue('Quay 1');
  await pressControls('Complete');
  await screen.findByText('P-001 is back. Amount due: €25.00');

  const {plants, rentals} = await syncDocuments(app);
  expect(plants).toMatchObject([{status: 'available'}]);
  expect(rentals).toMatchObject([
    {
      state: 'returned',
      amountDue: '25.00',
      returnLocation: {address: 'Quay 1'},
    },
  ]);
  expect(rentals[0]?.returnSignature?.snapshot?.address).toBeUndefined();

  await app.navigateTo({name: 'RentOut', params: {plantId}});
  await screen.findByText('Latest rating: P-001 (Plant: Poor · Pot: Intact)');
  await app.navigateTo({name: 'ReturnRental', params: {rentalId}});
  await screen.findByText('This rental has changed');
});

test.each([
  {hasPhoto: true, expectedAmount: '25.00'},
  {hasPhoto: false, expectedAmount: '30.00'},
])(
  'a return with hasPhoto=$hasPhoto that is signed 2 days later charges $expectedAmount',
  async ({hasPhoto, expectedAmount}) => {
    const stock = buildStock(1);
    const route: RouteTarget = {
      name: 'ReturnRental',
      params: {rentalId: stock.addRental('P-001').id},
    };
    const app = await openApp(stock, route);
    await (hasPhoto ? addEvidence() : pressControls('Good'));

    app.device.controls.setTime('2026-03-12T09:00:00Z');
    await (await app.restartApp()).navigateTo(route);
    await addEvidence();
    await drawSignature();
    await pressControls('Complete');
    expect(await screen.findByText(/^P-001 is back/)).toHaveTextContent(
      `P-001 is back. Amount due: €${expectedAmount}`,
    );
  },
);

test('an open flow follows the date and the position until it has a photo', async () => {
  const stock = buildStock(1);
  const {id: rentalId} = stock.addRental('P-001', {
    deliveryLocation: {lat: 48, lng: 11, address: 'Quay 1', source: 'manual'},
  });
  const app = await openApp(stock, {name: 'ReturnRental', params: {rentalId}});
  const {controls} = app.device;
  async function reopenApp(time: string, position: PositionResult) {
    await act(async () => controls.setInForeground(false));
    controls.setTime(time);
    controls.position = position;
    await act(async () => controls.setInForeground(true));
    await app.syncNow();
  }
  await screen.findByText(/^€25.00 is owed/);

  await reopenApp('2026-03-11T09:00:00Z', {
    ...DEFAULT_FAKE_POSITION,
    lat: 48,
    lng: 11,
  });
  await addEvidence();
  await reopenApp('2026-03-12T09:00:00Z', DEFAULT_FAKE_POSITION);

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('Quay 1');
  screen.getByText(/^€27.50 is owed/);
});

test('a saved delivery keeps its condition check, and cancels the drafts of removed plants', async () => {
  const stock = buildStock(3, {defaultDailyRate: '1.50'});
  const app = await openApp(stock, {
    name: 'RentOut',
    params: {customerId: stock.customer.id},
  });
  await pressControls(
    'Choose plants',
    'Select all 3',
    'Done',
    'Next',
    '1 month',
    'Next',
  );
  await addEvidence('Fair');
  await pressControls('Save draft');
  await screen.findByText(/^Draft saved/);

  await app.navigateTo({name: 'RentalList'});
  await pressText('Draft · 3 plants · 10 Mar');
  await pressControls('Remove P-002', 'Next', 'Next');
  await signAndComplete('2 plants are rented out.');

  const {rentals} = await syncDocuments(app);
  expect(
    ['P-001', 'P-002', 'P-003'].flatMap(code =>
      rentals
        .filter(rental => rental.plantId === stock.getPlantId(code))
        .map(({state, outSignature}) => [
          state,
          outSignature?.snapshot?.plantRating,
        ]),
    ),
  ).toEqual([
    ['active', 'fair'],
    ['cancelled', undefined],
    ['active', 'fair'],
  ]);
});
