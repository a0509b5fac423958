import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLOR } from '@/constants/tokens';

interface Props {
  /** For screen readers. */
  label: string;
  /** 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: Props): ReactElement {
  const percent = Math.ceil(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, overflow: 'hidden', backgroundColor: COLOR.rule, borderRadius: 2 },
  done: { height: '100%', backgroundColor: COLOR.primary },
});
