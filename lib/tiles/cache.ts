import { createQueue } from '@/lib/async/queue';
import type { Services } from '@/lib/services';

import { tilePath, type Tile } from './grid';
import { mend, reconcile } from './reconcile';
import { bytesHeld, CACHE_BYTES, chooseVictims, DISK_RESERVE_BYTES, SHARE } from './room';
import { createShelf } from './shelf';
import { tileSizeOf } from './source-choice';
import { openTileIndex, type Freshness, type TileIndex, type TileRow, type TileTotal } from './tile-index';

/** Rows by tile path. */
export type HeldTiles = Map<string, TileRow>;

export interface TileCache extends Pick<TileIndex, 'savedIn' | 'savedCells'> {
  /** Finishes whatever the last run left undone. */
  open(): Promise<void>;
  find(tiles: readonly Tile[]): Promise<HeldTiles>;
  /** Finds tiles and counts them as used. Those in `shown` are checked against their files first. */
  use(tiles: readonly Tile[], shown: readonly Tile[]): Promise<HeldTiles>;
  save(tile: Tile, bytes: Uint8Array, freshness: Freshness): Promise<unknown>;
  /** Records that the source still has the same picture. */
  renew(tile: Tile, freshness: Freshness): Promise<void>;
  /** Fills in a tile from a saved one above it, unless it has been saved meanwhile. */
  enlarge(tile: Tile, from: TileRow): Promise<TileRow>;
  /** The most that saved tiles may come to, and how much more the disk can take. */
  room(): Promise<{ limitBytes: number; diskBytes: number; totals: readonly TileTotal[] }>;
  /** Calls `onGone` once no tile can be drawn, and resolves when their files have been deleted. */
  clear(onGone: () => void): Promise<void>;
}

interface CacheOptions {
  capBytes?: number;
  onTotals(totals: readonly TileTotal[]): void;
  onWritten(tile: Tile): void;
}

export function createTileCache(
  { databases, newId, tiles: { files, sources } }: Pick<Services, 'databases' | 'newId' | 'tiles'>,
  { capBytes = CACHE_BYTES, onTotals, onWritten }: CacheOptions,
): TileCache {
  const enqueue = createQueue();
  const inTurnToSweep = createQueue();
  const shelf = createShelf(files, newId);
  const index = openTileIndex(databases, () => {
    emptied = true;
  });
  let inStep = false;
  let emptied = false;
  let totals: readonly TileTotal[] = [];
  let uses = 0;
  let presentView = 0;
  let lastWriteFailed = false;

  async function readTotals(): Promise<void> {
    totals = await index.totals();
    onTotals(totals);
  }

  async function catchUp(): Promise<void> {
    // The work that met the fault may have gone on to write to the new index.
    if (emptied) await index.setInDoubt('all');
    emptied = inStep = false;
    await reconcile(index, shelf);
    uses = Math.max(uses, await index.lastUse());
    await readTotals();
    inStep = true;
  }

  /** Reading goes ahead even if the index can't be mended, as on a full disk. */
  const read = <T>(work: () => Promise<T>): Promise<T> =>
    enqueue(async () => {
      if (!inStep || emptied) await Promise.allSettled([catchUp()]);
      const result = await work();
      return emptied ? catchUp().then(work) : result;
    });

  const change = <T>(work: () => Promise<T>): Promise<T> =>
    read(async () => {
      if (!inStep) await catchUp();
      inStep = false;
      const result = await work();
      inStep = true;
      return result;
    });

  async function find(tiles: readonly Tile[]): Promise<HeldTiles> {
    return new Map((await index.find(tiles)).map((row) => [tilePath(row), row]));
  }

  async function victimsFor(row: TileRow, before: TileRow | undefined): Promise<TileRow[]> {
    const growth = row.bytes - (before?.kind === row.kind ? before.bytes : 0);
    // If making room on the disk didn't help last time, more of it would only empty the cache.
    const diskIsLow = !lastWriteFailed && (await files.freeBytes()) < DISK_RESERVE_BYTES;
    const shareExcessBytes = bytesHeld(totals, row.kind) + growth - capBytes * SHARE[row.kind];
    // A kill can leave a downloaded tile marked as enlarged, which puts that kind over its share.
    const totalExcessBytes = bytesHeld(totals) + growth - capBytes;
    return chooseVictims(index, row, {
      capBytes: Math.max(shareExcessBytes, totalExcessBytes),
      diskBytes: diskIsLow ? growth : 0,
      spareFrom: presentView,
    });
  }

  async function store(
    tile: Omit<TileRow, 'bytes' | 'used'>,
    bytes: Uint8Array,
    before: TileRow | undefined,
  ): Promise<TileRow> {
    const row = { ...tile, bytes: bytes.length, used: ++uses };
    const victims = await victimsFor(row, before);
    // A corrupt index was just recreated empty, so `before` and `victims` are invalid. `read` rebuilds it and retries.
    if (emptied) return row;
    await index.setInDoubt([...victims, row]);
    for (const victim of victims) await shelf.remove(victim);
    if (victims.length > 0) await index.remove(victims);
    lastWriteFailed = true;
    await shelf.put(row, row.kind, bytes);
    lastWriteFailed = false;
    onWritten(row);
    await index.put([row]);
    await readTotals();
    return row;
  }

  async function use(tiles: readonly Tile[], shown: readonly Tile[]): Promise<HeldTiles> {
    const held = await find(tiles);
    const sizes = await Promise.all(shown.map((tile) => files.size(tilePath(tile))));
    const astray = shown.filter((tile, at) => sizes[at] !== (held.get(tilePath(tile))?.bytes ?? null));
    presentView = ++uses;
    // What is saved must still draw when the disk is too full to record its use.
    await Promise.allSettled([mend(index, shelf, astray).then(() => index.touch(tiles, presentView))]);
    if (astray.length === 0) return held;
    await readTotals();
    return find(tiles);
  }

  return {
    open: () => change(async () => undefined).then(() => inTurnToSweep(shelf.sweep)),
    find: (tiles) => read(() => find(tiles)),
    use: (tiles, shown) => read(() => use(tiles, shown)),
    savedIn: (...query) => read(() => index.savedIn(...query)),
    savedCells: (...query) => read(() => index.savedCells(...query)),
    room: () =>
      read(async () => ({
        limitBytes: capBytes * SHARE.saved,
        diskBytes: Math.max(0, (await files.freeBytes()) - DISK_RESERVE_BYTES),
        totals,
      })),
    save: (tile, bytes, freshness) =>
      change(async () => {
        const [before] = await index.find([tile]);
        return store({ ...tile, ...freshness, kind: 'saved', fromZ: tile.z }, bytes, before);
      }),
    renew: (tile, freshness) =>
      change(async () => {
        const [row] = await index.find([tile]);
        if (row?.kind === 'saved') await index.put([{ ...row, ...freshness }]);
      }),
    enlarge: (tile, from) =>
      change(async () => {
        // The file decides, so that nothing that goes wrong with the index can cost a saved tile.
        await mend(index, shelf, [tile]);
        const [before] = await index.find([tile]);
        if (before?.kind === 'saved') return before;
        const size = tileSizeOf(sources, tile.style);
        const across = 2 ** (tile.z - from.z);
        const side = size / across;
        const crop = { left: (tile.x % across) * side, top: (tile.y % across) * side, side };
        const bytes = await files.enlarge(tilePath(from), crop, size);
        const origin = { fromZ: from.z, fetchedAt: from.fetchedAt, lifeMs: 0, etag: null };
        return store({ ...tile, ...origin, kind: 'enlarged' }, bytes, before);
      }),
    async clear(onGone) {
      await enqueue(async () => {
        inStep = false;
        // A full disk may refuse the index's writes until the files have gone, and is when this is needed most.
        await Promise.allSettled([index.setInDoubt('all')]);
        await shelf.discardAll().finally(onGone);
        emptied = true;
        await Promise.allSettled([catchUp()]);
      });
      await inTurnToSweep(shelf.sweep);
      await change(async () => undefined);
    },
  };
}
