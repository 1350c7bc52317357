import type { Instance } from '../core/ports';

const NAME = 'secure-notes-database';

/** A page that is being reloaded needs a moment to let go. */
const CLAIM_MILLISECONDS = 700;

const channel = new BroadcastChannel(NAME);
let held = false;
let finish = (): Promise<void> => Promise.resolve();

/** Resolves once the lock is this page's, which it then stays until the page goes. */
const hold = (signal?: AbortSignal): Promise<void> =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request(NAME, { signal }, () => {
        held = true;
        resolve();
        return new Promise(() => undefined);
      })
      .catch(reject);
  });

// SQLite's worker keeps its files open for as long as the page lives, so letting go is a reload.
channel.onmessage = () => {
  if (held) void finish().finally(() => location.reload());
};

export const instance: Instance = {
  async claim() {
    if (!held) await hold(AbortSignal.timeout(CLAIM_MILLISECONDS)).catch(() => undefined);
    return held;
  },
  takeOver() {
    const holding = hold();
    channel.postMessage('let go');
    return holding;
  },
  beforeHandOver(task) {
    finish = task;
  },
};
