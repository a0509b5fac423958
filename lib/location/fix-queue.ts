import { createQueue } from '@/lib/async/queue';
import type { Clock } from '@/lib/time/clock';

import type { Fix } from './fix';
import { FIX_LIFE_MS, isOnEarth, nextMotion, type Motion } from './motion';

export interface FixEvent extends Motion {
  /** Whether this is where the traveller is now, and not an earlier fix delivered late. */
  current: boolean;
}

const isInFuture = (fix: Fix, now: number): boolean => fix.t - now > FIX_LIFE_MS;

/**
 * The one way in for fixes. The watcher and the background task overlap, batch and replay, so each fix is
 * handled once, in time order, after the one before has been dealt with.
 */
export function createFixQueue(
  clock: Clock,
  handle: (event: FixEvent) => Promise<void>,
): (batch: readonly Fix[]) => Promise<void> {
  const enqueue = createQueue();
  let last: Fix | null = null;

  function isNew(fix: Fix, now: number): boolean {
    if (!last || fix.t > last.t) return true;
    // After the system clock is set back, `last.t` is in the future and new fixes have earlier timestamps.
    return isInFuture(last, now) && !isInFuture(fix, now);
  }

  return (batch) => {
    const arrivedAt = clock.now();
    return enqueue(async () => {
      // A duplicate of `last` is removed first: after the clock is set back, it would sort after the new fixes.
      const fixes = batch.filter((fix) => isOnEarth(fix) && fix.t !== last?.t).sort((a, b) => a.t - b.t);
      const newest = fixes[fixes.length - 1]?.t;
      for (const raw of fixes) {
        if (!isNew(raw, arrivedAt)) continue;
        const motion = nextMotion(last, raw);
        last = motion.fix;
        await handle({ ...motion, current: raw.t === newest && arrivedAt - raw.t < FIX_LIFE_MS });
      }
    });
  };
}
