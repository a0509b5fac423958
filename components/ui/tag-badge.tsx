import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLOR, RADIUS, SPACE } from '@/constants/tokens';
import { BADGES, type BadgeId } from '@/lib/points/badge';

import { Text } from './text';

export function TagBadge({ badge }: { badge: BadgeId }): ReactElement {
  const { tag, fill, ink } = BADGES[badge];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <Text variant="label" color={ink} centred capped>
        {tag}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 48,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 2,
    borderWidth: 1.5,
    borderColor: COLOR.text,
    borderRadius: RADIUS.control,
  },
});
