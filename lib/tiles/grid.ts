import type { MapStyleId } from '@/constants/map-styles';
import { splitAtAntimeridian, type Box } from '@/lib/geo/box';
import { project, unproject } from '@/lib/geo/mercator';
import { viewportBox, type Viewport } from '@/lib/map/viewport';

export interface Tile {
  style: MapStyleId;
  z: number;
  x: number;
  y: number;
}

/** A block of tiles on one level. Both ends are included. */
export interface TileRange {
  z: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Where a tile's file lies within the cache. It also serves as the tile's key. */
export function tilePath({ style, z, x, y }: Tile): string {
  return `${style}/${z}/${x}/${y}`;
}

/** The level that the map reads. A camera that was sent to 10 may report 9.9999. */
export function tileLevel(zoom: number): number {
  return Math.floor(zoom + 0.001);
}

export function ancestorOf({ style, z, x, y }: Tile, levels: number): Tile {
  return { style, z: z - levels, x: x >> levels, y: y >> levels };
}

/** The tiles that a box touches: two ranges when it crosses 180°. */
export function rangesOfBox(box: Box, z: number): TileRange[] {
  const count = 2 ** z;
  const first = (edge: number): number => Math.max(0, Math.min(count - 1, Math.floor(edge * count)));
  return splitAtAntimeridian(box).map(({ south, north, west, east }) => {
    const from = project({ lat: north, lon: west });
    const to = project({ lat: south, lon: east });
    return { z, left: first(from.x), right: first(to.x), top: first(from.y), bottom: first(to.y) };
  });
}

/** A point of margin allows for the map rounding its edges. */
export function rangesOfView(view: Viewport, z: number): TileRange[] {
  return rangesOfBox(viewportBox(view, 1), z);
}

export function boxOfRange({ z, left, right, top, bottom }: TileRange): Box {
  const count = 2 ** z;
  const from = unproject({ x: left / count, y: top / count });
  const to = unproject({ x: (right + 1) / count, y: (bottom + 1) / count });
  return { south: to.lat, north: from.lat, west: from.lon, east: to.lon };
}

export function* tilesIn(style: MapStyleId, ranges: readonly TileRange[]): Generator<Tile> {
  for (const { z, left, right, top, bottom } of ranges)
    for (let x = left; x <= right; x++) for (let y = top; y <= bottom; y++) yield { style, z, x, y };
}

export function countTiles({ left, right, top, bottom }: TileRange): number {
  return Math.max(0, right - left + 1) * Math.max(0, bottom - top + 1);
}

/** The tiles of one level that lie in view, centre first. */
export function tilesInView(style: MapStyleId, view: Viewport, z: number): Tile[] {
  const count = 2 ** z;
  const centre = project(view);
  const offCentre = ({ x, y }: Tile): number => {
    const across = Math.abs(x + 0.5 - centre.x * count) % count;
    return Math.min(across, count - across) ** 2 + (y + 0.5 - centre.y * count) ** 2;
  };
  return distinct([...tilesIn(style, rangesOfView(view, z))]).sort((a, b) => offCentre(a) - offCentre(b));
}

export function distinct(tiles: readonly Tile[]): Tile[] {
  return [...new Map(tiles.map((tile) => [tilePath(tile), tile])).values()];
}
