import { useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { default as MapView, Details, MapViewProps, Region } from 'react-native-maps';

import type { MapSurfaceProps } from '@/lib/map/scene';
import type { Size, Viewport } from '@/lib/map/viewport';

import { toGoogleCamera, toViewport } from './geometry';

const REPORT_EVERY_MS = 200;

interface CameraBinding {
  /** The whole zoom level at which the map last came to rest. */
  level: number;
  mapProps: MapViewProps;
}

/**
 * Applies `camera` to the native map and reports region changes through `onViewChange`. `readyEventCount` counts
 * `onMapReady` events: Android emits another after reattaching the view, which cancels a running animation.
 */
export function useCamera(
  map: RefObject<MapView | null>,
  readyEventCount: number,
  { camera, coveredHeight, onViewChange, onDrag }: MapSurfaceProps,
): CameraBinding {
  const [initialCamera] = useState(() => toGoogleCamera(camera, coveredHeight));
  const [level, setLevel] = useState(Math.round(camera.zoom));
  const size = useRef<Size>(null);
  /** Where the map is, or is on its way to. */
  const aim = useRef(camera);
  const appliedPadding = useRef<number>(null);
  const moves = useRef(0);
  const reportedAt = useRef(-Infinity);

  useEffect(() => {
    aim.current = camera;
  }, [camera]);

  useEffect(() => {
    if (readyEventCount === 0) return;
    const target = toGoogleCamera(aim.current, coveredHeight);
    // New padding shifts the picture and cancels an animation, so then the map jumps to where it belongs.
    if (appliedPadding.current === coveredHeight) map.current?.animateCamera(target, { duration: 300 });
    else map.current?.setCamera(target);
    appliedPadding.current = coveredHeight;
  }, [map, readyEventCount, camera, coveredHeight]);

  /** Returns null before `onMapReady` and the first layout, when `region` is empty or stale. */
  function recordRegion(region: Region, { isGesture }: Details): Viewport | null {
    if (readyEventCount === 0 || !size.current || region.longitudeDelta === 0) return null;
    const view = toViewport(region, size.current);
    moves.current += 1;
    if (isGesture) aim.current = view;
    return view;
  }

  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width === 0 || height === 0) return;
    size.current = { width, height };
    onViewChange({ ...aim.current, width, height }, true);
  }

  function onRegionChangeStart(_: Region, { isGesture }: Details): void {
    if (isGesture) onDrag();
  }

  function onRegionChange(region: Region, details: Details): void {
    const view = recordRegion(region, details);
    if (!view || performance.now() - reportedAt.current < REPORT_EVERY_MS) return;
    reportedAt.current = performance.now();
    onViewChange(view, false);
  }

  async function onRegionChangeComplete(region: Region, details: Details): Promise<void> {
    const view = recordRegion(region, details);
    if (!view) return;
    const move = moves.current;
    // Following sends this zoom back with each fix, so the slightest error in an estimate would add up.
    const exact = await map.current?.getCamera().catch(() => null);
    if (move !== moves.current) return;
    const zoom = exact?.zoom ?? view.zoom;
    setLevel(Math.round(zoom));
    onViewChange({ ...view, zoom }, true);
  }

  return {
    level,
    mapProps: {
      initialCamera,
      mapPadding: { top: 0, right: 0, bottom: coveredHeight, left: 0 },
      onLayout,
      onRegionChangeStart,
      onRegionChange,
      onRegionChangeComplete,
    },
  };
}
