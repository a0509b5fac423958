import type { LatLngTuple } from 'leaflet';

import { lonNear } from '@/lib/geo/box';
import type { Position } from '@/lib/geo/sphere';

/** Leaflet doesn't wrap markers round the world, so its one copy of the world is centred on the Tasman Sea. */
const MIDDLE_LON = 160;

export const WORLD_BOUNDS: LatLngTuple[] = [
  [-85, MIDDLE_LON - 180],
  [85, MIDDLE_LON + 180],
];

export function toLatLng({ lat, lon }: Position): LatLngTuple {
  return [lat, lonNear(lon, MIDDLE_LON)];
}
