import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { COLOR, SIZE, SPACE } from '@/constants/tokens';

import { Text } from './text';

export function Loading({ label }: { label: string }): ReactElement {
  return (
    <View style={styles.row}>
      <ActivityIndicator color={COLOR.primary} aria-label={label} />
      <Text variant="smallStrong" color={COLOR.muted} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  label: { flexShrink: 1 },
});
