import { expect } from '@playwright/test';
import { button, input, openTab, text } from './steps';

export const PASSPHRASE = 'olive harbour 2019';

export const toggle = (page, name) => page.getByRole('switch', { name });

export async function openLockSettings(page) {
  await openTab(page, 'Settings');
  await button(page, 'App lock').click();
}

export async function choosePassphrase(page, passphrase) {
  await input(page, 'Passphrase').fill(passphrase);
  await input(page, 'Confirm passphrase').fill(passphrase);
  await page.keyboard.press('Enter');
}

export async function turnLockOn(page) {
  await openLockSettings(page);
  await toggle(page, 'Lock the app').click();
  await choosePassphrase(page, PASSPHRASE);
  await expect(button(page, 'Lock now')).toBeVisible();
}

export async function givePassphrase(page, passphrase = PASSPHRASE) {
  await input(page, 'Lock passphrase').fill(passphrase);
  await page.keyboard.press('Enter');
}

export const expectLocked = (page) => expect(text(page, 'Your notes are locked')).toBeVisible();

/** Runs in the page. With `remove`, the key goes, as when part of the site's data is cleared. */
export async function storedKeys(remove) {
  const done = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const database = await done(indexedDB.open('secure-notes'));
  const store = database.transaction('keys', 'readwrite').objectStore('keys');
  const entries = await done(store.getAll());
  if (remove) await done(store.clear());
  database.close();
  const keysIn = (value) =>
    value instanceof CryptoKey
      ? [value]
      : Object.values(typeof value === 'object' ? (value ?? {}) : {}).flatMap(keysIn);
  // Kept in the page, since a key cannot leave it.
  window.everStored = [...(window.everStored ?? []), ...keysIn(entries)];
  return { keys: keysIn(entries).length, iterations: entries[0].current.lock?.iterations };
}

/** Runs in the page: SQLite's database files, without the 4 KB header of their pool. */
export async function databaseFiles() {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  const files = [];
  for await (const handle of pool.values()) {
    const bytes = new Uint8Array(await (await handle.getFile()).arrayBuffer()).subarray(4096);
    if (bytes.length > 0) files.push({ name: handle.name, bytes: [...bytes] });
  }
  return files;
}
