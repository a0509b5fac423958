import { CATEGORY_IDS } from '@/constants/categories';
import type { Sql } from '@/lib/db/database';
import { splitAtAntimeridian, type Box } from '@/lib/geo/box';
import { project, unproject, worldSize } from '@/lib/geo/mercator';
import { RADIANS_PER_DEGREE, type Position } from '@/lib/geo/sphere';

import { filterSql, type MarkerFilter } from './filter';
import { inCategoriesSql, select, type Bind } from './sql';

/** The points in one square of a grid fixed to the world: their mean position and their extent. */
export interface Cell extends Position, Box {
  x: number;
  y: number;
  count: number;
  /** The row of one of the points. */
  poiRow: number;
  /** A bit for each of `CATEGORY_IDS` that is present. */
  categoryBits: number;
}

/** In screen points. */
const CELL_SIZE = 32;

/** Cells at these zooms are summed once, in the sync, so a wide view costs the same however many points it holds. */
const STORED_ZOOMS = [12, 10, 8, 6, 4];

const cellsAcross = (zoom: number): number => worldSize(zoom) / CELL_SIZE;

const SUMS = `sum(count) AS count, min(poiRow) AS poiRow,
  sum(lat * count) / sum(count) AS lat, sum(lon * count) / sum(count) AS lon,
  min(south) AS south, max(north) AS north, min(west) AS west, max(east) AS east`;

const CATEGORY_BIT = `CASE category ${CATEGORY_IDS.map((id, bit) => `WHEN '${id}' THEN ${1 << bit}`).join(' ')} END`;

/** Each point as a cell of its own, placed as `project` places it. */
function fromPoints(zoom: number, where = 'true'): string {
  const across = cellsAcross(zoom);
  return `SELECT category, CAST((lon / 360 + 0.5) * ${across} AS INTEGER) - (lon = 180) AS x,
    CAST((0.5 - atanh(sin(lat * ${RADIANS_PER_DEGREE})) / ${2 * Math.PI}) * ${across} AS INTEGER) AS y,
    1 AS count, rowid AS poiRow, lat, lon, lat AS south, lat AS north, lon AS west, lon AS east
    FROM pois WHERE ${where}`;
}

/** The cells stored at one zoom, placed on the grid of the same or a wider one. */
function fromStored(stored: number, zoom: number, where = 'true'): string {
  return `SELECT category, x >> ${stored - zoom} AS x, y >> ${stored - zoom} AS y,
    count, poiRow, lat, lon, south, north, west, east FROM cells WHERE zoom = ${stored} AND ${where}`;
}

export const STORE_CELLS = STORED_ZOOMS.map((zoom, index) => {
  const finer = STORED_ZOOMS[index - 1];
  return `INSERT INTO cells SELECT ${zoom}, category, x, y, ${SUMS}
    FROM (${finer ? fromStored(finer, zoom) : fromPoints(zoom)}) GROUP BY category, x, y`;
}).join(';');

/** What goes into the whole of each cell that the box touches. The box doesn't cross 180°. */
function partsSql(bind: Bind, box: Box, zoom: number, filter: MarkerFilter): string {
  const across = cellsAcross(zoom);
  const northWest = project({ lat: box.north, lon: box.west });
  const southEast = project({ lat: box.south, lon: box.east });
  const start = {
    x: Math.floor(northWest.x * across) / across,
    y: Math.floor(northWest.y * across) / across,
  };
  const end = { x: Math.ceil(southEast.x * across) / across, y: Math.ceil(southEast.y * across) / across };

  // The distance filter cuts through cells, so it needs the points themselves.
  const stored = filter.within ? undefined : STORED_ZOOMS.findLast((level) => level >= zoom);
  if (stored === undefined) {
    const { lat: north, lon: west } = unproject(start);
    const { lat: south, lon: east } = unproject(end);
    return fromPoints(zoom, filterSql(bind, { south, north, west, east }, filter));
  }
  const scale = cellsAcross(stored);
  const range = (axis: 'x' | 'y'): string =>
    `cells.${axis} BETWEEN ${bind(start[axis] * scale)} AND ${bind(end[axis] * scale - 1)}`;
  return fromStored(
    stored,
    zoom,
    `${inCategoriesSql(bind, filter.categories)} AND ${range('x')} AND ${range('y')}`,
  );
}

/**
 * The cells of a whole-number zoom that the box touches, heaviest first. Ties are in a fixed but scattered
 * order, so that a cell coming into view can't regroup a whole row of its neighbours.
 */
export function findCells(sql: Sql, box: Box, zoom: number, filter: MarkerFilter): Promise<Cell[]> {
  // The two ends of a box that all but circles the world would share a cell.
  const circlesWorld = box.east - box.west > 360 - 720 / cellsAcross(zoom);
  const sides = splitAtAntimeridian(circlesWorld ? { ...box, west: -180, east: 180 } : box);
  return select(
    sql,
    (bind) => `SELECT x, y, ${SUMS}, sum(DISTINCT ${CATEGORY_BIT}) AS categoryBits
      FROM (${sides.map((side) => partsSql(bind, side, zoom, filter)).join(' UNION ALL ')})
      GROUP BY x, y ORDER BY sum(count) DESC, x % 2, y % 2, x % 4, y % 4, x, y`,
  );
}
