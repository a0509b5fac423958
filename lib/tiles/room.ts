import type { MapStyleId } from '@/constants/map-styles';

import { tilePath } from './grid';
import type { TileIndex, TileKind, TileRow, TileTotal } from './tile-index';

export const CACHE_BYTES = 1e9;

/** Each kind has its own share, so that zooming in far from a signal never pushes a saved tile out. */
export const SHARE: Readonly<Record<TileKind, number>> = { saved: 0.98, enlarged: 0.02 };

/** With less than this free the cache stops growing, which leaves room for tracks and photos. */
export const DISK_RESERVE_BYTES = 100e6;

/** In all, or of one style or kind. */
export function bytesHeld(parts: readonly Omit<TileTotal, 'tiles'>[], only?: MapStyleId | TileKind): number {
  return parts.reduce(
    (sum, part) => (!only || only === part.style || only === part.kind ? sum + part.bytes : sum),
    0,
  );
}

interface Shortfall {
  /** Must be freed. */
  capBytes: number;
  /** To be freed too, but only from tiles last used before `spareFrom`. */
  diskBytes: number;
  spareFrom: number;
}

/** The least recently used tiles that must go for this one to be stored, and no more. */
export async function chooseVictims(
  index: TileIndex,
  incoming: TileRow,
  { capBytes, diskBytes, spareFrom }: Shortfall,
): Promise<TileRow[]> {
  if (capBytes <= 0 && diskBytes <= 0) return [];
  for (let count = 8; ; count *= 8) {
    const oldest = await index.leastUsed(incoming.kind, count);
    const victims: TileRow[] = [];
    let freed = 0;
    for (const row of oldest) {
      if (freed >= capBytes && (freed >= diskBytes || row.used >= spareFrom)) return victims;
      if (tilePath(row) === tilePath(incoming)) continue;
      victims.push(row);
      freed += row.bytes;
    }
    if (oldest.length < count) return victims;
  }
}
