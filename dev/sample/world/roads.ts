import type { WorldPoint } from '@/lib/geo/mercator';

import { isOnLand } from './outlines';
import { boundsOf, gap, KM, type Shape } from './plane';
import { townNamed, TOWNS, type Town } from './towns';
import { wander } from './wander';

export interface Road extends Shape {
  from: Town;
  to: Town;
  length: number;
}

const LONGEST_ROAD = 620 * KM;
const LONGEST_BRIDGE = 6 * KM;

/** Ever wider swings, tried in turn to keep a road out of the sea. */
const BOWS = [0, 0.08, -0.08, 0.18, -0.18, 0.32, -0.32];

const junctions = TOWNS.filter(({ isSuburb }) => !isSuburb);

/** The towns that no third town lies between: this town's edges in the Gabriel graph. */
function neighboursOf(town: Town): Town[] {
  const blocks = (third: Town, other: Town): boolean =>
    (town.x - third.x) * (other.x - third.x) + (town.y - third.y) * (other.y - third.y) < 0;
  let open: Town[] = [];
  for (const other of junctions) {
    if (other === town || gap(town, other) > LONGEST_ROAD || open.some((third) => blocks(third, other)))
      continue;
    open = open.filter((earlier) => !blocks(other, earlier)).concat(other);
  }
  return open.filter((other) => !junctions.some((third) => blocks(third, other)));
}

/** The road between two towns that crosses the least water, or none if even that can't be bridged. */
function survey(from: Town, to: Town): Road[] {
  let driest = { wet: LONGEST_BRIDGE, roads: [] as Road[] };
  for (const bow of BOWS) {
    const points = wander(from, to, bow);
    const length = gap(from, to) * (1 + Math.abs(bow));
    const wet =
      (length * points.filter((point, i) => i % 3 === 0 && !isOnLand(point)).length * 3) / points.length;
    if (wet < driest.wet) driest = { wet, roads: [{ points, bounds: boundsOf(points), from, to, length }] };
    if (wet === 0) break;
  }
  return driest.roads;
}

/** Made-up roads between real towns. */
export const ROADS = junctions.flatMap((from) =>
  neighboursOf(from).flatMap((to) => (from.x < to.x ? survey(from, to) : [])),
);

const roadsAt = new Map(junctions.map((town): [Town, Road[]] => [town, []]));
for (const road of ROADS) [road.from, road.to].forEach((town) => roadsAt.get(town)!.push(road));

const farEnd = (road: Road, town: Town): Town => (road.from === town ? road.to : road.from);

function shortestRoute(start: Town, end: Town): Road[] {
  const best = new Map([[start, { length: 0, roads: [] as Road[] }]]);
  const estimate = (town: Town): number => best.get(town)!.length + gap(town, end);
  const open = new Set([start]);
  while (open.size > 0) {
    const town = [...open].reduce((a, b) => (estimate(a) <= estimate(b) ? a : b));
    const { length, roads } = best.get(town)!;
    if (town === end) return roads;
    open.delete(town);
    for (const road of roadsAt.get(town)!) {
      const next = farEnd(road, town);
      if (length + road.length >= (best.get(next)?.length ?? Infinity)) continue;
      best.set(next, { length: length + road.length, roads: [...roads, road] });
      open.add(next);
    }
  }
  throw new Error(`The sample world has no road from ${start.name} to ${end.name}.`);
}

/** The roads through the named towns, in order. */
export function routeVia(names: readonly string[]): Road[] {
  const towns = names.map(townNamed);
  return towns.slice(1).flatMap((town, i) => shortestRoute(towns[i]!, town));
}

/** The same route as one line. */
export function pathVia(names: readonly string[]): WorldPoint[] {
  let town = townNamed(names[0]!);
  const path: WorldPoint[] = [town];
  for (const road of routeVia(names)) {
    path.push(...(road.from === town ? road.points : [...road.points].reverse()).slice(1));
    town = farEnd(road, town);
  }
  return path;
}
