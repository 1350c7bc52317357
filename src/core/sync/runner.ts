/** Runs sync's jobs one at a time, those that the user asks for and those that are due. */
import { createQueue } from '../queue';
import { Backup, type BackupParts, type Outcome } from './backup';
import { SyncError, type SyncProblem } from './errors';
import type { Keyring } from './keyring';
import { Schedule, type ScheduleParts } from './schedule';
import { isWorthRetrying, problemOf } from './state';
import type { Status } from './status';

export type Result = Promise<SyncProblem | null>;

export class Runner {
  private readonly queue = createQueue();
  private readonly stopWatchingEdits: () => void;
  private schedule: Schedule | undefined;
  private interruption = new AbortController();
  private backup: Backup | undefined;
  private edits = 0;
  private runIsWaiting = false;
  private isStopped = false;

  constructor(
    private readonly parts: BackupParts & ScheduleParts,
    private readonly keyring: Keyring,
    private readonly status: Status,
  ) {
    // Also while the schedule rests, or a sync that outlasts it would vouch for an unsent edit.
    this.stopWatchingEdits = parts.vault.subscribe(({ origin }) => {
      if (origin !== 'local') return;
      this.edits++;
      if (this.status.connection.account) this.status.show({ hasUnsentEdits: true });
    });
  }

  resume(): void {
    if (!this.status.connection.account || this.isStopped) return;
    this.schedule ??= new Schedule(this.parts, () => void this.runByItself());
  }

  async runByItself(): Result {
    if (this.runIsWaiting) return null;
    this.runIsWaiting = true;
    void this.queue(async () => (this.runIsWaiting = false));
    const wasWrong = this.status.activity.problem === 'wrong-passphrase';
    return this.work(async (backup) => {
      if (!(await this.parts.connectivity.isOnline())) throw new SyncError('offline');
      // The message stays beside the field until the user tries again.
      if ((await this.round(backup)) !== 'synced' && wasWrong) {
        throw new SyncError('wrong-passphrase');
      }
    });
  }

  /** Cancels what is under way or waiting, and drops all that is known of the account's folder. */
  interrupt(): void {
    this.interruption.abort();
    this.interruption = new AbortController();
    this.backup = undefined;
    this.schedule?.stop();
    this.schedule = undefined;
    this.runIsWaiting = false;
  }

  async round(backup: Backup): Promise<Outcome> {
    const { edits } = this;
    const outcome = await backup.sync();
    if (outcome !== 'synced') this.status.show({ lock: outcome });
    else {
      this.status.show({ lock: null, hasUnsentEdits: edits !== this.edits });
      await this.status.remember({ lastSyncAt: this.parts.vault.clock.now() });
    }
    return outcome;
  }

  /** Runs a job on the account's folder, after any other, and only with the user's consent. */
  work(job: (backup: Backup) => Promise<unknown>): Result {
    const { signal } = this.interruption;
    return this.queue(async () => {
      const { account, notesOwner, needsSignIn } = this.status.connection;
      const isHeld = signal.aborted || this.isStopped || this.status.activity.isSigningIn;
      if (!account || isHeld) return 'cancelled';
      if (notesOwner !== account.id) {
        this.status.show({ lock: 'confirm-account' });
        return null;
      }
      this.backup ??= new Backup(this.parts, this.keyring, signal, () =>
        this.status.remember({ damagedFiles: this.status.connection.damagedFiles + 1 }),
      );
      this.status.show({ isWorking: true });
      const problem = needsSignIn
        ? 'sign-in-expired'
        : await job(this.backup).then(() => null, problemOf);
      this.status.show({ isWorking: false, ...(problem !== 'cancelled' && { problem }) });
      this.schedule?.afterRun(isWorthRetrying(problem));
      return problem;
    });
  }

  /** Runs a job that touches only this device, after any other. */
  settle(job: () => Promise<void>): Result {
    return this.queue(job).then(
      () => null,
      (error: unknown) => {
        this.status.show({ problem: problemOf(error) });
        return problemOf(error);
      },
    );
  }

  stop(): Promise<void> {
    this.isStopped = true;
    this.stopWatchingEdits();
    this.interrupt();
    return this.queue(() => Promise.resolve());
  }
}
