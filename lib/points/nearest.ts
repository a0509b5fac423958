import type { Category } from '@/constants/categories';
import type { Sql } from '@/lib/db/database';
import { boxAround } from '@/lib/geo/box';
import type { Position } from '@/lib/geo/sphere';

import type { NearbyPoi } from './place';
import { POI_COLUMNS } from './schema';
import { distanceSql, inBoxesSql, inCategoriesSql, selectPois, type WriteSql } from './sql';

/** Tried in turn, so that a city reads a few streets and the outback still finds something. */
const RADII_M = [1000, 8000, 64_000, 500_000];

const NO_LIMIT = -1;

/** The closest `count` points of which `wanted` is true, from the first radius that has as many, or from the last. */
export async function findClosest(
  sql: Sql,
  origin: Position,
  wanted: WriteSql,
  radiiM: readonly number[],
  count: number,
): Promise<NearbyPoi[]> {
  let found: NearbyPoi[] = [];
  for (const radiusM of radiiM) {
    // The inner query reads only the index, and the outer fetches the few rows that it picks.
    found = await selectPois(sql, (bind) => {
      const near = radiusM === Infinity ? 'true' : inBoxesSql(bind, boxAround(origin, radiusM));
      return `SELECT ${POI_COLUMNS}, distanceM FROM (
          SELECT rowid AS poiRow, ${distanceSql(bind, origin)} AS distanceM FROM pois
          WHERE ${near} AND ${wanted(bind)} ORDER BY distanceM, poiRow LIMIT ${count})
        CROSS JOIN pois ON pois.rowid = poiRow
        WHERE ${radiusM === Infinity ? 'true' : `distanceM <= ${bind(radiusM)}`} ORDER BY distanceM, poiRow`;
    });
    if (found.length === count) break;
  }
  return found;
}

export function findWithin(
  sql: Sql,
  origin: Position,
  categories: readonly Category[],
  radiusM: number,
): Promise<NearbyPoi[]> {
  return findClosest(sql, origin, (bind) => inCategoriesSql(bind, categories), [radiusM], NO_LIMIT);
}

export function findNearest(
  sql: Sql,
  origin: Position,
  categories: readonly Category[],
  count: number,
): Promise<NearbyPoi[]> {
  return findClosest(sql, origin, (bind) => inCategoriesSql(bind, categories), RADII_M, count);
}
