import {expect, test} from '@jest/globals';
import {act, renderHook, waitFor} from '@testing-library/react-native';
import type {ReactNode} from 'react';
import {
  DataProvider,
  useHistory,
  useHistoryDocument,
} from '../../src/shared/hooks/data';
import {createFakeDeviceServices} from '../fakes/fakeDeviceServices';
import {
  createTestAccount,
  createTestServices,
  getUserServices,
  TEST_SERVER_URL,
} from '../support/app/createTestApp';
import {buildCareEntry, buildMasterData} from '../support/documents';
import {createCareAction, saveOrThrow} from '../support/sync/userActions';

const WAIT_OPTIONS = {timeout: 15_000};

test('history is incomplete offline, and gains every older page on reconnection', async () => {
  const {server, user, password} = createTestAccount();
  const {items, plant} = buildMasterData();
  server.pushItems(user, items);
  const oldEntries = [1, 2].map(() => buildCareEntry({plantId: plant.id}));
  server.registerRoute('GET', '/reports/careEntries', ({query}) => ({
    rows: [oldEntries[query.cursor ? 1 : 0]],
    nextCursor: query.cursor ? null : 'second page',
  }));
  const device = createFakeDeviceServices({fixedServerUrl: TEST_SERVER_URL});
  const app = createTestServices(device, server.adapter);
  await app.session.signIn(user.email, password);
  await getUserServices(app).sync.syncNow();
  device.controls.setConnected(false);
  await saveOrThrow(
    getUserServices(app),
    createCareAction(plant.id, {note: 'New'}),
  );

  const {result} = await renderHook(
    () => ({
      list: useHistory('careEntries', {plantId: plant.id}),
      entry: useHistoryDocument('careEntries', oldEntries[0]!.id),
    }),
    {
      wrapper: ({children}: {children: ReactNode}) => (
        <DataProvider services={app}>{children}</DataProvider>
      ),
    },
  );
  await waitFor(
    () =>
      expect(result.current).toMatchObject({
        list: {
          documents: [{note: 'New'}],
          isComplete: false,
          isLoadingOlder: false,
        },
        entry: {status: 'unavailable'},
      }),
    WAIT_OPTIONS,
  );

  await act(async () => device.controls.setConnected(true));
  await waitFor(
    () =>
      expect(result.current).toMatchObject({
        list: {documents: [{note: 'New'}, ...oldEntries], isComplete: true},
        entry: {document: oldEntries[0]},
      }),
    WAIT_OPTIONS,
  );
});
