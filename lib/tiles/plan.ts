import type { MapStyleId } from '@/constants/map-styles';
import { MIN_ZOOM, type Viewport } from '@/lib/map/viewport';
import { hasExpired } from '@/lib/time/clock';

import type { HeldTiles } from './cache';
import type { Download } from './fetch-tile';
import { ancestorOf, distinct, rangesOfView, tileLevel, tilePath, tilesInView, type Tile } from './grid';
import type { TileServices } from './services';
import { sourceOf } from './source-choice';
import type { TileSources } from './sources';
import type { TileRow } from './tile-index';

/** Beyond this a picture is too blurred to read, and places that were never viewed would look saved. */
export const MOST_LEVELS_ENLARGED = 3;

export type IsAbsent = (tile: Tile) => boolean;

/** The tiles that one view of one style involves. */
export interface Plan {
  /** On screen, centre first. */
  visible: Tile[];
  /** All that the map may read: those, and on iOS the level below. */
  shown: Tile[];
  /** What zooming out needs, nearest level first. */
  coarser: Tile[];
}

/** Changes only when a view's tiles do. It is worked out for every fix, so it builds no list. */
export function planKey({ readsLevelBelow }: TileServices, style: MapStyleId, view: Viewport): string {
  return style + JSON.stringify(rangesOfView(view, tileLevel(view.zoom) + Number(readsLevelBelow)));
}

export function planView({ readsLevelBelow }: TileServices, style: MapStyleId, view: Viewport): Plan {
  const level = tileLevel(view.zoom);
  const visible = tilesInView(style, view, level);
  const coarser: Tile[] = [];
  // One step out fills the screen. Further out, only the tiles above those are kept.
  let row = tilesInView(style, { ...view, zoom: view.zoom - 1 }, level - 1);
  for (let z = level - 1; z >= Math.max(0, Math.min(MIN_ZOOM, level - MOST_LEVELS_ENLARGED)); z--) {
    coarser.push(...row);
    row = distinct(row.map((tile) => ancestorOf(tile, 1)));
  }
  const below = readsLevelBelow ? tilesInView(style, view, level + 1) : [];
  return { visible, shown: [...visible, ...below], coarser };
}

/** The tile to fetch for this one: itself or, where its source stops short, the nearest above it. */
export function suppliedFor(sources: TileSources, tile: Tile, isAbsent: IsAbsent): Tile | null {
  for (let levels = 0; levels <= MOST_LEVELS_ENLARGED; levels++) {
    const candidate = ancestorOf(tile, levels);
    if (sourceOf(sources, candidate) && !isAbsent(candidate)) return candidate;
  }
  return null;
}

export function savedRow(held: HeldTiles, tile: Tile): TileRow | null {
  const row = held.get(tilePath(tile));
  return row?.kind === 'saved' ? row : null;
}

/** The nearest saved tile above this one that can be enlarged for a view at `level`. */
export function savedAbove(held: HeldTiles, tile: Tile, level = tile.z): TileRow | null {
  for (let z = tile.z - 1; z >= level - MOST_LEVELS_ENLARGED; z--) {
    const row = savedRow(held, ancestorOf(tile, tile.z - z));
    if (row) return row;
  }
  return null;
}

/** Requests for those of the tiles that a source has: the missing ones, then the ones that have grown old. */
export function downloadsFor(
  sources: TileSources,
  tiles: readonly Tile[],
  held: HeldTiles,
  now: number,
): { missing: Download[]; old: Download[] } {
  const missing: Download[] = [];
  const old: Download[] = [];
  for (const tile of tiles) {
    const row = savedRow(held, tile);
    if (row && !hasExpired(row.fetchedAt, row.lifeMs, now)) continue;
    const source = sourceOf(sources, tile);
    if (source) (row ? old : missing).push({ tile, source, etag: row?.etag ?? null });
  }
  return { missing, old };
}

/** The tiles that can be filled in, or filled in better than they are. */
export function enlargementsFor({ visible, shown }: Plan, held: HeldTiles): { tile: Tile; from: TileRow }[] {
  return shown.flatMap((tile) => {
    const row = held.get(tilePath(tile));
    const from = row?.kind === 'saved' ? null : savedAbove(held, tile, visible[0]?.z);
    if (!from) return [];
    const improves = !row || from.z > row.fromZ || (from.z === row.fromZ && from.fetchedAt !== row.fetchedAt);
    return improves ? [{ tile, from }] : [];
  });
}
