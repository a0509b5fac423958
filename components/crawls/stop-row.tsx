import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { PlaceRow } from '@/components/ui/place-row';
import { Touchable } from '@/components/ui/touchable';
import { COLOR, RADIUS, SHADOW, SIZE, SPACE } from '@/constants/tokens';
import { useOpenTab } from '@/hooks/use-open-tab';
import { useRuntime } from '@/hooks/use-runtime';
import { describeStop, type Crawl } from '@/lib/crawls/crawl';
import { badgeOf } from '@/lib/points/badge';
import type { Place } from '@/lib/points/place';

/** A screen reader's way to drag. */
const MOVES = [
  { name: 'earlier', label: 'Move earlier' },
  { name: 'later', label: 'Move later' },
];

interface Props {
  crawl: Crawl;
  stop: Place;
  lifted: boolean;
  onLift(): void;
}

export function StopRow({ crawl: { id, stops }, stop, lifted, onLift }: Props): ReactElement {
  const { crawls, map } = useRuntime();
  const openTab = useOpenTab();
  const index = stops.indexOf(stop);

  function show(): void {
    openTab('Map');
    map.showPlace(stop);
  }

  return (
    <View style={[styles.row, lifted && styles.lifted]}>
      <PlaceRow
        badge={badgeOf(stop)}
        name={stop.name}
        detail={describeStop(stop, index, stops)}
        warns={stop.removed}
        onPress={show}
        testID="crawl-stop"
        leading={
          <Touchable
            aria-label={`Drag to reorder ${stop.name}, stop ${index + 1} of ${stops.length}`}
            accessibilityActions={MOVES}
            onAccessibilityAction={({ nativeEvent }) =>
              crawls.moveStop(id, index, nativeEvent.actionName === 'earlier' ? index - 1 : index + 1)
            }
            onPressIn={onLift}
            style={styles.handle}
          >
            <Icon name="drag-horizontal-variant" color={COLOR.muted} />
          </Touchable>
        }
        trailing={
          <IconButton
            icon="close"
            variant="plain"
            color={COLOR.muted}
            label={`Remove ${stop.name}`}
            onPress={() => crawls.removeStop(id, stop.id)}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACE.sm, borderRadius: RADIUS.card },
  lifted: { boxShadow: SHADOW.card },
  handle: {
    width: SIZE.target,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    // Otherwise a browser takes the touch for a scroll.
    ...Platform.select({ web: { touchAction: 'none' } }),
  },
});
