import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { COLOR, SPACE } from '@/constants/tokens';
import { useNow } from '@/hooks/use-now';
import { useRuntime } from '@/hooks/use-runtime';
import { formatDistance } from '@/lib/format/distance';
import { formatMoment } from '@/lib/format/time';
import { isAccurateEnough } from '@/lib/tracks/rules';

export function RecordingCard({ startedAt }: { startedAt: number }): ReactElement {
  const { tracks, location } = useRuntime();
  const now = useNow();
  // Behind another tab, no fix redraws the card.
  const focused = useIsFocused();
  const distance = useStore(tracks, ({ recording }) =>
    focused && recording ? formatDistance(recording.distanceM) : '',
  );
  const waiting = useStore(location, ({ fix, live }) => focused && !(fix && live && isAccurateEnough(fix)));

  return (
    <Card title="Recording" icon="record-circle" testID="recording">
      <View style={styles.figures}>
        <Text variant="figureLarge">{distance}</Text>
        <Text variant="smallStrong" color={COLOR.muted}>
          Started {formatMoment(startedAt, now)}
        </Text>
      </View>
      {waiting && (
        <Notice light="amber" text="Waiting for a good GPS fix. Keep the phone in view of the sky." />
      )}
      <Button label="Stop recording" icon="stop" variant="danger" onPress={tracks.stopRecording} />
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { paddingBottom: SPACE.xs },
});
