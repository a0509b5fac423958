import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { COLOR, RADIUS, SPACE } from '@/constants/tokens';
import type { VenueReviews } from '@/lib/reviews/source';

import { Stars } from './stars';

export function ReviewList({ rating, reviews }: VenueReviews): ReactElement {
  if (rating === null && reviews.length === 0) return <Notice icon="comment-outline" text="No reviews" />;
  return (
    <View style={styles.list} testID="reviews">
      <View style={styles.line}>
        <Text variant="label" role="heading" color={COLOR.muted} style={styles.lead}>
          Reviews
        </Text>
        {rating !== null && (
          <>
            <Text variant="strong" aria-hidden>
              {rating.toFixed(1)}
            </Text>
            <Stars rating={rating} size={20} />
          </>
        )}
      </View>
      {reviews.map((review, index) => (
        <View key={index} style={styles.review} testID="review">
          <View style={styles.line}>
            <Text variant="smallBold" numberOfLines={1} style={styles.lead}>
              {review.author || 'Anonymous'}
            </Text>
            <Stars rating={review.rating} size={16} />
          </View>
          <Text variant="small">{review.text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  lead: { flex: 1 },
  review: { gap: 2, padding: SPACE.sm, backgroundColor: COLOR.well, borderRadius: RADIUS.control },
});
