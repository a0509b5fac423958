import { SECOND, type Clock } from '@/lib/time/clock';

import type { Fix } from './fix';

/** Less than this is left alone, which keeps the correction steady enough for repeated fixes to match. */
const TOLERATED_MS = 10 * SECOND;

interface ClockSkew {
  /** Takes fixes from the watcher alone, which delivers them as they happen. */
  observe(fix: Fix): void;
  correct(fix: Fix): Fix;
}

/**
 * Fixes can carry satellite time, while the phone's clock may have been set by hand at a state border. Left
 * alone, that would make every fix look too old to use. Fixes that all arrive equally late show the difference.
 */
export function createClockSkew(clock: Clock): ClockSkew {
  let skew = 0;
  let previous: { t: number; lag: number } | undefined;

  return {
    observe({ t }) {
      const lag = clock.now() - t;
      const steady = previous && Math.abs(lag - previous.lag) < Math.min(SECOND, (t - previous.t) / 2);
      if (steady && Math.abs(lag - skew) > TOLERATED_MS) skew = Math.abs(lag) > TOLERATED_MS ? lag : 0;
      previous = { t, lag };
    },
    correct: (fix) => (skew === 0 ? fix : { ...fix, t: fix.t + skew }),
  };
}
