import type { Sql } from '@/lib/db/database';
import { characterCount } from '@/lib/format/name';
import type { Position } from '@/lib/geo/sphere';

import { foldQuery } from './fold-name';
import type { NearbyPoi } from './place';
import { distanceSql, selectNearby } from './sql';

/** Of names that start with the query, and again of names that hold it further on. */
const MATCHES_OF_EACH_KIND = 50;

export const MIN_QUERY_LENGTH = 2;

export function isSearchable(query: string): boolean {
  return characterCount(query.trim()) >= MIN_QUERY_LENGTH;
}

export async function findByName(sql: Sql, query: string, origin: Position): Promise<NearbyPoi[]> {
  const spellings = foldQuery(query);
  if (spellings.length === 0) return [];
  return selectNearby(sql, (bind) => {
    const places = spellings.map(
      (spelling) => `instr(${spelling.endsWith(' ') ? "folded || ' '" : 'folded'}, ${bind(spelling)})`,
    );
    const nearest = (kind: string): string => `SELECT * FROM (
      SELECT poiRow, distanceM FROM matches WHERE ${kind} ORDER BY distanceM, poiRow LIMIT ${MATCHES_OF_EACH_KIND})`;
    return `WITH matches AS MATERIALIZED (
        SELECT rowid AS poiRow, ${distanceSql(bind, origin)} AS distanceM, 1 IN (${places.join(', ')}) AS isPrefix
        FROM pois INDEXED BY pois_by_place WHERE ${places.join(' OR ')})
      ${nearest('isPrefix')} UNION ALL ${nearest('NOT isPrefix')}`;
  });
}
