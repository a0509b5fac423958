import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { openPersonalDatabase } from '@/lib/db/personal';
import { KM } from '@/test/support/geo';
import { poi, testPhone } from '@/test/support/runtime';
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
