import type { MapStyleId } from '@/constants/map-styles';
import { MIN_ZOOM, type Viewport } from '@/lib/map/viewport';

import type { TileCache } from './cache';
import { countTiles, rangesOfBox, rangesOfView, tileLevel, tilesInView, type TileRange } from './grid';
import { bytesHeld } from './room';
import { deepestLevel, sourceOf, tileSizeOf } from './source-choice';
import type { TileSources } from './sources';

const DETAILS = [
  { name: 'Roads', level: 12 },
  { name: 'Tracks', level: 14 },
  { name: 'Streets', level: 16 },
] as const;

const WORLD = { south: -90, north: 90, west: -180, east: 180 };

/** Until a style has this many tiles to average, a 256-pixel tile is taken to be of the usual size. */
const ENOUGH_TO_AVERAGE = 10;
const USUAL_TILE_BYTES = 25_000;

/** A view's tiles on every level down to one of detail, and what saving them would take. */
export interface Area {
  style: MapStyleId;
  detail: (typeof DETAILS)[number]['name'];
  /** Coarsest first, so that a save cut short still covers the whole area. None overlaps another. */
  ranges: TileRange[];
  missingTiles: number;
  /** Estimates: what is still to fetch, and how much of the least recently used tiles that would push out. */
  missingBytes: number;
  displacedBytes: number;
  /** What it is too big for. */
  exceeds: 'cache' | 'disk' | null;
}

function overlap(a: TileRange, b: TileRange): TileRange {
  return {
    z: a.z,
    left: Math.max(a.left, b.left),
    right: Math.min(a.right, b.right),
    top: Math.max(a.top, b.top),
    bottom: Math.min(a.bottom, b.bottom),
  };
}

function without(range: TileRange, other: TileRange): TileRange[] {
  const hole = overlap(range, other);
  if (countTiles(hole) === 0) return [range];
  return [
    { ...range, bottom: hole.top - 1 },
    { ...range, top: hole.bottom + 1 },
    { ...hole, left: range.left, right: hole.left - 1 },
    { ...hole, left: hole.right + 1, right: range.right },
  ];
}

/** The tiles of one level that are in view and within a source that allows fetching ahead. */
function fetchableRanges(sources: TileSources, style: MapStyleId, view: Viewport, z: number): TileRange[] {
  const allowed = (sources[style] ?? [])
    .filter(({ fetchAhead, minZoom, maxZoom }) => fetchAhead && z >= minZoom && z <= maxZoom)
    .flatMap(({ bounds }) => rangesOfBox(bounds ?? WORLD, z));
  return rangesOfView(view, z)
    .flatMap((inView) => allowed.map((range) => overlap(inView, range)))
    .reduce<TileRange[]>((kept, next) => [...kept.flatMap((range) => without(range, next)), next], [])
    .filter((range) => countTiles(range) > 0);
}

export function allowsSavingAreas(sources: TileSources, style: MapStyleId): boolean {
  return sources[style]?.some(({ fetchAhead }) => fetchAhead) ?? false;
}

/** The choices for saving a view, least detail first. Empty unless all its sources allow fetching ahead. */
export async function estimateAreas(
  sources: TileSources,
  cache: TileCache,
  style: MapStyleId,
  view: Viewport,
): Promise<Area[]> {
  const shownLevel = Math.min(tileLevel(view.zoom), deepestLevel(sources, style));
  const suppliers = tilesInView(style, view, shownLevel).flatMap((tile) => sourceOf(sources, tile) ?? []);
  if (suppliers.length === 0 || suppliers.some(({ fetchAhead }) => !fetchAhead)) return [];

  const { limitBytes, diskBytes, totals } = await cache.room();
  const saved = totals.filter(({ kind }) => kind === 'saved');
  const sample = saved.find((total) => total.style === style && total.tiles >= ENOUGH_TO_AVERAGE);
  const tileBytes = sample
    ? sample.bytes / sample.tiles
    : USUAL_TILE_BYTES * (tileSizeOf(sources, style) / 256) ** 2;

  const areas: Area[] = [];
  const ranges: TileRange[] = [];
  let z = MIN_ZOOM;
  for (const { name, level } of DETAILS) {
    // Less detail than is on screen isn't worth offering.
    if (level < shownLevel && name !== 'Streets') continue;
    const before = ranges.length;
    for (; z <= Math.max(level, shownLevel); z++) ranges.push(...fetchableRanges(sources, style, view, z));
    if (ranges.length === before) continue;

    const held = await cache.savedIn(style, ranges);
    const missingTiles = ranges.reduce((sum, range) => sum + countTiles(range), 0) - held.tiles;
    const missingBytes = Math.ceil(missingTiles * tileBytes);
    const displacedBytes = Math.max(0, bytesHeld(saved) + missingBytes - limitBytes);
    const exceeds =
      held.bytes + missingBytes > limitBytes
        ? 'cache'
        : missingBytes - displacedBytes > diskBytes
          ? 'disk'
          : null;
    areas.push({
      style,
      detail: name,
      ranges: [...ranges],
      missingTiles,
      missingBytes,
      displacedBytes,
      exceeds,
    });
  }
  return areas;
}
