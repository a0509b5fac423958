import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { OriginNote } from '@/components/ui/origin-note';
import { SCREEN_CONTENT } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { COLOR, SPACE } from '@/constants/tokens';
import { useOpenTab } from '@/hooks/use-open-tab';
import { useOrigin } from '@/hooks/use-origin';
import { formatDistance } from '@/lib/format/distance';
import type { Position } from '@/lib/geo/sphere';
import { byDistance } from '@/lib/saved/by-distance';
import type { StoredList } from '@/stores/stored-list';

import { ListFallback } from './list-fallback';

interface Props<Item> {
  list: StoredList<Item>;
  noun: string;
  /** For the empty state. */
  icon: IconName;
  hint: string;
  renderRow(item: Item, distance: string): ReactElement;
}

export function SavedList<Item extends Position & { id: string }>(props: Props<Item>): ReactElement {
  const { list, noun, icon, hint, renderRow } = props;
  const items = useStore(list, (state) => state.items);
  const origin = useOrigin();
  const openTab = useOpenTab();
  const rows = byDistance(items ?? [], origin);

  return (
    <FlatList
      data={rows}
      keyExtractor={({ item }) => item.id}
      renderItem={({ item: row }) => renderRow(row.item, formatDistance(row.distanceM, 'glance'))}
      windowSize={5}
      contentContainerStyle={styles.content}
      ListHeaderComponent={rows.length > 0 ? <OriginNote /> : null}
      ListFooterComponent={
        rows.length > 0 ? (
          <Text variant="small" color={COLOR.muted} centred>
            Swipe left to remove
          </Text>
        ) : null
      }
      ListEmptyComponent={
        <ListFallback list={list} noun={noun}>
          <EmptyState icon={icon} title="Nothing saved yet" hint={hint}>
            <Button label="Go to the map" icon="map" variant="outlined" onPress={() => openTab('Map')} />
          </EmptyState>
        </ListFallback>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { ...SCREEN_CONTENT, gap: SPACE.sm },
});
