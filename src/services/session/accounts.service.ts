import type {DeviceServices} from '../device/device.types';
import {LocalStore} from '../storage/LocalStore';
import {purgeRelatedData} from '../sync/erasure.service';
import {getStoreName, type DeviceRegistry} from './DeviceRegistry';
import type {Session, UnsentWork} from './session.types';

function throwMissingSession(): never {
  throw new Error('the store was created without a session');
}

export async function listUnsentWork(
  device: DeviceServices,
  registry: DeviceRegistry,
): Promise<UnsentWork[]> {
  const work = await Promise.all(
    (await registry.listAccounts()).map(async account => ({
      serverUrl: account.serverUrl,
      email: account.email,
      actionCount: await new LocalStore(
        device,
        getStoreName(account),
        throwMissingSession,
      ).countPendingActions(),
    })),
  );
  return work.filter(({actionCount}) => actionCount > 0);
}

/** Applies an erasure to what the device holds outside the store of `session`. */
export async function eraseFromDevice(
  device: DeviceServices,
  registry: DeviceRegistry,
  session: Session,
  relatedIds: readonly string[],
): Promise<void> {
  await device.imageCache.clearImages();
  const accounts = await registry.listAccounts();
  await registry.writeValues({
    accounts: accounts.map(account =>
      relatedIds.includes(account.userId)
        ? {...account, email: undefined}
        : account,
    ),
  });
  const {id: userId, orgId} = session.user;
  for (const account of accounts) {
    if (account.orgId === orgId && account.userId !== userId) {
      // A signed-out colleague pulls the documents again at the next sign-in.
      const store = new LocalStore(
        device,
        getStoreName(account),
        () => session,
      );
      await store.clearDocuments();
      await purgeRelatedData(store, relatedIds);
    }
  }
}
