// Writes the style picker's pictures to assets/styles. Run with `npx tsx dev/sample/build-previews.ts`.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createCanvas } from '@napi-rs/canvas';

import { worldSize } from '@/lib/geo/mercator';

import { paintTile } from './tiles/painter';
import { STYLES, type Style } from './tiles/styles';
import { blankTile, TILE_PX } from './tiles/tile';
import { at } from './world/plane';

const WIDTH = 330;
const HEIGHT = 270;
const ZOOM = 11;
const JPEG_QUALITY = 85;

/** A range, a creek, a highway and a rail trail are all in view here. */
const CENTRE = at(-32.125, 138.165);

/** The picker shows a preview at a third of its size, so its lines are drawn heavier. */
function emboldened(style: Style): Style {
  const ways = Object.entries(style.ways).map(([kind, pen]) => [kind, { ...pen, width: pen.width * 1.8 }]);
  return { ...style, ways: Object.fromEntries(ways) };
}

const left = Math.round(CENTRE.x * worldSize(ZOOM) - WIDTH / 2);
const top = Math.round(CENTRE.y * worldSize(ZOOM) - HEIGHT / 2);

for (const [id, style] of Object.entries(STYLES)) {
  const preview = createCanvas(WIDTH, HEIGHT);
  for (let column = Math.floor(left / TILE_PX); column * TILE_PX < left + WIDTH; column++) {
    for (let row = Math.floor(top / TILE_PX); row * TILE_PX < top + HEIGHT; row++) {
      const tile = blankTile(ZOOM, column, row);
      paintTile(tile, emboldened(style), { labelled: false });
      preview.getContext('2d').drawImage(tile.context.canvas, column * TILE_PX - left, row * TILE_PX - top);
    }
  }
  writeFileSync(join(__dirname, `../../assets/styles/${id}.jpg`), preview.encodeSync('jpeg', JPEG_QUALITY));
}
