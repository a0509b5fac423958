import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TagBadge } from '@/components/ui/tag-badge';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { badgeOf } from '@/lib/points/badge';
import { describeCategory, type Place } from '@/lib/points/place';

/** A longer name is set smaller, to leave room for the distance. */
const ONE_LINE = 20;

export function PointHeader({ place }: { place: Place }): ReactElement {
  return (
    <>
      <Text
        variant="placeName"
        role="heading"
        capped
        numberOfLines={3}
        style={place.name.length > ONE_LINE && styles.long}
        testID="point-name"
      >
        {place.name}
      </Text>
      <View style={styles.category}>
        <TagBadge badge={badgeOf(place)} />
        <Text variant="smallStrong" capped style={styles.words}>
          {describeCategory(place)}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  long: { fontSize: 18, lineHeight: 22, letterSpacing: -0.2 },
  category: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, marginTop: 2 },
  words: { flex: 1 },
});
