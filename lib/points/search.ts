import { CATEGORY_IDS } from '@/constants/categories';
import type { Sql } from '@/lib/db/database';
import { characterCount } from '@/lib/format/name';
import type { Position } from '@/lib/geo/sphere';

import { foldQuery } from './fold-name';
import { findClosest } from './nearest';
import type { NearbyPoi } from './place';
import { inCategoriesSql, inListSql, select, type Bind, type WriteSql } from './sql';

export const MIN_QUERY_LENGTH = 2;

/** Of names that start with the query, and again of names that hold it further on. */
const MATCHES_OF_EACH_KIND = 50;

/** With this many matches, looking outwards from the traveller is quicker than measuring to them all. */
const MANY_MATCHES = 2000;
const RADII_M = [8000, 64_000, 500_000, Infinity];

/** Sorts after every other character. */
const LAST_CHARACTER = 'char(1114111)';

export function isSearchable(query: string): boolean {
  return characterCount(query.trim()) >= MIN_QUERY_LENGTH;
}

/** SQL that is true of a wanted name, given the SQL for the name. */
type NameTest = (bind: Bind, name: string) => string;

async function closestMatches(sql: Sql, origin: Position, matches: NameTest): Promise<NearbyPoi[]> {
  const [first] = await select<{ count: number; poiRows: string }>(
    sql,
    (bind) => `SELECT count(*) AS count, json_group_array(poiRow) AS poiRows
      FROM (SELECT rowid AS poiRow FROM pois WHERE ${matches(bind, 'folded')} LIMIT ${MANY_MATCHES})`,
  );
  if (!first?.count) return [];
  if (first.count < MANY_MATCHES) {
    const listed: WriteSql = (bind) => inListSql(bind, 'rowid', first.poiRows);
    return findClosest(sql, origin, listed, [Infinity], MATCHES_OF_EACH_KIND);
  }
  // Naming the categories, and the plus sign, steer SQLite to the index by place and off the one by name.
  const byPlace: WriteSql = (bind) =>
    `${inCategoriesSql(bind, CATEGORY_IDS)} AND ${matches(bind, '+folded')}`;
  return findClosest(sql, origin, byPlace, RADII_M, MATCHES_OF_EACH_KIND);
}

export async function findByName(sql: Sql, query: string, origin: Position): Promise<NearbyPoi[]> {
  const spellings = foldQuery(query);
  if (spellings.length === 0) return [];
  const inAnySpelling = (bind: Bind, test: (text: string) => string): string =>
    `(${spellings.map(bind).map(test).join(' OR ')})`;
  const starts: NameTest = (bind, name) =>
    inAnySpelling(bind, (text) => `${name} BETWEEN ${text} AND ${text} || ${LAST_CHARACTER}`);
  const holds: NameTest = (bind, name) =>
    `${inAnySpelling(bind, (text) => `instr(${name}, ${text})`)} AND NOT ${starts(bind, name)}`;
  const found = [
    ...(await closestMatches(sql, origin, starts)),
    ...(await closestMatches(sql, origin, holds)),
  ];
  return found.sort((a, b) => a.distanceM - b.distanceM);
}
