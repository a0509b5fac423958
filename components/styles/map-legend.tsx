import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Text } from '@/components/ui/text';
import { BORDER, COLOR, SPACE } from '@/constants/tokens';
import { useRuntime } from '@/hooks/use-runtime';
import { scaleBar } from '@/lib/tiles/scale-bar';

/** The scale bar and the style's credit. */
export function MapLegend(): ReactElement {
  const { map, tiles } = useRuntime();
  const scale = useStore(
    map,
    useShallow(({ view }) => view && scaleBar(view)),
  );
  const credit = useStore(tiles, (state) => state.credit);

  return (
    <View style={styles.row}>
      {scale && (
        <View
          accessible
          role="img"
          aria-label={`Scale: ${scale.label}`}
          style={styles.scale}
          testID="scale-bar"
        >
          <Text variant="tiny" capped>
            {scale.label}
          </Text>
          <View style={[styles.line, { width: scale.width }]} testID="scale-line" />
        </View>
      )}
      {credit !== '' && (
        <Text variant="credit" color={COLOR.muted} capped style={styles.credit} testID="map-credit">
          {credit}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    pointerEvents: 'none',
  },
  // The label can be wider than the line, so only the line has a fixed width.
  scale: { alignItems: 'center', padding: 2, paddingTop: 0, backgroundColor: COLOR.surface },
  line: {
    height: 5,
    borderWidth: BORDER.control,
    borderTopWidth: 0,
    borderColor: COLOR.text,
  },
  credit: { flexShrink: 1, paddingHorizontal: SPACE.xs, paddingVertical: 1, backgroundColor: COLOR.surface },
});
