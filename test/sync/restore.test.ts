import {execFile} from 'node:child_process';
import {rm} from 'node:fs/promises';
import {join} from 'node:path';
import {test} from 'node:test';
import {promisify} from 'node:util';
import {listMediaIds} from '@frondlet/core/erasure';
import {expect} from 'expect';
import {dropDatabase, ensureDatabase} from '../../dev/database';
import {startServer} from '../../server/src/server';
import {parseSettings} from '../../server/src/settings';
import {
  buildCustomer,
  buildMasterData,
  createUpsertItem,
  pullAllPages,
  pushItems,
} from '../support/documents';
import {createTestEnvironment, createTestOrganisation} from '../support/server';
import {
  createCareAction,
  createHttpsAdapter,
  expectConvergence,
  saveOrThrow,
  signRental,
  startDevice,
} from '../support/sync';
import {getSkipReason} from '../support/optionalPrograms';

const runProgram = promisify(execFile);

test(
  'devices restore their later work after pg_restore',
  {skip: getSkipReason('pg_dump')},
  async context => {
    const {environment, databaseUrl, certificate, temporaryDirectory, close} =
      await createTestEnvironment();
    let server = await startServer(parseSettings(environment));
    context.after(async () => {
      await server.close();
      await close();
    });
    const {admin, staff} = await createTestOrganisation({
      ...server,
      certificate,
    });
    const {items, parties} = buildMasterData();
    await pushItems(admin.client, items);
    const startStaffDevice = () =>
      startDevice(context, createHttpsAdapter(certificate), {
        ...staff,
        serverUrl: server.url,
      });
    const deliveryDevice = await startStaffDevice();
    await saveOrThrow(
      deliveryDevice.services,
      createCareAction(parties.plantId),
    );
    await deliveryDevice.syncNow();

    const dumpPath = join(temporaryDirectory, 'backup.dump');
    await runProgram('pg_dump', [
      '--format=custom',
      `--file=${dumpPath}`,
      databaseUrl,
    ]);

    const id = await signRental(deliveryDevice.services, 'out', parties);
    // No device holds this change, so the restore loses it.
    await pushItems(admin.client, [
      createUpsertItem('customers', buildCustomer()),
    ]);
    await deliveryDevice.syncNow();
    const collectionDevice = await startStaffDevice();
    await signRental(collectionDevice.services, 'return', {...parties, id});
    await collectionDevice.syncNow();

    await server.close();
    await dropDatabase(databaseUrl);
    await ensureDatabase(databaseUrl);
    await rm(environment.MEDIA_DIRECTORY!, {recursive: true});
    await runProgram('pg_restore', [
      '--exit-on-error',
      `--dbname=${databaseUrl}`,
      dumpPath,
    ]);
    server = await startServer(
      parseSettings({...environment, PORT: new URL(server.url).port}),
    );

    // The backup lacks this device's session, and its return waits for the other device's handover.
    await collectionDevice.syncNow();
    expect(collectionDevice.session.state.getState().status).toBe('signedOut');
    await collectionDevice.signIn();
    await collectionDevice.syncNow();
    expect(collectionDevice.status.pendingCount).toBe(1);
    for (const device of [deliveryDevice, collectionDevice, deliveryDevice]) {
      await device.syncNow();
    }

    const {changes: documents} = await pullAllPages(admin.client);
    expect(documents).toMatchObject({
      rentals: [{id, state: 'returned'}],
      plants: [{status: 'available', rentalCount: 1}],
      customers: [{id: parties.customerId}],
      careEntries: [{type: 'watering'}],
      conditionEntries: [{rentalId: id}, {rentalId: id}],
    });
    const downloads = await Promise.all(
      listMediaIds(documents.rentals[0]!).map(mediaId =>
        admin.client.get(`/media/${mediaId}`),
      ),
    );
    expect(downloads.map(({status}) => status)).toEqual([200, 200, 200, 200]);
    for (const device of [deliveryDevice, collectionDevice]) {
      expect(device.state.actions).toEqual([]);
      await expectConvergence(device.services, documents);
    }
  },
);
