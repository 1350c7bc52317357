import { useEffect, useState } from 'react';
import type { Strength } from '../core/sync/strength';
import { onDemand } from './on-demand';

const strength = onDemand(() => import('../core/sync/strength'));

interface PassphraseAdvice {
  /** Undefined until its dictionaries have loaded. */
  readonly strengthOf?: (passphrase: string) => Strength;
}

/** Spread it on `NewPassphrase`. The form works without it, so a failed load is not reported. */
export function usePassphraseAdvice(): PassphraseAdvice {
  const [meter, setMeter] = useState(strength.loaded);
  useEffect(() => {
    strength.load().then(setMeter, () => undefined);
  }, []);
  return { strengthOf: meter?.strengthOf };
}
