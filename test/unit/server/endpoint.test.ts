import { once } from 'node:events';
import { renameSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';

import { MAX_DATASET_BYTES } from '@/lib/points/record';
import { createEndpoint } from '@/server/endpoint/endpoint';
import { scratchFolder } from '@/test/support/scratch';

const hotel = {
  id: 'p1',
  category: 'pub',
  name: 'Ōmakau Hotel',
  lat: -45,
  lon: 169.6,
  tag: 'PUB',
  sourceUpdated: '2024-05-01',
};
const dataset = (version, pois = [hotel]) => JSON.stringify({ version, poiCount: pois.length, pois });
const changed = (fields) => dataset(2, [{ ...hotel, ...fields }]);

let endpoint;
afterEach(() => endpoint.close());

async function serve(text = dataset(1)) {
  const path = join(scratchFolder(), 'pois.json');
  writeFileSync(path, text);
  const log = [];
  endpoint = await createEndpoint(path, (line) => log.push(line));
  const origin = await endpoint.listen({ host: '127.0.0.1', port: 0 });

  const open = async (options) =>
    (await once(request(origin, { path: '/pois', ...options }).end(), 'response'))[0];
  async function ask(options) {
    const response = await open(options);
    return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
  }
  /** Resolves with what the server logs about the change. */
  async function after(change) {
    const lines = log.length;
    change();
    while (log.length === lines) await sleep(20);
    return log.at(-1);
  }
  const replace = (content) =>
    after(() => {
      writeFileSync(`${path}.new`, content);
      renameSync(`${path}.new`, path);
    });
  const served = async () => String((await ask()).body);
  const health = async () => JSON.parse((await ask({ path: '/health' })).body);
  return { path, open, ask, after, replace, served, health };
}

test('serves the file, less its byte-order mark, with fields and categories that it does not know', async () => {
  const text = dataset(1, [
    { ...hotel, dogs: true, subtype: null },
    { ...hotel, id: 'p2', category: 'dump_point' },
  ]);
  const { status, headers, body } = await (await serve(`\ufeff${text}`)).ask();
  expect([status, String(body)]).toEqual([200, text]);
  expect(headers).toMatchObject({
    'content-type': 'application/json; charset=utf-8',
    'cache-control': 'no-store',
    vary: 'Accept-Encoding',
  });
});

test('logs the categories that the app will skip', async () => {
  const { replace } = await serve();
  const logLine = await replace(dataset(2, [hotel, { ...hotel, id: 'p2', category: 'Fuel' }]));
  expect(logLine).toBe('The app skips the points in these unknown categories: ["Fuel"].');
});

test('answers 304 to its validator in every form, even with no-cache', async () => {
  const { ask } = await serve();
  const { etag } = (await ask()).headers;
  for (const validator of [etag, etag.replace('W/', ''), `"old", ${etag}, W/"older"`, '*']) {
    const { status, headers, body } = await ask({
      headers: { 'if-none-match': validator, 'cache-control': 'no-cache' },
    });
    expect([status, headers.etag, body.length]).toEqual([304, etag, 0]);
  }
  expect((await ask({ headers: { 'if-none-match': '"old"' } })).status).toBe(200);
});

test.each([
  ['gzip, deflate, br', 'br', brotliDecompressSync],
  ['br;q=0, GZIP', 'gzip', gunzipSync],
  ['zstd', undefined, (bytes) => bytes],
])('Accept-Encoding "%s" gets %s, and HEAD describes it', async (accepted, encoding, decode) => {
  const { ask } = await serve();
  const headers = { 'accept-encoding': accepted };
  const got = await ask({ headers });
  expect([got.headers['content-encoding'], String(decode(got.body))]).toEqual([encoding, dataset(1)]);

  const head = await ask({ method: 'HEAD', headers });
  expect(head.headers).toMatchObject({ etag: got.headers.etag, 'content-length': String(got.body.length) });
  expect(head.body).toHaveLength(0);
});

test('is read-only, and serves nothing else', async () => {
  const { ask } = await serve();
  expect((await ask({ method: 'PUT' })).status).toBe(404);
  expect((await ask({ path: '/pois.json' })).status).toBe(404);
});

test('picks up a replaced file, with an ETag that depends on the content alone', async () => {
  const { ask, replace, health } = await serve();
  const headers = { 'if-none-match': (await ask()).headers.etag };
  await replace(dataset(2));
  expect(String((await ask({ headers })).body)).toBe(dataset(2));
  expect(await health()).toEqual({ status: 'ok', version: 2, poiCount: 1 });
  await replace(dataset(1));
  expect((await ask({ headers })).status).toBe(304);
});

test('a download that began before a replacement ends with the file that it began with', async () => {
  const tooBigToBuffer = dataset(1) + ' '.repeat(20_000_000);
  const { open, replace, served } = await serve(tooBigToBuffer);
  const slow = await open();
  await replace(dataset(2));
  expect(await served()).toBe(dataset(2));
  expect(String(await buffer(slow)) === tooBigToBuffer).toBe(true);
});

test.each([
  [/cut short/, dataset(2).slice(0, -5)],
  [/isn't a dataset: version/, dataset('2')],
  [/empty/, dataset(2, [])],
  [/no point that the app shows/, changed({ category: 'dump_point' })],
  [/poiCount is 5, but pois holds 1/, dataset(2).replace('"poiCount":1', '"poiCount":5')],
  [/record 2: duplicate id "p1"/, dataset(2, [hotel, hotel])],
  [/record 1: lat/, changed({ lat: 169.6 })],
  [/record 1: name/, changed({ name: '' })],
  [/record 1: sourceUpdated/, changed({ sourceUpdated: '2024-02-30' })],
  [/limit of 100 MiB/, Buffer.alloc(MAX_DATASET_BYTES + 1)],
])('refuses a file with %s, and serves the last good one', async (cause, content) => {
  const { replace, served, health } = await serve();
  expect(await replace(content)).toMatch(cause);
  expect(await served()).toBe(dataset(1));
  expect(await health()).toMatchObject({
    status: 'stale',
    version: 1,
    refused: expect.stringMatching(cause),
  });
});

test('outlasts the removal of its file, and recovers', async () => {
  const { path, after, replace, served, health } = await serve();
  expect(await after(() => rmSync(path))).toMatch(/no such file/);
  expect(await served()).toBe(dataset(1));
  await replace(dataset(2));
  expect(await health()).toEqual({ status: 'ok', version: 2, poiCount: 1 });
});
