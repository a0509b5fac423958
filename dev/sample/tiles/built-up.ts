import type { WorldPoint } from '@/lib/geo/mercator';

import { hash, pick } from '../world/chance';
import { stepFrom } from '../world/plane';
import { gridPoint, sprawl, townsIn, type Block } from '../world/streets';
import type { Town } from '../world/towns';
import type { Style } from './styles';
import { fill, type Tile } from './tile';

export const FIRST_BLOCK_ZOOM = 13;
const FIRST_BUILDING_ZOOM = 15;
const LOTS_A_SIDE = 4;
const VERGE = 0.1;

const plot = (column: number, row: number, width = 1, depth = 1): WorldPoint[] => [
  gridPoint(column, row),
  gridPoint(column + width, row),
  gridPoint(column + width, row + depth),
  gridPoint(column, row + depth),
];

function outline(town: Town, scale: number): WorldPoint[] {
  const corners = Math.min(90, 6 + Math.round(town.radius * scale));
  return Array.from({ length: corners }, (_, i) =>
    stepFrom(town, town.radius * sprawl(stepFrom(town, town.radius, i / corners)), i / corners),
  );
}

function paintBuildings(tile: Tile, { column, row }: Block, roofs: string[]): void {
  const side = (1 - 2 * VERGE) / LOTS_A_SIDE;
  for (let lot = 0; lot < LOTS_A_SIDE ** 2; lot++) {
    if (hash(column, row, lot) < 0.18) continue;
    const width = side * (0.55 + 0.35 * hash(column, row, lot + 20));
    const depth = side * (0.55 + 0.35 * hash(column, row, lot + 40));
    const across = VERGE + side * ((lot % LOTS_A_SIDE) + 0.5) - width / 2;
    const down = VERGE + side * (Math.floor(lot / LOTS_A_SIDE) + 0.5) - depth / 2;
    fill(tile, [plot(column + across, row + down, width, depth)], pick(roofs, hash(column, row, lot + 60)));
  }
}

/** Towns: patches from afar, then blocks and parks, then buildings. */
export function paintBuiltUp(tile: Tile, { town: colours }: Style, blocks: Block[]): void {
  const { zoom, bounds, scale } = tile;
  if (zoom < FIRST_BLOCK_ZOOM) {
    const visible = townsIn(bounds).filter(({ radius }) => radius * scale > 1);
    // The creeks and woods that show through stand in for a city's parks.
    tile.context.globalAlpha = 0.85;
    const outlines = visible.map((town) => outline(town, scale));
    fill(tile, outlines, colours.ground);
    tile.context.globalAlpha = 1;
    return;
  }
  const plots = blocks.map(({ column, row }) => plot(column, row));
  fill(tile, plots, colours.ground);
  fill(
    tile,
    plots.filter((_, i) => blocks[i]!.isPark),
    colours.park,
  );
  if (zoom < FIRST_BUILDING_ZOOM) return;
  for (const block of blocks) if (!block.isPark) paintBuildings(tile, block, colours.roofs);
}
