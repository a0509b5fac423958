/** Lets every promise that isn't waiting on a timer or on I/O run to its end. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

/** A `Clock` that moves only when told to. */
export function manualClock(start = Date.UTC(2027, 0, 7)) {
  const timers = new Set();
  let elapsed = 0;

  return {
    now: () => start + elapsed,
    after(ms, callback) {
      const timer = { due: elapsed + ms, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    /** Lets time pass, firing the timers that fall due in order. */
    async advance(ms) {
      const end = elapsed + ms;
      for (;;) {
        await settle();
        const [next] = [...timers].filter(({ due }) => due <= end).sort((a, b) => a.due - b.due);
        if (!next) break;
        timers.delete(next);
        elapsed = Math.max(elapsed, next.due);
        next.callback();
      }
      elapsed = end;
    },
    /** Changes the time of day, as the phone's owner can. Timers are unaffected. */
    shift(ms) {
      start += ms;
    },
    pendingTimers: () => timers.size,
  };
}
