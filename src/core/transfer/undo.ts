import { covers, isDeleted, isLive, ROOT, stampsOf, type Doc } from '../merge/doc';
import { withChanges, withDeletion, type Author } from '../merge/edit';
import { purged } from '../merge/erase';
import { readNote } from '../notes/read';
import { changesBetween } from '../notes/write';
import type { Vault } from '../vault/vault';
import type { Receipt } from './apply';
import { mapInSlices, stepOf, type OnProgress } from './progress';
import { changesWhere } from './revise';
import { UNDO_WRITER, undoing } from './writers';

const isEditedSince = (now: Doc, imported: Doc): boolean => {
  const seen = stampsOf(imported);
  return !now.edits.every((edit) => covers(seen, edit));
};

function withoutNewNote(now: Doc, ownNotes: boolean, author: Author): Doc {
  // A purge would sync, and take a restored note from every device that still has it for good.
  if (ownNotes) return withDeletion(now, true, undoing(author));
  const gone = purged(now);
  return { ...gone, purged: { ...gone.purged, [UNDO_WRITER]: 0 } };
}

/** Puts back each value that the import changed and that nobody has changed again. */
function withEarlierValues(now: Doc, before: Doc, after: Doc, author: Author): Doc {
  const seen = stampsOf(after);
  const edited = new Set(
    now.edits
      .filter((edit) => !covers(seen, edit))
      .flatMap(({ changes }) => changes.map(({ of }) => of)),
  );
  const changes = changesWhere(
    now,
    changesBetween(readNote(after), readNote(before)),
    (versions, property, _, of) =>
      property === 'deleted' ? !edited.has(of) : versions.every((version) => covers(seen, version)),
  );
  const reverted = withChanges(now, changes, undoing(author));
  const deleted = edited.size > 0 ? isDeleted(now) : isDeleted(before);
  if (deleted === isDeleted(reverted)) return reverted;
  // A note that goes back to the trash keeps the name of whoever had put it there.
  const wasUsers = deleted && !before.edits.at(-1)?.writer.startsWith(UNDO_WRITER);
  return withChanges(reverted, [{ of: ROOT, deleted }], wasUsers ? author : undoing(author));
}

/**
 * Takes an import back in one commit, after which the same file imports again. Resolves with the
 * number of its new notes that stay because they have been edited since.
 */
export async function undoImport(
  vault: Vault,
  { written, ownNotes }: Receipt,
  onProgress?: OnProgress,
): Promise<number> {
  let kept = 0;
  const pace = stepOf({ clock: vault.clock, onProgress }, 0, 0.5);
  await vault.commit([], async (author) => {
    const docs = await mapInSlices(pace, written, ({ before, after }): Doc[] => {
      const now = vault.doc(after.id);
      if (!now || now.purged) return [];
      if (before) return [withEarlierValues(now, before, after, author)];
      if (!isEditedSince(now, after)) return [withoutNewNote(now, ownNotes, author)];
      kept += Number(isLive(now));
      return [];
    });
    return docs.flat();
  });
  onProgress?.(1);
  return kept;
}
