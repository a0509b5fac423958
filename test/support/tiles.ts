import { crc32, deflateSync } from 'node:zlib';

import { sampleTileSources } from '@/dev/stand-ins/tile-sources';
import { parseTileSources } from '@/lib/tiles/sources';

function chunk(type, data) {
  const framed = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  framed.writeUInt32BE(data.length);
  framed.writeUInt32BE(crc32(framed.subarray(4, -4)), framed.length - 4);
  return framed;
}

const pixelChunksBySize = new Map();

function getPixelChunk(size) {
  if (!pixelChunksBySize.has(size))
    pixelChunksBySize.set(size, chunk('IDAT', deflateSync(Buffer.alloc(size * (size / 8 + 1)))));
  return pixelChunksBySize.get(size);
}

/** A black PNG that carries `text`, so that a test can tell one tile from another. */
export function pngTile(text = '', size = 256) {
  const header = Buffer.alloc(13);
  header.writeUInt32BE(size, 0);
  header.writeUInt32BE(size, 4);
  header[8] = 1;
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    chunk('IHDR', header),
    chunk('tEXt', Buffer.from(`Title\0<${text}>`)),
    getPixelChunk(size),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}

export const textOfTile = (bytes) =>
  bytes && /Title\0<(.*?)>/.exec(Buffer.from(bytes).toString('latin1'))[1].trim();

/** `TileFiles` over `contents`, a map from path to bytes. An enlarged tile's text says what it was cut from. */
export function memoryTileFiles() {
  const contents = new Map();
  const below = (folder) => [...contents.keys()].filter((path) => !folder || path.startsWith(`${folder}/`));
  return {
    contents,
    uri: 'file:///tiles',
    write: async (path, bytes) => void contents.set(path, bytes),
    size: async (path) => contents.get(path)?.length ?? null,
    async enlarge(path, { left, top, side }, size) {
      if (!contents.has(path)) throw new Error(`There is no file ${path}.`);
      return pngTile(`${side} px at ${left},${top} of ${textOfTile(contents.get(path))}`, size);
    },
    freeBytes: async () => 64e9,
    list: async (folder) => [
      ...new Set(below(folder).map((path) => path.slice(folder ? folder.length + 1 : 0).split('/')[0])),
    ],
    remove: async (path) => void contents.delete(path),
    removeFolder: async (folder) => below(folder).forEach((path) => contents.delete(path)),
    async renameFolder(folder, name) {
      for (const path of below(folder)) {
        contents.set(name + path.slice(folder.length), contents.get(path));
        contents.delete(path);
      }
    },
  };
}

/** By default, five raster styles whose requests go to a test phone's `/tiles` route. */
export const memoryTiles = (setting = sampleTileSources('http://127.0.0.1', false)) => ({
  sources: parseTileSources(setting),
  files: memoryTileFiles(),
  readsLevelBelow: false,
  userAgent: 'OutbackTravelMap/test',
});
