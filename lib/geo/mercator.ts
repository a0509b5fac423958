import { RADIANS_PER_DEGREE, type Position } from './sphere';

/** A place on the Web Mercator square: 0 to 1 from the north-west corner. `x` runs on past ±180°. */
export interface WorldPoint {
  x: number;
  y: number;
}

const MAX_LATITUDE = 85.051129;

/** The width of the whole world, in screen points, at a zoom level. */
export function worldSize(zoom: number): number {
  return 256 * 2 ** zoom;
}

export function project({ lat, lon }: Position): WorldPoint {
  const sine = Math.sin(Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE);
  return { x: lon / 360 + 0.5, y: 0.5 - Math.atanh(sine) / (2 * Math.PI) };
}

export function unproject({ x, y }: WorldPoint): Position {
  return { lat: Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE, lon: (x - 0.5) * 360 };
}
