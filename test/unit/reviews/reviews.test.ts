import { createHttpReviewSource } from '@/adapters/http-reviews';
import { reviewRoutes } from '@/dev/services/reviews';
import { fetchReviews } from '@/lib/reviews/source';
import { manualClock } from '@/test/support/clock';

import { getFrom } from '../weather/stand-in';

const fetchWith = (get, ref = 'r1') => createHttpReviewSource(get, 'http://127.0.0.1/reviews').get(ref);

test('only the reference is sent, as text', async () => {
  const get = getFrom(reviewRoutes);
  const ref = `Bill's 100% &lat=1 #Ōmakau+🍺/../`;
  const { rating, reviews } = await fetchWith(get, ref);

  expect([...new URL(get.urls[0]).searchParams]).toEqual([['ref', ref]]);
  expect([rating, reviews.length]).toEqual([4.2, 5]);
});

test('a venue may be unrated, and a review unsigned', async () => {
  const reviews = [{ rating: 3, text: '<b>Fine</b>' }];
  const get = getFrom(reviewRoutes, () => Response.json({ reviews }));
  expect(await fetchWith(get)).toEqual({ rating: null, reviews });
});

test.each([
  ['a refusal', () => new Response(null, { status: 403 }), '403'],
  ['a rating out of 10', (json) => (json.rating = 8.4), 'reply.rating'],
  ['no list', (json) => delete json.reviews, 'reply.reviews is'],
  ['a review with no text', (json) => (json.reviews[1].text = {}), 'reply.reviews[1].text'],
])('refuses %s', async (_, alter, message) => {
  await expect(fetchWith(getFrom(reviewRoutes, alter))).rejects.toThrow(message);
});

test('at most 5 reviews are kept from any source, and no timer is left behind', async () => {
  const clock = manualClock();
  const source = { get: async () => ({ rating: 4, reviews: [1, 2, 3, 4, 5, 6] }) };
  expect(await fetchReviews(source, clock, 'r1')).toEqual({ rating: 4, reviews: [1, 2, 3, 4, 5] });
  expect(clock.pendingTimers()).toBe(0);
});

test('a source that never answers fails at 10 s', async () => {
  const clock = manualClock();
  const failed = jest.fn();
  fetchReviews({ get: () => new Promise(() => {}) }, clock, 'r1').catch(failed);
  await clock.advance(9999);
  expect(failed).not.toHaveBeenCalled();
  await clock.advance(1);
  expect(failed).toHaveBeenCalled();
});
