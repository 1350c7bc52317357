import type { Bytes } from '../ports';

/** The phone's own check: biometrics, falling back to its passcode. */
export interface OwnerCheck {
  /** False on a phone without a passcode. */
  isAvailable(): Promise<boolean>;
  confirm(reason: string): Promise<'passed' | 'refused' | 'unavailable'>;
}

export interface ScreenPrivacy {
  hideInSwitcher(hidden: boolean): void;
  /** Blocks screenshots, where the system can, until the returned function is called. */
  readonly blockCapture: () => () => void;
}

/** The time of day can be set back. The steady clock cannot, but it may stop during sleep. */
export interface TwoClocks {
  now(): number;
  steady(): number;
}

/** WebAuthn's PRF extension: a secret that a passkey gives only after verifying its user. */
export interface Passkeys {
  isAvailable(): boolean;
  /** Rejects with a `LockError`, as does `secretOf`. */
  create(name: string, salt: Bytes): Promise<{ id: Bytes; secret: Bytes }>;
  secretOf(id: Bytes, salt: Bytes): Promise<Bytes>;
}
