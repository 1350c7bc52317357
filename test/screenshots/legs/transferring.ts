import { readFileSync } from 'node:fs';
import * as files from '../../fixtures/picked-files';

/** Import and export, with their questions and failures. */
export async function transferring(user) {
  const { page } = user;
  await user.tap('Import from a file');
  await user.stop('import', 'Choose a file');
  await user.chooseFile(files.TRUNCATED);
  await page.getByRole('alert').waitFor();
  await user.stop('import-error');
  await user.chooseFile(files.WINDOWS_1256);
  await user.stop('import-encoding', 'Arabic (Windows-1256)');
  await user.tap('Cancel');
  await user.chooseFile(files.AMBIGUOUS_DATES);
  await user.stop('import-dates', 'Keep as text');
  await user.tap('Cancel');
  await user.chooseFile(files.BITWARDEN);
  await user.stop('import-preview', 'Already here');
  await user.choose('New');
  await user.stopAtSheet('import-titles');
  await user.confirmImport(3);
  await user.stop('import-finished', 'Import finished');
  await user.tap('Undo');
  await user.stop('import-undone', 'Import undone');

  await user.openTab('Notes');
  await user.importFamily();
  await user.openSetting('Export');
  await user.tap('Suggest a passphrase');
  await user.stop('export', 'Strong');
  await user.choose('Selected notes', 'radio');
  await user.stopAtSheet('export-selection');
  await user.choose('All notes', 'radio');
  await user.choose('CSV', 'radio');
  await user.tap('Export notes');
  await user.stopAtSheet('export-warning');
  await user.choose('Encrypted backup', 'radio');
  const download = page.waitForEvent('download');
  await user.choosePassphrase('olive kettle river', 'Export notes');
  const backup = await download;
  await user.stop('export-finished', 'Export finished');

  await user.openSetting('Import');
  await user.chooseFile({
    name: backup.suggestedFilename(),
    bytes: readFileSync(await backup.path()),
  });
  await user.fill('Passphrase', 'not this one');
  await user.tap('Open backup');
  await page.getByRole('alert').waitFor();
  await user.stop('import-passphrase');
}
