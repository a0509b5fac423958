import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CustomPointRow } from '@/components/saved/custom-point-row';
import { FavouriteRow } from '@/components/saved/favourite-row';
import { SavedList } from '@/components/saved/saved-list';
import { Screen } from '@/components/ui/screen';
import { Segmented } from '@/components/ui/segmented';
import { SPACE } from '@/constants/tokens';
import { useRuntime } from '@/hooks/use-runtime';

const LISTS = [
  { value: 'favourites', label: 'Favourites' },
  { value: 'points', label: 'My points' },
] as const;

export function SavedScreen(): ReactElement {
  const { favourites, customPoints } = useRuntime();
  // Someone whose only saved places are their own points isn't greeted with "Nothing saved yet".
  const [shown, setShown] = useState<(typeof LISTS)[number]['value']>(() =>
    customPoints.getState().items?.length && !favourites.getState().items?.length ? 'points' : 'favourites',
  );

  return (
    <Screen title="Saved" scrolls={false}>
      <View style={styles.lists}>
        <Segmented label="Saved places" options={LISTS} value={shown} onChange={setShown} />
      </View>
      {shown === 'favourites' && (
        <SavedList
          list={favourites}
          noun="favourites"
          icon="star"
          hint="Tap a place on the map, then Favourite."
          renderRow={(place, distance) => <FavouriteRow place={place} distance={distance} />}
        />
      )}
      {shown === 'points' && (
        <SavedList
          list={customPoints}
          noun="points"
          icon="map-marker-plus"
          hint="Press and hold the map to add your own point."
          renderRow={(point, distance) => <CustomPointRow point={point} distance={distance} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  lists: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
