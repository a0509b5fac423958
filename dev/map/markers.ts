import { divIcon, marker as createMarker, type DivIcon, type Map as LeafletMap, type Marker } from 'leaflet';

import { lookKey, markerArt } from '@/lib/map/marker-art';
import type { MapMarker, MarkerLook, TravellerMark } from '@/lib/map/scene';

import { toLatLng } from './coordinates';
import { createReconciler } from './reconciler';

function iconOf(look: MarkerLook): DivIcon {
  const { svg, width, height, anchor } = markerArt(look);
  return divIcon({
    html: svg,
    className: '',
    iconSize: [width, height],
    iconAnchor: [anchor.x * width, anchor.y * height],
  });
}

function place(
  map: LeafletMap,
  mark: MapMarker | TravellerMark,
  label: string,
  interactive: boolean,
): Marker {
  const zIndexOffset = markerArt(mark.look).layer * 10_000;
  const options = {
    icon: iconOf(mark.look),
    zIndexOffset,
    interactive,
    keyboard: interactive,
    autoPanOnFocus: false,
  };
  const drawn = createMarker(toLatLng(mark), options).addTo(map);
  const element = drawn.getElement();
  element?.setAttribute('role', interactive ? 'button' : 'img');
  element?.setAttribute('aria-label', label);
  element?.setAttribute(interactive ? 'data-marker' : 'data-traveller', lookKey(mark.look));
  return drawn;
}

export function createMarkerView(
  map: LeafletMap,
  onPress: (marker: MapMarker) => void,
): (markers: readonly MapMarker[]) => void {
  return createReconciler((marker) =>
    place(map, marker, marker.label, true).on('click keypress', () => onPress(marker)),
  );
}

export function createTravellerView(map: LeafletMap): (traveller: TravellerMark | null) => void {
  let drawn: Marker | undefined;
  return (traveller) => {
    if (!traveller || drawn?.getElement()?.dataset.traveller !== lookKey(traveller.look)) {
      drawn?.remove();
      drawn = undefined;
    }
    if (!traveller) return;
    drawn ??= place(map, traveller, 'You', false);
    drawn.setLatLng(toLatLng(traveller));
    drawn.getElement()?.querySelector('svg')?.style.setProperty('rotate', `${traveller.rotationDeg}deg`);
  };
}
