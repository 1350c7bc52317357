/**
 * Sync as a screen drives it. No action rejects: each resolves with what went wrong, or with null,
 * and the state says the same.
 */
import type { Secrets } from '../ports';
import { createQueue } from '../queue';
import { Backup, type BackupParts, type Outcome } from './backup';
import { NO_CONNECTION, readConnection, writeConnection, type Connection } from './connection';
import { SyncError, type SyncProblem } from './errors';
import { Keyring } from './keyring';
import type { Account, SignIn, SignInOptions } from './ports';
import { Schedule, type ScheduleParts } from './schedule';
import {
  AT_REST,
  isWorthRetrying,
  problemOf,
  stateOf,
  type Activity,
  type SyncState,
} from './state';

export interface SyncParts extends BackupParts, ScheduleParts {
  signIn: SignIn;
  secrets: Secrets;
}

type Result = Promise<SyncProblem | null>;

export class Sync {
  private readonly keyring: Keyring;
  private readonly queue = createQueue();
  private readonly listeners = new Set<() => void>();
  private readonly stopWatchingEdits: () => void;
  private activity = AT_REST;
  private state: SyncState;
  private schedule: Schedule | undefined;
  private interruption = new AbortController();
  private backup: Backup | undefined;
  private edits = 0;
  private runIsWaiting = false;
  private isStopped = false;

  private constructor(
    private readonly parts: SyncParts,
    private connection: Connection,
  ) {
    this.keyring = new Keyring(parts.vault, parts.secrets);
    this.state = stateOf(connection, this.activity);
    // Also while the schedule rests, or a sync that outlasts it would vouch for an unsent edit.
    this.stopWatchingEdits = parts.vault.subscribe(({ origin }) => {
      if (origin !== 'local') return;
      this.edits++;
      if (this.connection.account) this.show({ hasUnsentEdits: true });
    });
  }

  /** If sync is on, its first run has begun when this resolves. */
  static async start(parts: SyncParts): Promise<Sync> {
    const sync = new Sync(parts, await readConnection(parts.vault.device));
    sync.resume();
    void sync.runByItself();
    return sync;
  }

  /** The same object until something changes, as `useSyncExternalStore` wants. */
  readonly getState = (): SyncState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  get isConfigured(): boolean {
    return this.parts.signIn.isConfigured;
  }

  /** Signs in, for the first time or again. Signing in again to the same account keeps the key. */
  connect(): Result {
    return this.signIn({ hint: this.connection.account?.email ?? undefined });
  }

  switchAccount(): Result {
    return this.signIn({ chooseAccount: true });
  }

  /** The user agrees to put this device's notes into the account that is now connected. */
  async confirmAccount(): Result {
    const problem = await this.settle(async () => {
      const { account } = this.connection;
      if (account) await this.remember({ notesOwner: account.id });
      this.show({ lock: null });
    });
    return problem ?? this.syncNow();
  }

  /** Keeps the notes and the backup, and signs out no other device. */
  disconnect(): Result {
    this.interrupt();
    return this.settle(async () => {
      await this.remember({ ...NO_CONNECTION, notesOwner: this.connection.notesOwner });
      this.interrupt();
      this.show({ ...AT_REST });
      await this.keyring.clear();
      await this.parts.signIn.forget();
    });
  }

  syncNow(): Result {
    return this.work((backup) => this.round(backup));
  }

  /** If another device has set up meanwhile, the passphrase is tried on its backup instead. */
  setUp(passphrase: string): Result {
    return this.work(async (backup) => {
      const outcome = await this.round(backup);
      if (outcome === 'new-backup') await backup.startKey(passphrase);
      else if (outcome !== 'synced') await this.tryPassphrase(backup, passphrase);
      this.show({ lock: null });
      await this.round(backup);
    });
  }

  unlock(passphrase: string): Result {
    return this.work(async (backup) => {
      const outcome = await this.round(backup);
      if (outcome === 'synced' || outcome === 'new-backup') return;
      await this.tryPassphrase(backup, passphrase);
      await this.round(backup);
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
    return this.work(async (backup) => {
      await backup.setAsideBlocking();
      await this.round(backup);
    });
  }

  dismissDamagedFiles(): Result {
    return this.settle(() => this.remember({ damagedFiles: 0 }));
  }

  /** Ends this instance. Resolves when it no longer touches the vault. */
  stop(): Promise<void> {
    this.isStopped = true;
    this.stopWatchingEdits();
    this.interrupt();
    return this.queue(() => Promise.resolve());
  }

  private async signIn(options: SignInOptions): Result {
    if (this.activity.isSigningIn) return 'cancelled';
    const { needsSignIn } = this.connection;
    this.interrupt();
    this.show({ isSigningIn: true });
    // Not awaited first: a browser allows the popup only straight from the tap.
    void this.remember({ needsSignIn: true }).catch(() => undefined);
    let problem: SyncProblem | null;
    try {
      const account = await this.parts.signIn.signIn(options);
      problem = await this.settle(() => this.enter(account, options.chooseAccount === true));
    } catch (error) {
      problem = problemOf(error);
      await this.remember({ needsSignIn }).catch(() => undefined);
    }
    // A connected account keeps its own status when a sign-in comes to nothing.
    const isShown = !this.connection.account && problem !== 'cancelled';
    this.show({ isSigningIn: false, ...(isShown && { problem }) });
    this.resume();
    if (!problem) return this.syncNow();
    void this.runByItself();
    return problem;
  }

  private async enter(account: Account, isSwitch: boolean): Promise<void> {
    const { vault, signIn } = this.parts;
    try {
      if (!isSwitch && account.id === this.connection.account?.id) {
        this.show({ problem: null });
        return await this.remember({ account, needsSignIn: false });
      }
      await this.keyring.clear();
      await vault.loadAll();
      const isEmpty = vault.docs().length + vault.damagedIds.length === 0;
      const notesOwner = isEmpty ? account.id : (this.connection.notesOwner ?? account.id);
      this.show({ lock: null, problem: null });
      await this.remember({ ...NO_CONNECTION, account, notesOwner });
    } catch (error) {
      // What is stored may still name the old account, which these tokens must not stand in for.
      await signIn.forget();
      throw error;
    }
  }

  private resume(): void {
    if (!this.connection.account || this.isStopped) return;
    this.schedule ??= new Schedule(this.parts, () => void this.runByItself());
  }

  private async runByItself(): Result {
    if (this.runIsWaiting) return null;
    this.runIsWaiting = true;
    void this.queue(async () => (this.runIsWaiting = false));
    const wasWrong = this.activity.problem === 'wrong-passphrase';
    return this.work(async (backup) => {
      if (!(await this.parts.connectivity.isOnline())) throw new SyncError('offline');
      // The message stays beside the field until the user tries again.
      if ((await this.round(backup)) !== 'synced' && wasWrong) {
        throw new SyncError('wrong-passphrase');
      }
    });
  }

  /** Cancels what is under way or waiting, and drops all that is known of the account's folder. */
  private interrupt(): void {
    this.interruption.abort();
    this.interruption = new AbortController();
    this.backup = undefined;
    this.schedule?.stop();
    this.schedule = undefined;
    this.runIsWaiting = false;
  }

  private async startKey(passphrase: string, isAllowed: (outcome: Outcome) => boolean): Result {
    let isInForce = false;
    const problem = await this.work(async (backup) => {
      if (!isAllowed(await this.round(backup))) throw new SyncError('cancelled');
      await backup.startKey(passphrase);
      isInForce = true;
      this.show({ lock: null });
      await this.round(backup);
    });
    return isInForce ? null : problem;
  }

  private async tryPassphrase(backup: Backup, passphrase: string): Promise<void> {
    if (!(await backup.unlock(passphrase))) throw new SyncError('wrong-passphrase');
    this.show({ lock: null, problem: null });
  }

  private async round(backup: Backup): Promise<Outcome> {
    const { edits } = this;
    const outcome = await backup.sync();
    if (outcome !== 'synced') this.show({ lock: outcome });
    else {
      this.show({ lock: null, hasUnsentEdits: edits !== this.edits });
      await this.remember({ lastSyncAt: this.parts.vault.clock.now() });
    }
    return outcome;
  }

  /** Runs a job on the account's folder, after any other, and only with the user's consent. */
  private work(job: (backup: Backup) => Promise<unknown>): Result {
    const { signal } = this.interruption;
    return this.queue(async () => {
      const { account, notesOwner, needsSignIn } = this.connection;
      const isHeld = signal.aborted || this.isStopped || this.activity.isSigningIn;
      if (!account || isHeld) return 'cancelled';
      if (notesOwner !== account.id) {
        this.show({ lock: 'confirm-account' });
        return null;
      }
      this.backup ??= new Backup(this.parts, this.keyring, signal, () =>
        this.remember({ damagedFiles: this.connection.damagedFiles + 1 }),
      );
      this.show({ isWorking: true });
      const problem = needsSignIn
        ? 'sign-in-expired'
        : await job(this.backup).then(() => null, problemOf);
      this.show({ isWorking: false, ...(problem !== 'cancelled' && { problem }) });
      this.schedule?.afterRun(isWorthRetrying(problem));
      return problem;
    });
  }

  /** Runs a job that touches only this device, after any other. */
  private settle(job: () => Promise<void>): Result {
    return this.queue(job).then(
      () => null,
      (error: unknown) => {
        this.show({ problem: problemOf(error) });
        return problemOf(error);
      },
    );
  }

  private remember(change: Partial<Connection>): Promise<void> {
    this.connection = { ...this.connection, ...change };
    this.show({});
    return writeConnection(this.parts.vault.device, this.connection);
  }

  private show(change: Partial<Activity>): void {
    this.activity = { ...this.activity, ...change };
    this.state = stateOf(this.connection, this.activity);
    for (const listener of this.listeners) listener();
  }
}
