import { CATEGORY_IDS } from '@/constants/categories';
import { errorMessage } from '@/lib/async/error-message';
import type { Sql } from '@/lib/db/database';
import { countOf, formatCount } from '@/lib/format/quantity';

import { STORE_CELLS } from './cells';
import { foldName, foldNameSql } from './fold-name';
import { POI_FIELDS, type FieldRule } from './record';
import { CREATE_INDEXES, DROP_INDEXES, POI_COLUMNS } from './schema';

/** What is known of the points on the phone. */
export interface DataVersion {
  version: number;
  /** The points stored, which leaves out any of a category that this release doesn't know. */
  poiCount: number;
  attribution: string | null;
  etag: string | null;
  syncedAt: string;
}

const MAX_ATTRIBUTION_LENGTH = 4000;

/** Names folded in one stretch of JavaScript. */
const FOLD_BATCH = 200;

const BYTE_ORDER_MARK = [0xef, 0xbb, 0xbf];

/** SQLite copies the whole body at each mention of this, so a statement has as few as it can. */
const BODY = 'CAST($body AS TEXT)';

const READ_HEADER = `
  SELECT json_extract(${BODY}, '$.version', '$.poiCount', '$.attribution') AS fields,
    json_array_length(${BODY}, '$.pois') AS listed
  WHERE json_valid(${BODY})`;

/** A strict table would turn 5 into "5" and back, so a value of the wrong type becomes a blob, which it refuses. */
function readField([field, { type }]: [string, FieldRule]): string {
  const accepted = type === 'number' ? ['real', 'integer'] : ['text'];
  const cases = accepted.map((name) => `WHEN '${name}' THEN record ->> '$.${field}'`).join(' ');
  return `CASE ifnull(json_type(record, '$.${field}'), 'null') ${cases} WHEN 'null' THEN NULL ELSE x'00' END AS ${field}`;
}

// OFFSET stops SQLite from merging a subquery into its parent, where it would be worked out again at each use.
const INSERT_POIS = `
  WITH records AS (
    SELECT iif(type = 'object', jsonb(value), NULL) AS record FROM json_each(${BODY}, '$.pois') LIMIT -1 OFFSET 0
  ), fields AS (SELECT ${Object.entries(POI_FIELDS).map(readField).join(', ')} FROM records LIMIT -1 OFFSET 0)
  INSERT INTO pois SELECT ${POI_COLUMNS}, ${foldNameSql('name')} || ' ' FROM fields
  WHERE typeof(category) != 'text' OR category IN ('', ${CATEGORY_IDS.map((id) => `'${id}'`).join(', ')})`;

async function readHeader(
  sql: Sql,
  $body: Uint8Array,
): Promise<Pick<DataVersion, 'version' | 'attribution'>> {
  if ($body.length === 0) throw new Error('The server sent an empty reply.');
  const [header] = await sql.all<{ fields: string; listed: number | null }>(READ_HEADER, { $body });
  if (!header) throw new Error('The download was cut short or wasn’t point data.');
  const { fields, listed } = header;
  const [version, promised, attribution] = JSON.parse(fields) as unknown[];
  if (!listed) throw new Error('The download held no points.');
  if (typeof version !== 'number' || version < 0 || !Number.isSafeInteger(version))
    throw new Error('The download had no valid version number.');
  if (typeof promised !== 'number') throw new Error('The download had no point count.');
  if (promised !== listed)
    throw new Error(`The download held ${countOf(listed, 'point')} instead of ${formatCount(promised)}.`);
  return {
    version,
    attribution: typeof attribution === 'string' ? attribution.slice(0, MAX_ATTRIBUTION_LENGTH) : null,
  };
}

/** Folds the names that SQLite couldn't. */
async function foldRemainingNames(sql: Sql): Promise<void> {
  for (let after = 0; ;) {
    const rows = await sql.all<{ poiRow: number; name: string }>(
      `SELECT rowid AS poiRow, name FROM pois WHERE rowid > ? AND folded IS NULL ORDER BY rowid LIMIT ${FOLD_BATCH}`,
      [after],
    );
    const last = rows.at(-1);
    if (!last) return;
    await sql.run('UPDATE pois SET folded = value ->> 1 FROM json_each(?) WHERE pois.rowid = value ->> 0', [
      JSON.stringify(rows.map(({ poiRow, name }) => [poiRow, `${foldName(name)} `])),
    ]);
    after = last.poiRow;
  }
}

function explainRefusal(error: unknown): never {
  const message = errorMessage(error);
  const field = /(?:constraint failed:|cannot store .* column) pois\.(\w+)/.exec(message)?.[1];
  if (!field) throw error;
  throw new Error(
    message.includes('UNIQUE')
      ? 'Two points in the download had the same id.'
      : `A point in the download had a missing or invalid “${field}”.`,
  );
}

/**
 * Replaces every point with those in a body of `GET /pois`, which only SQLite parses. Call it in a transaction.
 * An unsound body is refused with a sentence for the traveller.
 */
export async function replaceDataset(
  sql: Sql,
  bytes: Uint8Array,
  { etag, syncedAt }: Pick<DataVersion, 'etag' | 'syncedAt'>,
): Promise<DataVersion> {
  const isMarked = BYTE_ORDER_MARK.every((byte, index) => bytes[index] === byte);
  const body = isMarked ? bytes.slice(BYTE_ORDER_MARK.length) : bytes;
  const { version, attribution } = await readHeader(sql, body);
  await sql.exec(`${DROP_INDEXES}; DELETE FROM pois; DELETE FROM cells; DELETE FROM dataset`);
  const { changes: poiCount } = await sql.run(INSERT_POIS, { $body: body }).catch(explainRefusal);
  if (poiCount === 0) throw new Error('The download held no kind of point that this app knows.');
  await foldRemainingNames(sql);
  await sql.exec(CREATE_INDEXES).catch(explainRefusal);
  await sql.exec(STORE_CELLS);
  await sql.run('INSERT INTO dataset VALUES (?, ?, ?, ?, ?)', [
    version,
    poiCount,
    attribution,
    etag,
    syncedAt,
  ]);
  return { version, poiCount, attribution, etag, syncedAt };
}

/** Null before the first sync. */
export async function readDataVersion(sql: Sql): Promise<DataVersion | null> {
  const [stored] = await sql.all<DataVersion>('SELECT * FROM dataset');
  return stored ?? null;
}

export async function renewDataVersion(sql: Sql, syncedAt: string): Promise<DataVersion | null> {
  await sql.run('UPDATE dataset SET syncedAt = ?', [syncedAt]);
  return readDataVersion(sql);
}
