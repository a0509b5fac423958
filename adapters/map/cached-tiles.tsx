import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { UrlTile, type MapUrlTileProps } from 'react-native-maps';

import type { CachedLayer } from '@/lib/map/scene';

/** How long a new layer gets to read its files before the old one goes. */
const OVERLAP_MS = 500;

/** iOS takes only a template. Android gets a plain path, and `offlineMode` keeps its own cache from running. */
function readingProps({ folder, tileSize, maxZoom }: CachedLayer): MapUrlTileProps {
  const root = folder.replace(/\/$/, '');
  const urlTemplate = `${root}/{z}/{x}/{y}`;
  if (Platform.OS === 'ios') return { urlTemplate };
  const tileCachePath = decodeURIComponent(root.replace('file://', ''));
  return { urlTemplate, tileCachePath, offlineMode: true, tileSize, maximumNativeZ: maxZoom };
}

/**
 * A mounted layer never rereads a file, and changing one flashes on Android and breaks it on iOS. So each revision
 * is a new layer, which overlaps the last. Key this by folder and epoch, to drop both at once.
 */
export function CachedTiles({ layer }: { layer: CachedLayer }): ReactNode {
  const { revision } = layer;
  const [drawn, setDrawn] = useState(revision);

  useEffect(() => {
    if (drawn === revision) return;
    const timer = setTimeout(() => setDrawn(revision), OVERLAP_MS);
    return () => clearTimeout(timer);
  }, [drawn, revision]);

  const revisions = drawn === revision ? [revision] : [drawn, revision];
  return revisions.map((key) => <UrlTile key={key} {...readingProps(layer)} zIndex={-1} />);
}
