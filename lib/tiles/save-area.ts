import type { Services } from '@/lib/services';
import { SECOND } from '@/lib/time/clock';

import type { Area } from './area';
import type { TileCache } from './cache';
import { CONNECTIONS, type Downloads } from './downloads';
import type { Download, Outcome } from './fetch-tile';
import { tilePath, tilesIn, type Tile } from './grid';
import { downloadsFor } from './plan';
import { bytesHeld } from './room';

const BATCH_TILES = 200;
const RETRY_MS = 5 * SECOND;
const TRIES = 3;
/** A source may have a few broken tiles. More than this, and it is the source that is broken. */
const MOST_SKIPPED_TILES = 20;

/** `incomplete`: the source wouldn't supply some tiles. `cache` and `disk`: the area proved too big for that. */
export type SaveEnding = 'saved' | 'cancelled' | 'incomplete' | 'cache' | 'disk';

export interface SaveProgress {
  doneTiles: number;
  /** The last request got no answer. The save carries on when one does. */
  waiting: boolean;
}

function* batchesOf({ style, ranges }: Area): Generator<Tile[]> {
  const batch: Tile[] = [];
  for (const tile of tilesIn(style, ranges)) if (batch.push(tile) === BATCH_TILES) yield batch.splice(0);
  yield batch;
}

/** Fetches the tiles of an area that aren't saved yet, behind those that the view needs. */
export async function saveArea(
  { clock, tiles: { sources } }: Pick<Services, 'clock' | 'tiles'>,
  { cache, downloads }: { cache: TileCache; downloads: Downloads },
  area: Area,
  signal: AbortSignal,
  onProgress: (progress: SaveProgress) => void,
): Promise<SaveEnding> {
  let ending: SaveEnding | null = null;
  let resume = (): void => undefined;
  let doneTiles = 0;
  let skippedTiles = 0;
  let refusalsInARow = 0;
  let areaBytes = 0;

  function end(why: SaveEnding): void {
    ending ??= why;
    downloads.want('area', []);
    resume();
  }

  async function fetchAll(missing: readonly Download[]): Promise<void> {
    const left = new Map(missing.map((download) => [tilePath(download.tile), { download, refusals: 0 }]));
    let outstanding = 0;
    let unreachableInARow = 0;

    function record(tile: Tile, outcome: Outcome): void {
      const entry = left.get(tilePath(tile));
      if (outcome === 'saved' || outcome === 'absent') {
        left.delete(tilePath(tile));
        doneTiles++;
        refusalsInARow = 0;
      } else if (outcome === 'refused' && entry) {
        refusalsInARow++;
        if (++entry.refusals === TRIES && left.delete(tilePath(tile))) skippedTiles++;
      }
      unreachableInARow = outcome === 'unreachable' ? unreachableInARow + 1 : 0;
      onProgress({ doneTiles, waiting: outcome === 'unreachable' });
      if (outcome === 'unstored') end('disk');
      else if (Math.max(skippedTiles, refusalsInARow) > MOST_SKIPPED_TILES) end('incomplete');
      else if (--outstanding === 0 || unreachableInARow >= CONNECTIONS) resume();
    }

    while (left.size > 0 && !ending) {
      await new Promise<void>((resolve) => {
        resume = resolve;
        outstanding = left.size;
        unreachableInARow = 0;
        downloads.want(
          'area',
          [...left.values()].map(({ download }) => download),
          record,
        );
      });
      if (ending) return;
      downloads.want('area', []);
      if (left.size > 0) await new Promise<void>((resolve) => clock.after(RETRY_MS, (resume = resolve)));
    }
  }

  const cancel = (): void => end('cancelled');
  signal.addEventListener('abort', cancel);
  try {
    for (const batch of batchesOf(area)) {
      const { missing } = downloadsFor(sources, batch, await cache.use(batch, []), clock.now());
      // The estimate can be wrong. Past these limits the area would push out its own tiles.
      const { limitBytes, diskBytes } = await cache.room();
      if (missing.length > 0 && diskBytes === 0) ending ??= 'disk';
      await fetchAll(missing.filter(({ tile, source }) => source.fetchAhead && !downloads.isAbsent(tile)));
      areaBytes += bytesHeld([...(await cache.find(batch)).values()]);
      if (areaBytes > limitBytes) ending ??= 'cache';
      if (ending) return ending;
    }
    return skippedTiles > 0 ? 'incomplete' : 'saved';
  } finally {
    signal.removeEventListener('abort', cancel);
  }
}
