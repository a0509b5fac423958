import type { Services } from '@/lib/services';
import { HOUR, MINUTE, SECOND } from '@/lib/time/clock';

import type { TileCache } from './cache';
import { fetchTile, type Download, type Outcome } from './fetch-tile';
import { tilePath, type Tile } from './grid';
import type { TileSource } from './sources';

export const CONNECTIONS = 6;

/** In order of priority, with how many requests may be open for each to start another. */
const LANES = [
  ['view', CONNECTIONS],
  ['area', CONNECTIONS - 2],
] as const;

type Lane = (typeof LANES)[number][0];

const MOST_ABSENT_TILES = 50_000;

export interface Downloads {
  /** Replaces a lane's list. Requests that no lane wants any more are dropped, and aren't reported. */
  want(lane: Lane, downloads: readonly Download[], onDone?: (tile: Tile, outcome: Outcome) => void): void;
  /** False when the lane is empty, or waits only for a source that is being rested. */
  isBusy(lane: Lane): boolean;
  /** Why the sources that the lane waits for are being rested. */
  heldUpBy(lane: Lane): Outcome[];
  /** Whether the source has said, since the app started, that it has no such tile. */
  isAbsent(tile: Tile): boolean;
}

/** The wait after so many failures in a row: 2 s, doubling up to a minute. */
export function backOffMs(failures: number): number {
  return Math.min(MINUTE, 2 ** failures * SECOND);
}

export function createDownloads(
  services: Pick<Services, 'clock' | 'httpGet' | 'tiles'>,
  cache: TileCache,
): Downloads {
  const lanes: Record<Lane, { wanted: Map<string, Download>; onDone?(tile: Tile, outcome: Outcome): void }> =
    {
      view: { wanted: new Map() },
      area: { wanted: new Map() },
    };
  const open = new Map<string, AbortController>();
  const absent = new Set<string>();
  const resting = new Map<TileSource, Outcome>();
  const restsInARow = new Map<TileSource, number>();

  function rest(source: TileSource, why: Outcome, askedMs: number): void {
    if (resting.has(source)) return;
    const count = (restsInARow.get(source) ?? 0) + 1;
    restsInARow.set(source, count);
    resting.set(source, why);
    services.clock.after(Math.min(HOUR, Math.max(askedMs, backOffMs(count))), () => {
      resting.delete(source);
      startMore();
    });
  }

  async function start(path: string, download: Download): Promise<void> {
    const request = new AbortController();
    open.set(path, request);
    const { outcome, restMs } = await fetchTile(services, cache, download, request.signal);
    if (request.signal.aborted) return;
    open.delete(path);

    if (restMs !== undefined) rest(download.source, outcome, restMs);
    if (outcome === 'saved') restsInARow.delete(download.source);
    if (absent.size >= MOST_ABSENT_TILES) absent.clear();
    if (outcome === 'absent') absent.add(path);
    for (const { wanted, onDone } of Object.values(lanes))
      if (wanted.delete(path)) onDone?.(download.tile, outcome);
    startMore();
  }

  function startMore(): void {
    for (const [lane, limit] of LANES)
      for (const [path, download] of lanes[lane].wanted) {
        if (open.size >= limit) break;
        if (!open.has(path) && !resting.has(download.source)) void start(path, download);
      }
  }

  return {
    want(lane, downloads, onDone) {
      lanes[lane] = { wanted: new Map(downloads.map((each) => [tilePath(each.tile), each])), onDone };
      for (const [path, request] of open) {
        if (lanes.view.wanted.has(path) || lanes.area.wanted.has(path)) continue;
        open.delete(path);
        request.abort();
      }
      startMore();
    },
    isBusy: (lane) =>
      [...lanes[lane].wanted].some(([path, { source }]) => open.has(path) || !resting.has(source)),
    heldUpBy: (lane) => [...lanes[lane].wanted.values()].flatMap(({ source }) => resting.get(source) ?? []),
    isAbsent: (tile) => absent.size > 0 && absent.has(tilePath(tile)),
  };
}
