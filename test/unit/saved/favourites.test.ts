import { byDistance } from '@/lib/saved/by-distance';

import { settle } from '../../support/clock';
import { poi, testPhone } from '../../support/runtime';
import { AWKWARD_TEXTS, fillDisk, toastOf } from './support';

const royal = poi('Royal Hotel', 'pub', -32, 138, { openingNotes: 'Till late' });
const favouritesOf = (app) => app.favourites.getState().items;

let phone;
let app;
beforeEach(async () => {
  phone = testPhone({ pois: [royal] });
  app = await phone.launch();
});
afterEach(() => phone.kill());

test('a favourite outlasts a restart with all its details, and so does its removal', async () => {
  await app.favourites.add(royal);
  app = await phone.launch();
  expect(favouritesOf(app)).toEqual([royal]);

  await app.favourites.remove(royal);
  expect(favouritesOf(app)).toEqual([]);
  expect(favouritesOf(await phone.launch())).toEqual([]);
});

test('a double tap makes one favourite', async () => {
  await Promise.all([app.favourites.add(royal), app.favourites.add(royal)]);
  expect(favouritesOf(app)).toHaveLength(1);
  expect(toastOf(app)).toBeUndefined();
});

test('a change that can’t be stored isn’t shown, and says why', async () => {
  await app.favourites.add(royal);
  fillDisk(phone);
  await app.favourites.add(poi('Other', 'pub', -33, 138));
  expect(toastOf(app)).toBe('Couldn’t save the favourite. The phone’s storage is full.');
  await app.favourites.remove(royal);
  expect(toastOf(app)).toBe('Couldn’t remove the favourite. The phone’s storage is full.');
  expect(favouritesOf(app)).toEqual([royal]);
});

test('a list that couldn’t be read says why, and can be tried again', async () => {
  await app.favourites.add(royal);
  phone.aroundSql = (call, { source }) =>
    source.endsWith('FROM favourite') ? Promise.reject(new Error('disk I/O error')) : call();
  app = await phone.launch();
  expect(app.favourites.getState()).toEqual({ items: null, fault: 'disk I/O error' });

  phone.aroundSql = (call) => call();
  await app.favourites.load();
  await settle();
  expect(app.favourites.getState()).toEqual({ items: [royal], fault: null });
});

test('favourites don’t wait for the point database', async () => {
  phone.aroundSql = (call, { name }) => (name === 'personal.db' ? call() : new Promise(() => {}));
  await app.favourites.add(royal);
  expect(favouritesOf(await phone.launch())).toMatchObject([{ name: 'Royal Hotel' }]);
});

test('ids and names stay plain text', async () => {
  for (const text of AWKWARD_TEXTS) await app.favourites.add(poi(text, 'pub', -32, 138));
  expect(favouritesOf(await phone.launch())).toMatchObject(
    AWKWARD_TEXTS.map((text) => ({ id: text, name: text })),
  );
});

test('places are listed by true distance, across 180° too', () => {
  const places = [poi('Mainland', 'pub', -44, 175), poi('Chathams', 'pub', -43.95, -176.56)];
  const rows = byDistance(places, { lat: -44, lon: 179.9 });
  expect(rows.map(({ item, distanceM }) => [item.name, Math.round(distanceM / 1000)])).toEqual([
    ['Chathams', 283],
    ['Mainland', 392],
  ]);
});
