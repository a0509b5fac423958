import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { OriginNote } from '@/components/ui/origin-note';
import { PlaceRow } from '@/components/ui/place-row';
import { SCREEN_CONTENT } from '@/components/ui/screen';
import { SPACE } from '@/constants/tokens';
import { useRuntime } from '@/hooks/use-runtime';
import { formatDistance } from '@/lib/format/distance';
import { badgeOf } from '@/lib/points/badge';
import { describeCategory, type NearbyPoi } from '@/lib/points/place';

import { NoResults } from './no-results';

export function SearchResults({ onPick }: { onPick(place: NearbyPoi): void }): ReactElement {
  const { query, results } = useStore(useRuntime().search);
  const list = useRef<FlatList<NearbyPoi>>(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlatList
      ref={list}
      data={results}
      // Rows hold no state, and refilling them at each keystroke is quicker than mounting new ones.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item }) => (
        <PlaceRow
          badge={badgeOf(item)}
          name={item.name}
          detail={describeCategory(item)}
          figure={formatDistance(item.distanceM)}
          onPress={() => onPick(item)}
          testID="search-result"
        />
      )}
      ListHeaderComponent={results?.length ? OriginNote : null}
      ListEmptyComponent={NoResults}
      windowSize={3}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...SCREEN_CONTENT, gap: SPACE.sm },
});
