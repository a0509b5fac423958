import type { WorldPoint } from '@/lib/geo/mercator';

import { gap, KM } from '../world/plane';
import { pathVia } from '../world/roads';
import { townNamed } from '../world/towns';
import { ROAD_AHEAD } from './opening-scene';

const melbourne = townNamed('Melbourne');

export const DRIVES: { id: string; name: string; speedMs: number; path: WorldPoint[] }[] = [
  { id: 'flinders', name: 'Past the pub to Hawker', speedMs: 29, path: ROAD_AHEAD },
  {
    id: 'outback',
    name: 'Coober Pedy to Alice Springs',
    speedMs: 30.5,
    path: pathVia(['Coober Pedy', 'Alice Springs']),
  },
  {
    id: 'city',
    name: 'Through central Melbourne',
    speedMs: 12,
    path: pathVia(['Ballarat', 'Melbourne', 'Bairnsdale']).filter((point) => gap(point, melbourne) < 8 * KM),
  },
  { id: 'new-zealand', name: 'Taupō to Rotorua', speedMs: 26, path: pathVia(['Taupō', 'Rotorua']) },
];
