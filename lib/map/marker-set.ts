import { lonNear } from '@/lib/geo/box';
import { project, worldSize } from '@/lib/geo/mercator';
import { badgeOf } from '@/lib/points/badge';
import { describeCategory, type Place } from '@/lib/points/place';

import { lookKey } from './marker-art';
import type { MapMarker } from './scene';
import { viewportBox, type Viewport } from './viewport';

/** With the traveller's own, that makes 200, beyond which a phone's map stutters. */
export const MAX_MARKERS = 199;

const MAX_OVERLAY_MARKERS = 80;

export function placeMarker(place: Place, selected = false): MapMarker {
  return {
    key: `poi:${place.id}`,
    lat: place.lat,
    lon: place.lon,
    label: `${place.name}, ${describeCategory(place)}`,
    look: { kind: 'tag', badge: badgeOf(place), selected },
    subject: { kind: 'poi', id: place.id },
  };
}

/** The markers near the view. Of too many, one stands for its neighbours until the map is zoomed in. */
export function thinMarkers(markers: readonly MapMarker[], view: Viewport): MapMarker[] {
  const box = viewportBox(view, 96);
  let kept = markers.filter((marker) => {
    const lon = lonNear(marker.lon, view.lon);
    return marker.lat >= box.south && marker.lat <= box.north && lon >= box.west && lon <= box.east;
  });
  for (let cell = 16; kept.length > MAX_OVERLAY_MARKERS; cell *= 1.5) {
    const cells = worldSize(view.zoom) / cell;
    const cellOf = (marker: MapMarker): string => {
      const { x, y } = project(marker);
      return `${Math.floor(x * cells)} ${Math.floor(y * cells)}`;
    };
    kept = [...new Map(kept.map((marker) => [cellOf(marker), marker])).values()];
  }
  return kept;
}

/** Both lists, in which the first has the say on a key that they share. */
export function mergeMarkers(first: readonly MapMarker[], second: readonly MapMarker[]): MapMarker[] {
  const taken = new Set(first.map(({ key }) => key));
  return [...first, ...second.filter(({ key }) => !taken.has(key))];
}

const isSame = (a: MapMarker, b: MapMarker): boolean =>
  a.lat === b.lat && a.lon === b.lon && a.label === b.label && lookKey(a.look) === lookKey(b.look);

/**
 * `next`, but with the very objects and the order of `shown` wherever nothing differs, so that the map neither
 * redraws nor reorders a marker that stays.
 */
export function keepUnchanged(shown: readonly MapMarker[], next: readonly MapMarker[]): readonly MapMarker[] {
  const unplaced = new Map(next.map((marker) => [marker.key, marker]));
  const staying = shown.flatMap((old) => {
    const marker = unplaced.get(old.key);
    unplaced.delete(old.key);
    return marker ? [isSame(old, marker) ? old : marker] : [];
  });
  const unchanged = unplaced.size === 0 && shown.every((old, index) => staying[index] === old);
  return unchanged ? shown : [...staying, ...unplaced.values()];
}
