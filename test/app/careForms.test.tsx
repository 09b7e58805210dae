import {describe, expect, jest, test} from '@jest/globals';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {requestPosition} from '../../src/services/device/common/position.utils';
import type {PositionResult} from '../../src/services/device/device.types';
import {DEFAULT_FAKE_POSITION} from '../fakes/fakeDeviceServices';
import {FakeApiError} from '../fakes/FakeRouter';
import {
  listSyncedEntries,
  pressAndConfirm,
  pressControl,
  renderApp,
  type RenderedApp,
} from '../support/app';
import {buildMasterData, createUpsertItem} from '../support/documents';
import {buildSite} from '../support/documents/siteBuilder';

const LOOKED_UP_ADDRESS = 'Gartenstraße 12, 10115 Berlin';
const {lat, lng} = DEFAULT_FAKE_POSITION;
const {plant, items} = buildMasterData();
const CARE_FORM = {name: 'RecordCare', params: {plantId: plant.id}} as const;
const CONDITION_FORM = {...CARE_FORM, name: 'LogCondition'} as const;

function renderWithItems(seedItems = items) {
  return renderApp({
    seed: ({server, user}) => server.pushItems(user, seedItems),
  });
}

async function saveWatering() {
  await pressControl('checkbox', 'Watering');
  await pressControl('button', 'Save');
  await screen.findByRole('link', {name: 'Record care'});
}

function createDeferred<Value>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>(resolvePromise => {
    resolve = resolvePromise;
  });
  return {promise, resolve: (value: Value) => act(async () => resolve(value))};
}

async function getPlantStatus({server, organisation, syncNow}: RenderedApp) {
  await syncNow();
  return server.listDocuments(organisation.id, 'plants')[0]?.status;
}

describe('plant status', () => {
  test('the flag sets inCare, a plain entry keeps it, and the explicit choice clears it', async () => {
    const app = await renderWithItems();
    await app.navigateTo(CARE_FORM);
    await pressControl('checkbox', 'Put in care');
    await saveWatering();
    expect(await getPlantStatus(app)).toBe('inCare');

    await pressControl('link', 'Record care');
    await screen.findByRole('radio', {name: 'Keep in care', checked: true});
    await saveWatering();
    expect(await getPlantStatus(app)).toBe('inCare');

    await pressControl('link', 'Record care');
    await pressControl('radio', 'Make available');
    await saveWatering();
    expect(await getPlantStatus(app)).toBe('available');
  });

  test('a retired plant stays retired unless the flag is set and confirmed', async () => {
    const app = await renderWithItems();
    app.server.pushItems(app.user, [
      createUpsertItem('plants', {...plant, status: 'retired'}),
    ]);
    await app.syncNow();
    await app.navigateTo(CARE_FORM);
    await saveWatering();
    await pressControl('link', 'Record care');
    await pressControl('checkbox', 'Repotting');
    await pressControl('checkbox', 'Put in care');
    await pressAndConfirm('Save', 'Keep editing');
    expect(await getPlantStatus(app)).toBe('retired');

    await pressAndConfirm('Save', 'Put in care');
    await screen.findByRole('link', {name: 'Record care'});
    expect(await getPlantStatus(app)).toBe('inCare');
  });

  test("a rented plant has no flag, shows the care notes and takes its rental's address within 150 m", async () => {
    const site = buildSite({
      plantCount: 1,
      getRentalFields: () => ({
        deliveryLocation: {
          lat: lat + 0.001,
          lng,
          address: 'Lobby',
          source: 'manual',
        },
      }),
    });
    const {id: rentalId, plantId} = site.handovers[0]!.rental;
    const app = await renderWithItems(site.items);
    await app.navigateTo({name: 'RecordCare', params: {plantId}});
    await screen.findByDisplayValue('Lobby');
    expect(screen.getByText('P-1 · Ficus')).toBeTruthy();
    expect(screen.getByText(site.species.careNotes!)).toBeTruthy();
    expect(screen.queryByText('Put in care')).toBeNull();
    await saveWatering();
    expect(await listSyncedEntries(app, 'careEntries')).toMatchObject([
      {
        rentalId,
        inCare: false,
        location: {lat, address: 'Lobby', source: 'gps'},
      },
    ]);
    expect(await getPlantStatus(app)).toBe('rented');
  });
});

describe('location', () => {
  test('Save returns before the fix, and the entry is sent once the fix arrives', async () => {
    const app = await renderWithItems();
    const fix = createDeferred<PositionResult>();
    app.device.controls.position = fix.promise;
    await app.navigateTo(CARE_FORM);
    await saveWatering();
    expect(await listSyncedEntries(app, 'careEntries')).toEqual([]);

    await fix.resolve(DEFAULT_FAKE_POSITION);
    expect(await listSyncedEntries(app, 'careEntries')).toMatchObject([
      {location: {lat, lng, address: LOOKED_UP_ADDRESS, source: 'gps'}},
    ]);
  });

  test('without a fix in 15 s the entry has source=none', async () => {
    const app = await renderWithItems();
    app.device.location.getPosition = timeout =>
      requestPosition(
        {getCurrentPosition() {}},
        {timeout, enableHighAccuracy: true},
      );
    jest.useFakeTimers();
    try {
      await app.navigateTo(CARE_FORM);
      await act(() => jest.advanceTimersByTimeAsync(14_900));
      expect(screen.getByText(/Finding your position/)).toBeTruthy();
      await act(() => jest.advanceTimersByTimeAsync(100));
    } finally {
      jest.useRealTimers();
    }
    expect(screen.getByText(/no GPS signal/)).toBeTruthy();
    await saveWatering();
    const [entry] = await listSyncedEntries(app, 'careEntries');
    expect(entry?.location).toEqual({source: 'none'});
  });

  test('with location denied, a typed address has source=manual', async () => {
    const app = await renderWithItems();
    app.device.controls.position = {status: 'denied'};
    await app.navigateTo(CARE_FORM);
    await pressControl('button', 'Allow location in Settings');
    expect(app.device.controls.openSettingsCallCount).toBe(1);
    await fireEvent.changeText(screen.getByLabelText('Address'), ' Depot ');
    await saveWatering();
    const [entry] = await listSyncedEntries(app, 'careEntries');
    expect(entry?.location).toEqual({address: 'Depot', source: 'manual'});
  });

  test('a late lookup keeps a typed address, and a failed one is completed at sync', async () => {
    const app = await renderWithItems();
    const lookup = createDeferred<object>();
    app.server.registerRoute('POST', '/geo/reverse', () => lookup.promise);
    await app.navigateTo(CARE_FORM);
    await screen.findByText(/looked up when you sync/);
    await fireEvent.changeText(screen.getByLabelText('Address'), 'Depot');
    await lookup.resolve({address: 'Berlin', isApproximate: true});
    await saveWatering();

    app.server.registerRoute('POST', '/geo/reverse', () => {
      throw new FakeApiError('internal_error');
    });
    await pressControl('link', 'Record care');
    await screen.findByText(/looked up when you sync/);
    await saveWatering();
    const entries = await listSyncedEntries(app, 'careEntries');
    expect(entries.map(({location}) => location)).toMatchObject([
      {lat, address: 'Depot', source: 'manual'},
      {lat, address: LOOKED_UP_ADDRESS, source: 'gps'},
    ]);
  });
});

describe('unsaved input', () => {
  test('the condition form needs both ratings and survives a restart', async () => {
    const firstApp = await renderWithItems();
    await firstApp.navigateTo(CONDITION_FORM);
    await pressControl('radio', 'Poor');
    await fireEvent.changeText(screen.getByLabelText('Note'), 'Brown tips');
    await fireEvent.changeText(screen.getByLabelText('Address'), 'Depot');
    await pressControl('button', 'From library');
    await pressControl('button', 'Save');
    await screen.findByText('Choose how the pot looks.');

    const app = await firstApp.restartApp();
    await app.navigateTo({name: 'CareList'});
    await pressControl('link', /Unfinished/);
    await pressControl('radio', 'Broken');
    await pressControl('button', 'Save');
    expect(await listSyncedEntries(app, 'conditionEntries')).toMatchObject([
      {
        plantRating: 'poor',
        potRating: 'broken',
        note: 'Brown tips',
        photoIds: [expect.any(String)],
        location: {address: 'Depot', source: 'manual'},
      },
    ]);
    await app.navigateTo({name: 'CareList'});
    expect(screen.queryByText('Unfinished')).toBeNull();
  });

  test('the care form needs a care type, and Back asks before discarding it', async () => {
    const app = await renderWithItems();
    await app.navigateTo(CARE_FORM);
    await fireEvent.changeText(screen.getByLabelText('Note'), 'Dry soil');
    await pressControl('button', 'Save');
    await screen.findByText('Choose what you did, such as watering.');
    await pressAndConfirm('Go back', 'Keep editing');
    expect(screen.getByDisplayValue('Dry soil')).toBeTruthy();

    await pressAndConfirm('Go back', 'Discard');
    await app.navigateTo(CARE_FORM);
    await screen.findByText('What did you do?');
    expect(screen.queryByDisplayValue('Dry soil')).toBeNull();
    expect(await listSyncedEntries(app, 'careEntries')).toEqual([]);
  });
});
