import type { Doc } from '../merge/doc';
import type { Vault } from '../vault/vault';
import { planImport } from './plan';
import { mapInSlices, stepOf, type OnProgress } from './progress';
import type { ImportedFile } from './read-file';

export interface ApplyOptions {
  /** Ids from the preview's `trashed` and `purged`. */
  readonly bringBack?: readonly string[];
  readonly onProgress?: OnProgress;
}

/** What an import did, for the screen's summary and for `undoImport`. */
export interface Receipt {
  readonly added: number;
  readonly changed: number;
  readonly broughtBack: number;
  /** Whether the notes have the ids that they have on the user's other devices. */
  readonly ownNotes: boolean;
  readonly written: readonly { readonly before: Doc | undefined; readonly after: Doc }[];
}

/** One commit: it rejects with a `StorageError` and changes nothing, or all of it is on disk. */
export async function applyImport(
  vault: Vault,
  file: ImportedFile,
  { bringBack = [], onProgress }: ApplyOptions = {},
): Promise<Receipt> {
  const pace = { clock: vault.clock, onProgress };
  const wantedBack = new Set(bringBack);
  const counts = { new: 0, changed: 0, same: 0, trashed: 0, purged: 0, silent: 0 };
  const written: Receipt['written'][number][] = [];
  await vault.loadAll();

  // Planned again inside the commit, since a sync may have come between the preview and now.
  await vault.commit([], async (author) => {
    const steps = await planImport(file, vault.doc, stepOf(pace, 0, 0.2));
    const docs: Doc[] = [];
    await mapInSlices(stepOf(pace, 0.2, 0.5), steps, ({ from, outcome, write }) => {
      const wasDeleted = outcome === 'trashed' || outcome === 'purged';
      if (!write || (wasDeleted && !wantedBack.has(from.id))) return;
      const after = write(author);
      docs.push(after);
      counts[outcome] += 1;
      if (outcome === 'same' || outcome === 'silent') return;
      written.push({ before: vault.doc(after.id), after });
    });
    return docs;
  });
  onProgress?.(1);
  return {
    added: counts.new,
    changed: counts.changed,
    broughtBack: counts.trashed + counts.purged,
    ownNotes: file.format.startsWith('secure-notes'),
    written,
  };
}
