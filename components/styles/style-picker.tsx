import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { MAP_STYLE_IDS, type MapStyleId } from '@/constants/map-styles';
import { COLOR, SIZE, SPACE } from '@/constants/tokens';
import { useRuntime } from '@/hooks/use-runtime';
import { allowsSavingAreas } from '@/lib/tiles/area';
import type { Coverages } from '@/lib/tiles/coverage';
import { googleMapTypeOf } from '@/lib/tiles/source-choice';

import { CacheMeter } from './cache-meter';
import { StyleCard } from './style-card';

const TALLEST = 760;
/** Below this sheet height, five full-size cards do not fit above the buttons. */
const COMPACT_BELOW_HEIGHT = 680;

interface Props {
  onSaveArea(): void;
  onClose(): void;
}

export function StylePicker({ onSaveArea, onClose }: Props): ReactElement {
  const { services, settings, tiles, notices } = useRuntime();
  const { sources } = services.tiles;
  const inUse = useStore(settings, (state) => state.mapStyle);
  const totals = useStore(tiles, (state) => state.totals);
  const shaded = useStore(tiles, (state) => state.shading !== null);
  const [coverages, setCoverages] = useState<Coverages>({});
  const room = useWindowDimensions().height - useSafeAreaInsets().top - SIZE.statusStrip;

  // The totals change as tiles arrive, and so may the answer.
  useEffect(() => {
    tiles.coverages().then(setCoverages, notices.failed('Couldn’t check what is saved'));
  }, [tiles, notices, totals]);

  function choose(mapStyle: MapStyleId): void {
    settings.update({ mapStyle });
    onClose();
  }

  function toggleShading(): void {
    tiles.showSavedAreas(!shaded);
    onClose();
  }

  const actions = sources[inUse] && (
    <View style={styles.actions}>
      <Button
        label={shaded ? 'Hide saved areas' : 'Show saved areas'}
        variant={shaded ? 'tinted' : 'outlined'}
        onPress={toggleShading}
        style={styles.action}
        testID="saved-areas"
      />
      {allowsSavingAreas(sources, inUse) && (
        <Button label="Save this area" onPress={onSaveArea} style={styles.action} testID="save-area" />
      )}
    </View>
  );

  return (
    <Sheet title="Map style" height={Math.min(TALLEST, room)} modal footer={actions} onClose={onClose}>
      <View role="radiogroup" aria-label="Map style" style={styles.cards}>
        {MAP_STYLE_IDS.map((id) => (
          <StyleCard
            key={id}
            id={id}
            inUse={id === inUse}
            coverage={coverages[id]}
            compact={room < COMPACT_BELOW_HEIGHT}
            onPress={() => choose(id)}
          />
        ))}
      </View>
      <CacheMeter label="Tile cache" />
      <Text variant="small" color={COLOR.muted}>
        {MAP_STYLE_IDS.some((id) => googleMapTypeOf(sources, id))
          ? 'Google doesn’t let apps save its maps, so they may be blank with no signal. In the other styles, areas you view online are saved.'
          : 'Areas you view online are saved for that style.'}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACE.sm },
  // The labels wrap instead of the row, since stacked buttons would hide the fifth card on a small phone.
  actions: { flexDirection: 'row', gap: SPACE.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});
