import { bearingDeg, distanceM } from '@/lib/geo/sphere';
import { SECOND } from '@/lib/time/clock';

import type { Fix } from './fix';

/** A fix this old no longer says where the traveller is. */
export const FIX_LIFE_MS = 15 * SECOND;

const MOVING_SPEED_MS = 2;

/** Over less than this, the direction from one fix to the next is noise. */
const MIN_LEG_M = 2;

/** A fix whose unknown values are null, and what it says of the traveller. */
export interface Motion {
  fix: Fix;
  moving: boolean;
}

const positive = (value: number | null): number | null =>
  value !== null && Number.isFinite(value) && value > 0 ? value : null;

const isFast = (fix: Fix | null): boolean => (fix?.speedMs ?? 0) >= MOVING_SPEED_MS;

export function isOnEarth({ lat, lon, t }: Fix): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && Number.isFinite(t);
}

/** Android reports an unknown course as 0, so 0 stands only where the last leg can't tell better. */
function courseOf(raw: Fix, previous: Fix | null): number | null {
  const reported = positive(raw.courseDeg);
  if (reported !== null) return reported % 360;
  if (previous && distanceM(previous, raw) >= MIN_LEG_M) return bearingDeg(previous, raw);
  return raw.courseDeg === 0 ? 0 : (previous?.courseDeg ?? null);
}

export function nextMotion(last: Fix | null, raw: Fix): Motion {
  const previous = last && Math.abs(raw.t - last.t) < FIX_LIFE_MS ? last : null;
  const fix: Fix = {
    lat: raw.lat,
    lon: raw.lon,
    t: raw.t,
    speedMs: raw.speedMs === 0 ? 0 : positive(raw.speedMs),
    courseDeg: courseOf(raw, previous),
    accuracyM: positive(raw.accuracyM),
  };
  return { fix, moving: isFast(fix) && isFast(previous) };
}
