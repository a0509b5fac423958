import { withinAnswerLimit } from '@/lib/net/answer-limit';
import type { Clock } from '@/lib/time/clock';

export const MAX_REVIEWS = 5;
export const MAX_RATING = 5;

export interface Review {
  author?: string;
  rating: number;
  text: string;
}

export interface VenueReviews {
  /** Null for a venue that nobody has rated. */
  rating: number | null;
  reviews: Review[];
}

export interface ReviewSource {
  get(reviewRef: string): Promise<VenueReviews>;
}

export async function fetchReviews(
  source: ReviewSource,
  clock: Clock,
  reviewRef: string,
): Promise<VenueReviews> {
  const { rating, reviews } = await withinAnswerLimit(clock, source.get(reviewRef));
  return { rating, reviews: reviews.slice(0, MAX_REVIEWS) };
}
