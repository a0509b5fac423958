import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { MAX_RATING } from '@/lib/reviews/source';

export function Stars({ rating, size }: { rating: number; size: number }): ReactElement {
  const filled = Math.round(rating * 2) / 2;
  return (
    <View
      accessible
      role="img"
      aria-label={`${Number(rating.toFixed(1))} out of ${MAX_RATING}`}
      style={styles.row}
    >
      {Array.from({ length: MAX_RATING }, (_, star) => (
        <Icon
          key={star}
          name={filled >= star + 1 ? 'star' : filled > star ? 'star-half-full' : 'star-outline'}
          size={size}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
