import type { Camera as GoogleCamera, LatLng, Region } from 'react-native-maps';

import type { Box } from '@/lib/geo/box';
import { worldSize } from '@/lib/geo/mercator';
import { wrapDegrees, type Position } from '@/lib/geo/sphere';
import { positionAtOffset, type Camera, type Size, type Viewport } from '@/lib/map/viewport';

export function toLatLng({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: wrapDegrees(lon) };
}

export function toPosition({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lon: wrapDegrees(longitude) };
}

/** Google joins corners the short way round, so a box over 180° wide needs a point midway along each edge. */
export function toOutline({ south, north, west, east }: Box): LatLng[] {
  const middle = (west + east) / 2;
  return [
    ...[west, middle, east].map((lon) => toLatLng({ lat: north, lon })),
    ...[east, middle, west].map((lon) => toLatLng({ lat: south, lon })),
  ];
}

/** Google aims at the middle of what its padding leaves, and the app at the middle of the whole view. */
export function toGoogleCamera(camera: Camera, bottomPadding: number): GoogleCamera {
  const center = toLatLng(positionAtOffset(camera, 0, -bottomPadding / 2));
  return { center, zoom: camera.zoom, heading: 0, pitch: 0 };
}

/** Works from the region's top edge and width, which no padding at the foot affects. */
export function toViewport(region: Region, size: Size): Viewport {
  // Across 180°, Android reports a negative span and iOS a centre beyond 180.
  const span = region.longitudeDelta < 0 ? region.longitudeDelta + 360 : region.longitudeDelta;
  const zoom = Math.log2((360 * size.width) / (span * worldSize(0)));
  const top = { lat: region.latitude + region.latitudeDelta / 2, lon: region.longitude, zoom };
  const { lat, lon } = positionAtOffset(top, 0, size.height / 2);
  // Rounded, so that level 10 doesn't come back as 9.999 and ask for the tiles of level 9.
  return { lat, lon: wrapDegrees(lon), zoom: Math.round(zoom * 100) / 100, ...size };
}
