import { useEffect, useState, type ReactNode } from 'react';
import { OtherTab } from '../features/recovery/OtherTab';
import { StartFailure } from '../features/recovery/StartFailure';
import { instance } from '../platform/instance';
import type { Services } from '../state/services';
import { closeServices, openServices } from './open-services';
import { OpenApp } from './OpenApp';

type Stage =
  | { name: 'opening' | 'other-tab' }
  | { name: 'failed'; error: unknown }
  | { name: 'open'; services: Services };

async function start(): Promise<Stage> {
  try {
    if (!(await instance.claim())) return { name: 'other-tab' };
    const services = await openServices();
    instance.beforeHandOver(() => closeServices(services));
    return { name: 'open', services };
  } catch (error) {
    return { name: 'failed', error };
  }
}

/** Opens the vault, or says why it cannot. */
export function Startup(): ReactNode {
  const [stage, setStage] = useState<Stage>({ name: 'opening' });
  const restart = (): Promise<void> => start().then(setStage);
  useEffect(() => {
    const starting = start();
    void starting.then(setStage);
    return () => {
      void starting.then((last) =>
        last.name === 'open' ? closeServices(last.services) : undefined,
      );
    };
  }, []);

  switch (stage.name) {
    case 'opening':
      return null;
    case 'other-tab':
      return <OtherTab onTakeOver={() => instance.takeOver().then(restart)} />;
    case 'failed':
      return <StartFailure error={stage.error} onRetry={restart} />;
    case 'open':
      return <OpenApp services={stage.services} />;
  }
}
