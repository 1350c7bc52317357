/** What one feature must do while another is at work. */
import { CLIENTS } from '../drive/accounts';
import { hold } from '../drive/faults';
import { startStandIn } from '../drive/stand-in';
import { expect, test } from './fixtures';
import { expectLocked, givePassphrase, turnLockOn } from './lock-steps';
import { DESKTOP } from './profile';
import { button, clipboardOf, createNote, input, openNote, openTab, save, text } from './steps';
import { choosePassphrase, openSync, PASSPHRASE, signIn, status } from './sync-steps';
import { importFile } from './transfer-steps';

/** The second click comes once `between` has seen the screen change under the pointer. */
async function doubleClick(page, control, between) {
  await control.click();
  await between();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
}

test('a double tap saves, restores, duplicates and pastes once', async ({ launch }) => {
  const { page } = await launch({ viewport: DESKTOP });
  await createNote(page, 'Blank', 'Lease');
  await button(page, 'Edit').click();
  await input(page, 'Title').fill('Flat');
  await doubleClick(page, button(page, 'Save'), () => button(page, 'Edit').waitFor());
  await button(page, 'History').click();
  await doubleClick(page, button(page, 'Restore Title'), () => text(page, 'Restored').waitFor());
  await button(page, 'Back').click();
  await button(page, 'Duplicate').dblclick();
  await expect(text(page, 'Lease (copy)')).toHaveCount(2);

  await page.evaluate(() => navigator.clipboard.writeText('Gym\nPIN: 1234'));
  await button(page, 'New note').click();
  await page.getByRole('button', { name: /^New note from text/ }).click();
  await button(page, 'Paste').dblclick();
  await save(page);
  await page.reload();
  await expect(text(page, '3 notes')).toBeVisible();
});

test('the editor keeps line ends, and masks an otpauth link in a text field', async ({
  launch,
}) => {
  const { page } = await launch();
  const values = { Key: 'a\rb', Setup: 'otpauth://totp/x?secret=JBSWY3DPEHPK3PXP' };
  const fields = Object.entries(values).map(([label, value], order) => ({
    id: label,
    noteId: 'n',
    label,
    value,
    order,
    type: 'text',
  }));
  const snapshot = {
    notes: [{ id: 'n', title: 'Server' }],
    fields,
    addresses: [],
    dates: [],
    templates: [],
  };
  await importFile(page, { name: 'notes.json', bytes: Buffer.from(JSON.stringify(snapshot)) });
  await openNote(page, 'Server');
  await button(page, 'Edit').click();
  await expect(input(page, 'Setup')).toHaveCSS('-webkit-text-security', 'disc');
  await input(page, 'Key').press('Control+Home');
  await page.keyboard.type('12');
  await save(page);
  await button(page, 'Copy Key').click();
  await expect.poll(() => clipboardOf(page)).toBe('12a\rb');
});

test('a lock during an upload loses neither the sync nor pasted text', async ({
  serve,
  launch,
}) => {
  const standIn = await startStandIn();
  try {
    const { url } = await serve({
      googleClientId: CLIENTS.web,
      googleEndpoints: standIn.endpoints,
    });
    const { page } = await launch({ url, viewport: DESKTOP });
    await openSync(page);
    await signIn(page, 'Sign in with Google');
    await choosePassphrase(page, PASSPHRASE, 'Turn on sync');
    await turnLockOn(page);
    const upload = hold();
    standIn.inject(upload.act, { when: /^POST \/upload/ });
    await openTab(page, 'Notes');
    await createNote(page, 'Blank', 'Lease');
    await upload.arrived;
    const before = [...standIn.folder().files.keys()];

    await button(page, 'New note').click();
    await page.getByRole('button', { name: /^New note from text/ }).click();
    const box = input(page, 'Or type or paste it here');
    await box.fill('Half typed');
    await box.blur();
    await page.keyboard.press('l');
    await expectLocked(page);
    await givePassphrase(page);
    await expect(box).toHaveValue('Half typed');
    await box.clear();

    await openSync(page);
    await expect(status(page)).toHaveText('Up to date');
    await expect.poll(() => [...standIn.folder().files.keys()]).not.toEqual(before);
  } finally {
    await standIn.close();
  }
});

test('a draft that is resumed above another screen is saved to its note', async ({ launch }) => {
  const { page, context, url } = await launch({ viewport: DESKTOP });
  await createNote(page, 'Blank', 'Lease');
  await button(page, 'Edit').click();
  await input(page, 'Title').fill('Flat');
  const second = await context.newPage();
  await second.goto(new URL('/settings/trash', url).href);
  await button(second, 'Use here').click();
  await save(second);
  await expect(text(second, 'Flat')).toBeVisible();
});
