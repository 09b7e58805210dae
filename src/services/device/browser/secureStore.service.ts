import type {SecureStore} from '../device.types';

/** Browsers have no keystore: items stay in memory and the refresh cookie survives a reload. */
export function createSecureStore(): SecureStore {
  const items = new Map<string, string>();
  return {
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}
