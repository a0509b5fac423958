import { replaceDataset } from '@/lib/points/dataset';
import { createPointQueries } from '@/lib/points/queries';
import { openPointsDatabase } from '@/lib/points/schema';

import { nodeDatabases } from './sqlite';

/** A point database, in memory unless given a folder, that holds a body of `GET /pois`. */
export async function storePoints(bytes, folder?) {
  const database = openPointsDatabase(nodeDatabases(folder), () => {});
  await database.transaction((sql) => replaceDataset(sql, bytes, { etag: null, syncedAt: '2027-01-07' }));
  await database.withSql((sql) => sql.exec('PRAGMA wal_checkpoint(TRUNCATE)'));
  return { database, queries: createPointQueries(database) };
}

/** The queries over these points. */
export async function queriesOver(pois) {
  return (await storePoints(Buffer.from(JSON.stringify({ version: 1, poiCount: pois.length, pois }))))
    .queries;
}

/** How many points the markers stand for. */
export const pointsBehind = (markers) =>
  markers.reduce(
    (sum, { subject, label }) => sum + (subject.kind === 'cluster' ? Number(label.replace(/\D/g, '')) : 1),
    0,
  );
