import { createStore, type StoreApi } from 'zustand/vanilla';

import { NEAREST_GROUPS, type NearestGroup } from '@/constants/categories';
import { coalesce } from '@/lib/async/coalesce';
import { onResume } from '@/lib/device/device';
import type { NearbyPoi } from '@/lib/points/place';
import { stopAll, type Stop } from '@/lib/time/clock';

import type { Core } from './core';
import { watch } from './watch';

/** The nearest, and the next two. */
const LISTED = 3;

export const NONE_NEAR = 'None within 500 km';
export const NO_DATA_YET = 'No point data yet';

/** A group is missing until it has been looked up. */
type NearestState = Partial<Record<NearestGroup, readonly NearbyPoi[]>>;

export interface NearestStore extends StoreApi<NearestState> {
  /** Centres the map on the group's nearest point and opens its sheet. */
  show(group: NearestGroup): Promise<void>;
  start(): Stop;
}

export function createNearestStore({ services, map, notices, points }: Core): NearestStore {
  const store = createStore<NearestState>(() => ({}));

  async function lookUp(group: NearestGroup): Promise<NearbyPoi[]> {
    const found = await points.queries.nearest(map.getState().origin, NEAREST_GROUPS[group], LISTED);
    store.setState({ [group]: found });
    return found;
  }

  const failed = notices.failed('Couldn’t look up the nearest places');

  const refresh = coalesce(async () => {
    if (!services.visibility.isVisible()) return;
    await Promise.all((Object.keys(NEAREST_GROUPS) as NearestGroup[]).map(lookUp)).catch(failed);
  });

  return {
    ...store,
    show: (group) =>
      lookUp(group).then(([place]) => {
        if (place) map.showPlace(place, group);
        else notices.toast(points.getState().dataset ? NONE_NEAR : NO_DATA_YET);
      }, failed),
    start() {
      void refresh();
      return stopAll([
        watch(map, ({ origin }) => [origin.lat, origin.lon], refresh),
        watch(points, ({ revision }) => revision, refresh),
        onResume(services.visibility, refresh),
      ]);
    },
  };
}
