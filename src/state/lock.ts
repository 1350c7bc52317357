import { createContext, useContext } from 'react';

export interface Lock {
  /** Whether the app lock is turned on. */
  readonly enabled: boolean;
  /** Does nothing while the lock is off. */
  readonly lockNow: () => void;
}

export const LockContext = createContext<Lock>({ enabled: false, lockNow: () => undefined });

export const useLock = (): Lock => useContext(LockContext);
