import fc from 'fast-check';
import { field, noteOf } from '../../../test/fakes/search';
import { EMPTY_ADDRESS } from '../notes/note';
import { readNote } from '../notes/read';
import { newDoc } from '../notes/write';
import { SearchIndex } from './search-index';
import { singleQuery } from './single-query';

const WORDS =
  `car cars Carpet سيارة سيارتي بالسيارات insurance تأمين Wi-Fi wifi واي فاي date of birth
  تاريخ الميلاد Passport pasport passw جواز كلمة المرور Tantawi Tantawi's طنطاوي لطنطاوي Sara سارة فئة
  فئات category google.com جوجل 055 0550001111 +966550001111 ٥٥ 000 1111 a في 🔑 CAFÉ cafe Straße STRASSE İstanbul istanbul ﷲ الله .*
  Chris كريس Maxim مكسيم Alqahtani القحطاني Stephan ستيفان \\nora نورا sdhvm approved موافقة`.split(
    /\s+/,
  );

const text = (maxLength) =>
  fc
    .tuple(
      fc.array(fc.constantFrom(...WORDS), { minLength: 1, maxLength }),
      fc.constantFrom(...'   \n"\x01'),
    )
    .map(([words, gap]) => words.join(gap));
const note = fc.record({
  title: text(3),
  pinned: fc.boolean(),
  address: fc.option(
    fc
      .tuple(text(1), text(1))
      .map(([city, postalCode]) => ({ ...EMPTY_ADDRESS, city, postalCode })),
    { freq: 2 },
  ),
  fields: fc.array(
    fc
      .tuple(text(2), text(3), fc.constantFrom('text', 'url', 'phone', 'secret'))
      .map((parts) => field(...parts)),
    { maxLength: 2 },
  ),
});
const shown = ({ hits, partial }) => [partial, hits.map((hit) => [hit.id, hit.details()])];

function sourceOf(contents) {
  const docs = contents.map((content, id) =>
    newDoc({ id: `${id}`, kind: 'note' }, noteOf(id, content), { writer: 'a', now: 1 }),
  );
  return jest.fn(async (isWanted = () => true) =>
    docs.filter((doc) => isWanted(JSON.stringify(doc))).map(readNote),
  );
}

test('a single query is answered exactly as by an index of all the notes', async () => {
  const notes = fc.array(note, { minLength: 15, maxLength: 30 });
  await fc.assert(
    fc.asyncProperty(notes, fc.array(text(3), { minLength: 10 }), async (contents, queries) => {
      const source = sourceOf(contents);
      const index = new SearchIndex();
      for (const each of await source()) index.set(each);
      for (const query of queries) {
        for (const limit of [1, 5]) {
          const expected = shown(index.search(query, { limit }));
          expect([query, shown(await singleQuery(query, limit)(source))]).toEqual([
            query,
            expected,
          ]);
        }
      }
    }),
    { seed: 4, numRuns: 30, endOnFailure: true },
  );
}, 60_000);

const CONTENTS = [
  'Car insurance',
  { title: 'Passport', fields: [field('Holder', 'خالد\nالطنطاوي')] },
  { title: 'Gym', notes: 'Ask\nBarghouthi for my passport' },
  { title: 'Home', address: { ...EMPTY_ADDRESS, buildingNumber: '12', line1: '34 Palm Street' } },
];

test.each([
  ['تأمين السيارة', 5, 'Car insurance'],
  ['Tantawi', 5, 'Passport'],
  ['البرغوثي', 5, 'Gym'],
  ['1234', 5, 'Home'],
  ['passport', 1, 'Passport'],
])('%s with a limit of %i reads no note but %s', async (query, limit, title) => {
  const source = sourceOf(CONTENTS);
  const { hits } = await singleQuery(query, limit)(source);
  const read = await Promise.all(source.mock.results.map(({ value }) => value));
  expect(hits.map((hit) => hit.title)).toEqual([title]);
  expect(new Set(read.flat().map((each) => each.title))).toEqual(new Set([title]));
});
