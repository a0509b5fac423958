import { distanceM } from '@/lib/geo/sphere';
import type { Poi } from '@/lib/points/record';

import { groupOf } from './candidate';
import type { Merged } from './merge';
import { indexNearby } from './nearby';
import { hashOf } from './place';
import { matchAcrossSources, REACH_M } from './same-place';

/** A record this close to one that has gone is that place under a new name. */
const UNMOVED_M = 2;

/** Captures the source id of an id that `createIdLookup` extended with a hash. */
const DISAMBIGUATED_ID = /^(.+)-[\da-f]{12}$/;

/**
 * Returns a function from a place to the ids of its members. A source id that several places share gets a hash suffix.
 * So does one that was shared in `previous`, or the remaining place would take the id of a removed one.
 */
function createIdLookup(places: Merged[], previous: Poi[]): (place: Merged) => string[] {
  const owners = new Map<string, Merged>();
  const shared = new Set(previous.flatMap(({ id }) => DISAMBIGUATED_ID.exec(id)?.[1] ?? []));
  for (const place of places) {
    for (const { id } of place.members) {
      if ((owners.get(id) ?? place) !== place) shared.add(id);
      owners.set(id, place);
    }
  }
  return ({ members }) =>
    members.map(({ id, lat, lon, name, brand, category }) =>
      shared.has(id) ? `${id}-${hashOf(lat, lon, name, brand, category)}` : id,
    );
}

/**
 * Favourites and crawls hold ids, so a place keeps the one that it had in the last build: when a better source
 * takes it over, when its point is redrawn as an outline, and when its address or name is corrected.
 */
export function assignIds(places: Merged[], previous: Poi[]): Map<Merged, string> {
  const idsOf = createIdLookup(places, previous);
  const unclaimed = new Map(previous.map((poi) => [poi.id, poi]));
  const ids = new Map<Merged, string>();
  const newcomers = new Set<Merged>();

  for (const place of places) {
    const own = idsOf(place);
    // All of a place's own ids are withdrawn, so that none can pass to a neighbour.
    const [kept] = own.filter((id) => unclaimed.delete(id));
    if (!kept) newcomers.add(place);
    ids.set(place, kept ?? own[0] ?? place.record.id);
  }
  if (unclaimed.size === 0) return ids;

  const gone = [...unclaimed.values()].map((poi) => ({
    ...poi,
    group: groupOf(poi),
    naming: 'own' as const,
  }));
  const nearby = indexNearby(gone, REACH_M);
  const claims = [...newcomers].flatMap((place) => {
    const { record } = place;
    return nearby(
      record,
      (old) => distanceM(record, old) <= UNMOVED_M || !!matchAcrossSources(record, old),
    ).map((old) => ({ place, id: old.id, metres: distanceM(record, old) }));
  });
  for (const { place, id } of claims.sort((a, b) => a.metres - b.metres)) {
    if (newcomers.has(place) && unclaimed.delete(id)) {
      newcomers.delete(place);
      ids.set(place, id);
    }
  }
  return ids;
}
