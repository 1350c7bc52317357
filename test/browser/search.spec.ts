import { expect, test } from './fixtures';
import { DESKTOP } from './profile';
import { button, clipboardOf, createNote, input, openTab, text } from './steps';

const box = (page) => page.getByRole('searchbox').filter({ visible: true });
const results = (page) => page.getByTestId('search-result');

/** The characters of an element from left to right, as they are drawn. */
const asDrawn = (locator) =>
  locator.evaluate((element) => {
    const drawn = [];
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      for (let at = 0; at < node.length; at++) {
        const range = new Range();
        range.setStart(node, at);
        range.setEnd(node, at + 1);
        drawn.push([range.getBoundingClientRect().left, node.data[at]]);
      }
    }
    return drawn
      .sort(([a], [b]) => a - b)
      .map(([, character]) => character)
      .join('')
      .replace(/\p{Cf}/gu, '');
  });

test('in Arabic, سيارة finds "Car insurance", and snippets keep their order', async ({
  launch,
}) => {
  const { page } = await launch({ viewport: DESKTOP });
  await createNote(page, 'Vehicle', 'Car insurance', { 'Plate number': 'رقم 4000 1234 5678 9010' });
  await createNote(page, 'Internet account', 'Router', { Username: '_guest42*' });
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /Language/ }).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await openTab(page, 'البحث');
  await expect(box(page)).toBeFocused();
  await box(page).fill('سيارة');
  await expect(results(page)).toHaveText([/Car insurance.*سيارة.*←.*Car/]);

  await box(page).fill('5678');
  await expect(results(page)).toHaveText([/في قيمة/]);
  expect(await asDrawn(results(page).getByText(/4000/))).toContain('4000 1234 5678 9010');
  await box(page).fill('guest');
  expect(await asDrawn(results(page).getByText('_guest42*'))).toBe('_guest42*');
});

test('a secret is found and copied, never shown, and then two taps from the start', async ({
  launch,
}) => {
  const profile = await launch();
  let { page } = profile;
  await createNote(page, 'Internet account', 'Router', { Password: 'qz7blue42*' });
  await button(page, 'Back').click();
  await openTab(page, 'Search');
  await box(page).fill('blue42');
  await button(page, 'Copy Password from Router').click();
  await expect.poll(() => clipboardOf(page)).toBe('qz7blue42*');
  expect(await page.content()).not.toContain('qz7');
  expect(await results(page).innerHTML()).not.toContain('blue42');
  expect(page.url()).toBe(`${profile.url}/search`);
  await button(page, 'Clear').click();
  await expect(text(page, 'Recently copied')).toBeVisible();
  // A save queues behind the write of the recent copies.
  await openTab(page, 'Notes');
  await createNote(page, 'Blank', 'Other');

  // The engine never arrives, as on a slow start with many notes.
  page = await profile.restart((page) => page.route('**/search-index-*', () => undefined));
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await openTab(page, 'Search');
  await button(page, 'Copy Password from Router').click();
  await expect.poll(() => clipboardOf(page)).toBe('qz7blue42*');
  expect(await page.content()).not.toContain('qz7');
  await box(page).fill('router');
  await expect(page.getByRole('progressbar', { name: /Still reading/ })).toBeVisible();
  await expect(text(page, 'Nothing matches')).toBeHidden();
});

test('search works by keyboard alone, and takes any paste as text', async ({ launch }) => {
  const { page } = await launch({ viewport: DESKTOP });
  const { keyboard } = page;
  await createNote(page, 'Vehicle', 'Old truck', { 'Plate number': 'OLD 111' });
  await createNote(page, 'Vehicle', 'New truck', { 'Plate number': 'NEW 222' });
  await keyboard.press('Slash');
  await expect(box(page)).toBeFocused();
  await keyboard.type('truck');
  await expect(page.getByRole('status')).toHaveText('2 results');
  await keyboard.press('Shift+Enter');
  await expect.poll(() => clipboardOf(page)).toBe('NEW 222');
  await keyboard.press('ArrowDown');
  await expect(page.getByRole('status').first()).toHaveText('Old truck, Plate number');
  await keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Old truck' })).toBeFocused();
  await keyboard.press('Escape');
  await expect(box(page)).toBeFocused();
  await expect(box(page)).toHaveValue('truck');
  await keyboard.press('Escape');
  await expect(box(page)).toHaveValue('');

  await keyboard.insertText('(.*[😀\\ '.repeat(1250));
  await button(page, 'Clear search').click();
  await expect(input(page, 'Search')).toBeFocused();
  await keyboard.insertText('truck '.padEnd(10_000, 'xq'));
  await expect(text(page, 'Partial matches. No note has every word.')).toBeVisible();
  await expect(results(page)).toHaveCount(2);
});
