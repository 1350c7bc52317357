import { ROOT, stampsOf, type Change, type Doc, type Edit } from './doc';
import { mergeDocs } from './merge';
import { inRecordOrder } from './versions';

/** This install, at this moment. */
export interface Author {
  readonly writer: string;
  readonly now: number;
}

/**
 * `opened` with one more edit, ready to be merged. `latest` is the doc as it stands now, which
 * may have moved on since the editor opened: the edit beats it, without claiming to have seen it.
 * Each change names a different record.
 */
export function withChanges(
  opened: Doc,
  changes: readonly Change[],
  { writer, now }: Author,
  latest: Doc = opened,
): Doc {
  if (changes.length === 0) return opened;
  const known = stampsOf(opened);
  const highest = Math.max(0, ...Object.values(known), ...Object.values(stampsOf(latest)));
  const others = Object.entries(known).filter(([other]) => other !== writer);
  const edit: Edit = {
    stamp: Math.max(now, highest + 1),
    writer,
    ...(others.length > 0 && { seen: Object.fromEntries(others) }),
    changes: inRecordOrder(changes),
  };
  const addition: Doc = { id: opened.id, kind: opened.kind, edits: [edit] };
  return opened.edits.length === 0 && !opened.erased ? addition : mergeDocs(opened, addition);
}

export const withDeletion = (doc: Doc, deleted: boolean, author: Author): Doc =>
  withChanges(doc, [{ of: ROOT, deleted }], author);
