import type {AxiosAdapter} from 'axios';
import type {AppServices} from '../../../src/services/appServices.types';
import type {DeviceServices} from '../../../src/services/device/device.types';
import {
  createFakeDeviceServices,
  type FakeDeviceOptions,
  type FakeDeviceServices,
} from '../../fakes/fakeDeviceServices';
import {createTestServices, getUserServices} from '../app/createTestApp';

const WRITE_METHOD_PATTERN = /^(set|remove|write|delete)/;
const createPendingPromise = () => new Promise<never>(() => {});

export interface Credentials {
  serverUrl: string;
  email: string;
  password: string;
}

/** The app's real services on fake hardware. No scheduler runs: a test calls syncNow. */
export class TestDevice {
  readonly hardware: FakeDeviceServices;
  /** The first is the app; further ones are browser tabs on the same storage. */
  instances: AppServices[] = [];
  private process = new AbortController();
  private killPointCountdown = Infinity;

  constructor(
    public adapter: AxiosAdapter,
    readonly credentials: Credentials,
    options?: FakeDeviceOptions,
  ) {
    this.hardware = createFakeDeviceServices(options);
  }

  get controls() {
    return this.hardware.controls;
  }

  get session() {
    return this.instances[0]!.session;
  }

  get services() {
    return getUserServices(this.instances[0]!);
  }

  get state() {
    return this.services.state.getState();
  }

  get status() {
    return this.services.sync.status.getState();
  }

  async openInstance(): Promise<AppServices> {
    const {hardware, process} = this;
    const coordinator = hardware.controls.storage.createCoordinator();
    const device: DeviceServices = {
      ...hardware,
      coordinator: {
        ...coordinator,
        runExclusive: this.guardCalls(coordinator).runExclusive,
      },
      secureStore: this.guardCalls(hardware.secureStore),
      openDatabase: name => this.guardCalls(hardware.openDatabase(name)),
      openMediaDirectory: name =>
        this.guardCalls(hardware.openMediaDirectory(name)),
    };
    const instance = createTestServices(device, config =>
      process.signal.aborted ? createPendingPromise() : this.adapter(config),
    );
    this.instances.push(instance);
    await instance.session.restoreSession();
    return instance;
  }

  async signIn({serverUrl, email, password} = this.credentials) {
    const {session} = this.instances[0] ?? (await this.openInstance());
    await session.setServerUrl(serverUrl);
    await session.signIn(email, password);
  }

  syncNow() {
    return this.services.sync.syncNow();
  }

  /** Kills the process at a later storage write. Each write has one kill point before it and one after. */
  scheduleKill(killPointIndex: number): void {
    this.killPointCountdown = killPointIndex;
  }

  /** Resolves false when the process is killed before `task` settles. */
  runUntilKilled(task: () => Promise<unknown>): Promise<boolean> {
    const {signal} = this.process;
    return new Promise((resolve, reject) => {
      signal.onabort = () => resolve(false);
      task().then(() => resolve(true), reject);
    });
  }

  killProcess(): void {
    this.killPointCountdown = Infinity;
    this.process.abort();
    this.process = new AbortController();
    this.instances.splice(0).forEach(({session}) => session.closeSession());
    this.controls.storage.terminateInstances();
  }

  async restartApp(): Promise<void> {
    this.killProcess();
    await this.openInstance();
  }

  /** Returns everything that the device stores, as text. */
  dumpStorage(): string {
    const {databases, mediaDirectories, cachedImageUris} =
      this.controls.storage;
    return JSON.stringify([
      [...databases.values()].map(database => [...database.entries]),
      [...mediaDirectories.values()].map(({files}) => [...files.keys()]),
      [...cachedImageUris],
    ]);
  }

  /** Makes the methods of `target` hang once this process is killed. */
  private guardCalls<Target extends object>(target: Target): Target {
    const {process} = this;
    const isKilledAt = (methodName: string) => {
      if (
        !process.signal.aborted &&
        WRITE_METHOD_PATTERN.test(methodName) &&
        this.killPointCountdown-- === 0
      ) {
        this.killProcess();
      }
      return process.signal.aborted;
    };
    return new Proxy(target, {
      get:
        (_target, methodName: string) =>
        async (...args: unknown[]) => {
          if (isKilledAt(methodName)) {
            return createPendingPromise();
          }
          const method = Reflect.get(target, methodName) as () => unknown;
          const result = await Reflect.apply(method, target, args);
          return isKilledAt(methodName) ? createPendingPromise() : result;
        },
    });
  }
}
