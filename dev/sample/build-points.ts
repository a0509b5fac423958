// Writes pois.json and drives.json. Run with `npx tsx dev/sample/build-points.ts`.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { describeSite, roundedPosition } from './points/describe';
import { DRIVES } from './points/drives';
import { openingScene, ROAD_AHEAD } from './points/opening-scene';
import { sitesByRoad, sitesInTown } from './points/scatter';
import { seeded } from './world/chance';
import { isOnLand } from './world/outlines';
import { KM } from './world/plane';
import { ROADS } from './world/roads';
import { TOWNS } from './world/towns';

const ATTRIBUTION = 'Made-up sample places, not for travel. Town names from GeoNames (CC BY 4.0).';

/** Puts the list last, one item a line, so that a change reads well in a diff. */
function writeJson(listName: string, head: object, items: object[]): void {
  const lines = items.map((item) => JSON.stringify(item)).join(',\n');
  const text = `${JSON.stringify(head).slice(0, -1)},"${listName}":[\n${lines}\n]}\n`;
  writeFileSync(join(__dirname, `${listName}.json`), text);
}

const random = seeded(83);
const remoteTowns = new Set(ROADS.flatMap(({ length, from, to }) => (length > 130 * KM ? [from, to] : [])));
TOWNS.filter(({ population }) => population < 1000).forEach((town) => remoteTowns.add(town));

const pois = [
  ...openingScene(),
  ...TOWNS.flatMap((town) => sitesInTown(town, remoteTowns.has(town), random)),
  ...ROADS.flatMap((road) => sitesByRoad(road, random)),
]
  .filter(({ point }) => isOnLand(point))
  .map((site, index) => describeSite(site, `sample-${index + 1}`, random));

writeJson('pois', { version: 1, poiCount: pois.length, attribution: ATTRIBUTION }, pois);

writeJson(
  'drives',
  { start: roundedPosition(ROAD_AHEAD[0]!) },
  DRIVES.map((drive) => ({
    ...drive,
    path: drive.path.map(roundedPosition).map(({ lat, lon }) => [lat, lon]),
  })),
);
