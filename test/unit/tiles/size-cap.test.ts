import { randomUUID } from 'node:crypto';

import { createTileCache } from '@/lib/tiles/cache';
import { ENLARGED_MARK } from '@/lib/tiles/shelf';
import { nodeDatabases } from '@/test/support/sqlite';
import { memoryTiles } from '@/test/support/tiles';

const CAP_BYTES = 10_000;
const TILE_BYTES = new Uint8Array(3000);
const FRESHNESS = { fetchedAt: 0, lifeMs: 0, etag: null };

function createSmallCache(aroundSql) {
  const tiles = memoryTiles();
  const { contents } = tiles.files;
  const cache = createTileCache(
    { tiles, newId: randomUUID, databases: nodeDatabases(undefined, aroundSql) },
    { capBytes: CAP_BYTES, onTotals() {}, onWritten() {} },
  );
  return {
    contents,
    saveTile: (y) => cache.save({ style: 'topo', z: 10, x: 900, y }, TILE_BYTES, FRESHNESS),
    countTileFiles: () => [...contents.keys()].filter((path) => !path.endsWith(ENLARGED_MARK)).length,
  };
}

test('the cap holds when the index proves corrupt during a write', async () => {
  const aroundSql = jest.fn((call) => call());
  const { contents, saveTile, countTileFiles } = createSmallCache(aroundSql);
  for (const y of [1, 2, 3]) await saveTile(y);

  aroundSql.mockImplementationOnce(() => {
    throw new Error('database disk image is malformed');
  });
  const fileCountsAfterWrites = [];
  jest.spyOn(contents, 'set').mockImplementation((path, bytes) => {
    Map.prototype.set.call(contents, path, bytes);
    fileCountsAfterWrites.push(countTileFiles());
  });
  await saveTile(4);

  expect(fileCountsAfterWrites).toEqual([3]);
});

test('the cap holds when a kill left a downloaded tile marked as enlarged', async () => {
  const { contents, saveTile, countTileFiles } = createSmallCache();
  contents.set('topo/10/900/0', TILE_BYTES);
  contents.set(`topo/10/900/0${ENLARGED_MARK}`, Uint8Array.of(1));

  for (const y of [1, 2, 3]) await saveTile(y);

  expect(countTileFiles()).toBe(3);
});
