import { ImageData } from '@napi-rs/canvas';

import { spread, type Field } from './survey';
import { TILE_PX, type Tile } from './tile';

type Rgb = [red: number, green: number, blue: number];

const PIXELS = TILE_PX * TILE_PX;

// Tiles are painted one at a time, so they all share these.
const red = new Float32Array(PIXELS);
const green = new Float32Array(PIXELS);
const blue = new Float32Array(PIXELS);
const first = new Float32Array(PIXELS);
const second = new Float32Array(PIXELS);
const image = new ImageData(TILE_PX, TILE_PX);

export const rgb = (hex: string): Rgb => [...Buffer.from(hex.slice(1), 'hex')] as Rgb;

/** Starts a picture. `level` gives the field of channel 0 (red), 1 or 2. */
export function undercoat(level: (channel: 0 | 1 | 2) => Field): void {
  spread(level(0), red);
  spread(level(1), green);
  spread(level(2), blue);
}

/** A field at every pixel, in one of two buffers. It lasts until that buffer is next asked for. */
export const perPixel = (field: Field, buffer: 0 | 1 = 0): Float32Array =>
  spread(field, buffer ? second : first);

/** Lays a colour over the picture. Each pixel's coverage counts only from 0 to 1. */
export function wash(colour: string, opacity: number, coverage: Float32Array): void {
  const [r, g, b] = rgb(colour);
  for (let i = 0; i < PIXELS; i++) {
    if (!(coverage[i]! > 0)) continue;
    const share = Math.min(1, coverage[i]!) * opacity;
    red[i]! += (r - red[i]!) * share;
    green[i]! += (g - green[i]!) * share;
    blue[i]! += (b - blue[i]!) * share;
  }
}

/** Puts the picture on the tile, each pixel multiplied by its light. */
export function expose({ context }: Tile, light: Float32Array): void {
  const { data } = image;
  for (let i = 0; i < PIXELS; i++) {
    data[i * 4] = red[i]! * light[i]!;
    data[i * 4 + 1] = green[i]! * light[i]!;
    data[i * 4 + 2] = blue[i]! * light[i]!;
    data[i * 4 + 3] = 255;
  }
  context.putImageData(image, 0, 0);
}
