import {expect, jest, test} from '@jest/globals';
import {createFakeDeviceServices} from '../../fakes/fakeDeviceServices';
import {FakeDeviceStorage} from '../../fakes/FakeDeviceStorage';
import {createFakeNativeModules} from '../../fakes/fakeNativeModules';
import {
  createTestAccount,
  createTestServices,
  getUserServices,
  TEST_SERVER_URL,
} from '../../support/app/createTestApp';
import {buildMasterData} from '../../support/documents';
import {
  CAPTURED_IMAGE_PATH,
  captureImage,
  createCareAction,
  saveOrThrow,
} from '../../support/sync/userActions';

jest.mock('react-native-vision-camera', () => ({}));

test('2 pending photos upload after the base directory changes and the cache is cleared', async () => {
  const nativeModules = createFakeNativeModules();
  const fileSystem = nativeModules.ReactNativeFs;
  const storage = new FakeDeviceStorage();
  const {server, user, password} = createTestAccount();
  const {items, plant} = buildMasterData();
  server.pushItems(user, items);

  async function launchApp() {
    jest.resetModules();
    Object.assign(require('react-native').NativeModules, nativeModules);
    const {openMediaDirectory} =
      require('../../../src/services/device/native').createNativeDeviceServices();
    const app = createTestServices(
      createFakeDeviceServices({
        storage,
        openMediaDirectory,
        fixedServerUrl: TEST_SERVER_URL,
      }),
      server.adapter,
    );
    await app.session.restoreSession();
    return app;
  }

  const app = await launchApp();
  await app.session.signIn(user.email, password);
  const services = getUserServices(app);
  await services.sync.syncNow();
  const contents = ['Zmlyc3Q=', 'c2Vjb25k'];
  const photoIds = [];
  for (const content of contents) {
    await fileSystem.writeFile(CAPTURED_IMAGE_PATH, content);
    photoIds.push(await captureImage(services));
  }
  await saveOrThrow(services, createCareAction(plant.id, {photoIds}));
  app.session.closeSession();

  fileSystem.simulateAppUpdate();
  // Node's FormData turns React Native's file parts into text, so they are read from the calls.
  const appendPart = jest.spyOn(FormData.prototype, 'append');
  await getUserServices(await launchApp()).sync.syncNow();

  expect([...server.media.keys()]).toEqual(photoIds);
  expect(
    appendPart.mock.calls
      .filter(([fieldName]) => fieldName === 'file')
      .map(([, part]) => fileSystem.readUri(Reflect.get(part, 'uri'))),
  ).toEqual(contents);
});
