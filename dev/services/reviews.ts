import type { FastifyInstance } from 'fastify';

import type { VenueReviews } from '@/lib/reviews/source';

const SAMPLE: VenueReviews = {
  rating: 4.2,
  reviews: [
    { rating: 5, text: 'Worth the detour. Friendly welcome and good advice on the road ahead.' },
    { rating: 4, text: 'Plenty of room to turn a caravan around, and some shade by mid-afternoon.' },
    { rating: 5, text: 'We meant to stop for ten minutes and stayed for the sunset.' },
    { rating: 3, text: 'Busy in the school holidays. Bring cash, as the card reader drops out.' },
    { rating: 4, text: 'Clean and well kept. The last few kilometres are corrugated.' },
  ].map((review) => ({ author: 'Sample review', ...review })),
};

/** The same sample reviews for every venue. */
export async function reviewRoutes(app: FastifyInstance): Promise<void> {
  const querystring = {
    type: 'object',
    required: ['ref'],
    properties: { ref: { type: 'string', minLength: 1 } },
  };
  app.get('/reviews', { schema: { querystring } }, async () => SAMPLE);
}
