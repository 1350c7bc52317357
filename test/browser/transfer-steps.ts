/** Importing and exporting, in the English interface. Files are `{ name, bytes }`. */
import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { button, text } from './steps';

/** On the Import screen. `file` may also be a path. */
export async function chooseFile(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  const { name, bytes } = file;
  await (await chooser).setFiles(bytes ? { name, mimeType: '', buffer: bytes } : file);
}

export async function confirmImport(page) {
  await page.getByRole('button', { name: /^Import [\d,]+ note/ }).click();
  await expect(text(page, 'Import finished')).toBeVisible();
}

/** From an empty Notes tab to a full one. */
export async function importFile(page, file) {
  await button(page, 'Import from a file').click();
  await chooseFile(page, file);
  await confirmImport(page);
  await button(page, 'Show notes').click();
}

/** The file that a click on this button downloads. */
export async function download(page, name) {
  const started = page.waitForEvent('download');
  await button(page, name).click();
  const file = await started;
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}
