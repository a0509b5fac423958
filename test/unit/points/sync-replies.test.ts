import { MAX_DATASET_BYTES, POI_FIELDS } from '@/lib/points/record';
import { MINUTE } from '@/lib/time/clock';

import { datasetOf, poi } from '../../support/runtime';
import { NEW, syncingPhone } from './sync-support';

const LAST = poi('Last Hotel', 'pub', -30.2, 135);
const GOOD = datasetOf([NEW, LAST], 2);
const TEXT = JSON.stringify(GOOD);

const body =
  (content, headers = {}) =>
  () =>
    new Response(content, { headers: { etag: '"2"', ...headers } });
const status = (code) => () => new Response(null, { status: code, headers: { etag: '"2"' } });
const dataset = (change) => body(JSON.stringify({ ...GOOD, ...change }));
const record = (change) => dataset({ pois: [NEW, { ...LAST, ...change }] });
const streamed = (pull) => () => new Response(new ReadableStream({ pull }));

const UNREADABLE = 'cut short or wasn’t point data';
const fields = Object.entries(POI_FIELDS);

const BAD_REPLIES = [
  [
    'no route to the server',
    () => Promise.reject(new TypeError('Network request failed')),
    'couldn’t be reached',
  ],
  ['no answer', () => new Promise(() => {}), 'took too long'],
  ...[204, 206, 403, 404, 429, 500, 503].map((code) => [`status ${code}`, status(code), `status ${code}`]),
  ['a dropped connection', streamed((feed) => feed.error(new Error('reset'))), 'connection dropped'],
  ['a stated length over the limit', body(TEXT, { 'content-length': MAX_DATASET_BYTES + 1 }), '100 MiB'],
  ['an endless body', streamed((feed) => feed.enqueue(Buffer.alloc(2 ** 24))), '100 MiB'],
  ['an empty body', body(''), 'empty reply'],
  ['only spaces', body('  \n'), UNREADABLE],
  ['a sign-in page', body('<!doctype html><title>Park Wi-Fi</title>'), UNREADABLE],
  ['half a body', body(TEXT.slice(0, TEXT.length / 2)), UNREADABLE],
  ['all but the last byte', body(TEXT.slice(0, -1)), UNREADABLE],
  ['two bodies', body(TEXT + TEXT), UNREADABLE],
  ['a body still compressed', body(Buffer.from([0x1f, 0x8b, 8, 0, 0, 0xff, 0xfe])), UNREADABLE],
  ['UTF-16', body(Buffer.from(TEXT, 'utf16le')), UNREADABLE],
  ['a trailing comma', body(TEXT.replace('}]', '},]')), UNREADABLE],
  ['NaN', body(TEXT.replace('-30.2', 'NaN')), UNREADABLE],
  ['endless nesting', body('['.repeat(50_000) + ']'.repeat(50_000)), UNREADABLE],
  ['null', body('null'), 'no points'],
  ['a bare list', body(JSON.stringify(GOOD.pois)), 'no points'],
  ['an error object', body('{"error":"busy"}'), 'no points'],
  ['no points', dataset({ poiCount: 0, pois: [] }), 'no points'],
  ['points that aren’t a list', dataset({ pois: { a: NEW, b: LAST } }), 'no points'],
  ['too few points', dataset({ poiCount: 3 }), '2 points instead of 3'],
  ['too many points', dataset({ poiCount: 1 }), '2 points instead of 1'],
  ...[undefined, '2'].map((poiCount) => [
    `the count ${JSON.stringify(poiCount)}`,
    dataset({ poiCount }),
    'no point count',
  ]),
  ...[undefined, '2', 2.5, -1, true, 1e30].map((version) => [
    `the version ${JSON.stringify(version)}`,
    dataset({ version }),
    'version number',
  ]),
  ...[null, 7, [LAST], JSON.stringify(LAST)].map((last) => [
    `a record of ${JSON.stringify(last).slice(0, 8)}`,
    dataset({ pois: [NEW, last] }),
    '“id”',
  ]),
  ['a repeated id', record({ id: NEW.id }), 'same id'],
  [
    'only unknown categories',
    dataset({ poiCount: 1, pois: [{ ...NEW, category: 'zoo' }] }),
    'no kind of point',
  ],
  ['latitude and longitude swapped', record({ lat: 135, lon: -30 }), '“lat”'],
  ['a longitude past 180°', record({ lon: 183.44 }), '“lon”'],
  ['an infinite latitude', body(TEXT.replace('-30.2', '-1e999')), '“lat”'],
  ...['2026-02-30', '2026-13-01', '01/05/2026', '2026-5-1', 'now', '2460000.5'].map((sourceUpdated) => [
    `the date ${sourceUpdated}`,
    record({ sourceUpdated }),
    '“sourceUpdated”',
  ]),
  ...fields.flatMap(([field, { type, required, maxLength }]) =>
    [
      ['the wrong type of', type === 'number' ? '-30' : 123],
      ['an object as', {}],
      ...(required
        ? [
            ['no', undefined],
            ['a null', null],
            ['an empty', ''],
          ]
        : []),
      ...(maxLength && field !== 'category' ? [['an overlong', 'x'.repeat(maxLength + 1)]] : []),
    ].map(([fault, value]) => [`${fault} ${field}`, record({ [field]: value }), `“${field}”`]),
  ),
];

async function phoneGiven(reply) {
  const phone = await syncingPhone();
  const before = phone.state().dataset;
  phone.routes['/pois'] = reply;
  phone.clock.shift(MINUTE);
  await Promise.all([phone.app.points.updateNow(), phone.clock.advance(MINUTE)]);
  return { phone, before };
}

test.each(BAD_REPLIES)('%s keeps the old data and etag, and says why', async (_, reply, why) => {
  const { phone, before } = await phoneGiven(reply);
  expect(phone.state()).toMatchObject({
    dataset: before,
    revision: 1,
    progress: null,
    failure: expect.stringContaining(why),
  });

  await phone.launch();
  expect(phone.state().dataset).toEqual(before);
  expect(await phone.names()).toEqual(['Old Hotel']);
  await phone.kill();
});

test.each([
  ['a byte-order mark', body(`\uFEFF${TEXT}`)],
  ['indents and Windows line ends', body(JSON.stringify(GOOD, null, 2).replaceAll('\n', '\r\n'))],
  ['escaped letters', body(TEXT.replaceAll('Last', '\\u004cast'))],
  ['unknown fields', dataset({ region: 'AU', pois: [NEW, { ...LAST, fuels: ['diesel'] }] })],
  ['an unknown category', dataset({ poiCount: 3, pois: [NEW, { category: 'zoo', area: [] }, LAST] })],
  ['null and empty optional fields', record({ subtype: null, operator: '' })],
  ['a time after the date', record({ sourceUpdated: '2024-02-29T10:00:00Z' })],
])('a dataset with %s reads like a clean one', async (_, reply) => {
  const { phone } = await phoneGiven(reply);
  expect(phone.state()).toMatchObject({ dataset: { version: 2, poiCount: 2, etag: '"2"' }, failure: null });
  expect(await phone.names()).toEqual(['New Hotel', 'Last Hotel']);
});

test('the dataset’s attribution is kept', async () => {
  const { phone } = await phoneGiven(dataset({ attribution: '© Sample contributors' }));
  await phone.launch();
  expect(phone.state().dataset.attribution).toBe('© Sample contributors');
});

test('a 304 before any data is a failure', async () => {
  const phone = await syncingPhone({ conditions: { connection: 'none' } });
  phone.routes['/pois'] = status(304);
  await phone.set({ connection: 'wifi' });
  expect(phone.state()).toMatchObject({ dataset: null, failure: expect.stringContaining('status 304') });
});
