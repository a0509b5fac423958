import { formatDistance } from '@/lib/format/distance';
import { formatAge, formatMoment } from '@/lib/format/time';
import { distanceM, type Position } from '@/lib/geo/sphere';
import { withinAnswerLimit } from '@/lib/net/answer-limit';
import { MINUTE, type Clock } from '@/lib/time/clock';

import type { Weather, WeatherSource } from './source';

/** Weather from further off than this says how far. */
const LOCAL_M = 25_000;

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

/** As in "Fetched 3 hours ago (today, 7:40 am)". */
export function describeAge({ fetchedAt }: WeatherReport, now: number): string {
  // A screen's `now` lags by some seconds.
  const age = fetchedAt - now > MINUTE ? 'before the phone’s clock changed' : formatAge(now - fetchedAt);
  return `Fetched ${age} (${formatMoment(fetchedAt, now)})`;
}

/** Null for weather that was fetched nearby. */
export function describeRemoteness(report: WeatherReport, here: Position): string | null {
  const awayM = distanceM(report, here);
  return awayM > LOCAL_M ? `This weather is for a place ${formatDistance(awayM, 'glance')} away.` : null;
}
