import type { Sql } from '@/lib/db/database';
import { isDiskFull } from '@/lib/db/faults';
import type { Box } from '@/lib/geo/box';
import type { Position } from '@/lib/geo/sphere';
import { toIso } from '@/lib/time/clock';

import type { Track, TrackPoint } from './track';

interface TrackRow extends Pick<Track, 'key' | 'id' | 'name'> {
  started_at: string;
  ended_at: string | null;
  distance_m: number;
  visible: number;
}

const toTrack = (row: TrackRow): Track => ({
  key: row.key,
  id: row.id,
  name: row.name,
  startedAt: Date.parse(row.started_at),
  endedAt: Date.parse(row.ended_at ?? row.started_at),
  distanceM: row.distance_m,
  visible: row.visible === 1,
});

/** Finishes any track that a killed app left recording, and lists them all, newest first. */
export async function reopenTracks(sql: Sql): Promise<Track[]> {
  try {
    await sql.run(
      `UPDATE track SET state = 'finished', ended_at = coalesce(ended_at, started_at) WHERE state = 'recording'`,
    );
  } catch (error) {
    // The list is the same either way, and it is where the traveller frees some space.
    if (!isDiskFull(error)) throw error;
  }
  return (await sql.all<TrackRow>('SELECT * FROM track ORDER BY key DESC')).map(toTrack);
}

export async function insertTrack(sql: Sql, id: string, startedAt: number): Promise<Track> {
  const [newest] = await sql.all<{ key: number | null }>('SELECT max(key) AS key FROM track');
  const key = (newest?.key ?? 0) + 1;
  const name = `Track ${key}`;
  await sql.run(
    `INSERT INTO track (key, id, name, started_at, distance_m, visible, state)
     VALUES (?, ?, ?, ?, 0, 1, 'recording')`,
    [key, id, name, toIso(startedAt)],
  );
  return { key, id, name, startedAt, endedAt: startedAt, distanceM: 0, visible: true };
}

/** Stores a track's successive ends. In a transaction, the track's row always agrees with its points. */
export async function storeEnds(sql: Sql, key: number, ends: readonly TrackPoint[]): Promise<void> {
  const last = ends.at(-1);
  if (!last) return;
  await sql.run(
    `INSERT OR REPLACE INTO track_point (track_key, seq, lat, lon, speed_ms, accuracy_m, t)
     VALUES ${ends.map(() => '(?, ?, ?, ?, ?, ?, ?)').join()}`,
    // iOS stamps a fix with a fraction of a millisecond, which the column refuses.
    ends.flatMap((end) => [key, end.seq, end.lat, end.lon, end.speedMs, end.accuracyM, Math.round(end.t)]),
  );
  await sql.run('DELETE FROM track_point WHERE track_key = ? AND seq > ?', [key, last.seq]);
  await sql.run('UPDATE track SET distance_m = ?, ended_at = max(started_at, ?) WHERE key = ?', [
    last.alongM,
    toIso(last.t),
    key,
  ]);
}

export async function finishTrack(sql: Sql, key: number, endedAt: number): Promise<void> {
  await sql.run(`UPDATE track SET state = 'finished', ended_at = ? WHERE key = ?`, [toIso(endedAt), key]);
}

export type TrackEdit = Partial<Pick<Track, 'name' | 'visible'>>;

export async function editTrack(sql: Sql, id: string, { name, visible }: TrackEdit): Promise<void> {
  await sql.run('UPDATE track SET name = coalesce(?, name), visible = coalesce(?, visible) WHERE id = ?', [
    name ?? null,
    visible === undefined ? null : Number(visible),
    id,
  ]);
}

export async function deleteTrack(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM track WHERE id = ?', [id]);
}

export function readPath(sql: Sql, key: number, fromSeq: number, limit: number): Promise<Position[]> {
  return sql.all('SELECT lat, lon FROM track_point WHERE track_key = ? AND seq >= ? ORDER BY seq LIMIT ?', [
    key,
    fromSeq,
    limit,
  ]);
}

/** Null for a track with no points. Longitudes are taken from the first point's side of 180°. */
export async function readTrackBox(sql: Sql, key: number): Promise<Box | null> {
  const [box] = await sql.all<Box>(
    `SELECT min(lat) AS south, max(lat) AS north, min(near_lon) AS west, max(near_lon) AS east
     FROM (
       SELECT point.lat, point.lon + 360 * round((start.lon - point.lon) / 360) AS near_lon
       FROM track_point AS start JOIN track_point AS point USING (track_key)
       WHERE start.track_key = ? AND start.seq = 0
     )
     HAVING count(*) > 0`,
    [key],
  );
  return box ?? null;
}
