import fc from 'fast-check';
import { SORT_ORDERS } from '../settings';
import { NoteList } from './note-list';

const summary = (id, rest = {}) => ({
  id,
  title: id,
  pinned: false,
  updatedAt: 0,
  expiry: null,
  trashedAt: null,
  ...rest,
});
const listOf = (...notes) => new NoteList(new Map(notes.map((note) => [note.id, note])));
const ids = (notes) => notes.map(({ id }) => id);

test('pinned notes come first in every order, and the trash is left out', () => {
  const list = listOf(
    summary('b', { updatedAt: 3 }),
    summary('a', { updatedAt: 1, expiry: '2030-01-01' }),
    summary('c', { updatedAt: 2, expiry: '2020-01-01' }),
    summary('z', { pinned: true }),
    summary('gone', { trashedAt: 1 }),
  );
  expect(SORT_ORDERS.map((order) => ids(list.sorted(order)).join(''))).toEqual([
    'zbca',
    'zabc',
    'zcab',
  ]);
});

test('titles sort without regard to case, accents or hamza, and by the size of numbers', () => {
  const titles = ['car 2', 'Car 10', 'École', 'Flat', 'ابن', 'إقامة', 'أمي', 'بطاقة'];
  expect(ids(listOf(...[...titles].reverse().map((id) => summary(id))).sorted('title'))).toEqual(
    titles,
  );
});

test('moving single notes gives the same order as sorting afresh', () => {
  const change = fc.record({
    id: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
    title: fc.constantFrom('x', 'y'),
    pinned: fc.boolean(),
    updatedAt: fc.nat(2),
    expiry: fc.constantFrom(null, '2030-01-01'),
    trashedAt: fc.constantFrom(null, null, 1),
  });
  const property = fc.property(
    fc.constantFrom(...SORT_ORDERS),
    fc.array(change),
    (order, changes) => {
      const summaries = new Map();
      const list = new NoteList(summaries);
      for (const note of changes) {
        list.sorted(order);
        summaries.set(note.id, note);
        list.refresh([note.id]);
      }
      expect(list.sorted(order)).toEqual(new NoteList(summaries).sorted(order));
    },
  );
  fc.assert(property, { seed: 1 });
});
