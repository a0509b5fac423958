import type { Clock } from '@/lib/time/clock';

export interface Throttled {
  /** Runs the work now or, if it ran a moment ago, when the gap is over. */
  request(): void;
  /** Brings forward a run that is waiting. */
  flush(): void;
}

export function throttle(clock: Clock, gapMs: number, work: () => void): Throttled {
  let due = false;
  let tooSoon = false;

  function flush(): void {
    if (!due) return;
    due = false;
    work();
  }

  function runIfDue(): void {
    tooSoon = due;
    if (due) clock.after(gapMs, runIfDue);
    flush();
  }

  return {
    request() {
      due = true;
      if (!tooSoon) runIfDue();
    },
    flush,
  };
}
