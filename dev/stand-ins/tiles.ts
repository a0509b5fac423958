import type { TileServices } from '@/lib/tiles/services';

interface Options {
  /** Where the stand-in services are. */
  servicesUrl: string;
  /** Leaves the first three styles to the stand-in for Google. */
  googleDrawn: boolean;
}

export function createBrowserTiles(_: Options): TileServices {
  return {};
}
