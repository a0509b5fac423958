import type { Category } from '@/constants/categories';
import type { Sql } from '@/lib/db/database';
import { boxAround, type Box } from '@/lib/geo/box';
import type { Position } from '@/lib/geo/sphere';

import type { Poi } from './record';
import { POI_COLUMNS } from './schema';
import { distanceSql, inBoxesSql, inCategoriesSql, selectPois, type Bind } from './sql';

/** Which points get markers. */
export interface MarkerFilter {
  categories: readonly Category[];
  within: { origin: Position; radiusM: number } | null;
}

/** True of a point in the box that passes the filter. */
export function filterSql(bind: Bind, box: Box, { categories, within }: MarkerFilter): string {
  const chosen = inCategoriesSql(bind, categories);
  if (!within) return `${chosen} AND ${inBoxesSql(bind, box)}`;
  const { origin, radiusM } = within;
  const near = inBoxesSql(bind, box, boxAround(origin, radiusM));
  return `${chosen} AND ${near} AND ${distanceSql(bind, origin)} <= ${bind(radiusM)}`;
}

/** An edge carried across 180° is rounded, which would leave out a point that lies on it. */
const ROUNDING_DEGREES = 1e-9;

export function findInBox(sql: Sql, box: Box, filter: MarkerFilter): Promise<Poi[]> {
  const widened = { ...box, west: box.west - ROUNDING_DEGREES, east: box.east + ROUNDING_DEGREES };
  return selectPois(
    sql,
    (bind) => `SELECT ${POI_COLUMNS} FROM pois WHERE ${filterSql(bind, widened, filter)}`,
  );
}
