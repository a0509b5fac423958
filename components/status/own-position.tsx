import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/text';
import { COLOR, RADIUS, SPACE } from '@/constants/tokens';
import { useNow } from '@/hooks/use-now';
import { useRuntime } from '@/hooks/use-runtime';
import { formatPosition } from '@/lib/format/distance';
import { formatAge } from '@/lib/format/time';

/** The traveller's coordinates, large enough to read out over a radio. */
export function OwnPosition(): ReactElement | null {
  const { fix, live } = useStore(useRuntime().location);
  const now = useNow();
  if (!fix) return null;
  return (
    <View style={styles.well}>
      <Text variant="label" color={COLOR.muted}>
        {live ? 'Your position' : `Last position, ${formatAge(now - fix.t)}`}
      </Text>
      <Text variant="figureSmall" selectable>
        {formatPosition(fix)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  well: { padding: SPACE.md, backgroundColor: COLOR.well, borderRadius: RADIUS.control },
});
