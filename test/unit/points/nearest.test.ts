import * as fc from 'fast-check';

import { NEAREST_GROUPS } from '@/constants/categories';
import { compassLetters, formatDistance } from '@/lib/format/distance';
import { bearingDeg, distanceM } from '@/lib/geo/sphere';

import { settle } from '../../support/clock';
import { queriesOver } from '../../support/points';
import { poi, testPhone } from '../../support/runtime';
import { scatters } from './arbitraries';

test('the nearest fuel is by distance and not by degrees, and is drawn though its chip is off', async () => {
  const phone = testPhone({ pois: [poi('A', 'fuel', -45, 170.12), poi('B', 'fuel', -45.1, 170)] });
  const app = await phone.launch();
  app.settings.toggleCategory('fuel');
  await phone.fix(-45, 170);
  app.map.viewChanged({ lat: -45, lon: 170, zoom: 10, width: 390, height: 700 }, true);
  await app.nearest.show('fuel');
  await settle();

  const listed = app.nearest.getState().fuel.map((place) => [place.name, formatDistance(place.distanceM)]);
  expect(listed).toEqual([
    ['A', '9.4 km'],
    ['B', '11.1 km'],
  ]);
  expect(app.markers.getState().markers.map(({ key }) => key)).toEqual(['poi:A']);
});

test('the nearest pub can lie across 180°', async () => {
  const origin = { lat: -44, lon: 179.9 };
  const queries = await queriesOver([poi('Chatham', 'pub', -43.95, -176.56), poi('West', 'pub', -44, 175)]);
  const [first] = await queries.nearest(origin, NEAREST_GROUPS.pub, 1);

  expect(first.name).toBe('Chatham');
  expect(formatDistance(first.distanceM, 'glance')).toBe('283 km');
  expect(compassLetters(bearingDeg(origin, first))).toBe('E');
});

test('a point in the corner of a search box doesn’t beat a nearer one just outside it', async () => {
  const queries = await queriesOver([
    poi('Corner', 'fuel', -30.07, 135.08),
    poi('North', 'fuel', -29.92, 135),
  ]);
  expect(await queries.nearest({ lat: -30, lon: 135 }, ['fuel'], 1)).toMatchObject([{ name: 'North' }]);
});

test('nothing beyond 500 km is found', async () => {
  const queries = await queriesOver([poi('499 km', 'fuel', -25.51, 135), poi('501 km', 'fuel', -34.51, 135)]);
  expect(await queries.nearest({ lat: -30, lon: 135 }, ['fuel'], 3)).toMatchObject([{ name: '499 km' }]);
});

test('nearest and within agree with a brute-force haversine', () =>
  fc.assert(
    fc.asyncProperty(
      scatters,
      fc.integer({ min: 1, max: 5 }),
      fc.constantFrom(1000, 5000, 15_000),
      async ({ centre, pois }, count, radiusM) => {
        const queries = await queriesOver(pois);
        const ranked = pois
          .filter(({ category }) => category !== 'fuel')
          .map((place) => ({ ...place, distanceM: distanceM(centre, place) }))
          .sort((a, b) => a.distanceM - b.distanceM);
        const upTo = (limit) =>
          ranked
            .filter((place) => place.distanceM <= limit)
            .map((place) => ({ ...place, distanceM: expect.closeTo(place.distanceM, 3) }));

        expect(await queries.nearest(centre, NEAREST_GROUPS.pub, count)).toEqual(
          upTo(500_000).slice(0, count),
        );
        expect(await queries.within(centre, NEAREST_GROUPS.pub, radiusM)).toEqual(upTo(radiusM));
      },
    ),
    { seed: 180, numRuns: 200 },
  ));

test('points come back by id as they were sent, however many are asked for', async () => {
  const full = poi(`O'Brien's "100%"`, 'tower', -30, 135, {
    subtype: '4G',
    operator: 'Optus',
    reviewRef: 'r/1',
    openingNotes: 'Daily\n<b>🍺</b>',
  });
  const bare = poi('Bare', 'pub', -31, 135);
  const queries = await queriesOver([full, bare]);
  const unknown = Array.from({ length: 40_000 }, (_, index) => `gone ${index}`);

  expect(await queries.byIds([...unknown, full.id, bare.id])).toEqual([bare, full]);
  expect(await queries.byIds([])).toEqual([]);
});
