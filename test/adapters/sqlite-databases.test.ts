import * as SQLite from 'expo-sqlite';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { sqliteDatabases } from '@/adapters/sqlite-databases';
import { openReplaceableDatabase } from '@/lib/db/replaceable';

jest.mock('expo-sqlite', () => jest.requireActual('./support/expo-sqlite').expoSqlite);

const folder = SQLite.defaultDatabaseDirectory;
const filesOf = (name) => readdirSync(folder).filter((file) => file.startsWith(name));
const open = (name, onEmptied) =>
  openReplaceableDatabase(
    sqliteDatabases,
    { name, version: 1, schema: 'CREATE TABLE pubs (name TEXT)' },
    onEmptied,
  );

test('a file is opened once, on a connection of its own, with the settings that the library leaves out', async () => {
  const database = open('once.db');
  const pragma = (name) => database.withSql((sql) => sql.all(`PRAGMA ${name}`));
  expect(await Promise.all(['journal_mode', 'foreign_keys', 'busy_timeout'].map(pragma))).toEqual([
    [{ journal_mode: 'wal' }],
    [{ foreign_keys: 1 }],
    [{ timeout: 5000 }],
  ]);
  expect(SQLite.openDatabaseAsync.mock.calls).toEqual([['once.db', { useNewConnection: true }]]);
});

test('binds values by position and by name', async () => {
  const rows = await open('bound.db').transaction(async (sql) => {
    expect(await sql.run('INSERT INTO pubs VALUES (?), (?)', ['Bill’s', "Bill's"])).toMatchObject({
      changes: 2,
    });
    return sql.all('SELECT * FROM pubs WHERE name = $name', { $name: "Bill's" });
  });
  expect(rows).toEqual([{ name: "Bill's" }]);
});

test('a failed statement rejects with its own error, not that of finalizing it', async () => {
  const insertion = open('failing.db').withSql((sql) => sql.run('INSERT INTO pubs VALUES (json(?))', ['{']));

  await expect(insertion).rejects.toMatchObject({ message: 'malformed JSON' });
});

test('removing a file takes its side files too', async () => {
  for (const suffix of ['', '-wal', '-shm'])
    writeFileSync(join(folder, `killed.db${suffix}`), 'left by a kill');
  await sqliteDatabases.remove('killed.db');
  expect(filesOf('killed.db')).toEqual([]);
});

test('a corrupt file with no side files is made anew', async () => {
  writeFileSync(join(folder, 'corrupt.db'), 'not a database'.repeat(100));
  const onEmptied = jest.fn();
  expect(await open('corrupt.db', onEmptied).withSql((sql) => sql.all('SELECT * FROM pubs'))).toEqual([]);
  expect(onEmptied).toHaveBeenCalledTimes(1);
});
