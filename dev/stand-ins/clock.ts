import { MINUTE, type Clock } from '@/lib/time/clock';

/** A long jump passes as it does for a sleeping phone. Only its last stretch is lived through, timer by timer. */
const LIVED_MS = 2 * MINUTE;

interface Timer {
  due: number;
  fire(): void;
  arm(): void;
}

export interface MovableClock extends Clock {
  /** `settle` is awaited after each timer, so that what it started isn't timed out by the jump. */
  advance(ms: number, settle: () => Promise<void>): Promise<void>;
}

/** Real time, set ahead by an offset that only grows. */
export function createMovableClock(offset: { get(): number; set(ms: number): void }): MovableClock {
  const timers = new Set<Timer>();
  const now = (): number => Date.now() + offset.get();

  return {
    now,
    after(ms, callback) {
      let handle: ReturnType<typeof setTimeout> | undefined;
      function stop(): void {
        clearTimeout(handle);
        timers.delete(timer);
      }
      const timer: Timer = {
        due: now() + ms,
        fire() {
          stop();
          callback();
        },
        arm() {
          clearTimeout(handle);
          handle = setTimeout(timer.fire, timer.due - now());
        },
      };
      timers.add(timer);
      timer.arm();
      return stop;
    },
    async advance(ms, settle) {
      const target = offset.get() + ms;
      offset.set(Math.max(offset.get(), target - LIVED_MS));
      // Fixed now, or repeating timers would keep the jump going for as long as it takes.
      const end = Date.now() + target;
      for (;;) {
        const [next] = [...timers].sort((a, b) => a.due - b.due);
        if (!next || next.due > end) break;
        offset.set(Math.max(offset.get(), next.due - Date.now()));
        next.fire();
        await settle();
      }
      offset.set(target);
      timers.forEach((timer) => timer.arm());
    },
  };
}
