import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, wrapDegrees, type Position } from './sphere';

/** `west` never exceeds `east`, so a box that crosses 180° has an edge beyond ±180. */
export interface Box {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** The smallest box that holds everything within `radiusM` of the centre. */
export function boxAround({ lat, lon }: Position, radiusM: number): Box {
  const arc = radiusM / EARTH_RADIUS_M;
  const halfHeight = arc / RADIANS_PER_DEGREE;
  const holdsPole = Math.abs(lat) + halfHeight >= 90;
  const halfWidth = holdsPole
    ? 180
    : Math.asin(Math.sin(arc) / Math.cos(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  return { south: lat - halfHeight, north: lat + halfHeight, west: lon - halfWidth, east: lon + halfWidth };
}

/** The same ground as one or two boxes that lie within ±180°. */
export function splitAtAntimeridian(box: Box): Box[] {
  const span = box.east - box.west;
  if (span >= 360) return [{ ...box, west: -180, east: 180 }];
  if (box.west >= -180 && box.east <= 180) return [box];
  const west = wrapDegrees(box.west);
  const east = west + span;
  if (east <= 180) return [{ ...box, west, east }];
  return [
    { ...box, west, east: 180 },
    { ...box, west: -180, east: east - 360 },
  ];
}

/** The longitude, give or take whole turns, that lies closest to `reference`. */
export function lonNear(lon: number, reference: number): number {
  return lon + 360 * Math.round((reference - lon) / 360);
}

/** The box around a path, each leg of which takes the shorter way round. Null for an empty path. */
export function boxOfPath(path: readonly Position[]): Box | null {
  const [first] = path;
  if (!first) return null;
  const box = { south: first.lat, north: first.lat, west: first.lon, east: first.lon };
  let lon = first.lon;
  for (const position of path) {
    lon = lonNear(position.lon, lon);
    box.south = Math.min(box.south, position.lat);
    box.north = Math.max(box.north, position.lat);
    box.west = Math.min(box.west, lon);
    box.east = Math.max(box.east, lon);
  }
  return box;
}
