import { promisify } from 'node:util';
import { constants, crc32, deflate } from 'node:zlib';

import type { Canvas } from '@napi-rs/canvas';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const EIGHT_BIT_RGB = [8, 2, 0, 0, 0];
const FILTER_FROM_LEFT = 1;

const compress = promisify(deflate);

function word(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function chunk(type: string, ...parts: Buffer[]): Buffer[] {
  const body = Buffer.concat([Buffer.from(type), ...parts]);
  return [word(body.length - type.length), body, word(crc32(body))];
}

/** Encodes an opaque canvas. Its own encoder has no fast setting, and takes longer than drawing the tile. */
export async function encodePng(canvas: Canvas): Promise<Buffer> {
  const { width, height } = canvas;
  const rgba = canvas.data();
  const rows = Buffer.alloc(height * (1 + width * 3));
  for (let y = 0, from = 0, to = 0; y < height; y++) {
    rows[to++] = FILTER_FROM_LEFT;
    for (let x = 0, red = 0, green = 0, blue = 0; x < width; x++, from += 4) {
      rows[to++] = rgba[from]! - red;
      rows[to++] = rgba[from + 1]! - green;
      rows[to++] = rgba[from + 2]! - blue;
      red = rgba[from]!;
      green = rgba[from + 1]!;
      blue = rgba[from + 2]!;
    }
  }
  return Buffer.concat([
    SIGNATURE,
    ...chunk('IHDR', word(width), word(height), Buffer.from(EIGHT_BIT_RGB)),
    ...chunk('IDAT', await compress(rows, { strategy: constants.Z_RLE, chunkSize: rows.length })),
    ...chunk('IEND'),
  ]);
}
