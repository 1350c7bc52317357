import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import * as SecureStore from 'expo-secure-store';
import { newId } from '../core/ids';
import type { Secrets } from '../core/ports';
import type { Storage } from '../core/vault/ports';
import { cryptography } from './cryptography';
import { openDatabase, refuseNewKeyOverNotes } from './database';

const KEY_BYTES = 32;

/** Moves with an encrypted device backup, so that a new iPhone still opens its notes. */
const MOVES = { keychainAccessible: SecureStore.WHEN_UNLOCKED };
const STAYS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

const secrets: Secrets = {
  get: (name) => SecureStore.getItemAsync(name, STAYS),
  set: (name, value) => SecureStore.setItemAsync(name, value, STAYS),
  remove: (name) => SecureStore.deleteItemAsync(name, STAYS),
};

async function installId(): Promise<string> {
  const known = await secrets.get('install');
  if (known) return known;
  const id = newId(cryptography);
  await secrets.set('install', id);
  return id;
}

export const storage: Storage = {
  async open() {
    let key = await SecureStore.getItemAsync('storage-key', MOVES);
    const database = await openDatabase();
    if (!key) {
      await refuseNewKeyOverNotes(database);
      key = toBase64(cryptography.randomBytes(KEY_BYTES));
      await SecureStore.setItemAsync('storage-key', key, MOVES);
    }
    const cipher = await cryptography.cipher(fromBase64(key));
    return { database, cipher, installId: await installId() };
  },
  secrets: () => secrets,
};
