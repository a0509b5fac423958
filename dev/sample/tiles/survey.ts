import { terrainIn, type Ground } from '../world/terrain';
import { TILE_PX, type Tile } from './tile';

/** The terrain is worked out every few pixels and blended between, which is many times cheaper. */
const STEP_PX = 4;

/** One more sample lies beyond each edge, so that slopes agree with the next tile's. */
const SIDE = TILE_PX / STEP_PX + 3;

/** One number for each sample of a tile. */
export type Field = number[];

export function survey({ bounds, origin, scale }: Tile): Ground[] {
  const groundAt = terrainIn(bounds, (2.5 * STEP_PX) / scale);
  const samples: Ground[] = [];
  for (let row = -1; row < SIDE - 1; row++) {
    for (let column = -1; column < SIDE - 1; column++) {
      samples.push(groundAt(origin.x + (column * STEP_PX) / scale, origin.y + (row * STEP_PX) / scale));
    }
  }
  return samples;
}

/** Makes a field from how much another rises in one pixel eastwards and southwards. */
export function fromSlope(field: Field, measure: (east: number, south: number) => number): Field {
  return field.map((_, i) =>
    i < SIDE || i >= field.length - SIDE
      ? 0
      : measure(
          (field[i + 1]! - field[i - 1]!) / (2 * STEP_PX),
          (field[i + SIDE]! - field[i - SIDE]!) / (2 * STEP_PX),
        ),
  );
}

export const steepness = (field: Field): Field =>
  fromSlope(field, (east, south) => Math.sqrt(east * east + south * south) + 1e-12);

/** Spreads a field over every pixel of the tile. */
export function spread(field: Field, pixels: Float32Array): Float32Array {
  for (let y = 0, pixel = 0; y < TILE_PX; y++) {
    const down = (y % STEP_PX) / STEP_PX;
    let i = (Math.floor(y / STEP_PX) + 1) * SIDE + 1;
    let left = field[i]! + (field[i + SIDE]! - field[i]!) * down;
    for (let x = 0; x < TILE_PX; x += STEP_PX) {
      i++;
      const right = field[i]! + (field[i + SIDE]! - field[i]!) * down;
      for (let across = 0; across < STEP_PX; across++)
        pixels[pixel++] = left + ((right - left) * across) / STEP_PX;
      left = right;
    }
  }
  return pixels;
}
