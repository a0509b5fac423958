import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { BearingArrow } from '@/components/ui/bearing-arrow';
import { MapButton } from '@/components/ui/map-button';
import { Text } from '@/components/ui/text';
import { CATEGORIES, NEAREST_GROUPS, type NearestGroup } from '@/constants/categories';
import { BORDER, COLOR, RADIUS, SIZE } from '@/constants/tokens';
import { useRuntime } from '@/hooks/use-runtime';
import { useSighting } from '@/hooks/use-sighting';
import { compassLetters, describeSighting, distanceParts } from '@/lib/format/distance';
import type { Sighting } from '@/lib/geo/sighting';
import { NO_DATA_YET, NONE_NEAR } from '@/stores/nearest';

const NAMES: Record<NearestGroup, string> = {
  fuel: 'Nearest fuel',
  pub: 'Nearest pub',
  camp: 'Nearest campsite',
};

function Reading({ sighting }: { sighting: Sighting }): ReactElement {
  const { value, unit } = distanceParts(sighting.distanceM, 'glance');
  return (
    <View style={styles.reading}>
      <View>
        <View style={styles.distance}>
          <Text
            variant={/\d{3}/.test(value) ? 'figureSmall' : 'figure'}
            maxFontSizeMultiplier={1}
            style={styles.figure}
          >
            {value}
          </Text>
          <Text variant="tiny" capped>
            {` ${unit}`}
          </Text>
        </View>
        {sighting.side && (
          <Text
            variant="tiny"
            color={sighting.side === 'behind' ? COLOR.badText : COLOR.muted}
            maxFontSizeMultiplier={1}
            style={styles.side}
          >
            {sighting.side}
          </Text>
        )}
      </View>
      <View style={styles.direction}>
        <BearingArrow bearing={sighting.bearing} size={24} />
        <Text variant="caption" capped>
          {compassLetters(sighting.bearing)}
        </Text>
      </View>
    </View>
  );
}

export function NearestButton({ group }: { group: NearestGroup }): ReactElement {
  const { nearest, points } = useRuntime();
  const found = useStore(nearest, (state) => state[group]);
  const noData = useStore(points, (state) => state.dataset === null);
  const sight = useSighting();
  const sighting = found?.[0] && sight(found[0]);
  const absence = noData ? NO_DATA_YET : found ? NONE_NEAR : 'Looking…';

  return (
    <MapButton
      label={`${NAMES[group]}: ${sighting ? describeSighting(sighting) : absence}`}
      onPress={() => nearest.show(group)}
      style={styles.button}
      testID={`nearest-${group}`}
    >
      <View style={[styles.head, { backgroundColor: CATEGORIES[NEAREST_GROUPS[group][0]].fill }]}>
        <Text variant="tiny" centred capped style={styles.name}>
          Nearest {group}
        </Text>
      </View>
      <View style={styles.body}>
        {sighting ? (
          <Reading sighting={sighting} />
        ) : (
          <Text variant="caption" centred capped style={styles.absence}>
            {absence}
          </Text>
        )}
      </View>
    </MapButton>
  );
}

const INNER_RADIUS = RADIUS.card - BORDER.control;

const styles = StyleSheet.create({
  button: { flex: 1, height: SIZE.nearest, alignItems: 'stretch' },
  head: {
    height: 19,
    justifyContent: 'center',
    borderTopLeftRadius: INNER_RADIUS,
    borderTopRightRadius: INNER_RADIUS,
  },
  name: { textTransform: 'uppercase' },
  body: { flex: 1, justifyContent: 'center', paddingHorizontal: 5 },
  reading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  distance: { flexDirection: 'row', alignItems: 'baseline' },
  figure: { lineHeight: 32 },
  side: { marginTop: -3, textTransform: 'uppercase' },
  absence: { alignSelf: 'center', maxWidth: 88 },
  direction: { alignItems: 'center' },
});
