import 'leaflet/dist/leaflet.css';

import { map as createMap } from 'leaflet';

import { wrapDegrees } from '@/lib/geo/sphere';
import type { MapSurfaceProps } from '@/lib/map/scene';
import { MAX_ZOOM, MIN_ZOOM, type Camera } from '@/lib/map/viewport';
import type { Fetch } from '@/lib/net/http';

import { createBaseLayerView } from './base-layer';
import { toLatLng, WORLD_BOUNDS } from './coordinates';
import { listenForGestures } from './gestures';
import { createMarkerView, createTravellerView } from './markers';
import { createLineView, createShadingView } from './shapes';

const REPORT_EVERY_MS = 150;

export interface LeafletView {
  show(props: MapSurfaceProps): void;
  dragTo(camera: Camera): void;
  drawn(): Promise<void>;
  remove(): void;
}

export function createLeafletView(
  element: HTMLElement,
  first: MapSurfaceProps,
  servicesUrl: string,
  fetch: Fetch,
): LeafletView {
  let props = first;
  let shown: Partial<MapSurfaceProps> = { camera: first.camera };
  let reportedAt = 0;

  const map = createMap(element, {
    center: toLatLng(first.camera),
    zoom: first.camera.zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxBounds: WORLD_BOUNDS,
    zoomControl: false,
    attributionControl: false,
    fadeAnimation: false,
    trackResize: false,
  });
  const base = createBaseLayerView(map, servicesUrl, fetch);
  const showShading = createShadingView(map);
  const showLines = createLineView(map);
  const showMarkers = createMarkerView(map, (marker) => props.onMarkerPress(marker));
  const showTraveller = createTravellerView(map);
  const moveTo = (camera: Camera): unknown => map.setView(toLatLng(camera), camera.zoom, { animate: false });

  function report(settled: boolean): void {
    const { lat, lng } = map.getCenter();
    const { x: width, y: height } = map.getSize();
    reportedAt = performance.now();
    props.onViewChange({ lat, lon: wrapDegrees(lng), zoom: map.getZoom(), width, height }, settled);
  }
  map.on('drag', () => performance.now() - reportedAt > REPORT_EVERY_MS && report(false));
  map.on('moveend', () => report(true));
  listenForGestures(map, () => props);

  // A tab that isn't showing has no size, and its map keeps the one it had.
  const sizes = new ResizeObserver(() => {
    if (element.clientHeight === 0) return;
    map.invalidateSize({ animate: false });
    report(true);
  });
  sizes.observe(element);

  return {
    show(next) {
      const before = shown;
      props = shown = next;
      if (next.camera !== before.camera) moveTo(next.camera);
      if (next.base !== before.base) base.show(next.base);
      if (next.markers !== before.markers) showMarkers(next.markers);
      showShading(next.shading ? [next.shading] : []);
      showLines(next.lines);
      showTraveller(next.traveller);
    },
    dragTo(camera) {
      props.onDrag();
      moveTo(camera);
    },
    drawn: base.drawn,
    remove() {
      sizes.disconnect();
      map.remove();
    },
  };
}
