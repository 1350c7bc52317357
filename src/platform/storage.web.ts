import { createStore, get, set } from 'idb-keyval';
import type { Storage } from '../core/vault/ports';
import { openDatabase, refuseNewKeyOverNotes } from './database';
import { cipherOf } from './web-cryptography';

const keys = createStore('secure-notes', 'keys');

export const storage: Storage = {
  async open() {
    // Without this a browser may clear the origin's storage when the disk runs low.
    void navigator.storage.persist();
    const [known, database] = await Promise.all([get<CryptoKey>('storage', keys), openDatabase()]);
    let key = known;
    if (!key) {
      await refuseNewKeyOverNotes(database);
      const algorithm = { name: 'AES-GCM', length: 256 };
      key = await crypto.subtle.generateKey(algorithm, false, ['encrypt', 'decrypt']);
      await set('storage', key, keys);
    }
    // A copied browser profile cannot be told from its original.
    return { database, cipher: cipherOf(crypto, key), installId: 'browser' };
  },
  secrets: (device) => ({
    get: async (name) => (await device.get<string>(`secret:${name}`)) ?? null,
    set: (name, value) => device.set({ [`secret:${name}`]: value }),
    remove: (name) => device.set({ [`secret:${name}`]: undefined }),
  }),
};
