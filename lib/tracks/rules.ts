import { distanceM, type Position } from '@/lib/geo/sphere';
import type { Fix } from '@/lib/location/fix';
import { SECOND } from '@/lib/time/clock';

import type { TrackPoint } from './track';

const MIN_STEP_M = 10;
const MAX_ACCURACY_M = 50;

const SPIKE_M = 2000;
/** Nothing on wheels is faster. */
const DRIVING_LIMIT_MS = 100;

const LEAP_M = 100_000;
/** No airliner is faster. */
const FLYING_LIMIT_MS = 350;

export function isAccurateEnough({ accuracyM }: Fix): boolean {
  return accuracyM !== null && accuracyM <= MAX_ACCURACY_M;
}

const speedMs = (from: Fix, to: Fix): number => distanceM(from, to) / (Math.abs(to.t - from.t) / SECOND);

/** Whether a position is kilometres from both neighbours, and further from each than they are from each other. */
function standsOut(before: Position, middle: Position, after: Position): boolean {
  const shorterLeg = Math.min(distanceM(before, middle), distanceM(middle, after));
  return shorterLeg >= SPIKE_M && shorterLeg > distanceM(before, after);
}

/**
 * Turns fixes into the points of one track. Each point given to `setEnd` is the track's new end, and takes the
 * place of any from its `seq` on: a spike is known only from the fix after it.
 */
export function createPointPicker(setEnd: (point: TrackPoint) => void): (fix: Fix) => void {
  let end: TrackPoint | null = null;
  let beforeEnd: TrackPoint | null = null;
  let speedToEnd = 0;
  /** While parked, this is later than the end. */
  let lastFix: Fix | null = null;
  /** A fix too far off to believe waits for the next, so that the distance never shows it and no track ends on it. */
  let leap: Fix | null = null;

  function take(fix: Fix): void {
    const speed = lastFix ? speedMs(lastFix, fix) : 0;
    lastFix = fix;
    // At driving speed, a lone far point is a real side trip through poor reception.
    const tooFast = Math.max(speedToEnd, speed) > DRIVING_LIMIT_MS;
    if (tooFast && beforeEnd && end && standsOut(beforeEnd, end, fix)) {
      end = beforeEnd;
      beforeEnd = null;
      setEnd(end);
    }
    const stepM = end ? distanceM(end, fix) : 0;
    if (end && stepM < MIN_STEP_M) return;
    beforeEnd = end;
    end = { ...fix, seq: (end?.seq ?? -1) + 1, alongM: (end?.alongM ?? 0) + stepM };
    speedToEnd = speed;
    setEnd(end);
  }

  const isLeap = (from: Fix, to: Fix): boolean =>
    distanceM(from, to) >= LEAP_M && speedMs(from, to) > FLYING_LIMIT_MS;

  return (fix) => {
    if (!isAccurateEnough(fix)) return;
    if (leap && end && !standsOut(end, leap, fix)) {
      // Two fixes that agree outvote a lone first point.
      if (end.seq === 0 && !isLeap(leap, fix)) end = null;
      take(leap);
    }
    leap = lastFix && isLeap(lastFix, fix) ? fix : null;
    if (!leap) take(fix);
  };
}
