import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BearingArrow } from '@/components/ui/bearing-arrow';
import { Text } from '@/components/ui/text';
import { BORDER, COLOR, RADIUS, SHADOW, SPACE } from '@/constants/tokens';
import { useSighting } from '@/hooks/use-sighting';
import { compassLetters, distanceParts } from '@/lib/format/distance';
import type { Position } from '@/lib/geo/sphere';

export function SightingCard({ place }: { place: Position }): ReactElement {
  const { distanceM, bearing, side } = useSighting()(place);
  const { value, unit } = distanceParts(distanceM);

  return (
    <View style={styles.card}>
      <View style={styles.half}>
        <Text variant="label" color={COLOR.muted} capped>
          Straight line
        </Text>
        <Text variant="figure" capped testID="point-distance">
          {value}
          <Text variant="strong" capped style={styles.suffix}>{` ${unit}`}</Text>
        </Text>
      </View>
      <View style={[styles.half, styles.divided]} testID="point-bearing">
        <Text variant="label" color={side === 'behind' ? COLOR.badText : COLOR.muted} capped>
          {side ? `Bearing · ${side}` : 'Bearing'}
        </Text>
        <View style={styles.bearing}>
          <BearingArrow bearing={bearing} size={30} />
          <Text variant="figure" capped>
            {compassLetters(bearing)}
            <Text variant="strong" capped style={styles.suffix}>{` ${Math.round(bearing) % 360}°`}</Text>
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    borderWidth: BORDER.card,
    borderColor: COLOR.primary,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.map,
  },
  half: { flexGrow: 1, minWidth: '42%', paddingHorizontal: SPACE.sm, paddingTop: 6, paddingBottom: 2 },
  divided: { borderLeftWidth: BORDER.hairline, borderLeftColor: COLOR.rule },
  bearing: { flexDirection: 'row', alignItems: 'center' },
  suffix: { letterSpacing: 0 },
});
