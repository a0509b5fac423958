import { Platform } from 'react-native';

import type { TileServices } from '@/lib/tiles/services';
import { parseTileSources } from '@/lib/tiles/sources';

import { createTileFiles } from './tile-files';

export function createPhoneTiles(sourcesSetting: string | undefined): TileServices {
  return {
    sources: parseTileSources(sourcesSetting),
    files: createTileFiles(),
    readsLevelBelow: Platform.OS === 'ios',
    userAgent: `OutbackTravelMap/1 (${Platform.OS})`,
  };
}
