import { coalesce } from '@/lib/async/coalesce';
import type { Place } from '@/lib/points/place';
import { asRemoved, isOutdated, renewKeptPlaces, type KeptTable } from '@/lib/saved/kept-places';
import { stopAll, type Stop } from '@/lib/time/clock';

import type { Core } from './core';
import type { StoredList } from './stored-list';
import { watch } from './watch';

interface KeptPlaces<Item> {
  table: KeptTable;
  placesOf(items: readonly Item[]): readonly Place[];
  mapPlaces(item: Item, renew: (place: Place) => Place): Item;
}

/**
 * Keeps a list's places as the dataset has them, and marks those that it lacks as removed. The list never waits
 * for this, so it still answers during a sync.
 */
export function followDataset<Item>(
  { personal, points, notices }: Core,
  list: StoredList<Item>,
  { table, placesOf, mapPlaces }: KeptPlaces<Item>,
): Stop {
  let checked = new WeakSet<Place>();

  async function check(): Promise<void> {
    const round = checked;
    const places = placesOf(list.getState().items ?? []).filter((place) => !round.has(place));
    if (places.length === 0 || !points.getState().dataset) return;
    const found = await points.queries.byIds(places.map(({ id }) => id));
    // The points were replaced or lost meanwhile, so their absence proves nothing.
    if (round !== checked) return;

    const current = new Map(found.map((poi) => [poi.id, poi]));
    const renewed = new Map(places.map((place) => [place, current.get(place.id) ?? asRemoved(place)]));
    renewed.forEach((place) => round.add(place));
    const renew = (place: Place): Place => renewed.get(place) ?? place;
    list.setState(({ items }) => ({ items: items && items.map((item) => mapPlaces(item, renew)) }));

    const outdated = places.filter((place) => isOutdated(place, renew(place))).map(renew);
    if (outdated.length > 0) await personal.transaction((sql) => renewKeptPlaces(sql, table, outdated));
  }

  const run = coalesce(() => check().catch(notices.failed('Couldn’t update your saved places')));
  void run();
  return stopAll([
    watch(list, ({ items }) => items, run),
    watch(
      points,
      ({ dataset, revision }) => [Boolean(dataset), revision],
      () => {
        checked = new WeakSet();
        return run();
      },
    ),
  ]);
}
