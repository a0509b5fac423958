import type { Sql } from '@/lib/db/database';
import type { Place } from '@/lib/points/place';
import { KEPT_COLUMNS, keptParams } from '@/lib/saved/kept-places';
import { toIso } from '@/lib/time/clock';

import type { Crawl } from './crawl';

/** Newest first. */
export async function readCrawls(sql: Sql): Promise<Crawl[]> {
  const rows = await sql.all<Omit<Crawl, 'stops'>>('SELECT id, name FROM crawl ORDER BY rowid DESC');
  const stops = await sql.all<Place & { crawlId: string }>(
    `SELECT crawl_id AS crawlId, ${KEPT_COLUMNS} FROM crawl_stop ORDER BY position`,
  );
  const crawls = new Map(rows.map((row) => [row.id, { ...row, stops: [] as Place[] }]));
  for (const { crawlId, ...stop } of stops) crawls.get(crawlId)?.stops.push(stop);
  return [...crawls.values()];
}

export async function insertCrawl(sql: Sql, { id, name, stops }: Crawl, now: number): Promise<void> {
  await sql.run('INSERT INTO crawl (id, name, created_at) VALUES (?, ?, ?)', [id, name, toIso(now)]);
  for (const stop of stops) await appendStop(sql, id, stop);
}

export async function renameCrawl(sql: Sql, id: string, name: string): Promise<void> {
  await sql.run('UPDATE crawl SET name = ? WHERE id = ?', [name, id]);
}

export async function deleteCrawl(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM crawl WHERE id = ?', [id]);
}

export async function appendStop(sql: Sql, crawlId: string, place: Place): Promise<void> {
  await sql.run(
    `INSERT INTO crawl_stop (crawl_id, poi_id, position, name, category, lat, lon)
     SELECT $crawl, $id, coalesce(max(position) + 1, 0), $name, $category, $lat, $lon
     FROM crawl_stop WHERE crawl_id = $crawl`,
    { ...keptParams(place), $crawl: crawlId },
  );
}

export async function deleteStop(sql: Sql, crawlId: string, poiId: string): Promise<void> {
  await sql.run('DELETE FROM crawl_stop WHERE crawl_id = ? AND poi_id = ?', [crawlId, poiId]);
}

export async function orderStops(sql: Sql, crawlId: string, stops: readonly Place[]): Promise<void> {
  await sql.run(
    'UPDATE crawl_stop SET position = key FROM json_each(?) WHERE crawl_id = ? AND poi_id = value',
    [JSON.stringify(stops.map(({ id }) => id)), crawlId],
  );
}
