import {expect, test} from '@jest/globals';
import {act, fireEvent, screen} from '@testing-library/react-native';
import type {RouteTarget} from '../../src/app/navigation/route.types';
import {getPeriodEndDate} from '../../src/features/rentals/utils/rentalDates.utils';
import type {PositionResult} from '../../src/services/device/device.types';
import {DEFAULT_FAKE_POSITION} from '../fakes/fakeDeviceServices';
import {
  fillField,
  pressAndConfirm,
  renderApp,
  type RenderedApp,
} from '../support/app';
import {buildStock} from '../support/documents/stock';

const PAD_WIDTH = 300;

function openApp(stock: ReturnType<typeof buildStock>, route: RouteTarget) {
  return renderApp({
    role: 'staff',
    time: '2026-03-10T09:00:00Z',
    organisation: {rentalTerms: 'Water weekly.'},
    seed: ({server, user}) => server.pushItems(user, stock.items),
    route,
  });
}

async function syncDocuments({syncNow, server, organisation}: RenderedApp) {
  await syncNow();
  return {
    plants: server.listDocuments(organisation.id, 'plants'),
    rentals: server.listDocuments(organisation.id, 'rentals'),
  };
}

/** Presses the last control with each label; an overlay renders after its screen. */
async function pressControls(...labels: (string | RegExp)[]) {
  for (const label of labels) {
    await fireEvent.press((await screen.findAllByLabelText(label)).at(-1)!);
  }
}

async function pressText(text: string | RegExp) {
  await fireEvent.press(await screen.findByText(text));
}

async function addEvidence(plantRating = 'Good') {
  await pressControls('From library', plantRating, 'Intact');
  await screen.findByLabelText('Remove photo 1');
}

async function drawSignature() {
  await fillField('Printed name', 'Robin Signer');
  const pad = screen.getByLabelText('Signature pad');
  await fireEvent(pad, 'layout', {nativeEvent: {layout: {width: PAD_WIDTH}}});
  for (const [eventName, x, y] of [
    ['responderGrant', 10, 20],
    ['responderMove', 200, 100],
    ['responderRelease', 200, 100],
  ] as const) {
    const touch = {
      identifier: 0,
      locationX: x,
      locationY: y,
      pageX: x + 30,
      pageY: y + 400,
    };
    await fireEvent(pad, eventName, {
      nativeEvent: {...touch, changedTouches: [touch]},
    });
  }
}

async function signAndComplete(expectedMessage: string) {
  await drawSignature();
  await pressControls('Complete');
  await screen.findByText(expectedMessage);
}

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

test('Rentals filters and sorts, links a conflict, and removes unfinished work after a confirmation', async () => {
  const stock = buildStock(3);
  stock.addRental('P-001', {plannedReturnDate: '2026-03-09'});
  stock.addRental('P-002', {startDate: '2026-02-10'});
  stock.addRental('P-002', {
    startDate: '2026-03-02',
    plannedReturnDate: '2026-04-01',
  });
  const app = await openApp(stock, {name: 'RentalList'});
  const listCodes = () =>
    screen
      .getAllByText(/· Ficus$/)
      .map(({props}) => props.children.slice(0, 5));

  await screen.findByText('Conflict');
  expect(listCodes()).toEqual(['P-002', 'P-001', 'P-002']);
  await pressControls('Overdue');
  expect(listCodes()).toEqual(['P-001']);
  await pressControls('All');
  await fillField('Search rentals', 'harbour 002');
  expect(listCodes()).toEqual(['P-002', 'P-002']);
  await fillField('Search rentals', '');
  await pressControls('Filter and sort', 'Return date');
  await fillField('Lent until', '2026-03-01');
  await pressControls('Done');
  expect(listCodes()).toEqual(['P-001', 'P-002']);
  await pressControls(/^Filter and sort/, 'Reset', 'Done');

  await pressText('Conflict');
  await screen.findByText(/^This handover is kept as a draft/);
  screen.getByLabelText('Resolve');

  // Four screens above the tabs unmount the list.
  await pressText('P-002');
  await pressText('Harbour Hotel');
  await pressControls('Extend', 'Go back', 'Go back', 'Go back', 'Go back');
  await screen.findByLabelText('Search rentals');

  const params = {plantId: stock.getPlantId('P-003')};
  await app.navigateTo({name: 'RentOut', params});
  await pressControls('Save draft');
  await screen.findByText(/^Draft saved/);
  await app.navigateTo({name: 'RentOut', params});
  await screen.findByText(/^A draft was saved for this plant/);
  await pressControls(/^Customer:/, 'Harbour Hotel');
  // A second screen continues the flow, and the first must not keep its older values.
  await app.navigateTo({name: 'PlantDetail', params});
  await pressControls('Rent out', 'Next');
  await fillField('Daily rate', '4.75');
  await pressControls('Go back', 'Go back');
  await screen.findByDisplayValue('4.75');
  await pressControls('Go back');
  await screen.findByText(/^Kept on this device/);
  await app.navigateTo({name: 'RentalList'});
  await pressAndConfirm(/^Discard what you started/, 'Discard');
  await pressAndConfirm(/^Cancel the draft/, 'Cancel draft');
  await screen.findByText('The draft is cancelled.');
  expect(screen.queryByText('To finish')).toBeNull();
  const {rentals} = await syncDocuments(app);
  expect(
    rentals.filter(({plantId}) => plantId === params.plantId),
  ).toMatchObject([{state: 'cancelled'}]);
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
