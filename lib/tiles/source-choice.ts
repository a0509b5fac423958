import { GOOGLE_CREDIT, MAP_STYLES, type MapStyleId } from '@/constants/map-styles';
import { splitAtAntimeridian, type Box } from '@/lib/geo/box';

import { boxOfRange, type Tile } from './grid';
import type { TileSource, TileSources } from './sources';

/** How Google draws a style, or null if the app draws it from its own cache. */
export function googleMapTypeOf(
  sources: TileSources,
  style: MapStyleId,
): (typeof MAP_STYLES)[MapStyleId]['googleMapType'] {
  return sources[style] ? null : MAP_STYLES[style].googleMapType;
}

/** How much of a tile lies within the bounds, from 0 to 1. */
function shareWithin(bounds: Box | null, { z, x, y }: Tile): number {
  if (!bounds) return 1;
  const { south, north, west, east } = boxOfRange({ z, left: x, right: x, top: y, bottom: y });
  const height = Math.max(0, Math.min(north, bounds.north) - Math.max(south, bounds.south));
  const width = splitAtAntimeridian(bounds).reduce(
    (sum, part) => sum + Math.max(0, Math.min(east, part.east) - Math.max(west, part.west)),
    0,
  );
  return (width / (east - west)) * (height / (north - south));
}

/** Of the sources that have this level, the one that covers most of the tile. The first listed wins a tie. */
export function sourceOf(sources: TileSources, tile: Tile): TileSource | null {
  let best: TileSource | null = null;
  let bestShare = 0;
  for (const source of sources[tile.style] ?? []) {
    const share = tile.z < source.minZoom || tile.z > source.maxZoom ? 0 : shareWithin(source.bounds, tile);
    if (share > bestShare) [best, bestShare] = [source, share];
  }
  return best;
}

export function deepestLevel(sources: TileSources, style: MapStyleId): number {
  return Math.max(0, ...(sources[style] ?? []).map(({ maxZoom }) => maxZoom));
}

export function tileSizeOf(sources: TileSources, style: MapStyleId): number {
  return sources[style]?.[0]?.tileSize ?? 256;
}

/** Credits whoever supplies these tiles of a style. */
export function creditFor(sources: TileSources, style: MapStyleId, tiles: readonly Tile[]): string {
  if (googleMapTypeOf(sources, style)) return GOOGLE_CREDIT;
  const used = new Set(tiles.map((tile) => sourceOf(sources, tile)));
  const credits = (sources[style] ?? []).filter((source) => used.has(source)).map(({ credit }) => credit);
  return [...new Set(credits)].join(' · ');
}
