import type { FastifyInstance } from 'fastify';
import { createHash } from 'node:crypto';
import { access, readFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Serves the sample, or `POIS_FILE`, exactly as it is on disk, so that the app can be tried on a bad file too. */
export async function pointRoutes(app: FastifyInstance): Promise<void> {
  const file = process.env.POIS_FILE || join(__dirname, '../sample/pois.json');
  await access(file);

  app.get('/pois', async (request, reply) => {
    const body = await readFile(file);
    const etag = `"${createHash('sha1').update(body).digest('hex')}"`;
    reply.headers({ etag, 'cache-control': 'no-store' });
    return request.headers['if-none-match'] === etag
      ? reply.code(304).send()
      : reply.type('application/json').send(body);
  });
}
