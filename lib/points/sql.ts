import type { Category } from '@/constants/categories';
import type { Sql, SqlValue } from '@/lib/db/database';
import { splitAtAntimeridian, type Box } from '@/lib/geo/box';
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, type Position } from '@/lib/geo/sphere';

import { POI_FIELDS, type Poi } from './record';
import { POI_COLUMNS } from './schema';

/** Makes a value a parameter of the statement being written, and gives the text that stands for it. */
export type Bind = (value: SqlValue) => string;

export type WriteSql = (bind: Bind) => string;

export function select<Row>(sql: Sql, write: WriteSql): Promise<Row[]> {
  const params: Record<string, SqlValue> = {};
  let count = 0;
  const source = write((value) => {
    const name = `$p${count++}`;
    params[name] = value;
    return name;
  });
  return sql.all<Row>(source, params);
}

const OPTIONAL_FIELDS = (Object.keys(POI_FIELDS) as (keyof Poi)[]).filter(
  (field) => !POI_FIELDS[field].required,
);

/** As `select`, for rows that are points: a field that the record left out is left out again. */
export async function selectPois<Row extends Poi>(sql: Sql, write: WriteSql): Promise<Row[]> {
  const rows = await select<Row>(sql, write);
  for (const row of rows) for (const field of OPTIONAL_FIELDS) if (row[field] === null) delete row[field];
  return rows;
}

export async function selectByKey(
  sql: Sql,
  column: 'id' | 'rowid',
  keys: readonly (string | number)[],
): Promise<Poi[]> {
  if (keys.length === 0) return [];
  return selectPois(
    sql,
    (bind) => `SELECT ${POI_COLUMNS} FROM pois WHERE ${inListSql(bind, column, JSON.stringify(keys))}`,
  );
}

/** The list is a JSON array, so that no length of it runs out of parameters. */
export function inListSql(bind: Bind, column: string, list: string): string {
  return `${column} IN (SELECT value FROM json_each(${bind(list)}))`;
}

/** Haversine metres from the origin to a row. */
export function distanceSql(bind: Bind, { lat, lon }: Position): string {
  const half = RADIANS_PER_DEGREE / 2;
  const northSouth = `pow(sin((lat - ${bind(lat)}) * ${half}), 2)`;
  const eastWest = `pow(sin((lon - ${bind(lon)}) * ${half}), 2)`;
  const narrowing = `${bind(Math.cos(lat * RADIANS_PER_DEGREE))} * cos(lat * ${RADIANS_PER_DEGREE})`;
  return `${2 * EARTH_RADIUS_M} * asin(min(1, sqrt(${northSouth} + ${narrowing} * ${eastWest})))`;
}

export function inCategoriesSql(bind: Bind, categories: readonly Category[]): string {
  return `category IN (${categories.map(bind).join(', ')})`;
}

/** True of a row that lies in all of the boxes. Their latitudes make one range, for the index to search. */
export function inBoxesSql(bind: Bind, ...boxes: Box[]): string {
  const south = Math.max(...boxes.map((box) => box.south));
  const north = Math.min(...boxes.map((box) => box.north));
  const across = ({ west, east }: Box): string => `lon BETWEEN ${bind(west)} AND ${bind(east)}`;
  return [
    `lat BETWEEN ${bind(south)} AND ${bind(north)}`,
    ...boxes.map((box) => `(${splitAtAntimeridian(box).map(across).join(' OR ')})`),
  ].join(' AND ');
}
