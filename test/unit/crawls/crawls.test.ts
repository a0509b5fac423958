import { array, assert, asyncProperty, constantFrom, nat, tuple } from 'fast-check';

import { describeStop, totalDistanceM } from '@/lib/crawls/crawl';

import { settle } from '../../support/clock';
import { poi, testPhone } from '../../support/runtime';
import { AWKWARD_TEXTS, fillDisk, hangAt, toastOf, updateData } from '../saved/support';

// A hundredth of a degree of latitude is 1,112 m.
const PUBS = [...'ABCDE'].map((name, index) => poi(name, 'pub', -32 - index / 100, 138));
const [A, B, C, D] = PUBS;

let phone;
beforeEach(async () => {
  phone = testPhone({ pois: PUBS });
  await phone.launch();
});
afterEach(() => phone.kill());

const crawls = () => phone.app.crawls;
const all = () => crawls().getState().items;
const order = (crawl = all()[0]) => crawl.stops.map(({ name }) => name).join('');
const drawn = () => phone.app.map.getState().overlays.crawl;
const pathThrough = (...stops) => stops.map(({ lat, lon }) => ({ lat, lon }));

async function planCrawl(...stops) {
  for (const stop of stops) await crawls().addStop(stop);
  return all()[0].id;
}

test('a first stop starts a crawl, once, even on a double tap', async () => {
  await Promise.all([crawls().addStop(A), crawls().addStop(A)]);
  expect(all()).toMatchObject([{ name: 'My pub crawl', stops: [A] }]);
  expect(toastOf(phone.app)).toBe('Already in My pub crawl');
  expect(drawn()).toMatchObject({ markers: [{ subject: { kind: 'poi', id: 'A' } }], lines: [] });
});

test('moving the third stop to first changes the order, total and route, for good', async () => {
  const id = await planCrawl(A, B, C);
  expect(totalDistanceM(all()[0])).toBeCloseTo(2224, 0);

  await crawls().moveStop(id, 2, 0);
  expect(totalDistanceM(all()[0])).toBeCloseTo(3336, 0);
  expect(drawn().lines[0].path).toEqual(pathThrough(C, A, B));

  await phone.launch();
  expect(order()).toBe('CAB');
  expect(drawn().lines[0].path).toEqual(pathThrough(C, A, B));
});

test('a stop can’t be moved off either end', async () => {
  const id = await planCrawl(A, B, C);
  await crawls().moveStop(id, 0, -1);
  await crawls().moveStop(id, 2, 3);
  expect(order()).toBe('ABC');
});

test('whatever is added, moved and removed, however fast, a restart shows what was shown', async () => {
  const step = tuple(
    constantFrom('add', 'add', 'move', 'remove'),
    nat(4),
    nat(4),
    constantFrom(true, true, false),
  );
  await assert(
    asyncProperty(array(step, { minLength: 8, maxLength: 20 }), async (steps) => {
      await crawls().create('Friday');
      const { id } = all()[0];
      for (const [action, from, to, waits] of steps) {
        if (action === 'add') void crawls().addStop(PUBS[from], id);
        if (action === 'move') void crawls().moveStop(id, from, to);
        if (action === 'remove') void crawls().removeStop(id, PUBS[from].id);
        if (waits) await settle();
      }
      await settle();
      const shown = order();
      await phone.launch();
      expect(order()).toBe(shown);
    }),
    { numRuns: 30 },
  );
});

test('several crawls keep their own names and stops, and the map shows the open one', async () => {
  await crawls().create('Friday', A);
  const friday = all()[0].id;
  await crawls().create('Saturday', A);
  await crawls().addStop(B, friday);
  await crawls().rename(friday, 'Thursday');
  await phone.launch();
  expect(all().map((crawl) => [crawl.name, order(crawl)])).toEqual([
    ['Saturday', 'A'],
    ['Thursday', 'AB'],
  ]);
  expect(drawn().lines[0].path).toEqual(pathThrough(A, B));

  await crawls().remove(friday);
  expect(drawn()).toEqual({});
  await phone.launch();
  expect(all()).toMatchObject([{ name: 'Saturday', stops: [A] }]);
  expect(await phone.app.personal.withSql((sql) => sql.all('SELECT 1 FROM crawl_stop'))).toHaveLength(1);
});

test('closing a crawl takes it off the map', async () => {
  await planCrawl(A, B);
  crawls().open(null);
  expect(drawn()).toEqual({});
  await phone.launch();
  expect(drawn()).toEqual({});
});

test('a stop that an update removed keeps its place, its label and its part of the route', async () => {
  await planCrawl(A, B, C);
  await updateData(phone, [A, C]);
  expect(all()[0].stops.map(describeStop)).toEqual([
    'Stop 1 · start',
    'Stop 2 · no longer in database',
    'Stop 3 · 1.1 km on',
  ]);
  expect(drawn().lines[0].path).toEqual(pathThrough(A, B, C));
});

test('names, and the ids of stops, stay plain text', async () => {
  const id = await planCrawl(...AWKWARD_TEXTS.map((text) => poi(text, 'pub', -32, 138)));
  await crawls().moveStop(id, 0, AWKWARD_TEXTS.length - 1);
  for (const text of AWKWARD_TEXTS) await crawls().create(text);
  await phone.launch();
  const [first, ...named] = all().toReversed();
  expect(named.map(({ name }) => name)).toEqual(AWKWARD_TEXTS);
  expect(first.stops.map(({ name }) => name)).toEqual([...AWKWARD_TEXTS.slice(1), AWKWARD_TEXTS[0]]);
});

test.each([
  ['adding a stop', () => crawls().addStop(D)],
  ['moving a stop', (id) => crawls().moveStop(id, 2, 0)],
  ['removing a stop', (id) => crawls().removeStop(id, 'B')],
  ['deleting the crawl', (id) => crawls().remove(id)],
])('when %s can’t be stored, the crawl stays as it was and says why', async (_, act) => {
  const id = await planCrawl(A, B, C);
  fillDisk(phone);
  await act(id);
  expect(order()).toBe('ABC');
  expect(toastOf(phone.app)).toMatch(/^Couldn’t \w+ the crawl\. The phone’s storage is full\.$/);
});

test('a name that can’t be stored is refused, so that its dialog keeps it', async () => {
  const id = await planCrawl(A);
  fillDisk(phone);
  await expect(crawls().create('Friday')).rejects.toThrow('full');
  await expect(crawls().rename(id, 'Friday')).rejects.toThrow('full');
  expect(all()).toMatchObject([{ name: 'My pub crawl' }]);
});

test('a kill part-way through starting a crawl leaves no half of it, and the others whole', async () => {
  await planCrawl(A, B);
  hangAt(phone, /INTO crawl_stop/);
  void crawls().create('Friday', C);
  await settle();
  await phone.launch();
  expect(all().map(order)).toEqual(['AB']);
});
