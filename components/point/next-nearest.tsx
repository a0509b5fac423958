import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PlaceRow } from '@/components/ui/place-row';
import { Text } from '@/components/ui/text';
import type { NearestGroup } from '@/constants/categories';
import { COLOR, SPACE } from '@/constants/tokens';
import { useRuntime } from '@/hooks/use-runtime';
import { useSighting } from '@/hooks/use-sighting';
import { describeSighting } from '@/lib/format/distance';
import { badgeOf } from '@/lib/points/badge';

/** On a long stretch the nearest is often the one just passed, so the next two are listed with it. */
export function NextNearest({ group, shownId }: { group: NearestGroup; shownId: string }): ReactElement {
  const { map, nearest } = useRuntime();
  const found = useStore(nearest, (state) => state[group]) ?? [];
  const sight = useSighting();
  const others = found.filter(({ id }) => id !== shownId).slice(0, 2);
  const heading = found[0]?.id === shownId ? 'Next nearest' : 'Also near';

  return (
    <View style={styles.list}>
      <Text variant="label" color={COLOR.muted}>
        {others.length > 0 ? heading : 'No other within 500 km'}
      </Text>
      {others.map((place) => (
        <PlaceRow
          key={place.id}
          badge={badgeOf(place)}
          name={place.name}
          detail={describeSighting(sight(place))}
          onPress={() => map.showPlace(place, group)}
          testID="next-nearest"
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.xs },
});
