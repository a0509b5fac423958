import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';

/** Points along a bearing, with north up as on the map. */
export function BearingArrow({ bearing, size }: { bearing: number; size: number }): ReactElement {
  return (
    <View style={{ transform: [{ rotate: `${Math.round(bearing)}deg` }] }}>
      <Icon name="arrow-up-bold" size={size} />
    </View>
  );
}
