import { isDeleted, type DocKind } from '../merge/doc';
import type { Note } from '../notes/note';
import { deleteForever } from './edits';
import type { Vault } from './vault';

const DAY = 86_400_000;
const KEPT_DAYS = 30;

export interface Trashed {
  readonly note: Note;
  readonly kind: DocKind;
  /** Zero once it is due to be purged. */
  readonly daysLeft: number;
}

/** Deleted notes and templates, the latest first. Complete after `loadAll`. */
export function trashOf(vault: Vault): Trashed[] {
  const now = vault.clock.now();
  return vault
    .docs()
    .filter(isDeleted)
    .map(({ id, kind }) => ({ note: vault.note(id), kind, since: vault.trashedAt(id) ?? now }))
    .sort((a, b) => b.since - a.since)
    .flatMap(({ note, kind, since }) => {
      const daysGone = Math.floor(Math.max(0, now - since) / DAY);
      return note ? { note, kind, daysLeft: Math.max(0, KEPT_DAYS - daysGone) } : [];
    });
}

/** Purges what this device has known to be deleted for 30 days. */
export async function purgeOldTrash(vault: Vault): Promise<void> {
  await vault.loadAll();
  const due = trashOf(vault).filter(({ daysLeft }) => daysLeft === 0);
  if (due.length > 0)
    await deleteForever(
      vault,
      due.map(({ note }) => note.id),
    );
}
