import fc from 'fast-check';
import { field, indexOf, noteOf, titlesFor } from '../../../test/fakes/search';
import { SearchIndex } from './search-index';

const WORDS = ['car', 'cars', 'سيارة', 'Card', 'bank', 'بنك', '12 34', 'wi fi', 'Zahrani'];
const QUERIES = [...WORDS, 'c', '23', 'wifi', 'bnak', 'car bank', 'زهراني'];

test('after any edits, the index answers as a new one would', () => {
  const text = fc.array(fc.constantFrom(...WORDS), { maxLength: 2 }).map((all) => all.join(' '));
  const fields = fc.array(fc.tuple(text, text, fc.constantFrom('text', 'secret')), {
    maxLength: 2,
  });
  const edit = fc.tuple(fc.nat(5), fc.option(fc.tuple(text, fields)), fc.constantFrom(...QUERIES));
  const answer = (index, query) => {
    const { hits, partial } = index.search(query);
    return { partial, ids: hits.map(({ id }) => id).sort() };
  };
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 20, size: 'max' }), (edits) => {
      const index = new SearchIndex();
      const notes = new Map();
      for (const [id, content, query] of edits) {
        notes.delete(id);
        if (content) {
          const note = noteOf(id, {
            title: content[0],
            fields: content[1].map((f) => field(...f)),
          });
          notes.set(id, note);
          index.set(note);
        } else index.delete(String(id));
        const fresh = new SearchIndex();
        notes.forEach((note) => fresh.set(note));
        expect(answer(index, query)).toEqual(answer(fresh, query));
      }
    }),
    { seed: 4, numRuns: 150 },
  );
});

test('thousands of edits to one note leave its last version and the other notes', () => {
  const index = indexOf('Kept draft');
  for (let version = 0; version < 2500; version++) index.set(noteOf('x', `Draft ${version}`));
  expect(titlesFor(index, 'draft').sort()).toEqual(['Draft 2499', 'Kept draft']);
});

test('a note in the trash is not found', () => {
  const index = indexOf('Passport');
  index.set(noteOf(0, { title: 'Passport', deletedAt: 1 }));
  expect(titlesFor(index, 'passport')).toEqual([]);
});
