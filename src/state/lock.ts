import { createContext, useContext } from 'react';
import type { DeviceLock } from '../core/lock/device-lock';
import type { Passkeys } from '../core/lock/ports';

export interface Lock {
  /** Whether the app lock is turned on. */
  readonly enabled: boolean;
  /** Does nothing while the lock is off. */
  readonly lockNow: () => void;
}

export const LockContext = createContext<Lock>({ enabled: false, lockNow: () => undefined });

export const useLock = (): Lock => useContext(LockContext);

/** Set on phones. */
export const DeviceLockContext = createContext<DeviceLock | undefined>(undefined);

/** Set in browsers. */
export const PasskeysContext = createContext<Passkeys | undefined>(undefined);
