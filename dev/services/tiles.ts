import { createHash } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { MAP_STYLE_IDS } from '@/constants/map-styles';
import { createQueue } from '@/lib/async/queue';

import { paintTile } from '../sample/tiles/painter';
import { encodePng } from '../sample/tiles/png';
import { STYLES } from '../sample/tiles/styles';
import { blankTile } from '../sample/tiles/tile';

const MAX_ZOOM = 19;
const CACHED_TILES = 1500;
const MAX_AGE_S = 7 * 24 * 60 * 60;
const JPEG_QUALITY = 85;

const whole = z
  .string()
  .regex(/^\d{1,7}$/)
  .transform(Number);

const addressRule = z
  .object({ style: z.enum(MAP_STYLE_IDS), zoom: whole, x: whole, y: whole })
  .refine(({ zoom, x, y }) => zoom <= MAX_ZOOM && Math.max(x, y) < 2 ** zoom);

/** Serves `GET /tiles/:style/:z/:x/:y`, drawing each sample tile when it is first asked for. */
export async function tileRoutes(app: FastifyInstance): Promise<void> {
  const cache = new Map<string, Promise<Buffer>>();
  const inTurn = createQueue();

  async function draw({ style, zoom, x, y }: z.infer<typeof addressRule>): Promise<Buffer> {
    // One tile to a turn of the event loop, so that a burst of them can't hold up the probe.
    const { canvas } = await inTurn(async () => {
      await nextTurn();
      const tile = blankTile(zoom, x, y);
      paintTile(tile, STYLES[style]);
      return tile.context;
    });
    // The asynchronous `canvas.encode` segfaults under a burst of requests (@napi-rs/canvas 0.1.100).
    return STYLES[style].format === 'png' ? encodePng(canvas) : canvas.encodeSync('jpeg', JPEG_QUALITY);
  }

  app.get('/tiles/:style/:zoom/:x/:y', async (request, reply) => {
    const { data: address } = addressRule.safeParse(request.params);
    if (!address) return reply.code(404).send({ error: 'There is no such tile.' });

    // A Map keeps its keys in the order they were set, so the first is the least recently used.
    const key = Object.values(address).join('/');
    const drawing = cache.get(key) ?? draw(address);
    cache.delete(key);
    cache.set(key, drawing);
    if (cache.size > CACHED_TILES) cache.delete(cache.keys().next().value!);

    const image = await drawing;
    const etag = `"${createHash('sha1').update(image).digest('base64url')}"`;
    reply.header('ETag', etag).header('Cache-Control', `max-age=${MAX_AGE_S}`);
    if (request.headers['if-none-match'] === etag) return reply.code(304).send();
    return reply.type(`image/${STYLES[address.style].format}`).send(image);
  });
}
