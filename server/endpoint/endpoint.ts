import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';
import fresh from 'fresh';
import Negotiator from 'negotiator';

import { MINUTE } from '@/lib/time/clock';

import { ENCODINGS, type Encoding } from './snapshot';
import { watchDataset } from './watch-dataset';

/** The smallest that the client accepts, since it may be paying for a thin signal. */
function encodingFor(request: FastifyRequest): Encoding {
  const accepted = new Negotiator(request).encodings(ENCODINGS);
  return ENCODINGS.find((encoding) => accepted.includes(encoding)) ?? 'identity';
}

/** The endpoint for a dataset file, not yet listening. `log` hears of files only, never of requests. */
export async function createEndpoint(path: string, log: (line: string) => void): Promise<FastifyInstance> {
  const dataset = await watchDataset(path, log);
  // The idle limit keeps a phone that lost signal from holding a replaced dataset in memory.
  const endpoint = Fastify({ logger: false, connectionTimeout: 2 * MINUTE, requestTimeout: MINUTE });
  endpoint.addHook('onClose', async () => dataset.stop());

  endpoint.route({
    method: ['GET', 'HEAD'],
    url: '/pois',
    handler(request, reply) {
      const { etag, bodies } = dataset.snapshot;
      // Without no-store a phone keeps a second copy in its HTTP cache, and can turn a 304 into a 200.
      reply.headers({ etag, 'cache-control': 'no-store', vary: 'Accept-Encoding' });

      // Only the validator is passed on: `fresh` would deny a 304 to a request that says no-cache.
      if (fresh({ 'if-none-match': request.headers['if-none-match'] }, { etag })) {
        reply.code(304).send();
        return;
      }
      const encoding = encodingFor(request);
      if (encoding !== 'identity') reply.header('content-encoding', encoding);
      reply.type('application/json; charset=utf-8').send(bodies[encoding]);
    },
  });

  endpoint.get('/health', (_request, reply) => {
    const { snapshot, refused } = dataset;
    const { version, poiCount } = snapshot;
    reply
      .header('cache-control', 'no-store')
      .send({ status: refused ? 'stale' : 'ok', version, poiCount, refused });
  });

  return endpoint;
}
