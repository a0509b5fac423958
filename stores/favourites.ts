import type { Place } from '@/lib/points/place';
import { deleteFavourite, insertFavourite, readFavourites } from '@/lib/saved/favourites';
import type { Stop } from '@/lib/time/clock';

import type { Core } from './core';
import { followDataset } from './follow-dataset';
import { createStoredList, withoutId, type StoredList } from './stored-list';

export interface FavouritesStore extends StoredList<Place> {
  add(place: Place): Promise<void>;
  remove(place: Place): Promise<void>;
  start(): Stop;
}

export function createFavouritesStore(core: Core): FavouritesStore {
  const { personal, notices, services } = core;
  const { list, change } = createStoredList(personal, readFavourites);

  return {
    ...list,
    add: (place) =>
      change(
        (sql) => insertFavourite(sql, place, services.clock.now()),
        (places) => [...withoutId(places, place.id), place],
      ).catch(notices.failed('Couldn’t save the favourite')),
    remove: ({ id, name }) =>
      change(
        (sql) => deleteFavourite(sql, id),
        (places) => withoutId(places, id),
      ).then(
        () => notices.toast(`Removed ${name} from favourites`),
        notices.failed('Couldn’t remove the favourite'),
      ),
    start() {
      void list.load();
      return followDataset(core, list, {
        table: 'favourite',
        placesOf: (places) => places,
        mapPlaces: (place, renew) => renew(place),
      });
    },
  };
}
