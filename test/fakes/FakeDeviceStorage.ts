import type {InstanceCoordinator} from '../../src/services/device/device.types';
import {createProcessCoordinator} from '../../src/services/device/native/coordinator.service';
import {
  InMemoryKeyValueDatabase,
  type DatabaseInterceptor,
} from './InMemoryKeyValueDatabase';
import {InMemoryMediaDirectory} from './InMemoryMediaDirectory';
import {InMemorySecureStore} from './InMemorySecureStore';

interface ChannelSubscription {
  coordinator: InstanceCoordinator;
  channelName: string;
  listener: (message: string) => void;
}

/** The state that app instances on one device share: across a restart, or between tabs. */
export class FakeDeviceStorage {
  readonly secureStore = new InMemorySecureStore();
  readonly databases = new Map<string, InMemoryKeyValueDatabase>();
  readonly mediaDirectories = new Map<string, InMemoryMediaDirectory>();
  readonly cachedImageUris = new Map<string, string>();
  /** While true, every setMany and media write fails. */
  isFull = false;
  /** Applies to every database, including those that are opened later. */
  interceptOperation: DatabaseInterceptor | undefined;
  private locks = createProcessCoordinator();
  private readonly subscriptions = new Set<ChannelSubscription>();

  openDatabase(databaseName: string): InMemoryKeyValueDatabase {
    const database =
      this.databases.get(databaseName) ?? new InMemoryKeyValueDatabase();
    database.interceptOperation ??= (operation, keys) => {
      if (operation === 'setMany') {
        this.assertFreeSpace();
      }
      return this.interceptOperation?.(operation, keys);
    };
    this.databases.set(databaseName, database);
    return database;
  }

  openMediaDirectory(directoryName: string): InMemoryMediaDirectory {
    const directory =
      this.mediaDirectories.get(directoryName) ?? new InMemoryMediaDirectory();
    directory.interceptWrite ??= () => this.assertFreeSpace();
    this.mediaDirectories.set(directoryName, directory);
    return directory;
  }

  createCoordinator(): InstanceCoordinator {
    const coordinator: InstanceCoordinator = {
      runExclusive: (lockName, task) => this.locks.runExclusive(lockName, task),
      broadcastMessage: (channelName, message) => {
        for (const subscription of this.subscriptions) {
          if (
            subscription.channelName === channelName &&
            subscription.coordinator !== coordinator
          ) {
            void Promise.resolve(message).then(subscription.listener);
          }
        }
      },
      subscribeToMessages: (channelName, listener) => {
        const subscription = {coordinator, channelName, listener};
        this.subscriptions.add(subscription);
        return () => this.subscriptions.delete(subscription);
      },
    };
    return coordinator;
  }

  /** Releases all locks and subscriptions, as the end of the process does. */
  terminateInstances(): void {
    this.locks = createProcessCoordinator();
    this.subscriptions.clear();
  }

  private assertFreeSpace(): void {
    if (this.isFull) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
  }
}
