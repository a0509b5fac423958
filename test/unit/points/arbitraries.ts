import * as fc from 'fast-check';

import { pick, seeded } from '@/dev/sample/world/chance';
import { wrapDegrees } from '@/lib/geo/sphere';

import { poi } from '../../support/runtime';

const CENTRES = [
  { lat: -37.81, lon: 144.96 },
  { lat: -12.4, lon: 130.9 },
  { lat: -44, lon: 179.999 },
  { lat: -44, lon: -180 },
  { lat: -43.95, lon: -176.56 },
];

/** Points from metres to thousands of kilometres around a centre, a few of them on the spot of the one before. */
export const scatters = fc
  .record({
    centre: fc.constantFrom(...CENTRES),
    spread: fc.constantFrom(0.001, 0.02, 0.15, 1, 6, 25),
    count: fc.integer({ min: 1, max: 600 }),
    seed: fc.nat(),
  })
  .map(({ centre, spread, count, seed }) => {
    const random = seeded(seed);
    const offset = () => (2 * random() - 1) * spread;
    let spot = [centre.lat + offset(), centre.lon];
    const pois = Array.from({ length: count }, (_, index) => {
      if (random() > 0.1) spot = [centre.lat + offset(), wrapDegrees(centre.lon + offset())];
      const category = pick(['pub', 'brewery', 'fuel'], random());
      return poi(`Place ${index}`, category, ...spot.map((degrees) => Number(degrees.toFixed(6))));
    });
    return { centre, spread, pois };
  });
