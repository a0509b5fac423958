import type { TileServices } from '@/lib/tiles/services';
import { parseTileSources } from '@/lib/tiles/sources';

import { browserTileFiles } from './tile-files';
import { sampleTileSources } from './tile-sources';

interface Options {
  /** Where the stand-in services are. */
  servicesUrl: string;
  /** Leaves the first three styles to the stand-in for Google. */
  googleDrawn: boolean;
}

export function createBrowserTiles({ servicesUrl, googleDrawn }: Options): TileServices {
  return {
    sources: parseTileSources(sampleTileSources(servicesUrl, googleDrawn)),
    files: browserTileFiles,
    readsLevelBelow: false,
    userAgent: null,
  };
}
