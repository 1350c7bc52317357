/** Notes of each kind, their sheets, their history and the trash. */
export async function reading(user) {
  const { page } = user;
  const password = { label: user.pick('Password', 'كلمة المرور') };
  await user.importFamily();
  await user.openNote('car');
  await user.stop('note');
  await user.tap('More for {label}', {
    label: user.pick('Registration expiry', 'انتهاء رخصة السير'),
  });
  await user.stopAtSheet('date-menu');
  await user.openNote('bank');
  await user.tap('More for {label}', { label: user.pick('IBAN', 'رقم الآيبان') });
  await user.stopAtSheet('value-menu', 'Without spaces');

  await user.openNote('wifi');
  await user.tap('QR code to join this Wi-Fi');
  await page.getByRole('img').first().waitFor();
  await user.stopAtSheet('qr-code');
  await user.tap('More for {label}', password);
  await user.tap('Show large');
  await user.stopAtSheet('value-large');
  await user.tap('Share');
  await user.stopAtSheet('share');

  await user.openNote('mail');
  await user.tap('Copy {label}', password);
  await user.see('Copied');
  // The toast's own shortcut keeps it on the screen.
  await page.keyboard.press('Alt+T');
  await user.onStop(page, 'note-copied');
  await page.reload();
  await user.openNote('lease');
  await user.stop('note-address');
  await user.openNote('doctor');
  await user.stop('note-conflict', 'Keep');
  await user.openNote('passport');
  await user.tap('History');
  await user.stop('history', 'Removed');

  await user.openNote('card');
  await user.stop('note-secrets');
  await user.tap('History');
  await user.stop('history-empty', 'No earlier values');
  await user.tap('Back');
  await user.tap('Delete');
  await user.stop('note-delete', 'Delete this note?');
  await user.tap('Delete');
  // The bar stays while it has the focus.
  await user.button('Undo').focus();
  await user.stop('notes-undo');
  await user.tap('Dismiss');
  await user.openSetting('Trash');
  await user.stop('trash', 'Empty trash');
  await user.tap('Empty trash');
  await user.stopAtSheet('trash-confirm');
}
