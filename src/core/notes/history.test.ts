import { content, date, field } from '../../../test/fakes/vault';
import { withoutHistory } from '../merge/erase';
import { historyOf, withRestored } from './history';
import { readNote } from './read';
import { summarize } from './summary';
import { newDoc, withContent } from './write';

const at = (now) => ({ writer: 'a', now });
const passport = newDoc(
  { id: 'n', kind: 'note' },
  content('Passport', {
    fields: [field('Number', 'A1'), field('PIN', '1234', 'secret')],
    dates: [date('Expiry', '2027-01-01')],
  }),
  at(1),
);
const edit = (doc, change, now) => withContent(doc, { ...readNote(doc), ...change }, at(now));

test('a new note has no history', () => {
  expect(historyOf(passport)).toEqual([]);
});

test('earlier values and removed fields are listed with when they ended, newest first', () => {
  const renewed = edit(passport, { dates: [date('Expiry', '2037-01-01')] }, 10);
  const changed = edit(renewed, { fields: [field('Number', 'B2')] }, 20);
  expect(historyOf(changed)).toMatchObject([
    { label: 'Number', value: 'A1', until: 20, removed: false, isSecret: false },
    { label: 'PIN', value: '1234', until: 20, removed: true, isSecret: true },
    { label: 'Expiry', value: { date: '2027-01-01' }, until: 10 },
  ]);
  expect(historyOf(withoutHistory(changed))).toEqual([]);
});

test('restoring brings a removed field back, and keeps the value that it replaces', () => {
  let doc = edit(passport, { fields: [field('Number', 'B2')] }, 20);
  for (const earlier of historyOf(doc)) doc = withRestored(doc, earlier, at(30));
  expect(readNote(doc).fields).toEqual(readNote(passport).fields);
  expect(historyOf(doc).map(({ value }) => value)).toEqual(['B2']);
});

test('what was ever secret stays masked, however often the type changes afterwards', () => {
  let doc = passport;
  for (const [n, type] of ['text', 'url', 'phone', 'email', 'number', 'text'].entries()) {
    doc = edit(doc, { fields: [field('Number', 'A1'), field('PIN', 'public', type)] }, 10 + n);
  }
  const [earlier] = historyOf(doc);
  expect(earlier).toMatchObject({ value: '1234', isSecret: true });
  expect(readNote(withRestored(doc, earlier, at(30))).fields[1].type).toBe('secret');
});

test('a one-time code link counts as secret in a plain field too', () => {
  const withLink = edit(passport, { fields: [field('Number', 'otpauth://totp/a?secret=AB')] }, 10);
  expect(summarize(readNote(withLink), null).hint).toBe('');
  const replaced = edit(withLink, { fields: [field('Number', 'plain')] }, 20);
  expect(historyOf(replaced)[0]).toMatchObject({
    value: expect.stringContaining('otpauth'),
    isSecret: true,
  });
});
