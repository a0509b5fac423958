type Dimensions = readonly [width: number, height: number];

function has(bytes: Uint8Array, offset: number, text: string): boolean {
  return [...text].every((character, step) => bytes[offset + step] === character.charCodeAt(0));
}

function ofPng(bytes: Uint8Array, data: DataView): Dimensions | null {
  const whole = has(bytes, 12, 'IHDR') && has(bytes, bytes.length - 8, 'IEND');
  return whole ? [data.getUint32(16), data.getUint32(20)] : null;
}

function ofJpeg(bytes: Uint8Array, data: DataView): Dimensions | null {
  let end = bytes.length;
  // Some servers pad the file after its end marker.
  while (bytes[end - 1] === 0) end--;
  if (!has(bytes, end - 2, '\xff\xd9')) return null;
  for (let at = 2; at + 9 <= end && bytes[at] === 0xff; at += 2 + data.getUint16(at + 2)) {
    const startsFrame = data.getUint8(at + 1) >= 0xc0 && data.getUint8(at + 1) <= 0xc2;
    if (startsFrame) return [data.getUint16(at + 7), data.getUint16(at + 5)];
  }
  return null;
}

function ofWebp(bytes: Uint8Array, data: DataView): Dimensions | null {
  if (data.getUint32(4, true) + 8 > bytes.length) return null;
  const bits = (offset: number, skip: number, count: number): number =>
    (data.getUint32(offset, true) >>> skip) & (2 ** count - 1);
  if (has(bytes, 12, 'VP8L')) return [bits(21, 0, 14) + 1, bits(21, 14, 14) + 1];
  if (has(bytes, 12, 'VP8X')) return [bits(24, 0, 24) + 1, bits(26, 8, 24) + 1];
  return has(bytes, 12, 'VP8 ') ? [bits(26, 0, 14), bits(26, 16, 14)] : null;
}

function dimensionsOf(bytes: Uint8Array): Dimensions | null {
  if (bytes.length < 30) return null;
  const data = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (has(bytes, 0, '\x89PNG\r\n\x1a\n')) return ofPng(bytes, data);
  if (has(bytes, 0, '\xff\xd8')) return ofJpeg(bytes, data);
  return has(bytes, 0, 'RIFF') && has(bytes, 8, 'WEBP') ? ofWebp(bytes, data) : null;
}

/** Whether these bytes are a PNG, JPEG or WebP that runs to its end and is `size` pixels square. */
export function isWholeTile(bytes: Uint8Array, size: number): boolean {
  return dimensionsOf(bytes)?.every((side) => side === size) ?? false;
}
