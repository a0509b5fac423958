import * as fc from 'fast-check';

import { distanceM } from '@/lib/geo/sphere';
import { createPointPicker } from '@/lib/tracks/rules';

import { METRE } from './support';

/** The points kept from fixes given as `[metres south, seconds, accuracy]`. */
function pointsFrom(fixes) {
  const points = [];
  const pick = createPointPicker((point) => points.splice(point.seq, Infinity, point));
  for (const [metres, seconds, accuracyM = 10] of fixes)
    pick({ metres, lat: -20 - metres * METRE, lon: 135, t: seconds * 1000, accuracyM });
  return points;
}

const kept = (fixes) => pointsFrom(fixes).map(({ metres }) => metres);
const every5s = (...positions) => positions.map((metres, index) => [metres, index * 5]);
const FAR = 900_000;

test('a point is at least 10 m from the previous point, however slowly that is reached', () => {
  expect(kept(every5s(0, 4, 9.9, 10.1, 15, 19, 21))).toEqual([0, 10.1, 21]);
});

test.each([
  [50, [0, 100]],
  [50.1, [0]],
  [null, [0]],
])('an accuracy of %s m keeps %j', (accuracy, points) => {
  expect(kept([...every5s(0), [100, 5, accuracy]])).toEqual(points);
});

test.each([
  ['a lone spike', [0, 100, 5000, 200], [0, 100, 200]],
  ['a spike while parked', [0, 100, 5000, 101], [0, 100]],
  ['a spike after each point', [0, 5000, 100, 5000, 200], [0, 100, 200]],
  ['an impossible first fix', [FAR, 0, 100], [0, 100]],
  ['an impossible last fix', [0, 100, FAR], [0, 100]],
  ['the same impossible fix twice', [0, 100, FAR, FAR, 200, 300], [0, 100, 200, 300]],
])('drops %s', (_, positions, points) => {
  expect(kept(every5s(...positions))).toEqual(points);
});

test.each([
  ['a wobble of under 2 km', [0, 1500, 100]],
  ['a jump that the next fix confirms', [0, 5000, 5100]],
  ['a jump at the end', [0, 100, 5000]],
  ['a leap that the next fix confirms', [0, 100, FAR, FAR + 100]],
  ['fixes that are all kilometres apart', [0, 5000, 10_000, 15_000]],
])('keeps %s', (_, positions) => {
  expect(kept(every5s(...positions))).toEqual(positions);
});

test('keeps a side trip seen in one fix, and drops a spike after an hour parked', () => {
  const at = (...seconds) => seconds.map((time) => [time === 3605 ? 20_000 : 0, time]);
  expect(kept(at(0, 3605, 7200))).toEqual([0, 20_000, 0]);
  expect(kept(at(0, 3600, 3605, 7200))).toEqual([0]);
});

test('the distance is always the sum of the segments between the points kept', () => {
  const metres = fc.oneof(...[60, 9000, FAR].map((max) => fc.nat(max)));
  fc.assert(
    fc.property(fc.array(metres, { minLength: 1, maxLength: 40 }), (positions) => {
      const points = pointsFrom(every5s(...positions));
      const segments = points.slice(1).map((point, index) => distanceM(points[index], point));
      expect(points.map(({ seq }) => seq)).toEqual([...points.keys()]);
      expect(Math.min(...segments)).toBeGreaterThanOrEqual(10);
      expect(points.at(-1).alongM).toBeCloseTo(segments.reduce((sum, length) => sum + length, 0));
    }),
  );
});
