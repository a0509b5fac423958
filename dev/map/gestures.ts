import type { Map as LeafletMap } from 'leaflet';

import { wrapDegrees } from '@/lib/geo/sphere';
import type { MapSurfaceProps } from '@/lib/map/scene';

import { findMarkerElement } from './markers';

const LONG_PRESS_MS = 500;

/** Taps, drags and long presses. Leaflet has no long press of its own for a mouse. */
export function listenForGestures(map: LeafletMap, listeners: () => MapSurfaceProps): void {
  const element = map.getContainer();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let held = false;
  const release = (): void => clearTimeout(timer);

  element.addEventListener('pointerdown', (event) => {
    release();
    held = false;
    if (!event.isPrimary) return;
    timer = setTimeout(() => {
      held = true;
      const { lat, lng } = map.mouseEventToLatLng(event);
      listeners().onLongPress({ lat, lon: wrapDegrees(lng) });
    }, LONG_PRESS_MS);
  });
  for (const name of ['pointerup', 'pointercancel', 'pointerleave']) element.addEventListener(name, release);
  element.addEventListener('contextmenu', (event) => event.preventDefault());
  element.addEventListener('wheel', () => listeners().onDrag(), { passive: true });

  map.on('dragstart dblclick', () => {
    release();
    listeners().onDrag();
  });
  map.on('click', ({ originalEvent }) => {
    if (!held && !findMarkerElement(originalEvent)) listeners().onPress();
  });
}
