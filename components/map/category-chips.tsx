import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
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

/** On a phone too narrow for eight full-size targets, the row slides. */
export function CategoryChips(): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      bounces={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {CATEGORY_IDS.map((category) => (
        <Chip key={category} category={category} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { flexGrow: 1, justifyContent: 'space-evenly', paddingHorizontal: 2, paddingTop: 4 },
  target: { width: SIZE.target, height: SIZE.target, alignItems: 'center', justifyContent: 'center' },
  chip: {
    width: 44,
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
    right: -1,
    padding: 2.5,
    backgroundColor: COLOR.text,
    borderRadius: RADIUS.round,
  },
});
