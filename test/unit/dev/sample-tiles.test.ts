import { createCanvas, loadImage } from '@napi-rs/canvas';
import Fastify from 'fastify';

import { MAP_STYLE_IDS } from '@/constants/map-styles';
import { paintTile } from '@/dev/sample/tiles/painter';
import { STYLES } from '@/dev/sample/tiles/styles';
import { blankTile } from '@/dev/sample/tiles/tile';
import { tileRoutes } from '@/dev/services/tiles';

const app = Fastify();
beforeAll(async () => void (await app.register(tileRoutes)));
afterAll(() => app.close());

async function pixelsOf(response) {
  const image = await loadImage(response.rawPayload);
  expect([image.width, image.height]).toEqual([256, 256]);
  const canvas = createCanvas(256, 256);
  canvas.getContext('2d').drawImage(image, 0, 0);
  return Buffer.from(canvas.data());
}

test.each([
  ['the whole world', '0/0/0'],
  ['the Flinders Ranges', '10/905/608'],
  ['empty desert at the deepest zoom', '19/447000/299000'],
])('%s is five different pictures, none of them blank', async (_, address) => {
  const pictures = new Set();
  for (const style of MAP_STYLE_IDS) {
    const response = await app.inject(`/tiles/${style}/${address}`);
    expect(response.headers['content-type']).toBe(style === 'satellite' ? 'image/jpeg' : 'image/png');
    const picture = (await pixelsOf(response)).toString('hex');
    expect(new Set(picture.match(/.{8}/g)).size).toBeGreaterThan(10);
    pictures.add(picture);
  }
  expect(pictures.size).toBe(5);
});

test('a PNG holds exactly what was painted', async () => {
  const tile = blankTile(10, 905, 608);
  paintTile(tile, STYLES.topo);
  const served = await pixelsOf(await app.inject('/tiles/topo/10/905/608'));
  expect(served.equals(tile.context.canvas.data())).toBe(true);
});

test('a tile may be cached, and is not sent again to a client that holds it', async () => {
  const url = '/tiles/cycle/7/113/76';
  const { headers } = await app.inject(url);
  expect(headers['cache-control']).toMatch(/max-age=\d+/);
  expect((await app.inject({ url, headers: { 'if-none-match': headers.etag } })).statusCode).toBe(304);
  expect((await app.inject({ url, headers: { 'if-none-match': '"other"' } })).statusCode).toBe(200);
});

test.each([
  'night/1/0/0',
  'topo/20/0/0',
  'topo/2/4/0',
  'topo/2/0/4',
  'topo/2/-1/0',
  'topo/2.5/0/0',
  'topo/2/0/x',
  'topo/2/0/',
])('%s is not a tile', async (address) => {
  expect((await app.inject(`/tiles/${address}`)).statusCode).toBe(404);
});
