import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { DetailRow } from '@/components/ui/detail-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SPACE } from '@/constants/tokens';
import { useRuntime } from '@/hooks/use-runtime';
import { formatBytes } from '@/lib/format/quantity';
import { bytesHeld, CACHE_BYTES } from '@/lib/tiles/room';

export function CacheMeter({ label }: { label: string }): ReactElement {
  const bytes = useStore(useRuntime().tiles, ({ totals }) => bytesHeld(totals));
  return (
    <View style={styles.meter}>
      <DetailRow label={label} value={`${formatBytes(bytes)} of ${formatBytes(CACHE_BYTES)}`} />
      <ProgressBar label="Tile cache in use" fraction={bytes / CACHE_BYTES} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: SPACE.xs },
});
