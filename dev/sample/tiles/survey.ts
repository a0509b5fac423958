import { terrainIn, type Ground } from '../world/terrain';
import { TILE_PX, type Tile } from './tile';

/** The terrain is worked out every few pixels and blended between, which is many times cheaper. */
const STEP_PX = 4;

const STEPS = TILE_PX / STEP_PX;

/** One more sample lies beyond each edge, so that slopes agree with the next tile's. */
const SIDE = STEPS + 3;

/** One number for each sample of a tile. */
export type Field = Float64Array;

export type Survey = Record<keyof Ground, Field>;

export function fieldOf(valueAt: (sample: number) => number): Field {
  const field = new Float64Array(SIDE * SIDE);
  for (let i = 0; i < field.length; i++) field[i] = valueAt(i);
  return field;
}

export function survey({ bounds, origin, scale }: Tile): Survey {
  const step = STEP_PX / scale;
  const groundAt = terrainIn(bounds, 2.5 * step);
  const blank = (): Field => new Float64Array(SIDE * SIDE);
  const fields = { heightM: blank(), moisture: blank(), cover: blank(), creek: blank(), gully: blank() };
  for (let i = 0; i < SIDE * SIDE; i++) {
    const ground = groundAt(origin.x + ((i % SIDE) - 1) * step, origin.y + (Math.floor(i / SIDE) - 1) * step);
    fields.heightM[i] = ground.heightM;
    fields.moisture[i] = ground.moisture;
    fields.cover[i] = ground.cover;
    fields.creek[i] = ground.creek;
    fields.gully[i] = ground.gully;
  }
  return fields;
}

/** How much a field rises in one pixel: at its steepest, and towards the south-east. */
export function slopesOf(field: Field): { steepest: Field; southEast: Field } {
  const steepest = new Float64Array(field.length);
  const southEast = new Float64Array(field.length);
  for (let i = SIDE; i < field.length - SIDE; i++) {
    const east = (field[i + 1]! - field[i - 1]!) / (2 * STEP_PX);
    const south = (field[i + SIDE]! - field[i - SIDE]!) / (2 * STEP_PX);
    steepest[i] = Math.sqrt(east * east + south * south) + 1e-12;
    southEast[i] = east + south;
  }
  return { steepest, southEast };
}

/** Spreads a field over every pixel of the tile. */
export function spread(field: Field, pixels: Float32Array): Float32Array {
  for (let y = 0, pixel = 0; y < STEPS * STEP_PX; y++) {
    const down = (y % STEP_PX) / STEP_PX;
    const first = (Math.floor(y / STEP_PX) + 1) * SIDE + 1;
    let value = field[first]! + (field[first + SIDE]! - field[first]!) * down;
    for (let i = first + 1; i <= first + STEPS; i++) {
      const rise = (field[i]! + (field[i + SIDE]! - field[i]!) * down - value) / STEP_PX;
      for (let across = 0; across < STEP_PX; across++, value += rise) pixels[pixel++] = value;
    }
  }
  return pixels;
}
