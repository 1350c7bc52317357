import type { Clock, Cryptography } from '../core/ports';
import { timers } from '../platform/timers';
import { webCryptography } from '../platform/web-cryptography';

/** The core's ports on Node. There is no screen to pause for. */
export const machine: { clock: Clock; cryptography: Cryptography } = {
  clock: { ...timers, pause: () => Promise.resolve() },
  cryptography: webCryptography(crypto),
};
