import type { Sql, SqlValue } from '@/lib/db/database';
import type { Place, PlaceRef } from '@/lib/points/place';

/** The tables that keep their own copy of a point, in case a data update removes it. */
export type KeptTable = 'favourite' | 'crawl_stop';

/** Reads a row of either table as a `PlaceRef`. */
export const KEPT_COLUMNS = 'poi_id AS id, name, category, lat, lon';

export function keptParams({ id, name, category, lat, lon }: PlaceRef): Record<string, SqlValue> {
  return { $id: id, $name: name, $category: category, $lat: lat, $lon: lon };
}

export function asRemoved({ id, name, category, lat, lon }: PlaceRef): Place {
  return { id, name, category, lat, lon, removed: true };
}

export function isOutdated(kept: PlaceRef, now: PlaceRef): boolean {
  return (
    kept.name !== now.name || kept.category !== now.category || kept.lat !== now.lat || kept.lon !== now.lon
  );
}

export async function renewKeptPlaces(
  sql: Sql,
  table: KeptTable,
  places: readonly PlaceRef[],
): Promise<void> {
  for (const place of places) {
    await sql.run(
      `UPDATE ${table} SET name = $name, category = $category, lat = $lat, lon = $lon WHERE poi_id = $id`,
      keptParams(place),
    );
  }
}
