import type { Sql } from '@/lib/db/database';
import { toIso } from '@/lib/time/clock';

import type { WeatherReport } from './report';

interface CacheRow {
  lat: number;
  lon: number;
  fetched_at: string;
  current: string;
  daily: string;
}

export async function readCachedReport(sql: Sql): Promise<WeatherReport | null> {
  const [row] = await sql.all<CacheRow>('SELECT * FROM weather_cache');
  if (!row) return null;
  return {
    lat: row.lat,
    lon: row.lon,
    fetchedAt: Date.parse(row.fetched_at),
    current: JSON.parse(row.current),
    daily: JSON.parse(row.daily),
  };
}

export async function cacheReport(sql: Sql, report: WeatherReport): Promise<void> {
  const { lat, lon, fetchedAt, current, daily } = report;
  await sql.run(
    'INSERT OR REPLACE INTO weather_cache (only, lat, lon, fetched_at, current, daily) VALUES (1, ?, ?, ?, ?, ?)',
    [lat, lon, toIso(fetchedAt), JSON.stringify(current), JSON.stringify(daily)],
  );
}
