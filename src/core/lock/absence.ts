import type { TwoClocks } from './ports';

/** A correction from a time server is smaller than this. */
const DRIFT_MILLISECONDS = 2000;

/** Starts counting. The result says whether that many minutes have passed, or may have. */
export function startAbsence(clocks: TwoClocks): (minutes: number) => boolean {
  const start = { now: clocks.now(), steady: clocks.steady() };
  return (minutes) => {
    const byDay = clocks.now() - start.now;
    const steady = clocks.steady() - start.steady;
    const wasSetBack = byDay < steady - DRIFT_MILLISECONDS;
    return wasSetBack || Math.max(byDay, steady) >= minutes * 60_000;
  };
}
