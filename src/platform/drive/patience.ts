/** How long the client waits: for progress, and between tries. */
import type { Clock } from '../../core/ports';
import { SyncError } from '../../core/sync/errors';

const STALL_MILLISECONDS = 20_000;
const FIRST_DELAY_MILLISECONDS = 1000;
/** Asked to wait longer than this, sync says that Drive is busy and comes back by itself. */
const LONGEST_DELAY_MILLISECONDS = 60_000;
export const TRIES = 5;

/** Runs a job that has to report progress. The job's own signal aborts when it is given up. */
export function whileProgressing<T>(
  clock: Clock,
  signal: AbortSignal | undefined,
  job: (signal: AbortSignal, onProgress: () => void) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  let ended = false;
  let stopTimer: (() => void) | undefined;
  let cancel: () => void;

  return new Promise<T>((resolve, reject) => {
    const giveUp = (problem: 'stalled' | 'cancelled'): void => {
      reject(new SyncError(problem));
      controller.abort();
    };
    const onProgress = (): void => {
      stopTimer?.();
      if (!ended) stopTimer = clock.after(STALL_MILLISECONDS, () => giveUp('stalled'));
    };
    cancel = () => giveUp('cancelled');
    if (signal?.aborted) return cancel();
    signal?.addEventListener('abort', cancel);
    onProgress();
    job(controller.signal, onProgress).then(resolve, reject);
  }).finally(() => {
    ended = true;
    stopTimer?.();
    signal?.removeEventListener('abort', cancel);
  });
}

/** `Retry-After` is a number of seconds or a date (RFC 9110, section 10.2.3). */
function askedDelay(retryAfter: string | null, now: number): number {
  if (!retryAfter) return 0;
  return /^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - now || 0;
}

/** Waits 1, 2, 4, then 8 s, and a random part so that devices spread out. Rejects with `busy`. */
export function backOff(
  clock: Clock,
  signal: AbortSignal | undefined,
  failures: number,
  retryAfter: string | null,
): Promise<void> {
  const usual = FIRST_DELAY_MILLISECONDS * (2 ** (failures - 1) + Math.random());
  const delay = Math.max(usual, askedDelay(retryAfter, clock.now()));
  return new Promise((resolve, reject) => {
    if (signal?.aborted) throw new SyncError('cancelled');
    if (failures >= TRIES || delay > LONGEST_DELAY_MILLISECONDS) throw new SyncError('busy');
    const stopTimer = clock.after(delay, () => {
      signal?.removeEventListener('abort', cancel);
      resolve();
    });
    function cancel(): void {
      stopTimer();
      reject(new SyncError('cancelled'));
    }
    signal?.addEventListener('abort', cancel);
  });
}
