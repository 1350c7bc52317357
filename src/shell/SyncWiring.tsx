import { useCallback, useEffect, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { isSyncOn } from '../core/sync/connection';
import { useServices, type Services } from '../state/services';
import { SyncContext, type RunningSync } from '../state/sync';

/** Lets the first screen be drawn, and the notes begin to open. */
const AFTER_FIRST_SCREEN = 250;

interface Attempt {
  isCalledOff?: boolean;
  /** Set once sync has the vault. Resolves with the function that stops it. */
  started?: Promise<() => Promise<void>>;
}

const attempts = new WeakMap<Services, Attempt>();

/**
 * Resolves when sync no longer touches the vault, which may then be closed or erased. It does not
 * wait for a download of sync's code, which could hold up the lock.
 */
export async function stopSync(services: Services): Promise<void> {
  const attempt = attempts.get(services);
  if (!attempt) return;
  attempt.isCalledOff = true;
  const stop = await attempt.started?.catch(() => undefined);
  await stop?.();
}

async function begin(services: Services, show: (running: RunningSync) => void): Promise<void> {
  const attempt: Attempt = {};
  attempts.set(services, attempt);
  const { syncParts, startSync } = await import('./start-sync');
  const parts = await syncParts(services);
  if (attempt.isCalledOff) return;
  attempt.started = startSync(parts, show);
  await attempt.started;
}

/** Loads sync's code only if an account is connected, or when the Sync screen asks for it. */
export function SyncWiring({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [wasOn, setWasOn] = useState(false);
  const [running, setRunning] = useState<RunningSync>();
  const [failedToStart, setFailedToStart] = useState(false);

  const start = useCallback(() => {
    if (attempts.has(services)) return;
    setFailedToStart(false);
    begin(services, setRunning).catch(() => {
      attempts.delete(services);
      setFailedToStart(true);
    });
  }, [services]);

  // A layout effect, so that the answer comes before anything that the screens read.
  useLayoutEffect(() => {
    isSyncOn(services.vault.device).then(setWasOn, () => setFailedToStart(true));
    return () => void stopSync(services).then(() => attempts.delete(services));
  }, [services]);

  useEffect(
    () => (wasOn ? services.clock.after(AFTER_FIRST_SCREEN, start) : undefined),
    [wasOn, services, start],
  );

  const access = useMemo(() => {
    const isOn = running ? running.state.account !== null : wasOn;
    return { isOn, running, failedToStart, start };
  }, [wasOn, running, failedToStart, start]);
  return <SyncContext value={access}>{children}</SyncContext>;
}
