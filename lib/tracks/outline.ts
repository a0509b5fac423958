import { lonNear, type Box } from '@/lib/geo/box';
import { worldSize } from '@/lib/geo/mercator';
import type { Position } from '@/lib/geo/sphere';

import { toStretch, type Stretch } from './stretch';

const STRETCH_POINTS = 128;

/** Beyond this many corners in view, as after laps of one town, the line is drawn more coarsely. */
const MAX_CORNERS = 4000;

/** The ground to draw in detail, and how closely it is seen. */
export interface Scope {
  box: Box;
  zoom: number;
}

/** A track's shape for drawing, simplified a stretch at a time so that no point costs more than the first. */
export interface Outline {
  /** Where the first stretch starts. */
  start: Position | null;
  stretches: Stretch[];
  /** The end of the last stretch, and every point after it. */
  tail: Position[];
}

export function emptyOutline(): Outline {
  return { start: null, stretches: [], tail: [] };
}

/** Makes point `seq` the outline's end. The last two points stay in the tail, where they can still be replaced. */
export function setOutlineEnd(outline: Outline, seq: number, position: Position): void {
  const { stretches, tail } = outline;
  const index = seq - stretches.length * STRETCH_POINTS;
  if (index < tail.length) tail.length = index;
  if (tail.push(position) < STRETCH_POINTS + 2) return;
  outline.start ??= tail[0]!;
  stretches.push(toStretch(tail.slice(0, STRETCH_POINTS + 1)));
  tail.splice(0, STRETCH_POINTS);
}

function overlaps(a: Box, b: Box): boolean {
  if (a.north < b.south || b.north < a.south) return false;
  const middle = (b.west + b.east) / 2;
  const apart = Math.abs(lonNear((a.west + a.east) / 2, middle) - middle);
  return apart <= (a.east - a.west + b.east - b.west) / 2;
}

/** The stretches as one path: true to a screen point within the scope, and a straight line each outside it. */
export function pathOfStretches({ start, stretches }: Outline, { box, zoom }: Scope): Position[] {
  if (!start) return [];
  for (let tolerance = 1 / worldSize(zoom); ; tolerance *= 2) {
    const path = [start];
    let corners = 0;
    for (const stretch of stretches) {
      if (stretch.topRank > tolerance && overlaps(stretch.box, box)) {
        const drawn = stretch.corners.filter(({ rank }) => rank > tolerance);
        path.push(...drawn);
        corners += drawn.length;
        if (corners > MAX_CORNERS) break;
      }
      path.push(stretch.end);
    }
    if (corners <= MAX_CORNERS) return path;
  }
}
