import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/icon';
import { MapButton } from '@/components/ui/map-button';
import { Text } from '@/components/ui/text';
import { COLOR, SPACE } from '@/constants/tokens';
import { useRuntime } from '@/hooks/use-runtime';
import { formatDistance } from '@/lib/format/distance';

export function RecordButton(): ReactElement {
  const { tracks } = useRuntime();
  const distance = useStore(tracks, ({ recording }) => recording && formatDistance(recording.distanceM));
  const unsaved = useStore(tracks, ({ writeFailure }) => writeFailure !== null);
  const action = distance ? `Stop recording. ${distance} so far` : 'Record a track';

  return (
    <MapButton
      label={unsaved ? `${action}. The newest points aren’t saved` : action}
      fill={distance ? COLOR.bad : undefined}
      onPress={() => void (distance ? tracks.stopRecording() : tracks.startRecording())}
      style={styles.button}
      testID="record"
    >
      <Icon
        name={unsaved ? 'alert' : distance ? 'stop' : 'record'}
        size={22}
        color={distance ? COLOR.surface : COLOR.bad}
      />
      <Text variant="caption" color={distance ? COLOR.surface : COLOR.text} capped style={styles.figure}>
        {distance ?? 'REC'}
      </Text>
    </MapButton>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', paddingHorizontal: SPACE.xs, paddingBottom: 2 },
  figure: { fontVariant: ['tabular-nums'] },
});
