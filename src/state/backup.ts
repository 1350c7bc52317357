import { useEffect, useState } from 'react';
import { useValue } from 'tinybase/ui-react';
import {
  backupStatus,
  recordBackup,
  watchForChanges,
  type BackupStatus,
} from '../core/transfer/backup-nudge';
import type { Vault } from '../core/vault/vault';
import { useRevision, useToday } from './notes';
import { useServices, type Services } from './services';

const watched = new WeakSet<Vault>();

/** Notes when the vault first differs from its last backup, for as long as it is open. */
export function useBackupWatch(vault: Vault): void {
  useEffect(() => {
    if (!watched.has(vault)) watchForChanges(vault);
    watched.add(vault);
  }, [vault]);
}

export async function markBackedUp({ vault, view }: Services): Promise<void> {
  await recordBackup(vault);
  view.store.setValue('backedUpAt', vault.clock.now());
}

/** Undefined until it has been read. */
export function useBackupStatus(): BackupStatus | undefined {
  const { vault, view } = useServices();
  const [status, setStatus] = useState<BackupStatus>();
  const [today, revision] = [useToday(), useRevision()];
  const backedUpAt = useValue('backedUpAt', view.store);
  useEffect(() => {
    // A status that cannot be read is a missing hint, not something to report.
    backupStatus(vault).then(setStatus, () => undefined);
  }, [vault, today, revision, backedUpAt]);
  return status;
}
