import type { Category } from '@/constants/categories';

import { pick, type Random } from '../world/chance';
import { HIGHWAYS } from '../world/highways';
import { KM, stepFrom } from '../world/plane';
import type { Road } from '../world/roads';
import { crossingNear, gridPoint } from '../world/streets';
import type { Town } from '../world/towns';
import { inventLocality } from './names';
import { isInOpeningScene } from './opening-scene';
import { countryOf, roadhouse, type Site } from './site';

/** A town takes these in turn, pub and fuel first. One with only a point or two takes any. */
const IN_TOWN = 'pub fuel tower camp_paid hotel historic pub brewery hotel tower pub'.split(
  ' ',
) as Category[];

const BY_THE_ROAD: Category[] = ['camp_free', 'camp_free', 'camp_free', 'camp_paid', 'historic', 'tower'];

/** Rounds up or down by chance, so that many small shares add up. */
const roughly = (count: number, random: Random): number => Math.floor(count + random());

function countIn(town: Town, isRemote: boolean, random: Random): number {
  if (town.isSuburb) return roughly(0.05, random);
  if (town.population > 100_000) return Math.round(Math.sqrt(town.population) / 19);
  if (isInOpeningScene(town)) return 7;
  return isRemote ? 3 + roughly(2 * random(), random) : roughly(Math.sqrt(town.population) / 80, random);
}

/** Points on a town's streets, thickest at its centre. */
export function sitesInTown(town: Town, isRemote: boolean, random: Random): Site[] {
  const count = countIn(town, isRemote, random);
  return Array.from({ length: count }, (_, turn) => {
    const { x, y } = crossingNear(stepFrom(town, 0.5 * town.radius * random() ** 2, random()));
    return {
      point: random() < 0.5 ? gridPoint(x + random(), y + 0.15) : gridPoint(x + 0.15, y + random()),
      category: count < 3 ? pick(IN_TOWN, random()) : IN_TOWN[turn % IN_TOWN.length]!,
      locality: town.name,
    };
  });
}

export function sitesByRoad(road: Road, random: Random): Site[] {
  const lengthKm = road.length / KM;
  const isHighway = HIGHWAYS.has(road);
  const beside = (share: number): Site['point'] => stepFrom(pick(road.points, share), 0.08 * KM, random());
  const sites = Array.from({ length: roughly(lengthKm / (isHighway ? 55 : 130), random) }, (): Site => ({
    point: beside(0.1 + 0.8 * random()),
    category: pick(BY_THE_ROAD, random()),
  }));
  if (lengthKm > (isHighway ? 170 : 330) && countryOf(road.from) === 'AU') {
    sites.push(...roadhouse(beside(0.4 + 0.2 * random()), inventLocality('AU', random)));
  }
  return sites.filter(({ point }) => !isInOpeningScene(point));
}
