import { expect, test } from './fixtures';
import { DESKTOP } from './profile';
import { button, createNote, input, openNote, openTab, text } from './steps';

const heading = (page, name) => page.getByRole('heading', { name, exact: true, level: 1 });
const selectedTab = (page) => page.getByRole('tab', { selected: true });

test('shortcuts go by physical key, rest under a sheet, and can be turned off', async ({
  launch,
}) => {
  const { page, context } = await launch();
  const { keyboard } = page;
  await createNote(page, 'Blank', 'Locker');
  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await keyboard.press('n');
  await keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(heading(page, 'Locker')).toBeVisible();

  const session = await context.newCDPSession(page);
  await session.send('Input.dispatchKeyEvent', { type: 'keyDown', code: 'KeyN', key: 'ى' });
  await expect(heading(page, 'Choose a template')).toBeFocused();
  await button(page, 'Blank').click();
  await input(page, 'Title').pressSequentially('n/1');
  await expect(input(page, 'Title')).toHaveValue('n/1');
  await keyboard.press('Escape');
  await expect(input(page, 'Title')).not.toBeFocused();
  await keyboard.press('Escape');
  await button(page, 'Discard').click();
  await expect(input(page, 'Title')).toBeHidden();

  await keyboard.press('3');
  await expect(heading(page, 'Templates')).toBeFocused();
  await keyboard.press('Shift+Slash');
  await page.getByRole('switch', { name: 'Single-key shortcuts' }).click();
  await expect(page.getByRole('switch')).not.toBeChecked();
  await keyboard.press('n');
  await keyboard.press('Escape');
  await keyboard.press('1');
  await expect(selectedTab(page)).toHaveText('Templates');
  await keyboard.press('ControlOrMeta+k');
  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('the focus enters a screen, stays out of hidden ones, and returns', async ({ launch }) => {
  const { page } = await launch();
  await createNote(page, 'Blank', 'Locker');
  await button(page, 'Back').click();
  await openTab(page, 'Settings');
  await openTab(page, 'Notes');
  const row = page.getByRole('button', { name: 'Locker' });
  await row.press('Enter');
  await expect(heading(page, 'Locker')).toBeFocused();
  const reached = [];
  for (let presses = 0; presses < 20; presses++) {
    await page.keyboard.press('Tab');
    reached.push(
      await page.evaluate(
        () => document.activeElement.ariaLabel ?? document.activeElement.textContent,
      ),
    );
  }
  expect(reached).toContain('Edit');
  expect(reached.filter((name) => ['Settings', 'New note', 'Sort'].includes(name))).toEqual([]);
  await page.goBack();
  await expect(row).toBeFocused();
});

test('back closes a sheet first, asks about an edit, and works from any address', async ({
  launch,
}) => {
  const { page, url } = await launch();
  await createNote(page, 'Blank', 'Locker');
  const address = page.url();
  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(heading(page, 'Locker')).toBeVisible();
  await expect(page).toHaveURL(address);

  await button(page, 'Edit').click();
  await input(page, 'Title').fill('Locker 12');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(page).toHaveURL(/\/edit\//);
  await expect(input(page, 'Title')).toHaveValue('Locker 12');
  await page.goBack();
  await button(page, 'Discard').click();
  await expect(heading(page, 'Locker')).toBeVisible();

  await page.goto(`${address}/history`);
  await button(page, 'Back').click();
  await expect(heading(page, 'Locker')).toBeVisible();
  for (const unknown of ['/no/such/page', '/edit/over']) {
    await page.goto(url + unknown);
    await expect(heading(page, 'Notes')).toBeVisible();
    await expect(page).toHaveURL(`${url}/`);
  }
});

test('another tab closes a Settings page beside it, but not a note or an edit', async ({
  launch,
}) => {
  const { page } = await launch({ viewport: DESKTOP });
  await createNote(page, 'Blank', 'Locker');
  await openTab(page, 'Settings');
  await button(page, 'Keyboard shortcuts').click();
  await page.reload();
  await expect(heading(page, 'Keyboard shortcuts')).toBeVisible();
  await expect(selectedTab(page)).toHaveText('Settings');
  await openTab(page, 'Notes');
  await expect(heading(page, 'Keyboard shortcuts')).toBeHidden();
  await expect(selectedTab(page)).toHaveText('Notes');

  await openNote(page, 'Locker');
  await openTab(page, 'Templates');
  await expect(heading(page, 'Locker')).toBeVisible();
  await page.getByRole('button', { name: /^Vehicle/ }).click();
  await button(page, 'Customize').click();
  await page.getByRole('textbox').first().fill('Bicycle');
  await openTab(page, 'Notes');
  await expect(selectedTab(page)).toHaveText('Notes');
  await expect(page.getByRole('textbox').first()).toHaveValue('Bicycle');
  await expect(text(page, 'Discard changes?')).toBeHidden();
});

test('a note is edited and saved by shortcuts', async ({ launch }) => {
  const { page } = await launch();
  await createNote(page, 'Blank', 'Locker');
  await page.keyboard.press('e');
  await input(page, 'Title').fill('Locker 12');
  await page.keyboard.press('ControlOrMeta+s');
  await expect(heading(page, 'Locker 12')).toBeVisible();
});
