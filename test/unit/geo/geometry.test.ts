import { boxOfPath, splitAtAntimeridian } from '@/lib/geo/box';
import { sight } from '@/lib/geo/sighting';
import { distanceM } from '@/lib/geo/sphere';
import { cameraFitting, viewportBox } from '@/lib/map/viewport';

test('a quarter of the way round an earth of radius 6,371 km', () => {
  expect(distanceM({ lat: 0, lon: 135 }, { lat: -90, lon: 0 })).toBeCloseTo((Math.PI / 2) * 6_371_000, 3);
});

test.each([
  [10, 'ahead'],
  [280, 'ahead'],
  [100, 'behind'],
  [null, null],
])('on a course of %s a place to the north is %s', (course, side) => {
  expect(sight({ lat: -30, lon: 135 }, course, { lat: -29, lon: 135 })).toMatchObject({ bearing: 0, side });
});

test('a path to the Chathams is boxed, split and fitted the short way across 180°', () => {
  const box = boxOfPath([
    { lat: -43, lon: 173 },
    { lat: -44, lon: -176 },
  ]);
  expect(box).toEqual({ south: -44, north: -43, west: 173, east: 184 });
  expect(splitAtAntimeridian(box)).toMatchObject([
    { west: 173, east: 180 },
    { west: -180, east: -176 },
  ]);

  const size = { width: 390, height: 700 };
  const seen = viewportBox({ ...cameraFitting(box, size), ...size });
  expect(seen.west).toBeCloseTo(173);
  expect(seen.east).toBeCloseTo(184);
});
