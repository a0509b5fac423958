import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { useRuntime } from '@/hooks/use-runtime';
import type { Place } from '@/lib/points/place';

export function FavouriteButton({ place }: { place: Place }): ReactElement {
  const { favourites } = useRuntime();
  const isFavourite = useStore(favourites, ({ items }) => items?.some(({ id }) => id === place.id));
  return isFavourite ? (
    <Button label="Favourited" icon="star" variant="tinted" onPress={() => favourites.remove(place)} />
  ) : (
    <Button label="Favourite" icon="star-outline" variant="outlined" onPress={() => favourites.add(place)} />
  );
}
