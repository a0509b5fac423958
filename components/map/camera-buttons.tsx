import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/icon';
import { MapButton } from '@/components/ui/map-button';
import { COLOR, SPACE } from '@/constants/tokens';
import { useRuntime } from '@/hooks/use-runtime';

export function CameraButtons(): ReactElement {
  const { location, map, notices } = useRuntime();
  const located = useStore(location, (state) => state.fix !== null);
  const following = useStore(map, (state) => state.following) && located;

  function recentre(): void {
    map.follow();
    if (!located) notices.toast('No GPS fix yet. The map will follow you once there is one.');
  }

  return (
    <View style={styles.column}>
      <MapButton label="Zoom in" onPress={() => map.zoomBy(1)} style={styles.upper}>
        <Icon name="plus-thick" size={20} />
      </MapButton>
      <MapButton label="Zoom out" onPress={() => map.zoomBy(-1)} style={styles.lower}>
        <Icon name="minus-thick" size={20} />
      </MapButton>
      <MapButton
        label={following ? 'Following you' : 'Recentre on you'}
        fill={following ? COLOR.primary : undefined}
        onPress={recentre}
        testID="recentre"
      >
        <Icon
          name={following ? 'crosshairs-gps' : 'crosshairs'}
          size={26}
          color={following ? COLOR.surface : COLOR.primary}
        />
      </MapButton>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { pointerEvents: 'box-none' },
  upper: { borderBottomWidth: 1, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  lower: { marginBottom: SPACE.sm, borderTopWidth: 1, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
});
