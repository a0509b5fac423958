import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ROW_FRAME } from '@/components/ui/place-row';
import { Text } from '@/components/ui/text';
import { Toggle } from '@/components/ui/toggle';
import { Touchable } from '@/components/ui/touchable';
import { BORDER, COLOR, SPACE } from '@/constants/tokens';
import { useOpenTab } from '@/hooks/use-open-tab';
import { useRuntime } from '@/hooks/use-runtime';
import { formatDistance } from '@/lib/format/distance';
import { formatClockTime, formatDay, formatDuration } from '@/lib/format/time';
import type { Track } from '@/lib/tracks/track';

interface Props {
  track: Track;
  onRename(track: Track): void;
  onDelete(track: Track): void;
}

export function TrackRow({ track, onRename, onDelete }: Props): ReactElement {
  const { tracks } = useRuntime();
  const openTab = useOpenTab();
  const { name, startedAt, endedAt, distanceM, visible } = track;

  async function fit(): Promise<void> {
    if (await tracks.fit(track)) openTab('Map');
  }

  return (
    <View style={ROW_FRAME} testID="track">
      <Touchable onPress={fit} accessibilityHint="Fits the map to it" style={styles.main} testID="track-fit">
        <View style={styles.words}>
          <Text variant="strong">{name}</Text>
          <Text variant="small" color={COLOR.muted}>
            {formatDay(startedAt)}, {formatClockTime(startedAt)}
          </Text>
        </View>
        <View style={styles.figures}>
          <Text variant="strong" capped>
            {formatDistance(distanceM)}
          </Text>
          <Text variant="small" color={COLOR.muted} capped>
            {formatDuration(endedAt - startedAt)}
          </Text>
        </View>
        <Icon name="chevron-right" />
      </Touchable>
      <View style={styles.controls}>
        <Toggle
          label={`Show ${name}`}
          value={visible}
          onChange={(shown) => tracks.setVisible(track, shown)}
        />
        <Text variant="smallStrong" color={COLOR.muted} aria-hidden style={styles.words}>
          {visible ? 'Shown' : 'Hidden'}
        </Text>
        <IconButton icon="pencil" label={`Rename ${name}`} variant="plain" onPress={() => onRename(track)} />
        <IconButton
          icon="delete"
          label={`Delete ${name}`}
          variant="plain"
          color={COLOR.badText}
          onPress={() => onDelete(track)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
  },
  words: { flex: 1 },
  figures: { alignItems: 'flex-end' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    borderTopWidth: BORDER.hairline,
    borderTopColor: COLOR.rule,
  },
});
