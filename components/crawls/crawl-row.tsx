import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { ROW_FRAME } from '@/components/ui/place-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { COLOR, SIZE, SPACE } from '@/constants/tokens';
import { totalDistanceM, type Crawl } from '@/lib/crawls/crawl';
import { formatDistance } from '@/lib/format/distance';
import { countOf } from '@/lib/format/quantity';

interface Props {
  crawl: Crawl;
  /** Shows what a press does. */
  icon: IconName;
  onPress(): void;
}

export function CrawlRow({ crawl, icon, onPress }: Props): ReactElement {
  const { length } = crawl.stops;
  return (
    <Touchable onPress={() => onPress()} style={styles.row} testID="crawl-row">
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {crawl.name}
        </Text>
        <Text variant="small" color={COLOR.muted}>
          {countOf(length, 'stop')}
          {length > 1 && ` · ${formatDistance(totalDistanceM(crawl))}`}
        </Text>
      </View>
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...ROW_FRAME,
    minHeight: SIZE.mainButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  words: { flex: 1 },
});
