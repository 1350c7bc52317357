/** What a user does on the Sync screen, against the stand-in for Google. */
import { expect } from '@playwright/test';
import { EMAILS } from '../drive/accounts';
import { button, input, openTab } from './steps';

export const PASSPHRASE = 'olive lantern river';

export const status = (page) => page.getByRole('status').filter({ hasText: /\S/, visible: true });

/** Goes back until the tabs show. */
export async function goToTab(page, name) {
  if (await button(page, 'Back').isVisible()) await button(page, 'Back').click();
  await openTab(page, name);
}

export async function openSync(page) {
  await goToTab(page, 'Settings');
  await button(page, 'Sync').click();
}

/** Taps the button, and answers the popup that it opens. */
export async function signIn(page, name, { account = EMAILS[0], allow = true } = {}) {
  const opening = page.waitForEvent('popup');
  await button(page, name).click();
  const popup = await opening;
  const closing = popup.waitForEvent('close');
  await popup.getByRole('checkbox').setChecked(allow);
  await popup.getByRole('button', { name: account }).click({ noWaitAfter: true });
  await closing;
}

export async function choosePassphrase(page, passphrase, action) {
  await input(page, 'Confirm passphrase').fill(passphrase);
  await input(page, 'Passphrase').fill(passphrase);
  await button(page, action).click();
  await expect(input(page, 'Passphrase')).toBeHidden();
  await expect(status(page)).toHaveText('Up to date');
}

export async function unlock(page, passphrase) {
  await input(page, 'Passphrase').fill(passphrase);
  await button(page, 'Unlock').click();
}

/** Resolves when that sync has ended with this status. */
export async function syncNow(page, words = 'Up to date') {
  const listing = page.waitForResponse(/\/drive\/v3\/files\?/);
  await button(page, 'Sync now').click();
  await listing;
  await expect(status(page)).toHaveText(words);
}
