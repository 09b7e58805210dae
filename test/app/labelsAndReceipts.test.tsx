import {expect, test} from '@jest/globals';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {RawBody} from '../fakes/FakeRouter';
import {pressControl, renderApp} from '../support/app';
import {buildSite} from '../support/documents/siteBuilder';

const PDF_BYTES = new ArrayBuffer(8);

test('a label and a receipt reach the share sheet after a sync, and a failed mail is shown', async () => {
  const {handovers, items} = buildSite({plantCount: 1});
  const {id: rentalId, plantId, updatedAt} = handovers[0]!.rental;
  const {server, device, navigateTo} = await renderApp({
    role: 'staff',
    organisation: {currency: 'USD'},
    seed: context => context.server.pushItems(context.user, items),
    route: {name: 'PlantDetail', params: {plantId}},
  });
  const mails: object[] = [];
  const mailsPath = '/rentals/:id/receipt/mails';
  server.registerRoute('POST', '/labels', () => new RawBody(PDF_BYTES));
  server.registerRoute(
    'GET',
    '/rentals/:id/receipt',
    () => new RawBody(PDF_BYTES),
  );
  server.registerRoute('GET', mailsPath, () => ({mails}));
  server.registerRoute('POST', mailsPath, ({body}) =>
    mails.push({...(body as object), state: 'failed', createdAt: updatedAt}),
  );

  await pressControl('button', 'Print label');
  server.requests.length = 0;
  await pressControl('button', 'Create PDF');
  await waitFor(() => expect(device.controls.sharedFiles).toHaveLength(1));
  expect(server.requests).toMatchObject([
    {path: '/sync/pull'},
    {path: '/labels', body: {plantIds: [plantId], paperSize: 'letter'}},
  ]);

  await navigateTo({name: 'RentalDetail', params: {rentalId}});
  await pressControl('button', 'Receipt PDF of the handover');
  await waitFor(() =>
    expect(device.controls.sharedFiles[1]?.bytes).toBe(PDF_BYTES),
  );

  await pressControl('button', 'E-mail receipt of the handover');
  await pressControl('button', 'Send');
  await screen.findByText('This is required.');
  await fireEvent.changeText(
    screen.getByLabelText('Send to'),
    'a@example.test',
  );
  await pressControl('button', 'Send');
  await screen.findByText(/couldn’t be sent to a@example.test/);
});
