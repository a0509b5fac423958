import cors from '@fastify/cors';
import serveStatic from '@fastify/static';
import fastify from 'fastify';

import { pointRoutes } from './points';
import { reviewRoutes } from './reviews';
import { tileRoutes } from './tiles';
import { weatherRoutes } from './weather';

interface Options {
  host: string;
  /** 0 takes a free one. */
  port: number;
  /** A folder of files to serve as well. */
  site?: string;
}

/** One server that stands in for every service that the app calls. */
export async function startStandIns({
  host,
  port,
  site,
}: Options): Promise<{ url: string; close(): Promise<void> }> {
  const app = fastify({ forceCloseConnections: true, pluginTimeout: 0 });
  await app.register(cors, { exposedHeaders: ['etag', 'retry-after'], maxAge: 3600 });
  for (const routes of [pointRoutes, tileRoutes, weatherRoutes, reviewRoutes]) await app.register(routes);
  app.get('/dns-query', (_, reply) => reply.header('cache-control', 'no-store').send({ Status: 0 }));
  if (site) await app.register(serveStatic, { root: site });
  return { url: await app.listen({ host, port }), close: () => app.close() };
}
