import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { LoadStatus } from '@/components/saved/load-status';
import { RecordingCard } from '@/components/tracks/recording-card';
import { TrackList } from '@/components/tracks/track-list';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SPACE } from '@/constants/tokens';
import { useRuntime } from '@/hooks/use-runtime';

export function TracksScreen(): ReactElement {
  const { tracks } = useRuntime();
  const finished = useStore(tracks, (state) => state.finished);
  const readFailure = useStore(tracks, (state) => state.readFailure);
  const writeFailure = useStore(tracks, (state) => state.writeFailure);
  const recordingSince = useStore(tracks, (state) => state.recording?.startedAt);

  if (!finished) {
    return (
      <Screen title="Tracks">
        <LoadStatus noun="tracks" errorMessage={readFailure} onRetry={tracks.load} />
      </Screen>
    );
  }

  const record = <Button label="Start recording" icon="record" onPress={tracks.startRecording} />;
  const header = (
    <View style={styles.header}>
      {writeFailure && (
        <Notice
          light="red"
          text={`${writeFailure} The newest points aren’t saved yet. Keep the app running and free some space.`}
        />
      )}
      {recordingSince !== undefined ? (
        <RecordingCard startedAt={recordingSince} />
      ) : finished.length > 0 ? (
        record
      ) : (
        <EmptyState
          icon="map-marker-path"
          title="No tracks yet"
          hint="Record your route from here, or with REC on the map. It needs no signal."
        >
          {record}
        </EmptyState>
      )}
    </View>
  );

  return (
    <Screen title="Tracks" scrolls={false}>
      <TrackList finished={finished} header={header} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md },
});
