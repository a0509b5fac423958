import type { Map as LeafletMap } from 'leaflet';

import type { Position } from '@/lib/geo/sphere';
import { lookKey, markerArt } from '@/lib/map/marker-art';
import type { MapMarker, MarkerLook, TravellerMark } from '@/lib/map/scene';

import { toLatLng } from './coordinates';
import { createReconciler } from './reconciler';

// Markers are plain elements in Leaflet's marker pane. Leaflet's own Marker parses its SVG each time and takes a
// compositor layer, which makes replacing a screenful of them slow.

const templatesByLook = new Map<string, HTMLElement>();

function createTemplate(look: MarkerLook): HTMLElement {
  const { svg, width, height, anchor, layer } = markerArt(look);
  const template = document.createElement('div');
  template.className = 'marker leaflet-zoom-hide';
  template.innerHTML = svg;
  Object.assign(template.style, {
    width: `${width}px`,
    height: `${height}px`,
    marginLeft: `${-anchor.x * width}px`,
    marginTop: `${-anchor.y * height}px`,
    zIndex: layer,
  });
  return template;
}

function positionElement(map: LeafletMap, element: HTMLElement, position: Position): void {
  const { x, y } = map.latLngToLayerPoint(toLatLng(position));
  element.style.left = `${x}px`;
  element.style.top = `${y}px`;
}

function addElement(map: LeafletMap, look: MarkerLook): HTMLElement {
  const template = templatesByLook.get(lookKey(look)) ?? createTemplate(look);
  templatesByLook.set(lookKey(look), template);
  return map.getPanes().markerPane.appendChild(template.cloneNode(true) as HTMLElement);
}

export function findMarkerElement(event: Event): HTMLElement | null {
  return (event.target as Element).closest('[data-marker]');
}

export function createMarkerView(
  map: LeafletMap,
  onPress: (marker: MapMarker) => void,
): (markers: readonly MapMarker[]) => void {
  const markersByElement = new Map<HTMLElement, MapMarker>();
  map.on('zoom viewreset', () =>
    markersByElement.forEach((marker, element) => positionElement(map, element, marker)),
  );

  function handlePress({ originalEvent }: { originalEvent: Event }): void {
    const element = findMarkerElement(originalEvent);
    const marker = element && markersByElement.get(element);
    if (marker) onPress(marker);
  }
  // Unlike a DOM listener, Leaflet ignores the click that ends a drag.
  map.on({ click: handlePress, keypress: handlePress });

  return createReconciler((marker) => {
    const element = addElement(map, marker.look);
    Object.assign(element, { role: 'button', ariaLabel: marker.label, tabIndex: 0 });
    element.dataset.marker = lookKey(marker.look);
    positionElement(map, element, marker);
    markersByElement.set(element, marker);
    return {
      remove() {
        markersByElement.delete(element);
        element.remove();
      },
    };
  });
}

export function createTravellerView(map: LeafletMap): (traveller: TravellerMark | null) => void {
  let current: { element: HTMLElement; traveller: TravellerMark } | null = null;
  map.on('zoom viewreset', () => current && positionElement(map, current.element, current.traveller));

  return (traveller) => {
    if (current && (!traveller || lookKey(traveller.look) !== lookKey(current.traveller.look))) {
      current.element.remove();
      current = null;
    }
    if (!traveller) return;
    const element = current?.element ?? addElement(map, traveller.look);
    Object.assign(element, { role: 'img', ariaLabel: 'You' });
    element.dataset.traveller = lookKey(traveller.look);
    element.querySelector('svg')?.style.setProperty('rotate', `${traveller.rotationDeg}deg`);
    positionElement(map, element, traveller);
    current = { element, traveller };
  };
}
