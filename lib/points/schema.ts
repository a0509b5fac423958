import type { Database, DatabaseFiles } from '@/lib/db/database';
import { openReplaceableDatabase } from '@/lib/db/replaceable';

import { POI_FIELDS, type FieldRule } from './record';

function check(field: string, rule: FieldRule): string {
  switch (rule.type) {
    case 'text':
      return `length(${field}) BETWEEN ${rule.required ? 1 : 0} AND ${rule.maxLength}`;
    case 'number':
      return `${field} BETWEEN ${rule.min} AND ${rule.max}`;
    case 'date':
      // The modifier makes SQLite carry a day such as 30 February into the next month.
      return `date(substr(${field}, 1, 10) || 'T00:00', '+0 days') IS substr(${field}, 1, 10)`;
  }
}

/** Each check is named as SQLite names a column in its other refusals, so that every refusal tells its field. */
function column([field, rule]: [string, FieldRule]): string {
  const type = `${rule.type === 'number' ? 'REAL' : 'TEXT'}${rule.required ? ' NOT NULL' : ''}`;
  return `${field} ${type} CONSTRAINT "pois.${field}" CHECK (${check(field, rule)})`;
}

export const POI_COLUMNS = Object.keys(POI_FIELDS).join(', ');

export const CREATE_INDEXES = `
  CREATE UNIQUE INDEX pois_by_id ON pois (id);
  CREATE INDEX pois_by_name ON pois (folded);
  CREATE INDEX pois_by_place ON pois (category, lat, lon, folded)`;

export const DROP_INDEXES = 'DROP INDEX pois_by_id; DROP INDEX pois_by_name; DROP INDEX pois_by_place';

/** `folded` is the folded name and a space, so that a search can ask for the end of any word. */
const SCHEMA = `
  CREATE TABLE dataset (
    version INTEGER NOT NULL, poiCount INTEGER NOT NULL, attribution TEXT, etag TEXT, syncedAt TEXT NOT NULL
  ) STRICT;
  CREATE TABLE pois (${Object.entries(POI_FIELDS).map(column).join(', ')}, folded TEXT) STRICT;
  CREATE TABLE cells (
    zoom INTEGER, category TEXT, x INTEGER, y INTEGER, count INTEGER, poiRow INTEGER,
    lat REAL, lon REAL, south REAL, north REAL, west REAL, east REAL,
    PRIMARY KEY (zoom, category, x, y)
  ) STRICT, WITHOUT ROWID;
  ${CREATE_INDEXES}`;

export function openPointsDatabase(files: DatabaseFiles, onEmptied: () => void): Database {
  return openReplaceableDatabase(files, { name: 'points.db', version: 1, schema: SCHEMA }, onEmptied);
}
