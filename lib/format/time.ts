import { DAY, HOUR, MINUTE } from '@/lib/time/clock';

import { countOf } from './quantity';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** The local day of a time, as in "14 Nov 2026". */
export function formatDay(time: number): string {
  const date = new Date(time);
  return `${date.getDate()} ${MONTHS[date.getMonth()]} ${date.getFullYear()}`;
}

/** Local noon on a `YYYY-MM-DD` date, which names the same day in every time zone. */
export function noonOf(isoDate: string): number {
  return new Date(`${isoDate.slice(0, 10)}T12:00:00`).getTime();
}

/** As in "7:40 am". */
export function formatClockTime(time: number): string {
  const date = new Date(time);
  const minutes = String(date.getMinutes()).padStart(2, '0');
  return `${date.getHours() % 12 || 12}:${minutes} ${date.getHours() < 12 ? 'am' : 'pm'}`;
}

/** As in "today, 7:40 am" and "14 Nov 2026, 7:40 am". */
export function formatMoment(time: number, now: number): string {
  const day = formatDay(time);
  return `${day === formatDay(now) ? 'today' : day}, ${formatClockTime(time)}`;
}

/** As in "3 hours ago". */
export function formatAge(ms: number): string {
  if (ms < MINUTE) return 'just now';
  const [length, unit] = ms < HOUR ? [MINUTE, 'minute'] : ms < DAY ? [HOUR, 'hour'] : [DAY, 'day'];
  return `${countOf(Math.floor(ms / length), unit)} ago`;
}

/** As in "2 h 5 min". */
export function formatDuration(ms: number): string {
  if (ms < MINUTE) return `${Math.max(0, Math.floor(ms / 1000))} s`;
  const minutes = Math.round(ms / MINUTE);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}
