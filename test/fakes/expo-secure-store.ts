/** `jest.mock('expo-secure-store', () => require('…/test/fakes/expo-secure-store'))` */

export const WHEN_UNLOCKED = 5;
export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;

export const keychain = {
  entries: new Map<string, { value: string; accessible: number }>(),
  /** What a new iPhone holds after a restore from an encrypted backup. */
  moveToNewPhone() {
    for (const [key, { accessible }] of this.entries) {
      if (accessible === WHEN_UNLOCKED_THIS_DEVICE_ONLY) this.entries.delete(key);
    }
  },
};

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  return key;
}

export const getItem = (key) => keychain.entries.get(checked(key))?.value ?? null;

export function setItem(key, value, { keychainAccessible = WHEN_UNLOCKED } = {}) {
  if (Buffer.byteLength(value) > 2048) throw new Error('Some iOS releases refuse this much.');
  keychain.entries.set(checked(key), { value, accessible: keychainAccessible });
}

export const getItemAsync = async (key) => getItem(key);
export const setItemAsync = async (key, value, options) => setItem(key, value, options);
export const deleteItemAsync = async (key) => void keychain.entries.delete(checked(key));
