import { formatDistance } from '@/lib/format/distance';
import { formatAge, formatDay, noonOf } from '@/lib/format/time';
import { distanceM, type Position } from '@/lib/geo/sphere';
import { withinAnswerLimit } from '@/lib/net/answer-limit';
import type { Clock } from '@/lib/time/clock';

import type { Weather, WeatherSource } from './source';

/** Weather from further off than this says how far. */
const LOCAL_M = 25_000;

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** Weather, with where and when it was fetched. */
export interface WeatherReport extends Weather, Position {
  fetchedAt: number;
}

const to2dp = (degrees: number): number => Number(degrees.toFixed(2));

/** The source learns the position only to about a kilometre. */
export async function fetchReport(
  source: WeatherSource,
  clock: Clock,
  position: Position,
): Promise<WeatherReport> {
  const lat = to2dp(position.lat);
  const lon = to2dp(position.lon);
  const { current, daily } = await withinAnswerLimit(clock, source.get(lat, lon));
  return { lat, lon, fetchedAt: clock.now(), current, daily };
}

/** As in "3 hours ago". */
export function describeAge({ fetchedAt }: WeatherReport, now: number): string {
  return fetchedAt > now ? 'before the clock changed' : formatAge(now - fetchedAt);
}

/** Null for weather that is local to the traveller. Without a fix, `here` is the map centre. */
export function describePlace(report: WeatherReport, here: Position, hasFix: boolean): string | null {
  const awayM = distanceM(report, here);
  if (awayM <= LOCAL_M) return hasFix ? null : 'No GPS fix, so this is for the map centre.';
  return `This is for a place ${formatDistance(awayM, 'glance')} ${hasFix ? 'away' : 'from the map centre'}.`;
}

/** As in "Today" and "Fri 8". It goes by the date, so an old forecast's first day is never taken for today. */
export function describeDay(date: string, now: number): string {
  const noon = new Date(noonOf(date));
  return formatDay(noon.getTime()) === formatDay(now)
    ? 'Today'
    : `${WEEKDAYS[noon.getDay()]} ${noon.getDate()}`;
}
