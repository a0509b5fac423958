import { datasetOf, poi } from '@/test/support/runtime';

export const TRIP_DISTANCE_KM = 3000;

/** The route runs east from near Perth. One unit of `offsetKm` covers at least one kilometre of road. */
export function getRoutePosition(offsetKm) {
  return { lat: -30 + 0.4 * Math.sin(offsetKm / 90), lon: 116 + offsetKm / 95.5 };
}

/** Generates points within 5 km of the route, both in clusters and isolated. */
export function generatePois(random) {
  const pois = [];
  let offsetKm = -200;
  while (offsetKm < TRIP_DISTANCE_KM) {
    const { lat, lon } = getRoutePosition(offsetKm);
    const category = random.pickItem(['pub', 'pub', 'brewery', 'fuel', 'camp_free']);
    pois.push(poi(`Place ${pois.length}`, category, lat + random.nextFloat(-0.04, 0.04), lon));
    offsetKm += random.nextBoolean(0.5) ? random.nextFloat(0, 4) : random.nextFloat(10, 60);
  }
  return pois;
}

/** Each `version` omits a different fifth of `pois`, and labels every row so that a mix of versions is detectable. */
export function createDataset(pois, version) {
  const includedPois = pois.filter((_, index) => (index + version) % 5 !== 0);
  return datasetOf(
    includedPois.map((included) => ({ ...included, subtype: `version ${version}` })),
    version,
  );
}
