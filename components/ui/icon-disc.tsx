import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER, COLOR, RADIUS } from '@/constants/tokens';

import { Icon, type IconName } from './icon';

export function IconDisc({ icon, size = 48 }: { icon: IconName; size?: number }): ReactElement {
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLOR.tint,
    borderWidth: BORDER.control,
    borderColor: COLOR.primary,
    borderRadius: RADIUS.round,
  },
});
