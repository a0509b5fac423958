import { describeSighting } from '@/lib/format/distance';
import { sight } from '@/lib/geo/sighting';
import type { Fix } from '@/lib/location/fix';
import type { NearbyPoi } from '@/lib/points/place';
import { hasExpired, HOUR, MINUTE } from '@/lib/time/clock';

const ALERT_GAP_MS = 2 * MINUTE;
const REPEAT_AFTER_MS = 6 * HOUR;

/** What is remembered of a pub that has been announced. */
export interface Announcement {
  at: number;
  /** True until the traveller leaves its radius. */
  stillInside: boolean;
}

/** By point id. */
export type Announcements = ReadonlyMap<string, Announcement>;

/** By point id. Null forgets a pub. */
export type AnnouncementChanges = ReadonlyMap<string, Announcement | null>;

interface Situation {
  /** The pubs within the radius, nearest first. */
  inside: readonly NearbyPoi[];
  moving: boolean;
  now: number;
}

/** The pubs that one alert should cover now, nearest first, and what to remember from here on. */
export function decideAlert(
  announced: Announcements,
  { inside, moving, now }: Situation,
): { due: NearbyPoi[]; changes: AnnouncementChanges } {
  const insideIds = new Set(inside.map(({ id }) => id));
  const changes = new Map<string, Announcement | null>();
  let inGap = false;

  for (const [id, { at, stillInside }] of announced) {
    inGap ||= !hasExpired(at, ALERT_GAP_MS, now);
    if (stillInside && insideIds.has(id)) continue;
    if (hasExpired(at, REPEAT_AFTER_MS, now)) changes.set(id, null);
    else if (stillInside) changes.set(id, { at, stillInside: false });
  }

  const isNew = ({ id }: NearbyPoi): boolean => !announced.has(id) || changes.get(id) === null;
  const due = moving && !inGap ? inside.filter(isNew) : [];
  for (const { id } of due) changes.set(id, { at: now, stillInside: true });
  return { due, changes };
}

/** As in "Royal Hotel and 2 more" and "4.9 km north-east, ahead". */
export function alertText(nearest: NearbyPoi, others: number, fix: Fix): { title: string; body: string } {
  return {
    title: others > 0 ? `${nearest.name} and ${others} more` : nearest.name,
    body: describeSighting(sight(fix, fix.courseDeg, nearest)),
  };
}
