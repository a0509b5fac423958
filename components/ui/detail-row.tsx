import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLOR, SPACE } from '@/constants/tokens';

import { Text } from './text';

export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="label" color={COLOR.muted}>
        {label}
      </Text>
      <Text variant="smallStrong" selectable style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  value: { flexShrink: 1 },
});
