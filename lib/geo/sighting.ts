import { bearingDeg, distanceM, wrapDegrees, type Position } from './sphere';

/** Where a place lies for the traveller, in a straight line. */
export interface Sighting {
  distanceM: number;
  bearing: number;
  /** Null without a course. */
  side: 'ahead' | 'behind' | null;
}

export function sight(from: Position, courseDeg: number | null, to: Position): Sighting {
  const bearing = bearingDeg(from, to);
  const side =
    courseDeg === null ? null : Math.abs(wrapDegrees(bearing - courseDeg)) <= 90 ? 'ahead' : 'behind';
  return { distanceM: distanceM(from, to), bearing, side };
}
