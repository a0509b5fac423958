import type { Category } from '@/constants/categories';
import type { WorldPoint } from '@/lib/geo/mercator';

import { boundsOf, gap, KM, overlap, stepFrom } from '../world/plane';
import { pathVia, ROADS } from '../world/roads';
import { tracksIn } from '../world/tracks';
import { roadhouse, type Site } from './site';

const highway = pathVia(['Quorn', 'Hawker']);

/** From where the simulator is parked to Hawker. From that spot, both towns clear the map's buttons. */
export const ROAD_AHEAD = highway.slice(Math.round(highway.length * 0.39));

const start = ROAD_AHEAD[0]!;

/** The first view is composed here, so chance keeps its roadside points out of it. */
export const isInOpeningScene = (point: WorldPoint): boolean => gap(point, start) < 48 * KM;

/** Each is moved to the nearest road or track. */
const PLACES: [eastKm: number, northKm: number, category: Category, subtype: string, name: string][] = [
  [-5, 32, 'camp_free', 'camp_site', 'Wedgetail Gorge Bush Camp'],
  [-10, 7, 'camp_free', 'camp_site', "Cameleer's Waterhole"],
  [15, -9, 'camp_free', 'camp_site', 'Red Gum Bend Bush Camp'],
  [-3, -17, 'camp_free', 'rest_area', 'Nine Mile Rest Area'],
  [-4, 15, 'pub', 'pub', "The Fencer's Arms"],
  [20, 9, 'pub', 'pub', 'Royal Hotel'],
  [7, -23, 'pub', 'pub', 'Tin Kettle Tavern'],
  [14, 20, 'fuel', 'unattended', 'Ochre Flat 24-Hour Diesel'],
  [-14, -6, 'fuel', 'service_station', 'Quandong Fuel and Tyres'],
  [15, 0, 'fuel', 'service_station', 'Gibber Plains Store'],
  [5, 30, 'fuel', 'unattended', 'Mt Corella Fuel Stop'],
  [1, 24, 'historic', 'ruins', 'Bluebush Homestead Ruins'],
  [12, 4, 'historic', 'building', "St Piran's Chapel"],
  [3, -11, 'brewery', 'brewery', 'Lazy Emu Aleworks'],
  [-2, 4, 'camp_paid', 'camp_site', 'Mount Dunnart Station Stay'],
  [-20, 12, 'hotel', 'guest_house', "Shearers' Quarters"],
  [-17, 29, 'tower', '4G', 'Mt Windlass Tower'],
  [13, -18, 'tower', '4G', 'Ironstone Hill Repeater'],
  [8, 16, 'tower', '5G', 'Ochre Flat Tower'],
];

const closest = (points: WorldPoint[], miss: (point: WorldPoint) => number): WorldPoint =>
  points.reduce((best, point) => (miss(point) < miss(best) ? point : best));

export function openingScene(): Site[] {
  const bounds = boundsOf([start], 40 * KM);
  const ways = [...ROADS.filter((road) => overlap(road.bounds, bounds)), ...tracksIn(bounds)];
  const wayside = ways.flatMap(({ points }) => points);
  const upTheRoad = closest(ROAD_AHEAD, (point) => Math.abs(gap(point, start) - 8.2 * KM));
  return [
    ...roadhouse(stepFrom(upTheRoad, 0.06 * KM, 0), 'Quartpot Creek'),
    ...PLACES.map(([eastKm, northKm, category, subtype, name]) => {
      const wanted = { x: start.x + eastKm * KM, y: start.y - northKm * KM };
      return { point: closest(wayside, (point) => gap(point, wanted)), category, details: { subtype, name } };
    }),
  ];
}
