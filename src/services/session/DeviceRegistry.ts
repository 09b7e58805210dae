import {v5 as createNameUuid} from 'uuid';
import type {DeviceServices} from '../device/device.types';
import {RecordDatabase} from '../storage/RecordDatabase';
import type {Session} from './session.types';

const REGISTRY_DATABASE_NAME = 'frondlet-session';

/** A user who has a local store on this device. */
export interface Account {
  serverUrl: string;
  orgId: string;
  userId: string;
  /** Absent after the user's erasure. */
  email?: string;
}

export interface PlanCheck {
  /** Changes with each successful check. */
  id: string;
  /** The time since that check, as of `deviceTimeMs`. */
  elapsedMs: number;
  deviceTimeMs: number;
}

interface RegistryValues {
  serverUrl?: string;
  session?: Session;
  planCheck?: PlanCheck;
  accounts?: Account[];
  /** True while the refresh cookie of a session that has ended is still valid. */
  isLogoutPending?: boolean;
}

export function createAccount({serverUrl, user}: Session): Account {
  return {serverUrl, orgId: user.orgId, userId: user.id, email: user.email};
}

export function getStoreName({serverUrl, orgId, userId}: Account): string {
  const name = `${serverUrl}/${orgId}/${userId}`;
  return `frondlet-${createNameUuid(name, createNameUuid.URL)}`;
}

/** The values that belong to the device instead of one user. It holds no token. */
export class DeviceRegistry {
  private readonly database: RecordDatabase;

  constructor(device: DeviceServices) {
    this.database = new RecordDatabase(
      device.openDatabase(REGISTRY_DATABASE_NAME),
    );
  }

  readValue<Key extends keyof RegistryValues>(
    key: Key,
  ): Promise<RegistryValues[Key]> {
    return this.database.readJson<RegistryValues[Key]>(key);
  }

  /** One transaction. An explicit undefined clears a value. */
  writeValues(values: RegistryValues): Promise<void> {
    return this.database.writeEntries(
      Object.fromEntries(
        Object.entries(values).map(([key, value]) => [
          key,
          JSON.stringify(value ?? null),
        ]),
      ),
    );
  }

  /** Unlike a write, this succeeds when storage is full. */
  removeValue(key: keyof RegistryValues): Promise<void> {
    return this.database.removeKeys([key]);
  }

  async listAccounts(): Promise<Account[]> {
    return (await this.readValue('accounts')) ?? [];
  }
}
