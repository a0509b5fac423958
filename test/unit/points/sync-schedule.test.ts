import { DAY, HOUR, SECOND, toIso } from '@/lib/time/clock';

import { settle } from '../../support/clock';
import { datasetOf } from '../../support/runtime';
import { NEW, syncingPhone } from './sync-support';

const OFFLINE = { conditions: { connection: 'none' } };

const OCCASIONS = [
  ['a start', (phone) => phone.launch()],
  [
    'a network change',
    (phone) => phone.set({ connection: phone.device.getState().connection === 'wifi' ? 'cellular' : 'wifi' }),
  ],
  ['a resume', (phone) => phone.set({ visible: false }).then(() => phone.set({ visible: true }))],
];

test('the first start downloads the points, and they are there offline after a restart', async () => {
  const phone = await syncingPhone();
  const dataset = {
    version: 1,
    poiCount: 1,
    attribution: null,
    etag: '"1"',
    syncedAt: toIso(phone.clock.now()),
  };
  expect(phone.state()).toMatchObject({ dataset, revision: 1, progress: null, failure: null });
  expect(phone.syncs()[0].headers).not.toHaveProperty('If-None-Match');

  await phone.set({ connection: 'none' });
  await phone.launch();
  expect(phone.state().dataset).toEqual(dataset);
  expect(await phone.names()).toEqual(['Old Hotel']);
});

test('with no connection the first sync waits for one, even one that fails the probe', async () => {
  const phone = await syncingPhone(OFFLINE);
  expect(phone.state()).toMatchObject({ dataset: null, failure: null });
  expect(phone.syncs()).toEqual([]);

  phone.routes['/dns-query'] = () => new Promise(() => {});
  await phone.set({ connection: 'cellular' });
  expect(await phone.names()).toEqual(['Old Hotel']);
});

test.each(OCCASIONS)('%s syncs only once the last sync is a day old', async (_, occur) => {
  const phone = await syncingPhone();
  phone.dataset = datasetOf([NEW], 2);
  phone.clock.shift(23 * HOUR);
  await occur(phone);
  expect(phone.syncs()).toHaveLength(1);

  phone.clock.shift(2 * HOUR);
  await occur(phone);
  expect(phone.syncs()).toHaveLength(2);
  expect(await phone.names()).toEqual(['New Hotel']);
});

test.each(OCCASIONS)('after a failure the next attempt waits for %s', async (_, occur) => {
  const phone = await syncingPhone(OFFLINE);
  phone.trickle().close();
  await phone.set({ connection: 'cellular' });
  await phone.clock.advance(HOUR);
  expect(phone.syncs()).toHaveLength(1);

  await occur(phone);
  expect(phone.state()).toMatchObject({ dataset: { version: 1 }, failure: null });
});

test('a last sync in the future counts as due', async () => {
  const phone = await syncingPhone();
  phone.clock.shift(-HOUR);
  await phone.launch();
  expect(phone.syncs()).toHaveLength(2);
});

test.each([
  ['a 304', () => new Response(null, { status: 304 })],
  ['a 200 with the same etag', () => new Response('unread', { headers: { etag: '"1"' } })],
  ['a 200 with the same etag made weak', () => new Response('unread', { headers: { etag: 'W/"1"' } })],
])('%s renews the sync time and leaves the points alone', async (_, reply) => {
  const phone = await syncingPhone();
  phone.routes['/pois'] = reply;
  phone.clock.shift(2 * DAY);
  await phone.set({ connection: 'wifi' });

  expect(phone.syncs()[1].headers['If-None-Match']).toBe('"1"');
  expect(phone.state()).toMatchObject({
    dataset: { version: 1, syncedAt: toIso(phone.clock.now()) },
    revision: 1,
    failure: null,
  });
  await phone.launch();
  expect(phone.syncs()).toHaveLength(2);
});

describe('Wi-Fi only', () => {
  async function waitingPhone() {
    const phone = await syncingPhone(OFFLINE);
    phone.app.settings.update({ wifiOnlyUpdates: true });
    await phone.set({ connection: 'other' });
    await phone.set({ connection: 'cellular' });
    await phone.launch();
    return phone;
  }

  test.each([
    ['Wi-Fi', (phone) => phone.set({ connection: 'wifi' })],
    ['the traveller asks', (phone) => phone.app.points.updateNow()],
    ['the rule is lifted', (phone) => phone.app.settings.update({ wifiOnlyUpdates: false })],
  ])('holds the first sync until %s', async (_, release) => {
    const phone = await waitingPhone();
    expect(phone.syncs()).toEqual([]);
    await release(phone);
    await settle();
    expect(await phone.names()).toEqual(['Old Hotel']);
  });

  test('calls off a download when the phone leaves Wi-Fi', async () => {
    const phone = await waitingPhone();
    phone.trickle();
    await phone.set({ connection: 'wifi' });
    await phone.set({ connection: 'cellular' });

    expect(phone.syncs().map(({ signal }) => signal.aborted)).toEqual([true]);
    expect(phone.state()).toMatchObject({ dataset: null, progress: null, failure: null });
  });
});

describe('a slow download', () => {
  async function slowly(pauses, pauseMs) {
    const phone = await syncingPhone();
    const steps = [];
    phone.app.points.subscribe(
      ({ progress }, before) => progress !== before.progress && steps.push(progress),
    );
    const feed = phone.trickle();
    const done = phone.app.points.updateNow();
    for (let pause = 0; pause < pauses; pause++) {
      feed.enqueue(Buffer.alloc(60_000, ' '));
      await phone.clock.advance(pauseMs);
    }
    feed.enqueue(Buffer.from(JSON.stringify(datasetOf([NEW], 2))));
    feed.close();
    await done;
    return { ...phone.state(), steps };
  }

  test('finishes while bytes keep coming, and tells its progress', async () => {
    expect(await slowly(4, 19 * SECOND)).toMatchObject({
      dataset: { version: 2 },
      confirmed: true,
      steps: [{ bytes: 0 }, { bytes: 120_000 }, { bytes: 240_000 }, { step: 'saving' }, null],
    });
  });

  test.each([
    ['20 s of silence', 1, 20 * SECOND],
    ['5 minutes in all', 16, 19 * SECOND],
  ])('is given up after %s', async (_, pauses, pauseMs) => {
    expect(await slowly(pauses, pauseMs)).toMatchObject({
      dataset: { version: 1 },
      confirmed: false,
      failure: expect.stringContaining('took too long'),
    });
  });
});
