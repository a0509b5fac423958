import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLOR, SIZE, SPACE } from '@/constants/tokens';

import { Text } from './text';

interface Props {
  title: string;
  titleVariant?: 'screenTitle' | 'title';
  /** Sits at the end of the title row. */
  accessory?: ReactNode;
  /** Set it to false for a child that scrolls itself, and give that child `SCREEN_CONTENT`. */
  scrolls?: boolean;
  children: ReactNode;
}

/** The padding and spacing of a screen's content. */
export const SCREEN_CONTENT: ViewStyle = {
  gap: SPACE.lg,
  paddingHorizontal: SPACE.lg,
  paddingBottom: SPACE.xl,
};

export function Screen({
  title,
  titleVariant = 'screenTitle',
  accessory,
  scrolls = true,
  children,
}: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <View style={styles.head}>
        <Text variant={titleVariant} role="heading" style={styles.title}>
          {title}
        </Text>
        {accessory}
      </View>
      {scrolls ? (
        <ScrollView contentContainerStyle={SCREEN_CONTENT} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLOR.surface },
  head: {
    minHeight: SIZE.target + 2 * SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
  title: { flex: 1 },
});
