/** The one door to sync's code, reached by `import()` so that it stays out of the start-up bundle. */
import { Sync } from '../core/sync/sync';
import { watchConflicts } from '../core/sync/watch-conflicts';
import { connectivity } from '../platform/connectivity';
import { googleDrive } from '../platform/drive/google-drive';
import type { Services } from '../state/services';
import type { RunningSync } from '../state/sync';

/** Resolves with the function that stops it. */
export async function startSync(
  { vault, secrets, clock, cryptography, foreground }: Services,
  show: (running: RunningSync) => void,
): Promise<() => Promise<void>> {
  const drive = await googleDrive({ secrets, clock });
  const parts = { ...drive, vault, secrets, cryptography, foreground, connectivity };
  const sync = await Sync.start(parts);
  let conflictIds: readonly string[] = [];
  const tell = (): void => show({ sync, state: sync.getState(), conflictIds });
  const stopWatchingState = sync.subscribe(tell);
  const stopWatchingConflicts = watchConflicts(vault, (ids) => {
    conflictIds = ids;
    tell();
  });
  tell();
  return () => {
    stopWatchingState();
    stopWatchingConflicts();
    return sync.stop();
  };
}
