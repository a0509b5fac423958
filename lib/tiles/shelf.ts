import { MAP_STYLE_IDS } from '@/constants/map-styles';

import { tilePath, type Tile } from './grid';
import type { TileFiles } from './services';
import type { TileKind } from './tile-index';

export interface TileFile extends Tile {
  kind: TileKind;
  bytes: number;
}

/** An enlarged tile lies where the map looks for the real one. This file beside it tells them apart. */
export const ENLARGED_MARK = '.enlarged';

const DISCARDED = 'discarded-';

/** The tiles as files. They say enough by themselves for the index to be made again. */
export interface Shelf {
  put(tile: Tile, kind: TileKind, bytes: Uint8Array): Promise<void>;
  remove(tile: Tile): Promise<void>;
  /** What is there, once anything left by an interrupted write has been removed. */
  inspect(tile: Tile): Promise<TileFile | null>;
  /** Hands over every tile, a folder at a time. */
  walk(visit: (found: TileFile[]) => Promise<unknown>): Promise<void>;
  /** Takes every tile out of use at once. `sweep` then deletes them. */
  discardAll(): Promise<void>;
  sweep(): Promise<void>;
}

export function createShelf(files: TileFiles, newId: () => string): Shelf {
  // The mark is written first and removed last, so a kill never passes an enlarged tile off as saved.
  async function put(tile: Tile, kind: TileKind, bytes: Uint8Array): Promise<void> {
    const path = tilePath(tile);
    if (kind === 'enlarged') await files.write(path + ENLARGED_MARK, Uint8Array.of(1));
    await files.write(path, bytes);
    if (kind === 'saved') await files.remove(path + ENLARGED_MARK);
  }

  async function remove(tile: Tile): Promise<void> {
    await files.remove(tilePath(tile));
    await files.remove(tilePath(tile) + ENLARGED_MARK);
  }

  async function inspect(tile: Tile, marked?: boolean): Promise<TileFile | null> {
    const bytes = await files.size(tilePath(tile));
    if (!bytes) return remove(tile).then(() => null);
    const enlarged = marked ?? (await files.size(tilePath(tile) + ENLARGED_MARK)) !== null;
    return { ...tile, bytes, kind: enlarged ? 'enlarged' : 'saved' };
  }

  const numbers = (names: readonly string[]): number[] =>
    names.filter((name) => /^\d+$/.test(name)).map(Number);

  async function eachColumn(top: string, visit: (z: number, x: number) => Promise<unknown>): Promise<void> {
    for (const z of numbers(await files.list(top)))
      for (const x of numbers(await files.list(`${top}/${z}`))) await visit(z, x);
  }

  return {
    put,
    remove,
    inspect: (tile) => inspect(tile),
    async walk(visit) {
      for (const style of MAP_STYLE_IDS)
        await eachColumn(style, async (z, x) => {
          const names = await files.list(`${style}/${z}/${x}`);
          const present = new Set(names);
          const found = await Promise.all(
            numbers(names).map((y) => inspect({ style, z, x, y }, present.has(y + ENLARGED_MARK))),
          );
          await visit(found.filter((file) => file !== null));
        });
    },
    async discardAll() {
      for (const style of MAP_STYLE_IDS) await files.renameFolder(style, DISCARDED + newId());
    },
    async sweep() {
      for (const top of await files.list('')) {
        if (!top.startsWith(DISCARDED)) continue;
        // Deleting a gigabyte in one call would freeze the screen.
        await eachColumn(top, (z, x) => files.removeFolder(`${top}/${z}/${x}`));
        await files.removeFolder(top);
      }
    },
  };
}
