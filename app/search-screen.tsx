import { useEffect, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SearchResults } from '@/components/search/search-results';
import { ModalScreen } from '@/components/ui/modal-screen';
import { TextField } from '@/components/ui/text-field';
import { SPACE } from '@/constants/tokens';
import { useRuntime } from '@/hooks/use-runtime';
import type { Place } from '@/lib/points/place';
import { POI_FIELDS } from '@/lib/points/record';

export function SearchScreen({ onClose }: { onClose(): void }): ReactElement {
  const { map, search } = useRuntime();
  const query = useStore(search, (state) => state.query);

  useEffect(() => () => void search.find(''), [search]);

  function show(place: Place): void {
    Keyboard.dismiss();
    map.showPlace(place);
    onClose();
  }

  return (
    <ModalScreen title="Search" scrolls={false} onClose={onClose}>
      <View style={styles.field}>
        <TextField
          label="Place name"
          value={query}
          onChangeText={search.find}
          maxLength={POI_FIELDS.name.maxLength}
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          testID="search-input"
        />
      </View>
      <SearchResults onPick={show} />
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
