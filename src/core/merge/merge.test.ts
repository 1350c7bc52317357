import fc from 'fast-check';
import { content, date, field } from '../../../test/fakes/vault';
import { readNote } from '../notes/read';
import { newDoc, withContent } from '../notes/write';
import { absorb, livingId } from './absorb';
import { conflictsOf } from './conflicts';
import { emptyDoc, isLive } from './doc';
import { withChanges, withDeletion } from './edit';
import { purged, withoutHistory } from './erase';
import { mergeDocs } from './merge';
import { isDoc } from './shape';

const by = (writer, now) => ({ writer, now });
const car = content('Car', { fields: [field('Plate', 'ABC 1'), field('VIN', 'X')] });
const start = newDoc({ id: 'n', kind: 'note' }, car, by('a', 10));
const edit = (doc, change, author) => withContent(doc, { ...readNote(doc), ...change }, author);
const withPlate = (doc, value, author) =>
  edit(doc, { fields: [field('Plate', value), field('VIN', 'X')] }, author);

describe('merge laws', () => {
  // Tiny pools, and writers shared between copies, force every kind of collision.
  const step = fc.record({
    copy: fc.nat(2),
    action: fc.constantFrom(...Array(6).fill('set'), 'delete', 'erase', 'purge', 'merge', 'merge'),
    of: fc.constantFrom('note', 'field:1'),
    property: fc.constantFrom('value', 'deleted'),
    value: fc.constantFrom('x', 'y', true),
    author: fc.record({ writer: fc.constantFrom('a', 'b'), now: fc.nat(4) }),
  });
  const copies = fc.array(step, { maxLength: 40, size: 'max' }).map((steps) => {
    const docs = [0, 1, 2].map(() => emptyDoc('n', 'note'));
    for (const { copy, action, of, property, value, author } of steps) {
      const doc = docs[copy];
      if (doc.purged) continue;
      docs[copy] = {
        set: () => withChanges(doc, [{ of, [property]: value }], author),
        delete: () => withDeletion(doc, true, author),
        erase: () => withoutHistory(doc),
        purge: () => (isLive(doc) ? doc : purged(doc)),
        merge: () => mergeDocs(doc, docs[(copy + 1) % 3]),
      }[action]();
    }
    return docs;
  });
  const holds = (law) => fc.assert(fc.property(copies, law), { seed: 2, numRuns: 1000 });

  test('merge is commutative', () =>
    holds(([a, b]) => expect(mergeDocs(a, b)).toEqual(mergeDocs(b, a))));

  test('merge is associative', () =>
    holds(([a, b, c]) =>
      expect(mergeDocs(mergeDocs(a, b), c)).toEqual(mergeDocs(a, mergeDocs(b, c))),
    ));

  test('merge is idempotent, also after a trip through JSON', () =>
    holds(([a, b]) => {
      const merged = mergeDocs(a, b);
      const copy = JSON.parse(JSON.stringify(merged));
      expect(isDoc(copy)).toBe(true);
      for (const again of [copy, a, b]) expect(mergeDocs(merged, again)).toBe(merged);
    }));
});

test('a correction and a later reordering on another device both survive', () => {
  const corrected = withPlate(start, 'ABC 2', by('a', 20));
  const reordered = edit(start, { fields: [...car.fields].reverse() }, by('b', 30));
  expect(readNote(mergeDocs(corrected, reordered)).fields).toEqual([
    field('VIN', 'X'),
    field('Plate', 'ABC 2'),
  ]);
});

test('an edit beats what it has seen, even with a clock a year behind', () => {
  expect(readNote(withPlate(start, 'New', by('b', 1))).fields[0].value).toBe('New');
});

test('tags and reminders added on two devices are all kept', () => {
  const base = edit(start, { dates: [date('Expiry', '2030-01-01')] }, by('a', 11));
  const add = (tag, days, author) =>
    edit(
      base,
      { tags: [tag], dates: [date('Expiry', '2030-01-01', { reminders: [days] })] },
      author,
    );
  const note = readNote(mergeDocs(add('Sara', 7, by('a', 20)), add('Ali', 30, by('b', 20))));
  expect(note.tags).toEqual(['Ali', 'Sara']);
  expect(note.dates[0].reminders).toEqual([7, 30]);
});

test('two unseen changes to one value are a conflict until it is written again', () => {
  const both = mergeDocs(withPlate(start, 'A', by('a', 20)), withPlate(start, 'B', by('b', 21)));
  expect(conflictsOf(both).map((rivals) => rivals.map(({ value }) => value))).toEqual([['B', 'A']]);
  const settled = withChanges(both, [{ of: 'field:Plate', value: 'B' }], by('a', 22));
  expect(conflictsOf(settled)).toEqual([]);
});

test('a deletion beats older edits, and a later edit brings the note back whole', () => {
  const deleted = withDeletion(start, true, by('a', 30));
  expect(isLive(mergeDocs(deleted, withPlate(start, 'Old', by('b', 20))))).toBe(false);
  expect(readNote(mergeDocs(deleted, withPlate(start, 'Late', by('b', 40))))).toMatchObject({
    title: 'Car',
    deletedAt: null,
    fields: [field('Plate', 'Late'), field('VIN', 'X')],
  });
});

test('only the newest five versions per writer are kept', () => {
  let doc = start;
  for (let n = 1; n <= 8; n++) doc = withPlate(doc, `plate-${n}`, by('a', 20));
  expect(JSON.stringify(doc).match(/plate-\d/g)).toEqual([4, 5, 6, 7, 8].map((n) => `plate-${n}`));
});

test('erased values, fields and tags do not come back from an old copy', () => {
  const tagged = edit(start, { tags: ['Hidden tag'] }, by('a', 15));
  const changed = edit(tagged, { tags: [], fields: [field('Plate', 'New')] }, by('a', 20));
  const merged = mergeDocs(tagged, withoutHistory(changed));
  expect(JSON.stringify(merged)).not.toMatch(/ABC 1|"X"|Hidden tag/);
  expect(readNote(merged).fields).toEqual([field('Plate', 'New')]);
});

test('properties from a later release are carried through a save', () => {
  const future = withChanges(start, [{ of: 'note', colour: 'teal' }], by('z', 15));
  expect(JSON.stringify(withPlate(future, 'New', by('a', 20)))).toContain('teal');
});

describe('a purge', () => {
  const gone = purged(withDeletion(start, true, by('a', 20)));
  const meet = (local, incoming) => {
    const docs = new Map([[local.id, local]]);
    absorb(incoming, () => undefined, docs);
    return docs;
  };

  test('drops a copy that it had seen', () => {
    expect([...meet(start, gone).values()]).toEqual([gone]);
  });

  test('moves a note with an unseen edit to the same new id on both sides', () => {
    const edited = withPlate(start, 'Unseen', by('b', 15));
    const docs = meet(gone, edited);
    expect(meet(edited, gone)).toEqual(docs);
    const id = livingId('n', (key) => docs.get(key));
    expect(readNote(docs.get(id))).toMatchObject({ title: 'Car' });
    expect(readNote(docs.get(id)).fields[0].value).toBe('Unseen');
    expect(docs.get('n')).toEqual(gone);
  });
});
