import { openReplaceableDatabase } from '@/lib/db/replaceable';
import { scratchFolder } from '@/test/support/scratch';
import { nodeDatabases } from '@/test/support/sqlite';

const CACHE_FILE = { name: 'cache.db', schema: 'CREATE TABLE entry (value TEXT)' };
const STORED_VERSION = 2;

/** Writes one row with `STORED_VERSION`, then reads the file as a release with format `version` does. */
async function reopenWithVersion(version) {
  const files = nodeDatabases(scratchFolder());
  const connection = await files.open(CACHE_FILE.name);
  await connection.exec(
    `${CACHE_FILE.schema}; INSERT INTO entry VALUES ('cached'); PRAGMA user_version = ${STORED_VERSION}`,
  );
  await connection.close();

  const onEmptied = jest.fn();
  const database = openReplaceableDatabase(files, { ...CACHE_FILE, version }, onEmptied);
  return { rows: await database.withSql((sql) => sql.all('SELECT value FROM entry')), onEmptied };
}

test('a file with the current format version is kept', async () => {
  const { rows, onEmptied } = await reopenWithVersion(STORED_VERSION);
  expect(rows).toEqual([{ value: 'cached' }]);
  expect(onEmptied).not.toHaveBeenCalled();
});

test.each([
  ['an older', STORED_VERSION + 1],
  ['a newer', STORED_VERSION - 1],
])('a file with %s format version is recreated empty', async (_, version) => {
  const { rows, onEmptied } = await reopenWithVersion(version);
  expect(rows).toEqual([]);
  expect(onEmptied).toHaveBeenCalledTimes(1);
});
