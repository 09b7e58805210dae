import type {Plant} from '@frondlet/core/documents';
import {describe, expect, test} from '@jest/globals';
import {screen} from '@testing-library/react-native';
import {
  fillField,
  renderApp,
  tapControl,
  type RenderAppOptions,
} from '../support/app';
import {
  buildCareEntry,
  buildHandover,
  buildMasterData,
  buildPlant,
  buildReturn,
  buildSpecies,
  createRentalItems,
  createUpsertItem,
} from '../support/documents';

const {species: ficus, customer} = buildMasterData();
const palm = buildSpecies({commonName: 'Areca palm'});
const rentedPlant = buildPlant({code: 'P-2', speciesId: ficus.id});
const unusedPlant = buildPlant({
  code: 'P-10',
  speciesId: palm.id,
  notes: 'Heavy',
});

/** P-2 was rented from 1 to 10 March, is rented again since 12 March, and was watered on 15 March. */
async function renderSeededApp(options: RenderAppOptions = {}) {
  const parties = {plantId: rentedPlant.id, customerId: customer.id};
  const firstHandover = buildHandover(parties);
  const app = await renderApp({
    time: '2026-03-20T12:00:00.000Z',
    seed: ({server, user}) =>
      server.pushItems(user, [
        createUpsertItem('species', ficus),
        createUpsertItem('species', palm),
        createUpsertItem('plants', unusedPlant),
        createUpsertItem('plants', rentedPlant),
        createUpsertItem('customers', customer),
        ...createRentalItems(firstHandover),
        ...createRentalItems(buildReturn(firstHandover.rental)),
        ...createRentalItems(
          buildHandover({
            ...parties,
            startDate: '2026-03-12',
            signedAt: '2026-03-12T10:00:00.000Z',
          }),
        ),
        createUpsertItem(
          'careEntries',
          buildCareEntry({
            plantId: rentedPlant.id,
            capturedAt: '2026-03-15T10:00:00.000Z',
          }),
        ),
      ]),
    ...options,
  });
  return {
    ...app,
    async listStored<Name extends 'plants' | 'species' | 'customers'>(
      collection: Name,
    ) {
      await app.syncNow();
      return app.server
        .listDocuments(app.organisation.id, collection)
        .filter(document => !document.deleted);
    },
  };
}

function createDetailRoute({id}: Plant) {
  return {name: 'PlantDetail', params: {plantId: id}} as const;
}

function listTexts(pattern: RegExp): string[] {
  return screen.queryAllByText(pattern).map(text => text.children.join(''));
}

describe('Plants list', () => {
  test('orders codes naturally, and searches, filters and sorts', async () => {
    await renderSeededApp();
    const listCodes = () => listTexts(/^P-\d+$/);
    expect(listCodes()).toEqual(['P-2', 'P-10']);
    expect(screen.getByText('Harbour Hotel')).toBeTruthy();

    await fillField('Search plants', 'harbour fic');
    expect(listCodes()).toEqual(['P-2']);
    await tapControl('checkbox', 'Available: 1');
    expect(listCodes()).toEqual([]);
    await tapControl('button', 'Clear search and filters');
    expect(listCodes()).toEqual(['P-2', 'P-10']);

    await tapControl('button', 'Filter and sort');
    await tapControl('button', 'Rental count');
    await tapControl('button', 'Done');
    expect(listTexts(/^(P-\d+|\d rentals)$/)).toEqual([
      'P-10',
      '0 rentals',
      'P-2',
      '2 rentals',
    ]);
  });
});

describe('Plant form', () => {
  test('keeps its text and photo across a restart, and refuses a duplicate code', async () => {
    const route = {name: 'PlantCreate'} as const;
    const firstApp = await renderSeededApp({role: 'staff', route});
    await fillField('Code', 'p-2');
    await tapControl('button', /^Species:/);
    await tapControl('radio', 'Ficus');
    await tapControl('button', 'Take photo');
    await tapControl('button', 'Shutter');
    await screen.findAllByText('1 of 10 photos');
    await tapControl('button', 'Done');

    const app = await firstApp.restartApp();
    await app.navigateTo(route);
    await tapControl('button', 'Save');
    await screen.findByText('Another plant already has this code.');
    await fillField('Code', 'P-3');
    await tapControl('button', 'Save');
    await screen.findByRole('link', {name: 'Rent out'});

    await app.syncNow();
    const storedPlant = app.server
      .listDocuments(app.organisation.id, 'plants')
      .find(({code}) => code === 'P-3');
    expect(storedPlant?.photoIds).toHaveLength(1);
    expect([...app.server.media.keys()]).toEqual(storedPlant?.photoIds);
    await app.navigateTo(route);
    expect(screen.getByLabelText('Code').props.value).toBe('');
  });

  test('clears a field without undoing an edit that synced in meanwhile', async () => {
    const app = await renderSeededApp({
      route: {name: 'PlantEdit', params: {plantId: unusedPlant.id}},
    });
    await fillField('Notes', '');
    await app.server.pushItems(app.user, [
      createUpsertItem('plants', {
        ...unusedPlant,
        potDescription: 'Terracotta',
        updatedAt: '2026-03-20T11:00:00.000Z',
      }),
    ]);
    await app.syncNow();
    await tapControl('button', 'Save');
    await screen.findByText('Terracotta');

    const storedPlant = (await app.listStored('plants')).find(
      ({id}) => id === unusedPlant.id,
    );
    expect([storedPlant?.potDescription, storedPlant?.notes]).toEqual([
      'Terracotta',
      undefined,
    ]);
  });

  test('offers the settings and the library for a denied camera, and asks before discarding', async () => {
    const {device} = await renderSeededApp({route: {name: 'PlantCreate'}});
    device.controls.cameraPermission = 'denied';
    await tapControl('button', 'Take photo');
    await tapControl('button', 'Open settings');
    expect(device.controls.openSettingsCallCount).toBe(1);
    await tapControl('button', 'From library');
    await screen.findByLabelText('Remove photo 1');

    await tapControl('button', 'Cancel');
    await tapControl('button', 'Discard');
    await tapControl('link', 'Add plant');
    await screen.findByLabelText('Code');
    expect(screen.queryByLabelText('Remove photo 1')).toBeNull();
  });
});

describe('Plant detail', () => {
  const listActions = () =>
    listTexts(
      /^(Rent out|Collect\/return|Record care|Log condition|Replace|Retire|Delete plant)$/,
    );

  test('shows staff the timeline and the actions of a rented plant', async () => {
    await renderSeededApp({
      role: 'staff',
      route: createDetailRoute(rentedPlant),
    });
    await screen.findByText('Watering');
    await screen.findByText('Last condition');
    expect(listActions()).toEqual([
      'Log condition',
      'Replace',
      'Record care',
      'Collect/return',
    ]);
    const listEvents = () => listTexts(/^(Watering|Rented to|Collected from)/);
    expect(listEvents()).toEqual([
      'Watering',
      'Rented to Harbour Hotel',
      'Collected from Harbour Hotel',
      'Rented to Harbour Hotel',
    ]);
    await tapControl('radio', 'Care');
    expect(listEvents()).toEqual(['Watering']);
  });

  test('lets an admin retire and delete an unused plant, but not a rented one', async () => {
    const app = await renderSeededApp({route: createDetailRoute(unusedPlant)});
    await tapControl('button', /Retire/);
    await screen.findByText('Retire P-10?');
    await tapControl('button', 'Retire');
    await screen.findByText('P-10 was retired');
    expect(listActions()).toEqual([
      'Log condition',
      'Delete plant',
      'Record care',
    ]);
    await tapControl('button', /Delete plant/);
    await tapControl('button', 'Delete');
    await screen.findByText('1 plant');
    expect(await app.listStored('plants')).toMatchObject([{code: 'P-2'}]);

    await app.navigateTo(createDetailRoute(rentedPlant));
    await screen.findByRole('button', {name: /Retire/, disabled: true});
    expect(listActions()).not.toContain('Delete plant');
  });

  test('asks for a new code after two devices created the same one', async () => {
    const app = await renderSeededApp();
    const duplicate = buildPlant({code: 'P-2', speciesId: ficus.id});
    await app.server.pushItems(app.user, [
      createUpsertItem('plants', duplicate),
    ]);
    await app.syncNow();
    await app.navigateTo(createDetailRoute(duplicate));
    await screen.findByText(/this one was saved as P-2~2/);

    await tapControl('link', 'Change code');
    await fillField('Code', 'P-3');
    await tapControl('button', 'Save');
    await screen.findByRole('heading', {name: 'P-3'});
    expect(screen.queryByText('This plant needs a new code')).toBeNull();
  });
});

describe('Customers', () => {
  test('a customer’s page lists their plants and sorts their rentals', async () => {
    await renderSeededApp({route: {name: 'CustomerList'}});
    await tapControl('link', /Harbour Hotel.*1 active/);
    await screen.findByText('Rentals · 2');
    expect(listTexts(/^P-\d+$/)).toContain('P-2');
    const listStates = () => listTexts(/^(Active|Returned)$/);
    expect(listStates()).toEqual(['Active', 'Returned']);
    await tapControl('button', 'Return date');
    expect(listStates()).toEqual(['Returned', 'Active']);
    expect(
      screen.getByRole('button', {name: /Delete customer/, disabled: true}),
    ).toBeTruthy();
  });

  test('the form validates, and a customer without rentals can be deleted', async () => {
    const app = await renderSeededApp({route: {name: 'CustomerCreate'}});
    await fillField('E-mail address', 'reception');
    await tapControl('button', 'Save');
    await screen.findByText('This is required.');
    await screen.findByText(/Enter an e-mail address/);

    await fillField('Name', 'harbour hotel');
    await fillField('E-mail address', '');
    await tapControl('button', 'Save');
    await screen.findByText(/Another customer already has this name/);
    await fillField('Name', 'Café Süd');
    await tapControl('button', 'Save');
    await screen.findByText('Rentals · 0');
    expect(await app.listStored('customers')).toHaveLength(2);
    await tapControl('button', /Delete customer/);
    await tapControl('button', 'Delete');
    await screen.findByText('1 customer');
    expect(await app.listStored('customers')).toHaveLength(1);
  });
});

describe('Species', () => {
  test('the form stores a rate and interval, and only an unused species can be deleted', async () => {
    const app = await renderSeededApp({route: {name: 'SpeciesList'}});
    await tapControl('link', 'Add species');
    await fillField('Common name', ' areca  PALM');
    await fillField('Default daily rate', '2,5');
    await fillField('Care interval', '7');
    await tapControl('button', 'Save');
    await screen.findByText('Another species already has this name.');
    await fillField('Common name', 'Monstera');
    await tapControl('button', 'Save');
    await screen.findByText('3 species');
    expect(await app.listStored('species')).toContainEqual(
      expect.objectContaining({
        commonName: 'Monstera',
        defaultDailyRate: '2.50',
        careIntervalDays: 7,
      }),
    );

    await tapControl('link', /Monstera/);
    await tapControl('button', /Delete species/);
    await tapControl('button', 'Delete');
    await screen.findByText('2 species');
    await fillField('Search species', 'fic');
    await screen.findByText('1 species');
    await tapControl('link', /Ficus/);
    await screen.findByRole('button', {
      name: /Delete species/,
      disabled: true,
    });
  });
});
