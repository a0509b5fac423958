import type { WorldPoint } from '@/lib/geo/mercator';

import { hash } from './chance';
import { isOnLand } from './outlines';
import { KM, overlap, shapeOf, type Bounds, type Shape } from './plane';
import { wander } from './wander';

const SPACING = 15 * KM;

const junction = (column: number, row: number): WorldPoint => ({
  x: (column + hash(column, row, 1)) * SPACING,
  y: (row + hash(column, row, 2)) * SPACING,
});

/** Made-up dirt tracks: a loose, gappy net over all the land, worked out only where it is asked for. */
export function tracksIn(bounds: Bounds): Shape[] {
  const tracks: Shape[] = [];
  for (let column = Math.floor(bounds.left / SPACING) - 2; column <= bounds.right / SPACING + 1; column++) {
    for (let row = Math.floor(bounds.top / SPACING) - 2; row <= bounds.bottom / SPACING + 1; row++) {
      for (const east of [0, 1]) {
        if (hash(column, row, 3 + east) > 0.52) continue;
        const track = shapeOf(wander(junction(column, row), junction(column + east, row + 1 - east), 0, 2.2));
        if (overlap(track.bounds, bounds) && track.points.every(isOnLand)) tracks.push(track);
      }
    }
  }
  return tracks;
}
