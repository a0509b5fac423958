import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';

import { worldSize, type WorldPoint } from '@/lib/geo/mercator';

import { gap, overlap, type Bounds, type Shape } from '../world/plane';

export const TILE_PX = 256;

/** Things this far outside a tile can still reach into it. */
const BLEED_PX = 32;

export interface Tile {
  context: SKRSContext2D;
  zoom: number;
  /** Pixels to one unit of the Mercator square. */
  scale: number;
  origin: WorldPoint;
  /** The tile and its bleed. */
  bounds: Bounds;
}

export interface Pen {
  colour: string;
  width: number;
  dash?: number[];
}

export function blankTile(zoom: number, column: number, row: number): Tile {
  const scale = worldSize(zoom);
  const [x, y] = [(column * TILE_PX) / scale, (row * TILE_PX) / scale];
  const [before, after] = [BLEED_PX / scale, (TILE_PX + BLEED_PX) / scale];
  const context = createCanvas(TILE_PX, TILE_PX).getContext('2d');
  context.lineJoin = 'round';
  const bounds = { left: x - before, top: y - before, right: x + after, bottom: y + after };
  return { context, zoom, scale, origin: { x, y }, bounds };
}

/** Adds a line to the current path, less any points too close together to see. */
export function trace({ context, origin, scale }: Tile, points: readonly WorldPoint[]): void {
  let last: WorldPoint | undefined;
  points.forEach((point, i) => {
    if (last && i < points.length - 1 && gap(last, point) * scale < 1.5) return;
    context[last ? 'lineTo' : 'moveTo']((point.x - origin.x) * scale, (point.y - origin.y) * scale);
    last = point;
  });
}

export function fill(tile: Tile, rings: readonly WorldPoint[][], colour: string): void {
  tile.context.beginPath();
  for (const ring of rings) trace(tile, ring);
  tile.context.fillStyle = colour;
  tile.context.fill();
}

/** One bit for each side of the bounds that the point lies beyond. */
const sidesBeyond = ({ x, y }: WorldPoint, { left, top, right, bottom }: Bounds): number =>
  (x < left ? 1 : x > right ? 2 : 0) | (y < top ? 4 : y > bottom ? 8 : 0);

/** A ring that covers the same part of the tile, without its long wanderings elsewhere. */
export function trimRing({ bounds }: Tile, points: WorldPoint[]): WorldPoint[] {
  const kept = [points[0]!];
  let before = sidesBeyond(points[0]!, bounds);
  for (let i = 1; i < points.length; i++) {
    const sides = sidesBeyond(points[i]!, bounds);
    if (sides !== before && before !== 0) kept.push(points[i - 1]!);
    if (sides !== before || sides === 0) kept.push(points[i]!);
    before = sides;
  }
  return kept;
}

export function stroke(tile: Tile, shapes: readonly Shape[], { colour, width, dash = [] }: Pen): void {
  const { context, bounds, scale } = tile;
  const period = dash.reduce((sum, length) => sum + length * width, 0);
  context.strokeStyle = colour;
  context.lineWidth = width;
  context.lineCap = period ? 'butt' : 'round';
  context.setLineDash(dash.map((length) => length * width));
  for (const { points } of shapes.filter((shape) => overlap(shape.bounds, bounds))) {
    const shows = points
      .slice(1)
      .map((to, i) => !(sidesBeyond(points[i]!, bounds) & sidesBeyond(to, bounds)));
    const first = shows.indexOf(true);
    if (first < 0) continue;
    if (period) {
      // Dashes count from the start of the whole line, so that they meet at the tile's edge.
      const skipped = points.slice(0, first).reduce((sum, from, i) => sum + gap(from, points[i + 1]!), 0);
      context.lineDashOffset = (skipped * scale) % period;
    }
    context.beginPath();
    trace(tile, points.slice(first, shows.lastIndexOf(true) + 2));
    context.stroke();
  }
  context.setLineDash([]);
}
