import type { ReactElement } from 'react';

import { useOpenTab } from '@/hooks/use-open-tab';
import { useRuntime } from '@/hooks/use-runtime';
import { badgeOf } from '@/lib/points/badge';
import { describeCategory, REMOVED_LABEL, type Place } from '@/lib/points/place';

import { SwipeRow } from './swipe-row';

export function FavouriteRow({ place, distance }: { place: Place; distance: string }): ReactElement {
  const { favourites, map } = useRuntime();
  const openTab = useOpenTab();

  function show(): void {
    openTab('Map');
    map.showPlace(place);
  }

  return (
    <SwipeRow
      badge={badgeOf(place)}
      name={place.name}
      detail={place.removed ? REMOVED_LABEL : describeCategory(place)}
      warns={place.removed}
      figure={distance}
      onPress={show}
      onRemove={() => favourites.remove(place)}
      testID="saved-row"
    />
  );
}
