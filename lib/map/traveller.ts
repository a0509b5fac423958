import { COLOR } from '@/constants/tokens';
import type { Position } from '@/lib/geo/sphere';
import type { Fix } from '@/lib/location/fix';

import type { MapLine, TravellerMark } from './scene';

/** An arrow on the move, a dot when parked, and a grey dot where the fix was lost. */
export function travellerMark({ lat, lon, courseDeg }: Fix, live: boolean, moving: boolean): TravellerMark {
  if (moving && courseDeg !== null)
    return { lat, lon, rotationDeg: courseDeg, look: { kind: 'traveller', state: 'moving' } };
  return { lat, lon, rotationDeg: 0, look: { kind: 'traveller', state: live ? 'parked' : 'lost' } };
}

/** Dotted, because it is the straight line and not a road. */
export function lineToSelection(from: Position, to: Position): MapLine {
  return { key: 'selection', path: [from, to], color: COLOR.primary, dotted: true };
}
