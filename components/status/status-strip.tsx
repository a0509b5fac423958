import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StyleButton } from '@/components/styles/style-button';
import { BORDER, COLOR, SIZE, SPACE } from '@/constants/tokens';

import { Lights } from './lights';
import { Speed } from './speed';

export function StatusStrip(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.strip, { paddingTop: top, height: top + SIZE.statusStrip + BORDER.bar }]}>
      <Lights />
      <Speed />
      <StyleButton />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACE.xs,
    backgroundColor: COLOR.surface,
    borderBottomWidth: BORDER.bar,
    borderBottomColor: COLOR.primary,
  },
});
