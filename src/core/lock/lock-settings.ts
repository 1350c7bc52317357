import type { Preferences } from '../ports';

/** Minutes away before the app locks. */
export const DELAYS = [0, 1, 5, 15, 60] as const;
export type Delay = (typeof DELAYS)[number];

export interface LockSettings {
  readonly enabled: boolean;
  readonly delay: Delay;
  readonly hideInSwitcher: boolean;
}

export const NO_LOCK: LockSettings = { enabled: false, delay: 1, hideInSwitcher: true };
const STRICTEST: LockSettings = { enabled: true, delay: 0, hideInSwitcher: true };

/** Whatever cannot be read counts as its strictest choice. */
export function readLockSettings(store: Preferences): LockSettings {
  try {
    const text = store.read();
    if (text === null) return NO_LOCK;
    const { enabled, delay, hideInSwitcher } = JSON.parse(text) as Record<string, unknown>;
    return {
      enabled: enabled !== false,
      delay: DELAYS.find((choice) => choice === delay) ?? STRICTEST.delay,
      hideInSwitcher: hideInSwitcher !== false,
    };
  } catch {
    return STRICTEST;
  }
}
