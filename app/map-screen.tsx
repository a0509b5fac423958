import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { CategoryChips } from '@/components/map/category-chips';
import { MapCanvas } from '@/components/map/map-canvas';
import { MapControls } from '@/components/map/map-controls';
import { useTabBarHeight } from '@/components/navigation/tab-bar';
import { NearestRow } from '@/components/nearest/nearest-row';
import { SelectionSheet } from '@/components/point/selection-sheet';
import { StatusStrip } from '@/components/status/status-strip';
import { MapLegend } from '@/components/styles/map-legend';
import { COLOR, SPACE } from '@/constants/tokens';
import { useAwakeWhileDriving } from '@/hooks/use-awake-while-driving';
import { useRuntime } from '@/hooks/use-runtime';
import { coveredHeight } from '@/lib/map/framing';

import { SearchScreen } from './search-screen';

export function MapScreen(): ReactElement {
  const { map } = useRuntime();
  const focused = useIsFocused();
  const tabBarHeight = useTabBarHeight();
  const sheetOpen = useStore(map, (state) => state.selection !== null);
  const covered = useStore(map, ({ view, selection }) =>
    coveredHeight(view?.height ?? 0, selection !== null),
  );
  const [legendHeight, setLegendHeight] = useState(0);
  const [searching, setSearching] = useState(false);
  useAwakeWhileDriving();

  return (
    <View style={styles.fill}>
      <StatusStrip />
      <View style={styles.map}>
        <MapCanvas coveredHeight={covered + legendHeight} />
        <CategoryChips />
        <View style={[styles.fill, styles.passive, sheetOpen && styles.hidden]}>
          <MapControls onSearch={() => setSearching(true)} />
        </View>
        <View
          style={styles.legend}
          onLayout={({ nativeEvent }) => setLegendHeight(nativeEvent.layout.height)}
        >
          <MapLegend />
        </View>
        <View style={[styles.passive, { height: covered }]}>{!sheetOpen && <NearestRow />}</View>
      </View>
      {focused && <SelectionSheet height={covered + tabBarHeight} />}
      {searching && <SearchScreen onClose={() => setSearching(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  map: { flex: 1, overflow: 'hidden', backgroundColor: COLOR.unmapped },
  passive: { pointerEvents: 'box-none' },
  hidden: { display: 'none' },
  legend: { marginTop: 'auto', paddingBottom: SPACE.xs, pointerEvents: 'none' },
});
