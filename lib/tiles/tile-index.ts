import type { MapStyleId } from '@/constants/map-styles';
import type { DatabaseFiles, SqlParams } from '@/lib/db/database';
import { openReplaceableDatabase } from '@/lib/db/replaceable';

import type { Tile, TileRange } from './grid';

/** A saved tile came from its source. An enlarged one was cut from a saved tile above it. */
export type TileKind = 'saved' | 'enlarged';

export interface Freshness {
  /** For an enlarged tile, when the tile that it was cut from was fetched. */
  fetchedAt: number;
  lifeMs: number;
  etag: string | null;
}

export interface TileRow extends Tile, Freshness {
  kind: TileKind;
  bytes: number;
  /** The level that the picture comes from. */
  fromZ: number;
  /** Counts up with each use. It isn't a time, so a change of clock can't upset the order. */
  used: number;
}

export interface TileTotal {
  style: MapStyleId;
  kind: TileKind;
  tiles: number;
  bytes: number;
}

const add = (row: 'new' | 'old', sign: '+' | '-'): string => `
  INSERT INTO totals VALUES (${row}.style, ${row}.kind, ${sign}1, ${sign}${row}.bytes)
  ON CONFLICT DO UPDATE SET tiles = tiles + excluded.tiles, bytes = bytes + excluded.bytes;`;

// Triggers keep the totals, so that nothing at start-up or on a write reads the whole table.
const SCHEMA = `
  CREATE TABLE tiles (
    style TEXT, z INTEGER, x INTEGER, y INTEGER, kind TEXT NOT NULL, bytes INTEGER NOT NULL,
    fromZ INTEGER NOT NULL, used INTEGER NOT NULL, fetchedAt REAL NOT NULL, lifeMs REAL NOT NULL, etag TEXT,
    PRIMARY KEY (style, z, x, y)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX tiles_by_use ON tiles (kind, used, z DESC);
  CREATE TABLE totals (
    style TEXT, kind TEXT, tiles INTEGER NOT NULL, bytes INTEGER NOT NULL, PRIMARY KEY (style, kind)
  ) STRICT, WITHOUT ROWID;
  CREATE TRIGGER tile_added AFTER INSERT ON tiles BEGIN ${add('new', '+')} END;
  CREATE TRIGGER tile_removed AFTER DELETE ON tiles BEGIN ${add('old', '-')} END;
  CREATE TRIGGER tile_replaced AFTER UPDATE OF kind, bytes ON tiles
    BEGIN ${add('old', '-')} ${add('new', '+')} END;
  CREATE TABLE in_doubt (id INTEGER PRIMARY KEY CHECK (id = 1), tiles TEXT NOT NULL) STRICT`;

const LISTED = `(style, z, x, y) IN (SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?))`;

// The plus keeps SQLite on the primary key, and off the index that starts with `kind`.
const SAVED_IN_RANGES = `
  json_each($ranges) CROSS JOIN tiles ON style = $style AND z = value ->> 'z'
    AND x BETWEEN value ->> 'left' AND value ->> 'right' AND y BETWEEN value ->> 'top' AND value ->> 'bottom'
    AND +kind = 'saved'`;

const listOf = (tiles: readonly Tile[]): string =>
  JSON.stringify(tiles.map(({ style, z, x, y }) => [style, z, x, y]));

export interface TileIndex {
  find(tiles: readonly Tile[]): Promise<TileRow[]>;
  put(rows: readonly TileRow[]): Promise<unknown>;
  touch(tiles: readonly Tile[], used: number): Promise<unknown>;
  remove(tiles: readonly Tile[]): Promise<unknown>;
  removeAll(): Promise<unknown>;
  totals(): Promise<TileTotal[]>;
  lastUse(): Promise<number>;
  /** Of tiles used together, the deepest come first, since those above can stand in for them. */
  leastUsed(kind: TileKind, count: number): Promise<TileRow[]>;
  /** The only tiles whose file and row may disagree. `all` is also what a new index says. */
  inDoubt(): Promise<Tile[] | 'all'>;
  setInDoubt(tiles: readonly Tile[] | 'all'): Promise<unknown>;
  savedIn(style: MapStyleId, ranges: readonly TileRange[]): Promise<{ tiles: number; bytes: number }>;
  /** The saved tiles in the ranges. For those deeper than `level`, x and y are of their ancestor on it. */
  savedCells(style: MapStyleId, ranges: readonly TileRange[], level: number): Promise<Omit<Tile, 'style'>[]>;
}

export function openTileIndex(databases: DatabaseFiles, onEmptied: () => void): TileIndex {
  const db = openReplaceableDatabase(databases, { name: 'tiles.db', version: 1, schema: SCHEMA }, onEmptied);
  const all = <Row>(source: string, params?: SqlParams): Promise<Row[]> =>
    db.withSql((sql) => sql.all<Row>(source, params));
  const run = (source: string, params?: SqlParams): Promise<unknown> =>
    db.withSql((sql) => sql.run(source, params));

  return {
    find: (tiles) => all(`SELECT * FROM tiles WHERE ${LISTED}`, [listOf(tiles)]),
    put: (rows) =>
      run(
        `INSERT INTO tiles
         SELECT value ->> 'style', value ->> 'z', value ->> 'x', value ->> 'y', value ->> 'kind', value ->> 'bytes',
           value ->> 'fromZ', value ->> 'used', value ->> 'fetchedAt', value ->> 'lifeMs', value ->> 'etag'
         FROM json_each(?) WHERE true
         ON CONFLICT DO UPDATE SET kind = excluded.kind, bytes = excluded.bytes, fromZ = excluded.fromZ,
           used = excluded.used, fetchedAt = excluded.fetchedAt, lifeMs = excluded.lifeMs, etag = excluded.etag`,
        [JSON.stringify(rows)],
      ),
    touch: (tiles, used) => run(`UPDATE tiles SET used = ? WHERE ${LISTED}`, [used, listOf(tiles)]),
    remove: (tiles) => run(`DELETE FROM tiles WHERE ${LISTED}`, [listOf(tiles)]),
    removeAll: () => run('DELETE FROM tiles'),
    totals: () => all('SELECT * FROM totals'),
    async lastUse() {
      const rows = await all<{ used: number | null }>(
        `SELECT max(used) AS used FROM tiles WHERE kind = 'saved'
         UNION ALL SELECT max(used) FROM tiles WHERE kind = 'enlarged'`,
      );
      return Math.max(...rows.map(({ used }) => used ?? 0));
    },
    leastUsed: (kind, count) =>
      all('SELECT * FROM tiles WHERE kind = ? ORDER BY used, z DESC LIMIT ?', [kind, count]),
    async inDoubt() {
      const [row] = await all<{ tiles: string }>('SELECT tiles FROM in_doubt');
      return row ? JSON.parse(row.tiles) : 'all';
    },
    setInDoubt: (tiles) =>
      run('REPLACE INTO in_doubt VALUES (1, ?)', [JSON.stringify(tiles, ['style', 'z', 'x', 'y'])]),
    async savedIn(style, ranges) {
      const [sum = { tiles: 0, bytes: 0 }] = await all<{ tiles: number; bytes: number }>(
        `SELECT count(*) AS tiles, total(bytes) AS bytes FROM ${SAVED_IN_RANGES}`,
        { $style: style, $ranges: JSON.stringify(ranges) },
      );
      return sum;
    },
    savedCells: (style, ranges, level) =>
      all(
        `SELECT DISTINCT z, x >> max(0, z - $level) AS x, y >> max(0, z - $level) AS y FROM ${SAVED_IN_RANGES}`,
        { $style: style, $ranges: JSON.stringify(ranges), $level: level },
      ),
  };
}
