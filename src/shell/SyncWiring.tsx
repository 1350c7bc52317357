import { useCallback, useEffect, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { isSyncOn } from '../core/sync/connection';
import { useServices, type Services } from '../state/services';
import { SyncContext, type RunningSync } from '../state/sync';

/** Lets the first screen be drawn, and the notes begin to open. */
const AFTER_FIRST_SCREEN = 250;

/** For each open vault whose sync was asked for: how to stop it, once it has started. */
const started = new WeakMap<Services, Promise<() => Promise<void>>>();

/** Resolves when sync no longer touches the vault, which may then be closed or erased. */
export async function stopSync(services: Services): Promise<void> {
  const stop = await started.get(services)?.catch(() => undefined);
  await stop?.();
}

/** Loads sync's code only if an account is connected, or when the Sync screen asks for it. */
export function SyncWiring({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [wasOn, setWasOn] = useState(false);
  const [running, setRunning] = useState<RunningSync>();
  const [failedToStart, setFailedToStart] = useState(false);

  const start = useCallback(() => {
    if (started.has(services)) return;
    const starting = import('./start-sync').then(({ startSync }) =>
      startSync(services, setRunning),
    );
    started.set(services, starting);
    setFailedToStart(false);
    starting.catch(() => {
      started.delete(services);
      setFailedToStart(true);
    });
  }, [services]);

  // A layout effect, so that the answer comes before anything that the screens read.
  useLayoutEffect(() => {
    isSyncOn(services.vault.device).then(setWasOn, () => setFailedToStart(true));
    return () => void stopSync(services).then(() => started.delete(services));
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
