/** What a user does in the English interface. */
import { expect } from '@playwright/test';

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const input = (page, name) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });
export const text = (page, words) =>
  page.getByText(words, { exact: true }).filter({ visible: true });
export const clipboardOf = (page) => page.evaluate(() => navigator.clipboard.readText());

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const openNote = (page, title) => page.getByRole('button', { name: title }).first().click();

export async function save(page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Edit')).toBeVisible();
}

/** Resolves once the page would let itself be closed, which is when its drafts are on disk. */
export const draftsWritten = (page) =>
  expect
    .poll(() => page.evaluate(() => dispatchEvent(new Event('beforeunload', { cancelable: true }))))
    .toBe(true);

/** From the Notes tab to the new note's own screen. `values` go by their inputs' labels. */
export async function createNote(page, template, title, values = {}) {
  await button(page, 'New note').click();
  await button(page, template).click();
  await input(page, 'Title').fill(title);
  for (const [label, value] of Object.entries(values)) await input(page, label).fill(value);
  await save(page);
}

/** A `prepare` step that starts the app with these settings. */
export const withSettings = (settings) => (page) =>
  page.addInitScript((json) => (localStorage.settings ??= json), JSON.stringify(settings));
