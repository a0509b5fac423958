import { createCanvas } from '@napi-rs/canvas';

import { isWholeTile } from '@/lib/tiles/image';

function picture(format, quality, opaque, height = 256) {
  const canvas = createCanvas(256, height);
  canvas.getContext('2d').fillRect(0, 0, opaque ? 256 : 100, height);
  return canvas.encodeSync(format, quality);
}

describe.each([
  ['PNG', 'png', undefined, true],
  ['JPEG', 'jpeg', 80, true],
  ['lossy WebP', 'webp', 80, true],
  ['lossless WebP', 'webp', 100, true],
  ['WebP with transparency', 'webp', 80, false],
])('%s', (_, ...how) => {
  const bytes = picture(...how);

  test('passes when whole and of the right size', () => {
    expect(isWholeTile(bytes, 256)).toBe(true);
    expect(isWholeTile(bytes, 512)).toBe(false);
    expect(isWholeTile(picture(...how, 128), 256)).toBe(false);
  });

  test('fails wherever it is cut short', () => {
    expect([...bytes.keys()].filter((length) => isWholeTile(bytes.subarray(0, length), 256))).toEqual([]);
  });
});

test('a JPEG may be padded after its end', () => {
  expect(isWholeTile(Buffer.concat([picture('jpeg', 80, true), Buffer.alloc(7)]), 256)).toBe(true);
});
