import { bearingDeg, distanceM, type Position } from '@/lib/geo/sphere';
import type { Fix } from '@/lib/location/fix';

import { drives } from '../sample/drives.json';
import type { Controls } from './controls';

export const DRIVES = drives.map(({ path, ...drive }) => ({
  ...drive,
  path: path.map(([lat = 0, lon = 0]): Position => ({ lat, lon })),
}));

/** The spot this far along a path, and the course there. Null beyond its end. */
function along(path: readonly Position[], metres: number): (Position & { courseDeg: number }) | null {
  let left = metres;
  for (const [index, from] of path.entries()) {
    const to = path[index + 1];
    if (!to) break;
    const share = left / distanceM(from, to);
    if (share < 1) {
      const between = (key: keyof Position): number => from[key] + (to[key] - from[key]) * share;
      return { lat: between('lat'), lon: between('lon'), courseDeg: bearingDeg(from, to) };
    }
    left -= distanceM(from, to);
  }
  return null;
}

/** Moves the drive, if one is playing, on by a second, and gives the fix that GPS would then report. */
export function stepDrive(controls: Controls): Omit<Fix, 't'> | null {
  const { position, drive, pace, accuracyM } = controls.getState();
  const route = DRIVES.find(({ id }) => id === drive?.id);
  const spot = drive && route && along(route.path, drive.travelledM);

  if (spot) {
    const travelledM = drive.travelledM + route.speedMs * pace;
    controls.setState({ position: { lat: spot.lat, lon: spot.lon }, drive: { ...drive, travelledM } });
  } else if (drive) controls.setState({ drive: null });

  if (accuracyM === null) return null;
  return spot
    ? { ...spot, speedMs: route.speedMs, accuracyM }
    : { ...position, speedMs: 0, courseDeg: null, accuracyM };
}
