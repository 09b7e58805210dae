import type {ImportResult} from '@frondlet/core/imports';
import {LIMITS} from '@frondlet/core/limits';
import {expect, test} from '@jest/globals';
import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {createFakePickedFile} from '../fakes/fakeDeviceServices';
import {FakeApiError, RawBody} from '../fakes/FakeRouter';
import {getUserServices, pressControl, renderApp} from '../support/app';

const IMPORT_RESULT: ImportResult = {
  createdCount: 1,
  skippedCount: 0,
  invalidCount: 1,
  newSpeciesNames: [],
  layout: {
    sheetNames: [],
    sheetIndex: 0,
    headerRowNumber: 1,
    isHeaderRecognized: true,
    columns: ['Code', 'Species', 'Bought'].map((header, index) => ({
      index,
      header,
      sampleValues: [],
    })),
    columnMapping: {code: 0, species: 1, purchaseDate: 2},
    ambiguousDate: '03/04/26',
  },
  rows: [
    {
      rowNumber: 2,
      status: 'created',
      fieldValues: {code: 'P-1', species: 'Ivy'},
    },
    {
      rowNumber: 3,
      status: 'invalid',
      reason: 'missing_value',
      reasonText: 'Code is missing.',
      fieldValues: {purchaseDate: 'soon'},
    },
  ],
};

test('Import asks for the date order, shows progress, and can be retried', async () => {
  const {server, device} = await renderApp({route: {name: 'Import'}});
  let failImport: (() => void) | undefined;
  server.registerRoute('GET', '/imports/progress', () => ({storedCount: 1}));
  server.registerRoute('POST', '/imports/plants', async ({query}) => {
    if (query.dateOrder !== 'mdy') {
      throw new FakeApiError('ambiguous_date_order', undefined, {
        layout: IMPORT_RESULT.layout,
      });
    }
    if (!query.dryRun && !failImport) {
      await new Promise<void>(resolve => (failImport = resolve));
      throw new FakeApiError('service_unavailable');
    }
    return IMPORT_RESULT;
  });
  device.controls.pickedFile = createFakePickedFile('stock.csv', 'Code');
  await pressControl('button', 'Choose file');
  expect(await screen.findByRole('button', {name: 'Next'})).toBeDisabled();
  await fireEvent.press(screen.getByRole('radio', {name: 'Month first'}));
  await pressControl('button', 'Next');
  expect(await screen.findByText('Code is missing.')).toBeOnTheScreen();

  await userEvent.press(
    await screen.findByRole('button', {
      name: 'Import 1 plant',
      disabled: false,
    }),
  );
  expect(await screen.findByText('Saving 1 of 1…')).toBeOnTheScreen();
  await act(async () => failImport?.());
  expect(await screen.findByText(/Importing again is safe/)).toBeOnTheScreen();
  await pressControl('button', 'Import 1 plant');
  expect(await screen.findByText('1 plant imported')).toBeOnTheScreen();
});

test('Import refuses a file past the size limit without sending it', async () => {
  const {device} = await renderApp({route: {name: 'Import'}});
  device.controls.pickedFile = {
    ...createFakePickedFile('stock.csv', ''),
    byteCount: LIMITS.importByteCount + 1,
  };
  await pressControl('button', 'Choose file');
  expect(await screen.findByText(/larger than 20 MB/)).toBeOnTheScreen();
});

test('Export syncs, then opens the share sheet, and is disabled offline', async () => {
  const {server, organisation, device, services} = await renderApp({
    route: {name: 'Export'},
  });
  server.registerRoute('GET', '/exports/customers', ({query}) => {
    const {length} = server.listDocuments(organisation.id, 'customers');
    return new RawBody(Buffer.from(`${query.format} of ${length}`));
  });
  await fireEvent.press(await screen.findByRole('radio', {name: 'Customers'}));
  await act(async () => {
    await getUserServices(services).saveAction({
      kind: 'saveCustomer',
      changes: [
        {
          op: 'upsert',
          collection: 'customers',
          docId: crypto.randomUUID(),
          fields: {name: 'Fern Ltd'},
        },
      ],
    });
  });
  await pressControl('button', 'Export CSV file');
  await waitFor(() =>
    expect(
      device.controls.sharedFiles.map(file => String(Buffer.from(file.bytes))),
    ).toEqual(['csv of 1']),
  );

  await act(async () => device.controls.setConnected(false));
  expect(
    await screen.findByRole('button', {name: 'Export CSV file'}),
  ).toBeDisabled();
});
