import type { Services } from '@/lib/services';
import { stopAll, type Stop } from '@/lib/time/clock';

import { createAlertsStore, type AlertsStore } from './alerts';
import { createCore, type Core } from './core';
import { createCrawlsStore, type CrawlsStore } from './crawls';
import { createCustomPointsStore, type CustomPointsStore } from './custom-points';
import { createFavouritesStore, type FavouritesStore } from './favourites';
import { createMarkersStore, type MarkersStore } from './markers';
import { createNearestStore, type NearestStore } from './nearest';
import { createSearchStore, type SearchStore } from './search';
import { createTilesStore, type TilesStore } from './tiles';
import { createTracksStore, type TracksStore } from './tracks';
import { createWeatherStore, type WeatherStore } from './weather';

interface Stores extends Core {
  alerts: AlertsStore;
  tracks: TracksStore;
  nearest: NearestStore;
  markers: MarkersStore;
  tiles: TilesStore;
  search: SearchStore;
  favourites: FavouritesStore;
  customPoints: CustomPointsStore;
  crawls: CrawlsStore;
  weather: WeatherStore;
}

/** The whole app but its screens. It is made once, and handles fixes whether or not it has been started. */
export interface Runtime extends Stores {
  /** Resolves once settings and permissions are known. */
  ready: Promise<unknown>;
  /** Starts what only a mounted screen needs, by calling `start` on each store that has one. Await `ready` first. */
  start(): Stop;
}

export function createRuntime(services: Services): Runtime {
  const core = createCore(services);
  const stores: Stores = {
    ...core,
    alerts: createAlertsStore(core),
    tracks: createTracksStore(core),
    nearest: createNearestStore(core),
    markers: createMarkersStore(core),
    tiles: createTilesStore(core),
    search: createSearchStore(core),
    favourites: createFavouritesStore(core),
    customPoints: createCustomPointsStore(core),
    crawls: createCrawlsStore(core),
    weather: createWeatherStore(core),
  };
  const parts: { start?(): Stop }[] = Object.values(stores);

  return {
    ...stores,
    ready: Promise.all([core.settings.loaded, core.permissions.loaded]),
    start: () => stopAll(parts.flatMap((part) => part.start?.() ?? [])),
  };
}
