import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { isShown, readDataset } from '../dataset/schema';

/** Smallest first. */
export const ENCODINGS = ['br', 'gzip', 'identity'] as const;

export type Encoding = (typeof ENCODINGS)[number];

/** One checked dataset, ready to send. It never changes, so every download shares it and none sees a mix. */
export interface Snapshot {
  version: number;
  poiCount: number;
  /** The distinct `category` values whose records the app skips. */
  unknownCategories: string[];
  etag: string;
  bodies: Record<Encoding, Buffer>;
}

/** Above 9, brotli is many times slower, which would hold up each start and reload. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

export async function loadSnapshot(path: string): Promise<Snapshot> {
  const { text, dataset } = await readDataset(path);
  const { version, poiCount, pois } = dataset;
  const unknownCategories = [...new Set(pois.filter((poi) => !isShown(poi)).map((poi) => poi.category))];
  const identity = Buffer.from(text);
  // Weak, because the three encodings share it.
  const etag = `W/"${createHash('sha256').update(identity).digest('base64url')}"`;
  const [br, gzipped] = await Promise.all([
    promisify(brotliCompress)(identity, BROTLI),
    promisify(gzip)(identity, { level: constants.Z_BEST_COMPRESSION }),
  ]);
  return { version, poiCount, unknownCategories, etag, bodies: { br, gzip: gzipped, identity } };
}
