import type { MapStyleId } from '@/constants/map-styles';
import type { Box } from '@/lib/geo/box';
import { MAX_ZOOM, type Viewport } from '@/lib/map/viewport';

import type { TileCache } from './cache';
import { boxOfRange, rangesOfView, tileLevel, type TileRange } from './grid';

/**
 * Ground is shaded once for each of these that it is saved to, so closer detail shows darker. Coarser tiles aren't
 * shaded: a few of them cover the continent, and none can be enlarged to a zoom that is any use for driving.
 */
export const SHADES = [
  { name: 'Overview', fromLevel: 7 },
  { name: 'Driving', fromLevel: 10 },
  { name: 'Close-up', fromLevel: 13 },
] as const;

/** The colour of so many shades, one over another. No style uses this hue for ground. */
export function shadeColor(layers: number): string {
  return `rgba(150, 40, 255, ${(1 - 0.78 ** layers).toFixed(2)})`;
}

/** Shading is worked out in cells this many levels below the view's, which are 8 points wide. */
const CELL_LEVELS = 5;

/** The tiles on level `z` that a range touches. */
function onLevel(range: TileRange, z: number): TileRange {
  const scale = 2 ** (z - range.z);
  const start = (edge: number): number => Math.floor(edge * scale);
  const end = (edge: number): number => Math.ceil((edge + 1) * scale) - 1;
  return {
    z,
    left: start(range.left),
    right: end(range.right),
    top: start(range.top),
    bottom: end(range.bottom),
  };
}

/** Covers the parts that lie in the frame with few rectangles, none overlapping. */
function merge(parts: readonly TileRange[], frame: TileRange): TileRange[] {
  // A spare cell closes the last run of each row.
  const width = frame.right - frame.left + 2;
  const cells = new Uint8Array(width * (frame.bottom - frame.top + 1));
  for (const { left, right, top, bottom } of parts)
    for (let y = Math.max(top, frame.top); y <= Math.min(bottom, frame.bottom); y++) {
      const row = (y - frame.top) * width - frame.left;
      cells.fill(1, row + Math.max(left, frame.left), row + Math.min(right, frame.right) + 1);
    }

  const merged: TileRange[] = [];
  const lastByLeft = new Map<number, TileRange>();
  for (let start = cells.indexOf(1); start >= 0;) {
    const end = cells.indexOf(0, start);
    const y = frame.top + Math.floor(start / width);
    const left = frame.left + (start % width);
    const run = { z: frame.z, left, right: left + end - start - 1, top: y, bottom: y };
    const above = lastByLeft.get(left);
    if (above?.right === run.right && above.bottom === y - 1) above.bottom = y;
    else {
      merged.push(run);
      lastByLeft.set(left, run);
    }
    start = cells.indexOf(1, end);
  }
  return merged;
}

/** Boxes over what is saved of a style, within the tiles of a view. */
export async function savedBoxes(cache: TileCache, style: MapStyleId, view: Viewport): Promise<Box[]> {
  const boxes: Box[] = [];
  for (const inView of rangesOfView(view, tileLevel(view.zoom))) {
    const frame = onLevel(inView, inView.z + CELL_LEVELS);
    const ranges: TileRange[] = [];
    for (let z = SHADES[0].fromLevel; z <= MAX_ZOOM; z++) ranges.push(onLevel(inView, z));
    const cells = await cache.savedCells(style, ranges, frame.z);

    for (const { fromLevel } of SHADES) {
      const parts = cells
        .filter(({ z }) => z >= fromLevel)
        .map(({ z, x, y }) =>
          onLevel({ z: Math.min(z, frame.z), left: x, right: x, top: y, bottom: y }, frame.z),
        );
      boxes.push(...merge(parts, frame).map(boxOfRange));
    }
  }
  return boxes;
}
