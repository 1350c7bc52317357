import { expect, test } from './fixtures';
import { DESKTOP } from './profile';
import { button, input, openTab, save, text } from './steps';
import { chooseFile, confirmImport } from './transfer-steps';

/** Closes an isolate that it never opened, then overrides the direction of whatever follows. */
const OVERRIDE = '\u2069\u202e';
const MARKUP = '<img src=x onerror=hit()>';
const SQL = "');DROP TABLE records;--";
const LINK = 'javascript:hit()';
const HOSTILE = `${OVERRIDE}${MARKUP}${SQL} {x}`;
const TAG = `${OVERRIDE}<b>x</b>'--`;

/** Runs in the page: every sign that a text did more than show itself. */
function mischief() {
  const found = window.hits.map(() => 'a script ran');
  for (const { outerHTML } of document.querySelectorAll('img, b, a[href]')) found.push(outerHTML);
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (node.parentElement.closest('textarea, style, noscript')) continue;
    const boxAt = (at) => {
      const range = new Range();
      range.setStart(node, at);
      range.setEnd(node, at + 1);
      return range.getBoundingClientRect();
    };
    // Latin letters run left to right in both languages, also from one word to the next.
    for (const { index, 0: pair } of node.data.matchAll(/[a-z] ?[a-z]/gi)) {
      const [first, second] = [boxAt(index), boxAt(index + pair.length - 1)];
      if (first.top === second.top && second.left < first.left - 1)
        found.push(`reversed: ${node.data}`);
    }
    if (node.data.includes('\u202e')) found.push(`overridden: ${node.data}`);
  }
  return [...new Set(found)];
}

async function start(launch) {
  const prepare = async (page) => {
    await page.clock.install({ time: new Date('2027-01-06T12:00+03:00') });
    await page.addInitScript(() => {
      window.hits = [];
      window.hit = window.open = () => void window.hits.push(true);
    });
  };
  return (await launch({ viewport: DESKTOP, prepare })).page;
}

/** `within` shows the markup as text, and nothing on the page has been tampered with. */
async function expectPlain(page, within = page, shown = MARKUP) {
  await expect(within.getByText(shown).filter({ visible: true }).first()).toBeVisible();
  expect(await page.evaluate(mischief)).toEqual([]);
}

async function expectPlainSheet(page, opener) {
  await opener.click();
  await expectPlain(page, page.getByRole('dialog'));
  await button(page, 'Close').click();
}

const named = (page, name) => page.getByRole('button', { name }).last();

async function addField(page, type, value) {
  await button(page, 'Add field').click();
  const field = page.getByTestId('field-editor').last();
  await expect(input(field, 'Field name')).toHaveValue('');
  await input(field, 'Field name').fill(HOSTILE);
  await named(field, /: type of/).click();
  await page.getByRole('radio', { name: type, exact: true }).click();
  await field.getByRole('textbox').last().fill(value);
  return field.getByRole('textbox').last();
}

test('what is typed into a note stays text wherever the note shows', async ({ launch }) => {
  const page = await start(launch);
  await button(page, 'New note').click();
  await button(page, 'Blank').click();
  await input(page, 'Title').fill(HOSTILE);
  for (const type of ['Text', 'Number', 'Secret', 'Phone', 'Long text'])
    await addField(page, type, LINK + HOSTILE);
  await addField(page, 'Email', `${HOSTILE}@example.com`);
  const link = await addField(page, 'Link', LINK);
  await button(page, 'Add date').click();
  await input(page, 'Expiry date').fill('2027-01-20');
  await input(page, 'Date name').fill(HOSTILE);
  await named(page, /: reminders for/).click();
  await page.getByRole('checkbox', { name: /^7 days before/ }).click();
  await button(page, 'Done').click();
  await button(page, 'Add address').click();
  for (const label of ['Street', 'City', 'Additional notes'])
    await input(page, label).fill(HOSTILE);
  await input(page, 'Add a tag').fill(TAG);
  await expectPlainSheet(page, named(page, /^Options for/));
  await expectPlainSheet(page, named(page, /^Pick a day for/));
  await button(page, 'Save').click();
  await expect(text(page, 'Enter a web address, such as example.com.')).toBeVisible();
  await link.fill(`example.com/${MARKUP}`);
  await save(page);

  await named(page, /^Show .*img/).click();
  await expectPlain(page);
  await page
    .getByRole('button', { name: /^Copy .*img/ })
    .first()
    .click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(LINK + HOSTILE);
  await expectPlainSheet(page, page.getByRole('button', { name: /^More for/ }).first());
  await expectPlainSheet(page, named(page, /^More for/));
  await button(page, 'Edit').click();
  await input(page, 'Street').fill('Olive Street');
  await save(page);
  await button(page, 'History').click();
  await expect(button(page, 'Restore Address')).toBeVisible();
  await expectPlain(page);

  await page.clock.fastForward(7 * 86_400_000);
  await expect(button(page, 'Dismiss')).toBeVisible();
  await button(page, 'Upcoming').click();
  await expectPlain(page, page.getByTestId('upcoming-row'));
  await expectPlainSheet(page, named(page, /^Renewed/));
  await page.getByRole('radio', { name: '<b>' }).first().click();
  await button(page, 'Edit tag').click();
  await input(page, 'Tag name').fill(`${TAG}2`);
  await button(page, 'Rename').click();
  await expectPlain(page, page, "</b>'--2");

  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill(HOSTILE);
  await expectPlain(page, page.getByTestId('search-result'));
  await page.keyboard.press('Enter');
  await button(page, 'Save as template').click();
  await input(page, 'Template name').fill(HOSTILE + OVERRIDE);
  await save(page);
  await openTab(page, 'Templates');
  await expectPlain(page, page.getByTestId('template-own'));

  await openTab(page, 'Notes');
  await page.getByRole('button', { name: MARKUP }).first().click();
  await expect(button(page, 'Duplicate')).toBeVisible();
  await button(page, 'Delete').click();
  await expectPlain(page, page.getByRole('dialog'));
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(text(page, 'No notes yet')).toBeVisible();
  await page.goto(new URL('/settings/trash', page.url()).href);
  await expectPlain(page);
});

test('so does pasted text, and an imported file with its name', async ({ launch }) => {
  const page = await start(launch);
  const name = `${OVERRIDE}${MARKUP}.csv`;
  await button(page, 'Import from a file').click();
  await chooseFile(page, { name, bytes: Buffer.from('{"items": [') });
  await expectPlain(page, page.getByRole('alert'));
  const rows = [
    `Name,Website,Expiry ${HOSTILE},${HOSTILE}`,
    `${HOSTILE},${LINK},03/04/2029,4.1E+15`,
  ];
  await chooseFile(page, { name, bytes: Buffer.from(rows.join('\n')) });
  await expectPlain(page, page, `Expiry ${MARKUP}`);
  await named(page, 'Day first').click();
  await expectPlainSheet(page, button(page, 'New 1'));
  await confirmImport(page);
  await page.getByRole('button', { name: MARKUP }).first().click();
  await button(page, 'More for Website').click();
  await expect(button(page, 'Copy as saved')).toBeVisible();
  await expect(page.getByRole('link')).toHaveCount(0);
  await button(page, 'Close').click();
  await expectPlain(page, page, LINK);

  await button(page, 'New note').click();
  await named(page, 'New note from text').click();
  await page.getByRole('textbox').fill(`${HOSTILE}\n${HOSTILE}: ${MARKUP} pasted\nLink: ${LINK}`);
  await button(page, 'Continue').click();
  await save(page);
  await expectPlain(page, page, `${MARKUP} pasted`);

  await openTab(page, 'Settings');
  await named(page, /^Language/).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await button(page, 'حذف').click();
  await expectPlain(page, page.getByRole('dialog'));
});

test('the check notices markup and an override that do take effect', async ({ launch }) => {
  const page = await start(launch);
  await text(page, 'No notes yet').evaluate((title) => (title.innerHTML = '<b>x</b>\u202eyet'));
  expect(await page.evaluate(mischief)).toEqual([
    '<b>x</b>',
    'reversed: \u202eyet',
    'overridden: \u202eyet',
  ]);
});
