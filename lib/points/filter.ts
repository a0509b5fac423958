import type { Category } from '@/constants/categories';
import { boxAround, type Box } from '@/lib/geo/box';
import type { Position } from '@/lib/geo/sphere';

import { distanceSql, inBoxesSql, inCategoriesSql, type Bind } from './sql';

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
