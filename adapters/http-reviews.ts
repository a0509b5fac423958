import { ANSWER_LIMIT_MS } from '@/lib/net/answer-limit';
import { getJson, type HttpGet } from '@/lib/net/http';
import { jsonFields } from '@/lib/net/json-fields';
import { MAX_RATING, MAX_REVIEWS, type ReviewSource } from '@/lib/reviews/source';

export function createHttpReviewSource(get: HttpGet, endpoint: string): ReviewSource {
  return {
    async get(reviewRef) {
      const url = new URL(endpoint);
      url.searchParams.set('ref', reviewRef);
      const reply = jsonFields(await getJson(get, url.href, { totalMs: ANSWER_LIMIT_MS }));
      return {
        rating: reply.has('rating') ? reply.number('rating', 0, MAX_RATING) : null,
        reviews: reply.objects('reviews', 0, MAX_REVIEWS).map((review) => ({
          author: review.has('author') ? review.text('author') : undefined,
          rating: review.number('rating', 0, MAX_RATING),
          text: review.text('text'),
        })),
      };
    },
  };
}
