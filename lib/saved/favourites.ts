import type { Sql } from '@/lib/db/database';
import type { Place } from '@/lib/points/place';
import { toIso } from '@/lib/time/clock';

import { KEPT_COLUMNS, keptParams } from './kept-places';

export function readFavourites(sql: Sql): Promise<Place[]> {
  return sql.all(`SELECT ${KEPT_COLUMNS} FROM favourite`);
}

export async function insertFavourite(sql: Sql, place: Place, now: number): Promise<void> {
  await sql.run(
    `INSERT INTO favourite (poi_id, name, category, lat, lon, created_at)
     VALUES ($id, $name, $category, $lat, $lon, $now) ON CONFLICT DO NOTHING`,
    { ...keptParams(place), $now: toIso(now) },
  );
}

export async function deleteFavourite(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM favourite WHERE poi_id = ?', [id]);
}
