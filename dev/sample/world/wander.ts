import type { WorldPoint } from '@/lib/geo/mercator';

import { noise } from './chance';
import { between, gap, KM } from './plane';

/** A winding way between two points. `bow` swings its middle aside, as a share of its length. */
export function wander(from: WorldPoint, to: WorldPoint, bow = 0, winding = 1): WorldPoint[] {
  const lengthKm = gap(from, to) / KM;
  const steps = Math.min(200, Math.round(28 + lengthKm));
  const bends = 1.3 + lengthKm / 150;
  const seed = (from.x + to.y) * 9001 + bow * 50;
  const points: WorldPoint[] = [];
  for (let step = 0; step <= steps; step++) {
    const share = step / steps;
    const sway = (noise(share * bends, seed) + 0.16 * noise(share * bends * 3.7, -seed)) / bends;
    const aside = Math.sin(Math.PI * share) * (bow + 0.06 * winding * sway);
    const { x, y } = between(from, to, share);
    points.push({ x: x - (to.y - from.y) * aside, y: y + (to.x - from.x) * aside });
  }
  return points;
}
