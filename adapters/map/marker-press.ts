import { SIZE } from '@/constants/tokens';
import { distanceM } from '@/lib/geo/sphere';
import type { MapMarker, MapSurfaceProps } from '@/lib/map/scene';
import { metresPerPoint } from '@/lib/map/viewport';

export const TRAVELLER_MARKER_ID = 'traveller';

/**
 * Resolves the `markerId` of a native press event. Android ignores `tappable={false}`, so the traveller marker
 * intercepts presses on the markers that it overlaps. Such a press resolves to the nearest of those markers.
 */
export function findPressedMarker(
  markerId: string,
  { markers, traveller }: Pick<MapSurfaceProps, 'markers' | 'traveller'>,
  zoom: number,
): MapMarker | undefined {
  if (markerId !== TRAVELLER_MARKER_ID || !traveller) return markers.find(({ key }) => key === markerId);

  const overlapRadiusM = SIZE.target * metresPerPoint({ lat: traveller.lat, zoom });
  const [nearestMarker] = markers
    .filter((marker) => distanceM(traveller, marker) <= overlapRadiusM)
    .sort((a, b) => distanceM(traveller, a) - distanceM(traveller, b));
  return nearestMarker;
}
