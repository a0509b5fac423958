import { boxOfPath, lonNear, type Box } from '@/lib/geo/box';
import { project, worldSize } from '@/lib/geo/mercator';
import type { Position } from '@/lib/geo/sphere';

/** About a metre, which is finer than any fix. */
const FINEST = 1 / worldSize(17);

interface Corner extends Position {
  /** The corner is drawn when the line may stray by less than this, as a fraction of the world's width. */
  rank: number;
}

/** A run of track points, reduced to those that shape it. It starts where the one before it ends. */
export interface Stretch {
  box: Box;
  corners: Corner[];
  topRank: number;
  end: Position;
}

/** Douglas–Peucker, run once for every tolerance: each corner keeps the tolerance at which it would go. */
export function toStretch(path: readonly Position[]): Stretch {
  const box = boxOfPath(path)!;
  const points = path.map(({ lat, lon }) => project({ lat, lon: lonNear(lon, box.west) }));
  const corners: Corner[] = [];

  function split(first: number, last: number, ceiling: number): number {
    const { x: startX, y: startY } = points[first]!;
    const chordX = points[last]!.x - startX;
    const chordY = points[last]!.y - startY;
    const chordSquared = chordX * chordX + chordY * chordY || 1;
    let furthest = 0;
    let worstSquared = FINEST * FINEST;
    for (let index = first + 1; index < last; index++) {
      const point = points[index]!;
      const x = point.x - startX;
      const y = point.y - startY;
      const foot = (x * chordX + y * chordY) / chordSquared;
      const along = foot < 0 ? 0 : foot > 1 ? 1 : foot;
      const offX = x - along * chordX;
      const offY = y - along * chordY;
      const offSquared = offX * offX + offY * offY;
      if (offSquared <= worstSquared) continue;
      worstSquared = offSquared;
      furthest = index;
    }
    if (furthest === 0) return 0;
    const rank = Math.min(ceiling, Math.sqrt(worstSquared));
    const { lat, lon } = path[furthest]!;
    split(first, furthest, rank);
    corners.push({ lat, lon, rank });
    split(furthest, last, rank);
    return rank;
  }

  return { box, corners, topRank: split(0, path.length - 1, Infinity), end: path.at(-1)! };
}
