import type { DocKind } from '../merge/doc';
import { readNote } from '../notes/read';
import type { Vault } from '../vault/vault';
import { planImport, type Outcome } from './plan';
import { mapInSlices, stepOf, type OnProgress } from './progress';
import type { ImportedFile } from './read-file';
import type { ImportProblem } from './report';

export interface PreviewEntry {
  /** As the file has it. `bringBack` takes these. */
  readonly id: string;
  readonly kind: DocKind;
  readonly title: string;
}

/**
 * `same` is already here. `trashed` and `purged` were deleted here, and stay so unless they are
 * brought back. `overruled` also stand in another list: the file has a new value for them where
 * the user has put their own, and the user's stays.
 */
export type Preview = Readonly<Record<Exclude<Outcome, 'silent'> | 'overruled', PreviewEntry[]>> & {
  readonly problems: readonly ImportProblem[];
};

/** What `applyImport` would do. It changes nothing. */
export async function previewImport(
  vault: Vault,
  file: ImportedFile,
  onProgress?: OnProgress,
): Promise<Preview> {
  await vault.loadAll();
  const pace = { clock: vault.clock, onProgress };
  const steps = await planImport(file, vault.doc, stepOf(pace, 0, 0.7));
  const lists = { new: [], changed: [], same: [], trashed: [], purged: [], overruled: [] };
  const preview: Preview = { ...lists, problems: file.problems };
  await mapInSlices(stepOf(pace, 0.7, 1), steps, ({ from, outcome, overruled }) => {
    if (outcome === 'silent') return;
    const entry = { id: from.id, kind: from.kind, title: readNote(from).title };
    preview[outcome].push(entry);
    if (overruled) preview.overruled.push(entry);
  });
  return preview;
}
