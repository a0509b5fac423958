import type { Category } from '@/constants/categories';
import type { WorldPoint } from '@/lib/geo/mercator';

import { boundsOf, gap, KM, overlap, stepFrom } from '../world/plane';
import { pathVia, ROADS } from '../world/roads';
import { tracksIn } from '../world/tracks';
import { roadhouse, type Site } from './site';

const highway = pathVia(['Quorn', 'Hawker']);

/** From where the simulator is parked to Hawker. */
export const ROAD_AHEAD = highway.slice(Math.round(highway.length * 0.46));

const start = ROAD_AHEAD[0]!;

/** The first view is composed here, so chance keeps its roadside points out of it. */
export const isInOpeningScene = (point: WorldPoint): boolean => gap(point, start) < 48 * KM;

/** Each is moved to the nearest road or track. */
const PLACES: [eastKm: number, northKm: number, category: Category, subtype: string, name: string][] = [
  [-9, 27, 'camp_free', 'camp_site', 'Wedgetail Gorge Bush Camp'],
  [-13, 4, 'camp_free', 'camp_site', "Cameleer's Waterhole"],
  [12, -12, 'camp_free', 'camp_site', 'Red Gum Bend Bush Camp'],
  [-6, -20, 'camp_free', 'rest_area', 'Nine Mile Rest Area'],
  [-7, 12, 'pub', 'pub', "The Fencer's Arms"],
  [17, 6, 'pub', 'pub', 'Royal Hotel'],
  [2, -22, 'pub', 'pub', 'Tin Kettle Tavern'],
  [11, 17, 'fuel', 'unattended', 'Ochre Flat 24-Hour Diesel'],
  [-9, -6, 'fuel', 'service_station', 'Quandong Fuel and Tyres'],
  [12, -3, 'fuel', 'service_station', 'Gibber Plains Store'],
  [2, 27, 'fuel', 'unattended', 'Mt Corella Fuel Stop'],
  [-2, 21, 'historic', 'ruins', 'Bluebush Homestead Ruins'],
  [9, 1, 'historic', 'building', "St Piran's Chapel"],
  [-15, -10, 'brewery', 'brewery', 'Lazy Emu Aleworks'],
  [-5, 1, 'camp_paid', 'camp_site', 'Mount Dunnart Station Stay'],
  [19, 14, 'hotel', 'guest_house', "Shearers' Quarters"],
  [-20, 26, 'tower', '4G', 'Mt Windlass Tower'],
  [10, -21, 'tower', '4G', 'Ironstone Hill Repeater'],
  [5, 13, 'tower', '5G', 'Ochre Flat Tower'],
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
