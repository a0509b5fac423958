import type { WorldPoint } from '@/lib/geo/mercator';

import { hash, noise } from './chance';
import { isOnLand } from './outlines';
import { boundsOf, gap, KM, overlap, type Bounds, type Shape } from './plane';
import { TOWNS, type Town } from './towns';

/** Every town shares one tilted, gently bent street grid, so neighbouring suburbs join up. */
const BLOCK = 0.15 * KM;
const BLOCKS_TO_AN_AVENUE = 8;
const TILT_COS = Math.cos(-0.2);
const TILT_SIN = Math.sin(-0.2);

/** A square of the grid that lies in a town. */
export interface Block {
  column: number;
  row: number;
  isPark: boolean;
}

/** Streets cross where both numbers are whole. */
export function gridPoint(column: number, row: number): WorldPoint {
  const across = (column + 0.7 * Math.sin(row / 7 + Math.sin(column / 19))) * BLOCK;
  const down = (row + 0.7 * Math.sin(column / 9 + Math.sin(row / 23))) * BLOCK;
  return { x: across * TILT_COS - down * TILT_SIN, y: across * TILT_SIN + down * TILT_COS };
}

/** The column (as x) and row (as y) of a crossing within about a block of the point. */
export function crossingNear({ x, y }: WorldPoint): WorldPoint {
  return {
    x: Math.round((x * TILT_COS + y * TILT_SIN) / BLOCK),
    y: Math.round((y * TILT_COS - x * TILT_SIN) / BLOCK),
  };
}

const reaches = TOWNS.map((town) => ({ town, bounds: boundsOf([town], 1.3 * town.radius + 2 * BLOCK) }));

export const townsIn = (bounds: Bounds): Town[] =>
  reaches.filter((reach) => overlap(reach.bounds, bounds)).map(({ town }) => town);

/** Stretches or shrinks a town's radius here, so that no town is a circle. */
export const sprawl = ({ x, y }: WorldPoint): number => 1 + 0.28 * noise(x / (1.4 * KM), y / (1.4 * KM));

/** The blocks within some bounds, or only those whose column and row are multiples of `stride`. */
export function blocksIn(bounds: Bounds, stride = 1): Block[] {
  const corners = [bounds.left, bounds.right].flatMap((x) =>
    [bounds.top, bounds.bottom].map((y) => ({ x, y })),
  );
  const towns = townsIn(boundsOf(corners, stride * BLOCK));
  if (towns.length === 0) return [];
  const grid = boundsOf(corners.map(crossingNear), 1 + stride);
  const blocks: Block[] = [];
  for (let column = grid.left - (grid.left % stride); column <= grid.right; column += stride) {
    for (let row = grid.top - (grid.top % stride); row <= grid.bottom; row += stride) {
      const centre = gridPoint(column + 0.5, row + 0.5);
      const reach = sprawl(centre);
      if (towns.some((town) => gap(town, centre) < town.radius * reach) && isOnLand(centre)) {
        blocks.push({ column, row, isPark: noise(column / 8, row / 8) > 0.68 });
      }
    }
  }
  return blocks;
}

/** An unbroken stretch of one line of the grid. */
export interface Street extends Shape {
  /** Which row or column it follows. */
  line: number;
  /** The column or row of its first crossing. */
  start: number;
}

/** The streets around some blocks. */
export function streetsAround(blocks: Block[]): Street[] {
  return [true, false].flatMap((runsEast) => {
    const streets: Omit<Street, 'bounds'>[] = [];
    const latest = new Map<number, (typeof streets)[number]>();
    const inOrder = runsEast ? blocks : [...blocks].sort((a, b) => a.row - b.row);
    for (const { column, row, isPark } of inOrder) {
      const [step, side] = runsEast ? [column, row] : [row, column];
      for (const line of [side, side + 1]) {
        if (!isAvenue(line) && (isPark || hash(line, step >> 1, Number(runsEast)) < 0.16)) continue;
        let street = latest.get(line);
        if (!street || street.start + street.points.length <= step) {
          street = { line, start: step, points: [] };
          streets.push(street);
          latest.set(line, street);
        }
        for (let next = street.start + street.points.length; next <= step + 1; next++) {
          street.points.push(runsEast ? gridPoint(next, line) : gridPoint(line, next));
        }
      }
    }
    return streets.map((street) => ({ ...street, bounds: boundsOf(street.points) }));
  });
}

export const isAvenue = (line: number): boolean => line % BLOCKS_TO_AN_AVENUE === 0;

/** Only the avenues, for views too wide to work out every block. */
export function avenuesIn(bounds: Bounds): Street[] {
  const step = BLOCKS_TO_AN_AVENUE;
  const crossings = blocksIn(bounds, step);
  const built = new Set(crossings.map(({ column, row }) => `${column} ${row}`));
  return crossings.flatMap(({ column, row }) =>
    [step, 0].flatMap((east) => {
      const south = step - east;
      if (!built.has(`${column + east} ${row + south}`) || hash(column, row, east) < 0.15) return [];
      const points = [0, 0.5, 1].map((share) => gridPoint(column + east * share, row + south * share));
      return { points, bounds: boundsOf(points), line: east ? row : column, start: east ? column : row };
    }),
  );
}
