import { MAP_STYLE_IDS, type MapStyleId } from '@/constants/map-styles';
import type { Viewport } from '@/lib/map/viewport';

import type { HeldTiles, TileCache } from './cache';
import { tilePath, type Tile } from './grid';
import { planView, savedAbove, savedRow, suppliedFor, type IsAbsent } from './plan';
import type { TileServices } from './services';
import type { TileSources } from './sources';

/** How much of a view a style can draw with no signal. */
export interface Coverage {
  /** `uncovered`: the style's sources have nothing here at this zoom. */
  state: 'saved' | 'partly' | 'unsaved' | 'uncovered';
  /** The shares of the view, from 0 to 1, that are drawn in full detail and drawn at all. */
  sharp: number;
  drawn: number;
}

/** Has no entry for a style that has no raster source. */
export type Coverages = Partial<Record<MapStyleId, Coverage>>;

export function coverageOf(
  sources: TileSources,
  visible: readonly Tile[],
  held: HeldTiles,
  isAbsent: IsAbsent,
): Coverage {
  const share = (test: (tile: Tile) => unknown): number => visible.filter(test).length / visible.length;
  const sharp = share((tile) => savedRow(held, tile));
  const drawn = share((tile) => held.has(tilePath(tile)) || savedAbove(held, tile));
  const supplied = visible.flatMap((tile) => suppliedFor(sources, tile, isAbsent) ?? []);
  if (drawn === 0) return { state: supplied.length > 0 ? 'unsaved' : 'uncovered', sharp, drawn };
  return { state: supplied.every((tile) => savedRow(held, tile)) ? 'saved' : 'partly', sharp, drawn };
}

/** Asking doesn't count as using the tiles. */
export async function readCoverages(
  services: TileServices,
  cache: TileCache,
  view: Viewport,
  isAbsent: IsAbsent,
): Promise<Coverages> {
  const plans = MAP_STYLE_IDS.filter((style) => services.sources[style]).map((style) => ({
    style,
    ...planView(services, style, view),
  }));
  const held = await cache.find(plans.flatMap(({ visible, coarser }) => [...visible, ...coarser]));
  return Object.fromEntries(
    plans.map(({ style, visible }) => [style, coverageOf(services.sources, visible, held, isAbsent)]),
  );
}

export function isMostlyGrey({ drawn }: Coverage): boolean {
  return drawn < 0.5;
}

/** The style to turn to when this one leaves most of the view grey: the one that draws most, most sharply. */
export function bestOtherStyle(coverages: Coverages, style: MapStyleId): MapStyleId | null {
  const score = (id: MapStyleId): number => 2 * (coverages[id]?.drawn ?? 0) + (coverages[id]?.sharp ?? 0);
  const worthIt = (coverages[style]?.drawn ?? 0) + 0.25;
  const others = MAP_STYLE_IDS.filter((id) => (coverages[id]?.drawn ?? 0) >= worthIt);
  return others.sort((a, b) => score(b) - score(a))[0] ?? null;
}
