import { StorageError } from '../vault/errors';
import { VaultFileError } from '../vault/file-error';
import type { Outcome } from './backup';
import type { Connection } from './connection';
import { SyncError, type SyncProblem } from './errors';

/**
 * What sync needs from the user:
 * - `confirm-account`: `confirmAccount` or `disconnect`; the notes came from another account.
 * - `new-backup`: `setUp`; Drive holds no backup yet.
 * - `existing-backup`: `unlock`; this device has no key.
 * - `other-passphrase`: `unlock`; another device changed the passphrase or set up its own.
 */
export type Lock = 'confirm-account' | Exclude<Outcome, 'synced'>;

/** What is known only while the app runs. */
export interface Activity {
  readonly lock: Lock | null;
  readonly problem: SyncProblem | null;
  /** A sync or a key derivation is under way. A locked status stays locked meanwhile. */
  readonly isWorking: boolean;
  readonly isSigningIn: boolean;
  readonly hasUnsentEdits: boolean;
}

export interface SyncState
  extends Activity, Pick<Connection, 'account' | 'lastSyncAt' | 'damagedFiles'> {
  readonly status: 'off' | 'idle' | 'syncing' | 'error' | 'locked';
  /** Being offline is not an error: the status stays `idle` or `locked`. */
  readonly waitingForConnection: boolean;
  readonly needsReconnect: boolean;
}

export const AT_REST: Activity = {
  lock: null,
  problem: null,
  isWorking: false,
  isSigningIn: false,
  hasUnsentEdits: false,
};

const MENDED_BY_SIGN_IN: readonly (SyncProblem | null)[] = [
  'sign-in-expired',
  'permission-revoked',
  'permission-withheld',
];

const MENDED_BY_WAITING: readonly (SyncProblem | null)[] = [
  'offline',
  'stalled',
  'busy',
  'drive-full',
  'daily-limit',
  'not-found',
  'corrupted-transfer',
  'disk-full',
  'storage',
  'failed',
];

export const isWorthRetrying = (problem: SyncProblem | null): boolean =>
  MENDED_BY_WAITING.includes(problem);

function statusOf(connection: Connection, activity: Activity): SyncState['status'] {
  if (!connection.account) return 'off';
  if (activity.lock) return 'locked';
  if (activity.isWorking) return 'syncing';
  return activity.problem && activity.problem !== 'offline' ? 'error' : 'idle';
}

export function stateOf(connection: Connection, activity: Activity): SyncState {
  const { account, lastSyncAt, damagedFiles } = connection;
  return {
    ...activity,
    account,
    lastSyncAt,
    damagedFiles,
    status: statusOf(connection, activity),
    waitingForConnection: account !== null && activity.problem === 'offline',
    needsReconnect: account !== null && MENDED_BY_SIGN_IN.includes(activity.problem),
  };
}

export function problemOf(error: unknown): SyncProblem {
  if (error instanceof SyncError) return error.problem;
  if (error instanceof StorageError) return error.problem === 'disk-full' ? 'disk-full' : 'storage';
  if (!(error instanceof VaultFileError)) return 'failed';
  const { problem } = error;
  return problem === 'newer-version' || problem === 'too-large' ? problem : 'failed';
}
