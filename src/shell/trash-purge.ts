import { useEffect } from 'react';
import { purgeOldTrash } from '../core/vault/trash';
import type { Services } from '../state/services';

/** Empties old trash once the notes have loaded, and again each day. */
export function useTrashPurge({ vault, view }: Services): void {
  useEffect(() => {
    // A purge that fails loses nothing, and is tried again tomorrow.
    const purge = (): void => void (vault.isLoaded && purgeOldTrash(vault).catch(() => undefined));
    const listeners = ['loaded', 'today'].map((name) => view.store.addValueListener(name, purge));
    purge();
    return () => listeners.forEach((id) => view.store.delListener(id));
  }, [vault, view]);
}
