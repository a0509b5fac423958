import { CUSTOM_KINDS, type CustomKind } from '@/constants/categories';
import type { Sql } from '@/lib/db/database';
import type { Position } from '@/lib/geo/sphere';
import type { MapMarker } from '@/lib/map/scene';
import { toIso } from '@/lib/time/clock';

export interface CustomPoint extends Position {
  id: string;
  name: string;
  kind: CustomKind;
  note: string;
  /** Names within `PhotoFiles`. */
  photoNames: readonly string[];
}

export function customMarker({ id, name, kind, lat, lon }: CustomPoint): MapMarker {
  return {
    key: `custom:${id}`,
    lat,
    lon,
    label: `${name}, ${CUSTOM_KINDS[kind].label}`,
    look: { kind: 'tag', badge: kind, selected: false },
    subject: { kind: 'custom', id },
  };
}

export async function readCustomPoints(sql: Sql): Promise<CustomPoint[]> {
  const rows = await sql.all<Omit<CustomPoint, 'photoNames'> & { photoNames: string }>(
    'SELECT id, name, kind, note, lat, lon, photo_names AS photoNames FROM custom_point',
  );
  return rows.map((row) => ({ ...row, photoNames: JSON.parse(row.photoNames) as string[] }));
}

export async function writeCustomPoint(sql: Sql, point: CustomPoint, now: number): Promise<void> {
  const { id, name, kind, note, lat, lon, photoNames } = point;
  await sql.run(
    `INSERT INTO custom_point (id, name, kind, note, lat, lon, photo_names, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET name = excluded.name, kind = excluded.kind, note = excluded.note,
       photo_names = excluded.photo_names, updated_at = excluded.updated_at`,
    [id, name, kind, note, lat, lon, JSON.stringify(photoNames), toIso(now), toIso(now)],
  );
}

export async function deleteCustomPoint(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM custom_point WHERE id = ?', [id]);
}

/** Those of the photos that no stored point has. */
export async function findUnusedPhotos(sql: Sql, names: readonly string[]): Promise<string[]> {
  const rows = await sql.all<{ value: string }>(
    'SELECT value FROM json_each(?) EXCEPT SELECT value FROM custom_point, json_each(photo_names)',
    [JSON.stringify(names)],
  );
  return rows.map(({ value }) => value);
}
