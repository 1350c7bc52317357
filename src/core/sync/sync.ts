/**
 * Sync as a screen drives it. No action rejects: each resolves with what went wrong, or with null,
 * and the state says the same.
 */
import type { Secrets } from '../ports';
import type { Backup, BackupParts, Outcome } from './backup';
import { NO_CONNECTION, readConnection, type Connection } from './connection';
import { SyncError, type SyncProblem } from './errors';
import { Keyring } from './keyring';
import type { Account, SignIn, SignInOptions } from './ports';
import { Runner, type Result } from './runner';
import type { ScheduleParts } from './schedule';
import { AT_REST, problemOf, type SyncState } from './state';
import { Status } from './status';

export interface SyncParts extends BackupParts, ScheduleParts {
  signIn: SignIn;
  secrets: Secrets;
}

export class Sync {
  private readonly keyring: Keyring;
  private readonly status: Status;
  private readonly runner: Runner;

  private constructor(
    private readonly parts: SyncParts,
    connection: Connection,
  ) {
    this.keyring = new Keyring(parts.vault, parts.secrets);
    this.status = new Status(parts.vault.device, connection);
    this.runner = new Runner(parts, this.keyring, this.status);
  }

  /** If sync is on, its first run has begun when this resolves. */
  static async start(parts: SyncParts): Promise<Sync> {
    const sync = new Sync(parts, await readConnection(parts.vault.device));
    sync.runner.resume();
    void sync.runner.runByItself();
    return sync;
  }

  /** The same object until something changes, as `useSyncExternalStore` wants. */
  readonly getState = (): SyncState => this.status.state;

  readonly subscribe = (listener: () => void): (() => void) => this.status.subscribe(listener);

  get isConfigured(): boolean {
    return this.parts.signIn.isConfigured;
  }

  /** Signs in, for the first time or again. Signing in again to the same account keeps the key. */
  connect(): Result {
    return this.signIn({ hint: this.status.connection.account?.email ?? undefined });
  }

  switchAccount(): Result {
    return this.signIn({ chooseAccount: true });
  }

  /** The user agrees to put this device's notes into the account that is now connected. */
  async confirmAccount(): Result {
    const problem = await this.runner.settle(async () => {
      const { account } = this.status.connection;
      if (account) await this.status.remember({ notesOwner: account.id });
      this.status.show({ lock: null });
    });
    return problem ?? this.syncNow();
  }

  /** Keeps the notes and the backup, and signs out no other device. */
  disconnect(): Result {
    this.runner.interrupt();
    return this.runner.settle(async () => {
      await this.status.remember({
        ...NO_CONNECTION,
        notesOwner: this.status.connection.notesOwner,
      });
      this.runner.interrupt();
      this.status.show({ ...AT_REST });
      await this.keyring.clear();
      await this.parts.signIn.forget();
    });
  }

  syncNow(): Result {
    return this.runner.work((backup) => this.runner.round(backup));
  }

  /** If another device has set up meanwhile, the passphrase is tried on its backup instead. */
  setUp(passphrase: string): Result {
    return this.runner.work(async (backup) => {
      const outcome = await this.runner.round(backup);
      if (outcome === 'new-backup') await backup.startKey(passphrase);
      else if (outcome !== 'synced') await this.tryPassphrase(backup, passphrase);
      this.status.show({ lock: null });
      await this.runner.round(backup);
    });
  }

  unlock(passphrase: string): Result {
    return this.runner.work(async (backup) => {
      const outcome = await this.runner.round(backup);
      if (outcome === 'synced' || outcome === 'new-backup') return;
      await this.tryPassphrase(backup, passphrase);
      await this.runner.round(backup);
    });
  }

  /** Null once the new key is in force; if the upload then fails, the state says so. */
  changePassphrase(passphrase: string): Result {
    return this.startKey(passphrase, (outcome) => outcome === 'synced');
  }

  /** Starts a new backup from this device's notes, and sets aside the files that it cannot open. */
  forgotPassphrase(passphrase: string): Result {
    return this.startKey(passphrase, () => true);
  }

  /** For the locked screen: a file with a damaged header looks like another passphrase. */
  setAsideBackup(): Result {
    return this.runner.work(async (backup) => {
      await backup.setAsideBlocking();
      await this.runner.round(backup);
    });
  }

  dismissDamagedFiles(): Result {
    return this.runner.settle(() => this.status.remember({ damagedFiles: 0 }));
  }

  /** Ends this instance. Resolves when it no longer touches the vault. */
  stop(): Promise<void> {
    return this.runner.stop();
  }

  private async signIn(options: SignInOptions): Result {
    if (this.status.activity.isSigningIn) return 'cancelled';
    const { needsSignIn } = this.status.connection;
    this.runner.interrupt();
    this.status.show({ isSigningIn: true });
    // Not awaited first: a browser allows the popup only straight from the tap.
    void this.status.remember({ needsSignIn: true }).catch(() => undefined);
    let problem: SyncProblem | null;
    try {
      const account = await this.parts.signIn.signIn(options);
      problem = await this.runner.settle(() => this.enter(account, options.chooseAccount === true));
    } catch (error) {
      problem = problemOf(error);
      await this.status.remember({ needsSignIn }).catch(() => undefined);
    }
    // A connected account keeps its own status when a sign-in comes to nothing.
    const isShown = !this.status.connection.account && problem !== 'cancelled';
    this.status.show({ isSigningIn: false, ...(isShown && { problem }) });
    this.runner.resume();
    if (!problem) return this.syncNow();
    void this.runner.runByItself();
    return problem;
  }

  private async enter(account: Account, isSwitch: boolean): Promise<void> {
    const { vault, signIn } = this.parts;
    try {
      if (!isSwitch && account.id === this.status.connection.account?.id) {
        this.status.show({ problem: null });
        return await this.status.remember({ account, needsSignIn: false });
      }
      await this.keyring.clear();
      await vault.loadAll();
      const isEmpty = vault.docs().length + vault.damagedIds.length === 0;
      const notesOwner = isEmpty ? account.id : (this.status.connection.notesOwner ?? account.id);
      this.status.show({ lock: null, problem: null });
      await this.status.remember({ ...NO_CONNECTION, account, notesOwner });
    } catch (error) {
      // What is stored may still name the old account, which these tokens must not stand in for.
      await signIn.forget();
      throw error;
    }
  }

  private async startKey(passphrase: string, isAllowed: (outcome: Outcome) => boolean): Result {
    let isInForce = false;
    const problem = await this.runner.work(async (backup) => {
      if (!isAllowed(await this.runner.round(backup))) throw new SyncError('cancelled');
      await backup.startKey(passphrase);
      isInForce = true;
      this.status.show({ lock: null });
      await this.runner.round(backup);
    });
    return isInForce ? null : problem;
  }

  private async tryPassphrase(backup: Backup, passphrase: string): Promise<void> {
    if (!(await backup.unlock(passphrase))) throw new SyncError('wrong-passphrase');
    this.status.show({ lock: null, problem: null });
  }
}
