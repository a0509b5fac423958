import { createStore, type StoreApi } from 'zustand/vanilla';

import { NEAREST_GROUPS, type NearestGroup } from '@/constants/categories';
import { coalesce } from '@/lib/async/coalesce';
import { onResume } from '@/lib/device/device';
import { distanceM, type Position } from '@/lib/geo/sphere';
import type { NearbyPoi } from '@/lib/points/place';
import { stopAll, type Stop } from '@/lib/time/clock';

import type { Core } from './core';
import { watch } from './watch';

/** The nearest, and the next two. */
const LISTED = 3;

/** Further than one fix moves a traveller. */
const OUTDATED_M = 2000;

const GROUPS = Object.keys(NEAREST_GROUPS) as NearestGroup[];

export const NONE_NEAR = 'None within 500 km';
export const NO_DATA_YET = 'No point data yet';

interface Question {
  origin: Position;
  revision: number;
}

/** A group is missing until it has been looked up. */
type NearestState = Partial<Record<NearestGroup, readonly NearbyPoi[]>>;

export interface NearestStore extends StoreApi<NearestState> {
  /** Centres the map on the group's nearest point and opens its sheet. */
  show(group: NearestGroup): Promise<void>;
  start(): Stop;
}

export function createNearestStore({ services, map, notices, points }: Core): NearestStore {
  const store = createStore<NearestState>(() => ({}));
  const question = (): Question => ({ origin: map.getState().origin, revision: points.getState().revision });
  let answered = question();

  const isOutdated = ({ origin, revision }: Question): boolean =>
    revision !== question().revision || distanceM(origin, question().origin) > OUTDATED_M;

  const refresh = coalesce(async () => {
    if (!services.visibility.isVisible()) return;
    const asked = question();
    const answers: NearestState = {};
    try {
      for (const group of GROUPS)
        answers[group] = await points.queries.nearest(asked.origin, NEAREST_GROUPS[group], LISTED);
    } catch (error) {
      notices.failed('Couldn’t look up the nearest places')(error);
    }
    if (isOutdated(asked)) return;
    answered = asked;
    store.setState(answers, true);
  });

  /** After a jump or a data update, no answer is better than the old one while the new one is looked up. */
  function updateResults(): Promise<void> {
    if (isOutdated(answered)) store.setState(store.getInitialState(), true);
    return refresh();
  }

  return {
    ...store,
    async show(group) {
      // A result already on the button opens without a query, which a running sync would delay.
      if (!store.getState()[group]) await updateResults();
      const found = store.getState()[group];
      if (found?.[0]) map.showPlace(found[0], group);
      else if (found) notices.toast(points.getState().dataset ? NONE_NEAR : NO_DATA_YET);
    },
    start() {
      void updateResults();
      return stopAll([
        watch(map, ({ origin }) => [origin.lat, origin.lon], updateResults),
        watch(points, ({ revision }) => revision, updateResults),
        onResume(services.visibility, updateResults),
      ]);
    },
  };
}
