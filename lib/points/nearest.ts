import type { Category } from '@/constants/categories';
import type { Sql } from '@/lib/db/database';
import { boxAround } from '@/lib/geo/box';
import type { Position } from '@/lib/geo/sphere';

import type { NearbyPoi } from './place';
import { distanceSql, inBoxesSql, inCategoriesSql, selectNearby } from './sql';

/** Tried in turn, so that a city reads a few streets and the outback still finds something. */
const RADII_M = [1000, 8000, 64_000, 500_000];

const NO_LIMIT = -1;

export function findWithin(
  sql: Sql,
  origin: Position,
  categories: readonly Category[],
  radiusM: number,
  limit = NO_LIMIT,
): Promise<NearbyPoi[]> {
  return selectNearby(
    sql,
    (bind) => `SELECT rowid AS poiRow, ${distanceSql(bind, origin)} AS distanceM FROM pois
      WHERE ${inCategoriesSql(bind, categories)} AND ${inBoxesSql(bind, boxAround(origin, radiusM))}
        AND distanceM <= ${bind(radiusM)}
      ORDER BY distanceM, poiRow LIMIT ${limit}`,
  );
}

export async function findNearest(
  sql: Sql,
  origin: Position,
  categories: readonly Category[],
  count: number,
): Promise<NearbyPoi[]> {
  let found: NearbyPoi[] = [];
  for (const radiusM of RADII_M) {
    found = await findWithin(sql, origin, categories, radiusM, count);
    if (found.length === count) break;
  }
  return found;
}
