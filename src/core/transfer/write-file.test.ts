import fc from 'fast-check';
import Papa from 'papaparse';
import { seededRandom } from '../../../test/fakes/random';
import { read, write } from '../../../test/fakes/transfer';
import { content, date, field } from '../../../test/fakes/vault';
import { givenDay } from '../dates/calendar';
import { withDeletion } from '../merge/edit';
import { purged } from '../merge/erase';
import { EMPTY_ADDRESS, FIELD_TYPES } from '../notes/note';
import { readNote } from '../notes/read';
import { newDoc, withContent } from '../notes/write';
import { templateFrom } from '../templates/copies';

const author = { writer: 'w', now: 1_700_000_000_000 };
const docsOf = (...notes) =>
  notes.map((note, n) => newDoc({ id: `n${n}`, kind: 'note' }, note, author));
const csvRows = async (docs, options) =>
  Papa.parse(Buffer.from(await write(docs, 'csv', options)).toString(), { skipEmptyLines: true })
    .data;

test('two notes with four fields in all give a header and four rows', async () => {
  const docs = docsOf(
    content('Car', { fields: [field('Plate', 'A1'), field('VIN', 'V')], tags: ['x'] }),
    content('Wi-Fi', { fields: [field('Name', 'n'), field('Key', '', 'secret')] }),
  );
  expect((await csvRows(docs)).map((row) => row.slice(0, 4).join())).toEqual([
    'Title,Label,Value,Type',
    'Car,Plate,A1,text',
    'Car,VIN,V,text',
    'Wi-Fi,Name,n,text',
    'Wi-Fi,Key,,secret',
  ]);
});

test('a note without fields is in the CSV, and a trashed one is not', async () => {
  const address = { ...EMPTY_ADDRESS, city: 'جدة' };
  const [flat, bare, gone] = docsOf(
    content('Flat', { address, dates: [date('Lease', '2030-01-02')] }),
    content('Bare'),
    content('Gone'),
  );
  const rows = await csvRows([flat, bare, withDeletion(gone, true, author)]);
  expect(rows.slice(1).map((row) => row.slice(0, 3).join())).toEqual([
    'Flat,City,جدة',
    'Flat,Lease,2030-01-02',
    'Bare,Notes,',
  ]);
});

test('the CSV starts with a byte-order mark, for Excel', async () => {
  expect([...(await write([], 'csv')).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test.each([
  ['x""y\\z', 'x""y\\z'],
  ['=2+3\nsecond', "'=2+3\nsecond"],
  ['+20 100 000 0000', "'+20 100 000 0000"],
  ['0042', "'0042"],
  ['4111111111111111', "'4111111111111111"],
  ["'=1", "''=1"],
  ["'tis", "'tis"],
])('%j stands as text in the CSV and comes back exactly', async (value, cell) => {
  const docs = docsOf(content('n', { fields: [field('f', value)] }));
  expect((await csvRows(docs))[1][2]).toBe(cell);
  expect((await read(await write(docs, 'csv'))).notes[0].fields[0].value).toBe(value);
});

test.each(['csv', 'json'])('only the selected notes go into %s', async (format) => {
  const file = await write(docsOf(content('Kept'), content('Private')), format, { ids: ['n0'] });
  expect((await read(file)).notes).toMatchObject([{ title: 'Kept' }]);
  expect(Buffer.from(file).toString()).not.toContain('Private');
});

test('dates that a spreadsheet saved in its own style come back with their reminders', async () => {
  const dates = [date('Visa', '2029-04-03', { reminders: [7] }), date('Lease', '2029-04-25')];
  const csv = Buffer.from(await write(docsOf(content('n', { dates })), 'csv')).toString();
  const saved = csv.replace(/(2029)-(\d\d)-(\d\d)/g, '$2/$3/$1');
  expect((await read(saved)).notes[0].dates).toEqual(dates);
});

const awkward = fc.constantFrom(...`=+-@'",;\\ \t\r\n\0\ufeff\u200f0س😀`, '\ud800');
const text = fc.string({ unit: fc.oneof(awkward, fc.constantFrom(...'ab1')), maxLength: 6 });
const word = text.filter(Boolean);
const numbered = (items) => items.map((item, n) => ({ ...item, id: `-${n}` }));
const anyNote = fc
  .record({
    notes: text,
    emoji: fc.option(fc.constant('🚗')),
    pinned: fc.boolean(),
    tags: fc.uniqueArray(word, { maxLength: 3 }),
    address: fc.option(
      fc.record({ city: word, line1: text }).map((parts) => ({ ...EMPTY_ADDRESS, ...parts })),
    ),
    fields: fc
      .array(fc.record({ label: text, value: text, type: fc.constantFrom(...FIELD_TYPES) }), {
        maxLength: 4,
      })
      .map(numbered),
    dates: fc
      .array(
        fc
          .record({
            label: text,
            day: fc.constantFrom(
              { date: '1776-07-04', hijri: null },
              givenDay('hijri', { year: 1449, month: 10, day: 4 }),
            ),
            kind: fc.constantFrom('expiry', 'important'),
            yearly: fc.boolean(),
            reminders: fc.subarray([0, 7, 30]),
          })
          .map(({ day, ...rest }) => ({ ...day, ...rest })),
        { maxLength: 2 },
      )
      .map(numbered),
    title: word,
  })
  .map((note) => content(note.title, note));

const anyVault = fc
  .array(fc.tuple(anyNote, anyNote, fc.constantFrom('note', 'template'), fc.nat(3)), {
    maxLength: 5,
  })
  .map((entries) =>
    entries.map(([a, b, kind, fate], n) => {
      const [first, second] = [a, b].map((note) =>
        kind === 'note' ? note : templateFrom(note, seededRandom(n)),
      );
      const doc = newDoc({ id: `n${n}`, kind }, first, author);
      return [doc, withContent(doc, second, author), withDeletion(doc, true, author), purged(doc)][
        fate
      ];
    }),
  );

test.each([
  ['json', 150],
  ['encrypted', 8],
])('any vault survives %s whole', async (format, numRuns) => {
  const byId = (docs) => Object.fromEntries(docs.map((doc) => [doc.id, doc]));
  const options = { passphrase: 'أسرتي2019' };
  await fc.assert(
    fc.asyncProperty(anyVault, async (docs) => {
      expect(byId((await read(await write(docs, format, options), options)).docs)).toEqual(
        byId(docs),
      );
    }),
    { seed: 6, numRuns },
  );
});

test('any values survive CSV, and no cell starts a formula', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyNote, { maxLength: 4 }), async (notes) => {
      const docs = docsOf(...notes);
      expect((await read(await write(docs, 'csv'))).notes).toEqual(docs.map(readNote));
      expect(
        (await csvRows(docs)).flat().filter((cell) => /^(?:\s*[=+@-]|[\t\r])/.test(cell)),
      ).toEqual([]);
    }),
    { seed: 6, numRuns: 400 },
  );
});
