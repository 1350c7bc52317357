/** Sync as screens see it. Only its types are imported: its code is fetched when it is needed. */
import { createContext, useContext } from 'react';
import type { SyncState } from '../core/sync/state';
import type { Sync } from '../core/sync/sync';

export interface RunningSync {
  readonly sync: Sync;
  readonly state: SyncState;
  /** The live notes that hold a conflict. */
  readonly conflictIds: readonly string[];
}

export interface SyncAccess {
  /** Whether an account is connected. Known before sync's code has loaded. */
  readonly isOn: boolean;
  readonly running?: RunningSync;
  readonly failedToStart: boolean;
  /** Loads and starts sync, unless that is under way or done. */
  readonly start: () => void;
}

export const SyncContext = createContext<SyncAccess>({
  isOn: false,
  failedToStart: false,
  start: () => undefined,
});

export const useSync = (): SyncAccess => useContext(SyncContext);

export const useSyncIsOn = (): boolean => useSync().isOn;
