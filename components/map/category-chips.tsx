import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CATEGORIES, CATEGORY_IDS, type Category } from '@/constants/categories';
import { BORDER, COLOR, RADIUS, SIZE } from '@/constants/tokens';
import { useRuntime } from '@/hooks/use-runtime';

function Chip({ category }: { category: Category }): ReactElement {
  const { settings } = useRuntime();
  const on = useStore(settings, (state) => state.categories.includes(category));
  const { tag, label, icon, fill, ink } = CATEGORIES[category];

  return (
    <Touchable
      role="checkbox"
      aria-label={`${tag}, ${label}`}
      aria-checked={on}
      onPress={() => settings.toggleCategory(category)}
      style={styles.target}
      testID={`chip-${category}`}
    >
      <View style={[styles.chip, on && { backgroundColor: fill, borderColor: COLOR.text }]}>
        <Icon name={icon} size={17} color={on ? ink : COLOR.muted} />
        <Text variant="caption" color={on ? ink : COLOR.muted} maxFontSizeMultiplier={1}>
          {tag}
        </Text>
        <View style={[styles.swatch, { backgroundColor: fill }]} />
      </View>
      {on && (
        <View style={styles.tick}>
          <Icon name="check-bold" size={11} color={COLOR.surface} />
        </View>
      )}
    </Touchable>
  );
}

/** All eight stay in view, so they share the width of a narrow phone. */
export function CategoryChips(): ReactElement {
  return (
    <View style={styles.row}>
      {CATEGORY_IDS.map((category) => (
        <Chip key={category} category={category} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: CATEGORY_IDS.length * SIZE.target,
    marginTop: 4,
  },
  target: { flex: 1, height: SIZE.target, justifyContent: 'center' },
  chip: {
    alignSelf: 'stretch',
    marginHorizontal: 2,
    height: 40,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: COLOR.surface,
    borderWidth: BORDER.control,
    borderColor: COLOR.outline,
    borderRadius: RADIUS.control,
  },
  swatch: { alignSelf: 'stretch', height: 3 },
  tick: {
    position: 'absolute',
    top: -2,
    right: 0,
    padding: 2.5,
    backgroundColor: COLOR.text,
    borderRadius: RADIUS.round,
  },
});
