import {encodeLabelPayload} from '@frondlet/core/labels';
import {describe, expect, test} from '@jest/globals';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createId} from '../../src/services/id.utils';
import {
  listSyncedEntries,
  pressAndConfirm,
  pressControl,
  renderApp,
  type RenderAppOptions,
} from '../support/app';
import {
  buildCareEntry,
  buildMasterData,
  buildPlant,
  buildReturn,
  buildSpecies,
  createRentalItems,
  createUpsertItem,
} from '../support/documents';
import {buildSite} from '../support/documents/siteBuilder';

const TIME = '2026-03-20T09:00:00.000Z';

function renderWithItems(items: unknown[], options: RenderAppOptions) {
  return renderApp({
    time: TIME,
    role: 'staff',
    seed: ({server, user}) => server.pushItems(user, items),
    ...options,
  });
}

async function submitCode(text: string) {
  const input = await screen.findByLabelText('Plant code');
  await fireEvent(input, 'submitEditing', {nativeEvent: {text}});
}

describe('care visit', () => {
  test('a visit asks for the customer, groups the plants and records the exceptions', async () => {
    const {plants, handovers, items} = buildSite({
      plantCount: 4,
      getRentalFields: index => ({placement: index % 2 ? 'Lobby' : 'Bar'}),
    });
    const unrented = buildMasterData();
    const app = await renderWithItems([...items, ...unrented.items], {
      route: {name: 'RecordCare'},
    });
    await pressControl(
      'button',
      /Harbour Hotel.*4 of 4 plants due.*5 days late/,
    );
    await pressControl('checkbox', 'Watering');
    expect(
      screen
        .getAllByText(/^(Bar|Lobby|P-\d)$/)
        .map(text => text.props.children),
    ).toEqual(['Bar', 'P-1', 'P-3', 'Lobby', 'P-2', 'P-4']);
    await pressControl('checkbox', /Lobby/);

    await pressControl('button', 'Scan');
    app.device.controls.visibleQrText = encodeLabelPayload(plants[3]!.id);
    await screen.findByText('P-4 added.');
    await submitCode('p-1');
    await screen.findByText('P-1 is already selected.');
    await submitCode(unrented.plant.code);
    await screen.findByText(/isn’t rented to this customer/);
    await pressControl('button', 'Done');

    await pressControl('button', /photos for P-3/);
    await pressControl('radio', 'Damaged');
    await fireEvent.changeText(screen.getByLabelText('Note'), 'Chipped');
    await pressControl('button', 'Done');
    await pressControl('button', /Note, photos and address/);
    await fireEvent.changeText(screen.getByLabelText('Note'), 'Heating on');
    app.server.pushItems(
      app.user,
      createRentalItems(buildReturn(handovers[2]!.rental)),
    );
    await app.syncNow();
    await screen.findByText('Collected in the meantime');
    await pressControl('button', 'Save for 3 plants');

    const entries = await listSyncedEntries(app, 'careEntries');
    expect(entries).toMatchObject([
      {plantId: plants[0]!.id, note: 'Heating on'},
      {rentalId: handovers[2]!.rental.id, note: 'Chipped\nHeating on'},
      {plantId: plants[3]!.id, note: 'Heating on'},
    ]);
    const conditions = await listSyncedEntries(app, 'conditionEntries');
    expect(
      conditions.filter(({visitId}) => visitId === entries[0]!.visitId),
    ).toMatchObject([
      {plantRating: 'good', potRating: 'damaged', note: 'Chipped'},
    ]);
  });

  test('a visit takes 200 plants and refuses the 201st, which the next visit preselects', async () => {
    const {plants, items} = buildSite({plantCount: 201});
    const app = await renderWithItems(items, {route: {name: 'CareList'}});
    await pressControl('link', /201 of 201 plants due/);
    await pressControl('button', 'Clear all');
    await pressControl('button', 'Select all');
    await screen.findByText('You can select at most 200 plants at once.');
    await pressControl('button', 'Scan');
    await submitCode('P-201');
    expect(screen.queryByText('P-201 added.')).toBeNull();
    await pressControl('button', 'Done');
    await pressControl('checkbox', 'Watering');
    await pressControl('button', 'Save for 200 plants');

    await pressControl('link', /\b1 of 201 plants due/);
    await pressControl('checkbox', 'Watering');
    await pressControl('button', 'Save for 1 plant');
    await screen.findByText('No visit is due today');
    const entries = await listSyncedEntries(app, 'careEntries');
    expect(entries.map(({plantId}) => plantId)).toEqual(
      plants.map(({id}) => id),
    );
  });

  test("a plant's photos and the visit's may total 10, and an unselected plant's details need confirmation", async () => {
    const {customer, items} = buildSite({plantCount: 2});
    const app = await renderWithItems(items, {
      route: {name: 'RecordCare', params: {customerId: customer.id}},
    });
    await pressControl('checkbox', 'Other');
    await pressControl('button', /photos for P-1/);
    await pressControl('button', 'From library');
    await pressControl('button', 'Done');
    app.device.controls.libraryImages = Array(10).fill({uri: 'file:///a.jpg'});
    await pressControl('button', /Note, photos and address/);
    await pressControl('button', 'From library');
    await pressControl('button', 'Save for 2 plants');
    await screen.findByText(/P-1 has more than 10/);

    await pressControl('checkbox', /P-1/);
    await pressAndConfirm('Save for 1 plant', 'Save anyway');
    await screen.findByText('Care recorded');
    const entries = await listSyncedEntries(app, 'careEntries');
    expect(entries.map(({photoIds}) => photoIds.length)).toEqual([10]);
  });
});

describe('entries', () => {
  test('the list filters and sorts by treatment, species, user and date', async () => {
    const listCodes = () =>
      screen
        .getAllByText(/^P-\d · /)
        .map(text => text.props.children.slice(0, 3));
    await renderApp({
      time: TIME,
      route: {name: 'CareList'},
      seed: ({server, organisation}) =>
        (
          [
            ['Palm 10', 'Émile', 'trimming'],
            ['Yucca', 'Ana', 'watering'],
            ['Palm 2', 'Zoe', 'fertilizing'],
          ] as const
        ).forEach(([commonName, displayName, type], index) => {
          const species = buildSpecies({commonName});
          const plant = buildPlant({speciesId: species.id, code: `P-${index}`});
          const capturedAt = new Date(
            2026,
            2,
            10 + index,
            23,
            30,
          ).toISOString();
          server.pushItems(
            server.createUser(organisation.id, {displayName}).user,
            [
              createUpsertItem('species', species),
              createUpsertItem('plants', plant),
              createUpsertItem(
                'careEntries',
                buildCareEntry({plantId: plant.id, type, capturedAt}),
              ),
            ],
          );
        }),
    });
    await screen.findByText('No visits to plan yet');
    await pressControl('tab', 'Entries');
    await pressControl('button', 'Filter and sort');
    expect(listCodes()).toEqual(['P-2', 'P-1', 'P-0']);
    for (const [label, ...expectedCodes] of [
      ['Date, descending', 'P-0', 'P-1', 'P-2'],
      ['Treatment', 'P-2', 'P-0', 'P-1'],
      ['User', 'P-1', 'P-0', 'P-2'],
      ['Species', 'P-2', 'P-0', 'P-1'],
      ['Species, ascending', 'P-1', 'P-0', 'P-2'],
    ]) {
      await pressControl('button', label!);
      expect(listCodes()).toEqual(expectedCodes);
    }

    await fireEvent.changeText(screen.getByLabelText('From'), '2026-03-11');
    await fireEvent.changeText(screen.getByLabelText('Until'), '2026-03-11');
    expect(listCodes()).toEqual(['P-1']);
    for (const [picker, option, expectedCode] of [
      ['Species: All', 'Palm 10', 'P-0'],
      ['Recorded by: All', 'Zoe', 'P-2'],
    ] as const) {
      await pressControl('button', 'Reset');
      await pressControl('button', picker);
      await pressControl('radio', option);
      expect(listCodes()).toEqual([expectedCode]);
    }
    await pressControl('button', 'Reset');
    await pressControl('button', 'Done');
    await pressControl('radio', 'Watering');
    expect(listCodes()).toEqual(['P-1']);
    await fireEvent.changeText(
      screen.getByLabelText(/species or note/),
      'palm',
    );
    await screen.findByText('Nothing matches');
  });

  test("staff delete their own entry or visit, but not a colleague's entry or a rental's condition", async () => {
    const {plants, handovers, items} = buildSite({plantCount: 3});
    const visitFields = {visitId: createId(), capturedAt: TIME};
    const entries = plants.map(({id}) =>
      buildCareEntry({plantId: id, ...visitFields}),
    );
    const app = await renderWithItems(
      [
        ...items,
        ...entries.map(entry => createUpsertItem('careEntries', entry)),
      ],
      {
        route: {
          name: 'ConditionEntryDetail',
          params: {entryId: handovers[0]!.condition.id},
        },
      },
    );
    await screen.findByText('Condition at handover');
    await screen.findByRole('button', {name: /Delete entry/, disabled: true});

    const openEntry = ({id}: {id: string}) =>
      app.navigateTo({name: 'CareEntryDetail', params: {entryId: id}});
    const colleague = app.server.createUser(app.organisation.id, {
      displayName: 'Zoe',
    }).user;
    const otherEntry = buildCareEntry({plantId: plants[0]!.id});
    app.server.pushItems(colleague, [
      createUpsertItem('careEntries', otherEntry),
    ]);
    await app.syncNow();
    await openEntry(otherEntry);
    await screen.findByText('Zoe');
    expect(screen.queryByText('Delete entry')).toBeNull();
    await pressControl('button', 'Go back');

    await openEntry(entries[0]!);
    await screen.findByText('3 plants · 3 entries');
    await pressAndConfirm(/Delete entry/, 'Delete');
    await screen.findByText('Entry deleted');
    await openEntry(entries[1]!);
    await screen.findByText('2 plants · 2 entries');
    await pressAndConfirm(/Delete whole visit/, 'Delete');
    await screen.findByText('Visit deleted');
    expect(await listSyncedEntries(app, 'careEntries')).toMatchObject([
      {id: otherEntry.id},
    ]);
  });
});

test('ScanPlant explains unknown input with the camera denied, then opens a relabelled plant by camera', async () => {
  const {plant, items} = buildMasterData();
  const renameItem = createUpsertItem('plants', {
    ...plant,
    code: 'NEW-1',
    updatedAt: TIME,
  });
  const {device, navigateTo} = await renderWithItems(
    [...items, renameItem],
    {},
  );
  device.controls.cameraPermission = 'denied';
  await navigateTo({name: 'ScanPlant'});
  await screen.findByText('Camera access is off');
  for (const [text, expectedMessage] of [
    [plant.code, /No plant has the code/],
    [encodeLabelPayload(createId()), /label’s plant isn’t on this device/],
    ['https://example.test/menu', /isn’t a plant label/],
  ] as const) {
    await submitCode(text);
    await screen.findByText(expectedMessage);
  }

  device.controls.cameraPermission = 'granted';
  device.controls.visibleQrText = encodeLabelPayload(plant.id);
  await pressControl('button', 'Retry');
  await screen.findByRole('heading', {name: 'NEW-1'});
  await waitFor(() =>
    expect(screen.queryByTestId('camera-preview')).toBeNull(),
  );
});
