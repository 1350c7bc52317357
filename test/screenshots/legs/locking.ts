import { PASSPHRASE, storedKeys } from '../../browser/lock-steps';

/** The browser's lock, a second window, and recovery from a lost key. */
export async function locking(user) {
  const { page } = user;
  await user.openSetting('App lock');
  await user.stop('lock-off', 'Lock the app');
  await user.choose('Lock the app', 'switch');
  await user.choosePassphrase('short', 'Turn on the lock');
  await user.stop('lock-new', 'Weak. Try several unrelated words.');
  await user.choosePassphrase(PASSPHRASE, 'Turn on the lock');
  await user.stop('lock-on', 'Lock now');
  await user.tap('Change passphrase');
  await user.stopAtSheet('lock-passphrase');
  await user.tap('Lock now');
  await user.fill('Lock passphrase', 'not this one');
  await user.tap('Unlock');
  await user.stop('locked', 'That is not the lock passphrase.');
  await user.tap('Forgot the passphrase?');
  await user.stop('lock-forgotten', 'Continue without restoring');
  await user.tap('Continue without restoring');
  await user.openSetting('Recovery');
  await user.stop('recovery', 'Bring back its notes');

  await user.openTab('Notes');
  await user.importFamily();
  await page.evaluate(storedKeys, true);
  await page.reload();
  await user.stop('start-failure', 'Your notes could not be opened');
  await user.tap('Recover your notes');
  await user.tap('Continue without restoring');
  await user.see('No notes yet');

  const second = await page.context().newPage();
  await second.goto(page.url());
  user.page = second;
  await user.stop('other-window', 'Use here');
}
