import {createStore, type StoreApi} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';
import type {Instant} from '@frondlet/core/dates';
import {waitForAll} from '../collection.utils';
import type {
  DeviceServices,
  MediaDirectory,
  Unsubscribe,
} from '../device/device.types';
import {ConfirmedDocuments} from '../documents/ConfirmedDocuments';
import {getFirstSyncProgress, MANIFEST_KEY} from '../documents/manifest.utils';
import {PendingOverlay} from '../documents/PendingOverlay';
import type {Photo} from '../media/media.types';
import type {OutboxAction} from '../outbox/outbox.types';
import {isActionPending} from '../outbox/outbox.utils';
import type {Session} from '../session/session.types';
import type {FormDraft, LocalState, SyncState} from './localStore.types';
import {RecordDatabase} from './RecordDatabase';
import {RecordSet, type PreparedWrite} from './RecordSet';
import {parseStoredJson} from './StorageError';

const FORMAT_VERSION = 2;
const FORMAT_VERSION_KEY = 'formatVersion';
const SYNC_STATE_KEY = 'syncState';

/** One user's data on this device. Other instances (browser tabs) may have it open too. */
export class LocalStore {
  readonly state: StoreApi<LocalState>;
  readonly documents: ConfirmedDocuments;
  readonly overlay: PendingOverlay;
  readonly outbox: RecordSet<OutboxAction>;
  readonly photos: RecordSet<Photo>;
  readonly formDrafts: RecordSet<FormDraft>;
  readonly mediaDirectory: MediaDirectory;
  syncState: SyncState = {};

  private readonly database: RecordDatabase;
  private readonly sortedActions = new WeakMap<object, OutboxAction[]>();
  private hasUnannouncedWrite = false;

  constructor(
    readonly device: DeviceServices,
    readonly name: string,
    readonly getSession: () => Session,
  ) {
    this.database = new RecordDatabase(device.openDatabase(name));
    this.documents = new ConfirmedDocuments(this.database, () => {
      this.hasUnannouncedWrite = true;
    });
    this.overlay = new PendingOverlay(this.documents, getSession);
    this.outbox = new RecordSet(this.database, 'outbox');
    this.photos = new RecordSet(this.database, 'photos');
    this.formDrafts = new RecordSet(this.database, 'formDrafts');
    this.mediaDirectory = device.openMediaDirectory(name);
    this.state = createStore(() => this.createState());
  }

  /** Rejects when the store is unreadable or has another format. */
  async openStore(): Promise<void> {
    const formatVersion = await this.database.readJson(FORMAT_VERSION_KEY);
    const versionEntry = {[FORMAT_VERSION_KEY]: String(FORMAT_VERSION)};
    if (formatVersion === undefined) {
      await this.database.writeEntries(versionEntry);
    } else if (formatVersion === 1) {
      // Every value of version 1 is valid in version 2, so the store also opens when storage is full.
      await this.database.writeEntries(versionEntry).catch(() => {});
    } else if (formatVersion !== FORMAT_VERSION) {
      throw new Error(
        `formatVersion=${formatVersion} differs from the supported ${FORMAT_VERSION}`,
      );
    }
    await this.runTransaction(() => {});
  }

  followOtherInstances(): Unsubscribe {
    return this.device.coordinator.subscribeToMessages(this.name, () => {
      // The next transaction repeats a failed reload and reports its error.
      this.runTransaction(() => {}).catch(() => {});
    });
  }

  /** Reads only the outbox, so it also works on a store that is not open. */
  async countPendingActions(): Promise<number> {
    const actions = await this.outbox.loadRecords();
    const photos = await this.photos.loadRecords();
    return [...actions.values()].filter(action =>
      isActionPending(action, photos),
    ).length;
  }

  /** Runs `task` exclusively, on memory that matches storage, and then publishes the result. */
  runTransaction<Result>(
    task: () => Result | Promise<Result>,
  ): Promise<Result> {
    return this.runExclusive(async () => {
      await this.reloadChanges();
      await this.publishState();
      const result = await task();
      await this.publishState();
      return result;
    });
  }

  /** Removes the confirmed documents without loading them. */
  clearDocuments(): Promise<void> {
    return this.runExclusive(() => this.documents.clearDocuments());
  }

  /** Call inside runTransaction. */
  async commitWrites(
    ...optionalWrites: (PreparedWrite | undefined)[]
  ): Promise<void> {
    const writes = optionalWrites.filter(write => write !== undefined);
    if (writes.length === 0) {
      return;
    }
    this.hasUnannouncedWrite = true;
    await this.database.writeEntries(
      Object.assign({}, ...writes.map(write => write.entries)),
    );
    writes.forEach(write => write.applyToMemory());
    // The write has succeeded, and a remaining tombstone is harmless.
    await this.database
      .removeKeys(writes.flatMap(write => write.obsoleteKeys))
      .catch(() => {});
  }

  prepareSyncState(changes: SyncState): PreparedWrite {
    const syncState = {...this.syncState, ...changes};
    return {
      entries: {[SYNC_STATE_KEY]: JSON.stringify(syncState)},
      obsoleteKeys: [],
      applyToMemory: () => {
        this.syncState = syncState;
      },
    };
  }

  /** Returns the completed actions' set, unloaded: they are rarely read. */
  openRetainedActions(): RecordSet<OutboxAction> {
    return new RecordSet(this.database, 'retained');
  }

  /** Lists the outbox in the order of saving. */
  listActions(): readonly OutboxAction[] {
    const {records} = this.outbox;
    const actions =
      this.sortedActions.get(records) ??
      [...records.values()].sort(
        (left, right) => left.sequenceNumber - right.sequenceNumber,
      );
    this.sortedActions.set(records, actions);
    return actions;
  }

  getDeviceTime(): Instant {
    return new Date(this.device.clock.getTimeMs()).toISOString();
  }

  private runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    const {coordinator} = this.device;
    return coordinator.runExclusive(`${this.name}/store`, async () => {
      try {
        return await task();
      } finally {
        if (this.hasUnannouncedWrite) {
          this.hasUnannouncedWrite = false;
          coordinator.broadcastMessage(this.name, 'changed');
        }
      }
    });
  }

  private async reloadChanges(): Promise<void> {
    const recordSets = [this.outbox, this.photos, this.formDrafts];
    const [manifest, syncState = '{}', ...revisions] =
      await this.database.readValues([
        MANIFEST_KEY,
        SYNC_STATE_KEY,
        ...recordSets.map(recordSet => recordSet.revisionKey),
      ]);
    this.syncState = parseStoredJson(syncState);
    // A large store has thousands of keys, so the sets share one listing.
    let keys: Promise<string[]> | undefined;
    const listKeys = (): Promise<string[]> =>
      (keys ??= this.database.listKeys());
    await waitForAll([
      this.documents.loadDocuments(manifest),
      ...recordSets.map((recordSet, index) =>
        recordSet.loadRecords(revisions[index], listKeys),
      ),
    ]);
  }

  private async publishState(): Promise<void> {
    await this.overlay.applyActions(this.listActions());
    const state = this.createState();
    if (!shallow(state, this.state.getState())) {
      this.state.setState(state, true);
    }
  }

  private createState(): LocalState {
    return {
      ...this.overlay.view,
      actions: this.listActions(),
      cursor: this.documents.manifest.cursor,
      photos: this.photos.records,
      formDrafts: this.formDrafts.records,
      lastSyncAt: this.syncState.lastSyncAt,
      firstSync: getFirstSyncProgress(this.documents.manifest),
    };
  }
}
