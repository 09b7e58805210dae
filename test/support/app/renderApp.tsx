import type {Organisation, Role} from '@frondlet/core/documents';
import {
  CommonActions,
  createNavigationContainerRef,
} from '@react-navigation/native';
import {act, configure, render, waitFor} from '@testing-library/react-native';
import {App} from '../../../App';
import type {RouteTarget} from '../../../src/app/navigation/route.types';
import {resolveStackRoute} from '../../../src/app/navigation/route.utils';
import {
  createFakeDeviceServicesWithComponents,
  type FakeDeviceServicesWithComponents,
} from '../../fakes/fakeDeviceComponents';
import {
  createTestAccount,
  createTestServices,
  getUserServices,
  TEST_SERVER_URL,
  type TestAccount,
} from './createTestApp';

// React Native loads its modules during the first render, which is slow on a cold cache.
configure({asyncUtilTimeout: 60_000});

type Device = FakeDeviceServicesWithComponents;

export interface RenderAppOptions {
  /** admin by default. */
  role?: Role;
  organisation?: Partial<Organisation>;
  /** Stops the clocks of the device and the server at this time. */
  time?: string;
  /** Runs before the sign-in. */
  seed?: (context: TestAccount & {device: Device}) => unknown;
  route?: RouteTarget;
  /** False starts at the sign-in screen of a new installation. */
  isSignedIn?: boolean;
}

async function mountApp(account: TestAccount, device: Device) {
  const services = createTestServices(device, account.server.adapter);
  const navigationRef = createNavigationContainerRef();
  // The sync scheduler updates screens from real timers. React then schedules those updates as in production.
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
  const {unmount} = await render(
    <App
      deviceServices={device}
      appServices={services}
      navigationRef={navigationRef}
    />,
  );
  await waitFor(() => {
    if (!navigationRef.isReady()) {
      throw new Error('the navigator has not mounted');
    }
  });
  return {
    ...account,
    device,
    services,
    navigateTo: (target: RouteTarget) => {
      const {name, params} = resolveStackRoute(target);
      return act(async () =>
        navigationRef.dispatch(CommonActions.navigate(name, params)),
      );
    },
    /** Resolves once the server and the screens have each other's changes. */
    syncNow: () => act(() => getUserServices(services).sync.syncNow()),
    /** Starts the app again on the same storage. */
    restartApp: async (): Promise<RenderedApp> => {
      await unmount();
      return mountApp(account, device);
    },
  };
}

export interface RenderedApp extends Awaited<ReturnType<typeof mountApp>> {}

/** Mounts App over FakeApiServer and fake device services, signed in and synced. */
export async function renderApp({
  time,
  seed,
  route,
  isSignedIn = true,
  ...accountOptions
}: RenderAppOptions = {}): Promise<RenderedApp> {
  const device = createFakeDeviceServicesWithComponents();
  if (time) {
    device.controls.setTime(time);
  }
  const {getTimeMs} = device.clock;
  const account = createTestAccount({...accountOptions, getTimeMs});
  await seed?.({...account, device});
  if (isSignedIn) {
    const services = createTestServices(device, account.server.adapter);
    await services.session.setServerUrl(TEST_SERVER_URL);
    await services.session.signIn(account.user.email, account.password);
    await getUserServices(services).sync.syncNow();
    services.session.closeSession();
  }
  const app = await mountApp(account, device);
  if (isSignedIn) {
    await app.syncNow();
  }
  if (route) {
    await app.navigateTo(route);
  }
  return app;
}
