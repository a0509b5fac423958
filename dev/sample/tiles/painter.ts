import type { WorldPoint } from '@/lib/geo/mercator';

import { BORDERS, RIVERS, SHORES } from '../world/outlines';
import { overlap } from '../world/plane';
import { avenuesIn, blocksIn, streetsAround } from '../world/streets';
import { FIRST_BLOCK_ZOOM, paintBuiltUp } from './built-up';
import { paintGround } from './ground';
import { paintLabels } from './labels';
import type { Style } from './styles';
import { stroke, TILE_PX, trace, trimRing, type Tile } from './tile';
import { FIRST_AVENUE_ZOOM, paintWays } from './ways';

/** Floods all but the land. The shore's line goes first, so only its landward half is left. */
function paintSea(tile: Tile, style: Style, shores: WorldPoint[][]): void {
  const { context } = tile;
  context.beginPath();
  context.rect(-TILE_PX, -TILE_PX, 3 * TILE_PX, 3 * TILE_PX);
  for (const shore of shores) trace(tile, shore);
  context.strokeStyle = style.shore.colour;
  context.lineWidth = style.shore.width;
  context.stroke();
  context.fillStyle = style.sea;
  context.fill('evenodd');
}

/** Draws the sample world on a blank tile. */
export function paintTile(tile: Tile, style: Style, { labelled = true } = {}): void {
  const shores = SHORES.filter(({ bounds }) => overlap(bounds, tile.bounds));
  const blocks = tile.zoom >= FIRST_BLOCK_ZOOM ? blocksIn(tile.bounds) : [];
  const streets =
    tile.zoom >= FIRST_AVENUE_ZOOM && tile.zoom < FIRST_BLOCK_ZOOM
      ? avenuesIn(tile.bounds)
      : streetsAround(blocks);

  if (shores.length > 0) paintGround(tile, style);
  paintBuiltUp(tile, style, blocks);
  paintWays(tile, style, streets, ['track', 'street', 'avenue']);
  stroke(tile, RIVERS, { colour: style.creek, width: 3 * 1.25 ** (tile.zoom - 10) });
  stroke(tile, BORDERS, { colour: `${style.text.faint}99`, width: 1, dash: [6, 2, 2, 2] });
  paintSea(
    tile,
    style,
    shores.map(({ points }) => trimRing(tile, points)),
  );
  paintWays(tile, style, streets, ['road', 'highway']);
  paintWays(tile, style, streets, ['bikeRoute', 'railTrail']);
  if (labelled) paintLabels(tile, style, streets);
}
