/** Merging two copies of a doc: commutative, associative and idempotent. */
import { dequal } from 'dequal';
import { covers, joinStamps, type Doc, type Stamps } from './doc';
import { editsOf, versionsOf, type Version } from './versions';

const VERSIONS_PER_WRITER = 5;

function newestPerWriter(versions: readonly Version[]): readonly Version[] {
  if (versions.length <= VERSIONS_PER_WRITER) return versions;
  return versions.filter(
    ({ writer }, index) =>
      versions.slice(index).filter((later) => later.writer === writer).length <=
      VERSIONS_PER_WRITER,
  );
}

function joinErased(a: Doc['erased'], b: Doc['erased']): Doc['erased'] {
  if (!a || !b) return a ?? b;
  const joined: Record<string, Stamps> = { ...a };
  for (const [key, stamps] of Object.entries(b)) joined[key] = joinStamps([a[key], stamps]);
  return joined;
}

/** Returns `a` itself when `b` adds nothing to it. */
export function mergeDocs(a: Doc, b: Doc): Doc {
  if (dequal(a, b)) return a;
  const identity = { id: a.id, kind: a.kind === b.kind ? a.kind : 'note' } as const;
  let merged: Doc;
  if (a.purged || b.purged) {
    merged = { ...identity, edits: [], purged: joinStamps([a.purged, b.purged]) };
  } else {
    const erased = joinErased(a.erased, b.erased);
    const kept = Array.from(versionsOf([...a.edits, ...b.edits]), ([key, versions]) =>
      newestPerWriter(versions.filter((version) => !covers(erased?.[key], version))),
    );
    merged = { ...identity, edits: editsOf(kept), ...(erased && { erased }) };
  }
  return dequal(a, merged) ? a : merged;
}
