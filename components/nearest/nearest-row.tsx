import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/tokens';

import { NearestButton } from './nearest-button';

export function NearestRow(): ReactElement {
  return (
    <View style={styles.row}>
      <NearestButton group="fuel" />
      <NearestButton group="pub" />
      <NearestButton group="camp" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACE.sm, pointerEvents: 'box-none' },
});
