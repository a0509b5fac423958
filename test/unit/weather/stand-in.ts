import Fastify from 'fastify';

import { createHttpGet } from '@/lib/net/http';
import { manualClock } from '@/test/support/clock';

/** An `HttpGet` answered, with no socket, by a stand-in service. `alter` may change the JSON of a good answer. */
export function getFrom(routes, alter = () => {}) {
  const server = Fastify().register(routes);
  const urls = [];
  const get = createHttpGet(async (url) => {
    urls.push(url);
    const reply = await server.inject(url);
    const json = reply.json();
    const altered = alter(json);
    return altered instanceof Response ? altered : Response.json(json, { status: reply.statusCode });
  }, manualClock());
  return Object.assign(get, { urls });
}
