import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncNotice } from '@/components/data/sync-notice';
import { TileNotices } from '@/components/styles/tile-notices';
import { RecordButton } from '@/components/tracks/record-button';
import { Icon } from '@/components/ui/icon';
import { MapButton } from '@/components/ui/map-button';
import { SIZE, SPACE } from '@/constants/tokens';

import { AlertNotice } from './alert-notice';
import { CameraButtons } from './camera-buttons';
import { DistanceFilter } from './distance-filter';
import { LocationNotice } from './location-notice';

/** The buttons in the map's four corners, and the notices between the upper two. */
export function MapControls({ onSearch }: { onSearch(): void }): ReactElement {
  return (
    <View style={styles.controls}>
      <View style={styles.upper}>
        <MapButton label="Search" onPress={onSearch} testID="search-open">
          <Icon name="magnify" size={28} />
        </MapButton>
        <View style={styles.notices}>
          <AlertNotice />
          <LocationNotice />
          <SyncNotice />
          <TileNotices />
        </View>
        <DistanceFilter />
      </View>
      <View style={styles.lowerLeft}>
        <RecordButton />
      </View>
      <View style={styles.lowerRight}>
        <CameraButtons />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, margin: SPACE.sm, marginTop: SPACE.xs, pointerEvents: 'box-none' },
  upper: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm, pointerEvents: 'box-none' },
  notices: { flex: 1, gap: 6, pointerEvents: 'box-none' },
  // Google's logo takes the corner itself, and may not be covered.
  lowerLeft: { position: 'absolute', left: 0, bottom: SIZE.target + SPACE.sm, pointerEvents: 'box-none' },
  lowerRight: { position: 'absolute', right: 0, bottom: 0, pointerEvents: 'box-none' },
});
