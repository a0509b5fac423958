import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MAP_STYLES } from '@/constants/map-styles';
import { BORDER, COLOR, RADIUS, SIZE } from '@/constants/tokens';
import { useRuntime } from '@/hooks/use-runtime';
import type { Area } from '@/lib/tiles/area';

import { SaveAreaDialog } from './save-area-dialog';
import { StylePicker } from './style-picker';

/** Names the style in use, and opens the picker. */
export function StyleButton(): ReactElement {
  const { settings, tiles, notices } = useRuntime();
  const { name } = MAP_STYLES[useStore(settings, (state) => state.mapStyle)];
  const [picking, setPicking] = useState(false);
  const [areas, setAreas] = useState<readonly Area[]>([]);

  function offerAreas(estimated: readonly Area[]): void {
    setPicking(false);
    setAreas(estimated);
    if (estimated.length === 0)
      notices.toast(`${name} can’t be saved ahead here. What you view online is still saved.`);
  }

  return (
    <>
      <Touchable
        aria-label={`Map style: ${name}`}
        onPress={() => setPicking(true)}
        style={styles.button}
        testID="style-open"
      >
        <Icon name="layers" size={22} />
        <Text variant="tiny" color={COLOR.primary} capped numberOfLines={1} style={styles.name}>
          {name}
        </Text>
      </Touchable>
      {picking && (
        <StylePicker
          onClose={() => setPicking(false)}
          onSaveArea={() => tiles.area.estimate().then(offerAreas, notices.failed('Couldn’t size this area'))}
        />
      )}
      {areas.length > 0 && <SaveAreaDialog areas={areas} onClose={() => setAreas([])} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 76,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    backgroundColor: COLOR.tint,
    borderWidth: BORDER.control,
    borderColor: COLOR.primary,
    borderRadius: RADIUS.card,
  },
  name: { textTransform: 'uppercase' },
});
