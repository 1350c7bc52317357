import { isDeleted, type DocKind } from '../merge/doc';
import type { Note } from '../notes/note';
import { deleteForever } from './edits';
import type { Vault } from './vault';

const DAY = 86_400_000;
const KEPT_DAYS = 30;
const LONG_OVERDUE_DAYS = 90;
const DOUBT_DAYS = 7;
const LEAP_NOTICED = 'trash-leap';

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

/** Whether deletions that look long overdue have now looked so for a week. */
async function isLeapBelieved(vault: Vault, looksLeapt: boolean): Promise<boolean> {
  const now = vault.clock.now();
  const noticed = await vault.device.get<number>(LEAP_NOTICED);
  const since = looksLeapt ? Math.min(noticed ?? now, now) : undefined;
  if (since !== noticed) await vault.device.set({ [LEAP_NOTICED]: since });
  return since !== undefined && now - since >= DOUBT_DAYS * DAY;
}

/**
 * Purges what this device has known to be deleted for 30 days. One that is long overdue may only
 * mean that the clock is or was wrong, so it waits a week more: a purge reaches every device.
 */
export async function purgeOldTrash(vault: Vault): Promise<void> {
  await vault.loadAll();
  const now = vault.clock.now();
  const isLongOverdue = (id: string): boolean =>
    now - (vault.trashedAt(id) ?? now) >= LONG_OVERDUE_DAYS * DAY;
  const due = trashOf(vault).flatMap(({ note, daysLeft }) => (daysLeft === 0 ? note.id : []));
  const believed = await isLeapBelieved(vault, due.some(isLongOverdue));
  const doomed = due.filter((id) => believed || !isLongOverdue(id));
  if (doomed.length > 0) await deleteForever(vault, doomed);
}
