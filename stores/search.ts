import { createStore, type StoreApi } from 'zustand/vanilla';

import { coalesce } from '@/lib/async/coalesce';
import { storageFailure } from '@/lib/db/faults';
import { distanceM } from '@/lib/geo/sphere';
import type { NearbyPoi } from '@/lib/points/place';
import { isSearchable } from '@/lib/points/search';
import { stopAll, type Stop } from '@/lib/time/clock';

import type { Core } from './core';
import { watch } from './watch';

/** Results are measured again after this much travel. On every fix they would shuffle under the finger. */
const REMEASURE_M = 250;

interface SearchState {
  query: string;
  /** Null until there is an answer. It stays while the next is looked up, so the list doesn't flicker. */
  results: readonly NearbyPoi[] | null;
  failure: string | null;
}

export interface SearchStore extends StoreApi<SearchState> {
  /** Resolves once the state answers the newest query. One that is too short clears the results. */
  find(query: string): Promise<void>;
  start(): Stop;
}

const NO_ANSWER = { results: null, failure: null };

export function createSearchStore({ map, points }: Core): SearchStore {
  const store = createStore<SearchState>(() => ({ query: '', ...NO_ANSWER }));
  let measuredFrom = map.getState().origin;

  const refresh = coalesce(async () => {
    const { query } = store.getState();
    if (!isSearchable(query)) return;
    measuredFrom = map.getState().origin;
    const answer = await points.queries.search(query, measuredFrom).then(
      (results) => ({ results, failure: null }),
      (error: unknown) => ({ results: null, failure: storageFailure(error) }),
    );
    if (query === store.getState().query) store.setState(answer);
  });

  return {
    ...store,
    find(query) {
      store.setState(isSearchable(query) ? { query } : { query, ...NO_ANSWER });
      return refresh();
    },
    start: () =>
      stopAll([
        watch(points, ({ revision }) => revision, refresh),
        watch(
          map,
          ({ origin }) => origin,
          (origin) => distanceM(origin, measuredFrom) >= REMEASURE_M && refresh(),
        ),
      ]),
  };
}
