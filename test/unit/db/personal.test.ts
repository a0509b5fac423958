import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { readSchemaVersion } from '@/lib/db/database';
import { storageFailure } from '@/lib/db/faults';
import { MIGRATIONS } from '@/lib/db/migrations';
import { openPersonalDatabase } from '@/lib/db/personal';
import { KM } from '@/test/support/geo';
import { poi, testPhone } from '@/test/support/runtime';
import { scratchFolder } from '@/test/support/scratch';
import { nodeDatabases } from '@/test/support/sqlite';

const addCrawl = (sql, id) => sql.run('INSERT INTO crawl VALUES (?, ?, ?)', [id, 'Friday', '2027-01-07']);
const crawlIds = async (sql) => (await sql.all('SELECT id FROM crawl')).map(({ id }) => id);

test('other work neither joins nor sees a transaction that goes on to fail', async () => {
  const personal = openPersonalDatabase(nodeDatabases(), () => {});
  const failing = personal.transaction(async (sql) => {
    await addCrawl(sql, 'undone');
    await new Promise((resolve) => setTimeout(resolve, 10));
    throw new Error('Changed my mind');
  });
  const other = personal.withSql((sql) => addCrawl(sql, 'kept'));

  await expect(failing).rejects.toThrow('Changed my mind');
  await other;
  expect(await personal.withSql(crawlIds)).toEqual(['kept']);
});

test('a file that can’t be opened for now is tried again, and not taken for damaged', async () => {
  const files = nodeDatabases();
  const open = jest.fn(files.open).mockRejectedValueOnce(new Error('database is locked'));
  const onUnusable = jest.fn();
  const personal = openPersonalDatabase({ ...files, open }, onUnusable);

  await expect(personal.withSql(crawlIds)).rejects.toThrow('locked');
  expect(await personal.withSql(crawlIds)).toEqual([]);
  expect(onUnusable).not.toHaveBeenCalled();
});

test.each([
  ['a wrecked header', /is damaged/, (bytes) => bytes.fill(0x55, 0, 100)],
  ['a wrecked table', /is damaged/, (bytes) => bytes.fill(0x55, 3 * 4096, 5 * 4096)],
  ['its end cut off', /is damaged/, (bytes) => bytes.subarray(0, 2 * 4096)],
  ['a newer format', /newer version/, (bytes) => (bytes.writeUInt32BE(99, 60), bytes)],
])(
  'a personal file with %s is left as it is, the app says so, and alerts go on',
  async (_, message, spoil) => {
    const phone = testPhone({ pois: [poi('Royal Hotel', 'pub', -30 + 3 * KM, 135)] });
    const { personal } = await phone.launch();
    await personal.withSql((sql) => addCrawl(sql, 'precious'));
    await phone.kill();
    const path = join(phone.folder, 'personal.db');
    const spoilt = spoil(readFileSync(path));
    writeFileSync(path, spoilt);

    const app = await phone.launch();
    await expect(app.personal.withSql((sql) => addCrawl(sql, 'new'))).rejects.toThrow(message);
    for (const lat of [-30, -29.9998]) {
      await phone.clock.advance(1000);
      await phone.fix(lat, 135, { speedMs: 25 });
    }
    await phone.kill();

    expect(app.notices.getState().storageFault).toMatch(message);
    expect(phone.device.getState().alerts).toHaveLength(1);
    expect(readFileSync(path).equals(spoilt)).toBe(true);
  },
);

test('corruption detected after opening is reported, and blocks all further statements', async () => {
  const executeStatement = jest.fn((execute) => execute());
  const onUnusable = jest.fn();
  const personal = openPersonalDatabase(nodeDatabases(undefined, executeStatement), onUnusable);
  await personal.withSql((sql) => addCrawl(sql, 'first'));

  executeStatement.mockRejectedValueOnce(new Error('database disk image is malformed'));
  await expect(personal.withSql(crawlIds)).rejects.toThrow('is damaged');
  executeStatement.mockClear();
  await expect(personal.withSql((sql) => addCrawl(sql, 'second'))).rejects.toThrow('is damaged');

  expect(executeStatement).not.toHaveBeenCalled();
  expect(onUnusable).toHaveBeenCalledTimes(1);
});

test('a real SQLITE_FULL error is recognised, and rolls back only its own transaction', async () => {
  const personal = openPersonalDatabase(nodeDatabases(scratchFolder()), () => {});
  await personal.withSql((sql) => addCrawl(sql, 'committed'));
  // SQLite raises a `max_page_count` that is too small to the current page count.
  await personal.withSql((sql) => sql.exec('PRAGMA max_page_count = 1'));

  const transaction = personal.transaction(async (sql) => {
    await addCrawl(sql, 'rolled back');
    await addCrawl(sql, 'x'.repeat(100_000));
  });

  expect(await transaction.catch(storageFailure)).toBe('The phone’s storage is full.');
  expect(await personal.withSql(crawlIds)).toEqual(['committed']);
});

test('a migration that fails before its commit is rolled back and retried', async () => {
  let isDiskFull = true;
  const files = nodeDatabases(scratchFolder(), (execute, { source }) => {
    if (isDiskFull && source === 'COMMIT') throw new Error('database or disk is full');
    return execute();
  });
  const personal = openPersonalDatabase(files, () => {});
  await expect(personal.withSql(crawlIds)).rejects.toThrow('disk is full');

  isDiskFull = false;
  expect(await personal.withSql(readSchemaVersion)).toBe(MIGRATIONS.length);
});
