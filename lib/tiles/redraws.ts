import type { Clock } from '@/lib/time/clock';

import { tilePath, type Tile } from './grid';
import { throttle, type Throttled } from './throttle';

/** A phone's map reloads by laying a new layer over the old for half a second, so reloads are kept apart. */
const GAP_MS = 700;

interface Redraws extends Pick<Throttled, 'flush'> {
  written(tile: Tile): void;
  /** Has the map reload, soon, if any of these was written since it last did. */
  showing(tiles: readonly Tile[]): void;
}

/** The map remembers a tile that it found missing, so it has to be told when one has been written. */
export function createRedraws(clock: Clock, reload: () => void): Redraws {
  const written = new Set<string>();
  const { request, flush } = throttle(clock, GAP_MS, () => {
    written.clear();
    reload();
  });

  return {
    written: (tile) => void written.add(tilePath(tile)),
    showing(tiles) {
      if (written.size > 0 && tiles.some((tile) => written.has(tilePath(tile)))) request();
    },
    flush,
  };
}
