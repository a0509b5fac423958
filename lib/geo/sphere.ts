export interface Position {
  lat: number;
  lon: number;
}

export const EARTH_RADIUS_M = 6_371_000;

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Brings a longitude, or any difference of angles, into -180 ≤ angle < 180. */
export function wrapDegrees(angle: number): number {
  return angle >= -180 && angle < 180 ? angle : ((((angle + 180) % 360) + 360) % 360) - 180;
}

/** Haversine distance. */
export function distanceM(from: Position, to: Position): number {
  const northSouth = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const eastWest = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(northSouth + narrowing * eastWest)));
}

/** The direction to set off in, clockwise from true north: 0 ≤ bearing < 360. */
export function bearingDeg(from: Position, to: Position): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonGap = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonGap) * Math.cos(toLat);
  const north = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonGap);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}
