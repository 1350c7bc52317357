/** Erasing leaves a marker, so that a device that was away cannot bring the content back. */
import { covers, currentRecords, joinStamps, ROOT, stampsOf, type Doc, type Stamps } from './doc';
import { mergeDocs } from './merge';
import { versionsOf, type Version } from './versions';

/** A removed field keeps these, so that it stays removed, or masked if an edit revives it. */
const KEPT_WHEN_REMOVED = ['deleted', 'type'];

function losers(versions: readonly Version[]): Version[] {
  const winner = versions.at(-1);
  return versions.filter(
    ({ stamp, writer }) => stamp !== winner?.stamp || writer !== winner.writer,
  );
}

/** Drops earlier values and removed records; with `upTo`, only those that it covers. */
export function withoutHistory(doc: Doc, upTo: Stamps = stampsOf(doc)): Doc {
  const records = currentRecords(doc);
  const isRemoved = ({ record, property }: Version): boolean =>
    record !== ROOT &&
    records.get(record)?.deleted === true &&
    !KEPT_WHEN_REMOVED.includes(property);

  const erased: Record<string, Stamps> = {};
  for (const [key, versions] of versionsOf(doc.edits)) {
    const doomed = (versions.some(isRemoved) ? versions : losers(versions))
      .filter((version) => covers(upTo, version))
      .map(({ writer, stamp }) => ({ [writer]: stamp }));
    if (doomed.length > 0) erased[key] = joinStamps(doomed);
  }
  if (Object.keys(erased).length === 0) return doc;
  return mergeDocs(doc, { id: doc.id, kind: doc.kind, edits: [], erased });
}

export const purged = (doc: Doc): Doc => ({
  id: doc.id,
  kind: doc.kind,
  edits: [],
  purged: stampsOf(doc),
});
