import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/text';
import { MAP_STYLES } from '@/constants/map-styles';
import { BORDER, COLOR, SPACE } from '@/constants/tokens';
import { useRuntime } from '@/hooks/use-runtime';
import { shadeColor, SHADES } from '@/lib/tiles/shading';

import { ClosableNotice } from './closable-notice';

/** Says what the shading of saved areas means. */
export function ShadingKey(): ReactElement {
  const { settings, tiles } = useRuntime();
  const { name } = MAP_STYLES[useStore(settings, (state) => state.mapStyle)];

  return (
    <ClosableNotice
      title={`Saved in ${name}`}
      closeLabel="Hide saved areas"
      onClose={() => tiles.showSavedAreas(false)}
      testID="shading-key"
    >
      <View style={styles.shades}>
        {SHADES.map((shade, under) => (
          <Text
            key={shade.name}
            variant="tiny"
            capped
            centred
            style={[styles.shade, { backgroundColor: shadeColor(under + 1) }]}
          >
            {shade.name}
          </Text>
        ))}
      </View>
    </ClosableNotice>
  );
}

const styles = StyleSheet.create({
  shades: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: BORDER.hairline,
    borderColor: COLOR.outline,
  },
  shade: { flexGrow: 1, paddingVertical: SPACE.xs },
});
