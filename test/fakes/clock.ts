/** A clock that moves only when told to. */
export function fakeClock(start = Date.UTC(2027, 0, 6, 12)) {
  let now = start;
  const timers = new Set<{ at: number; task: () => void }>();
  return {
    now: () => now,
    pause: () => Promise.resolve(),
    after(milliseconds, task) {
      const timer = { at: now + milliseconds, task };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    /** Sets the time without running timers, as a user changing the device's clock does. */
    set(time) {
      now = time;
    },
    /** Moves time on, running the timers that fall due, in order. */
    advance(milliseconds) {
      const end = now + milliseconds;
      for (;;) {
        const [next] = [...timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at);
        if (!next) break;
        timers.delete(next);
        now = Math.max(now, next.at);
        next.task();
      }
      now = end;
    },
  };
}
