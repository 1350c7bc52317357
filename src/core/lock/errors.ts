export type LockProblem =
  | 'wrong-passphrase'
  /** The user closed the browser's prompt, or the passkey did not open the key. */
  | 'passkey-refused'
  /** This passkey can sign in, but cannot give a key. */
  | 'passkey-unsupported';

export class LockError extends Error {
  override readonly name = 'LockError';

  constructor(readonly problem: LockProblem) {
    super(`Lock: ${problem}`);
  }
}
