import { distanceM } from '@/lib/geo/sphere';
import { positionAtOffset } from '@/lib/map/viewport';
import { tileLevel, tilesInView } from '@/lib/tiles/grid';
import { scaleBar } from '@/lib/tiles/scale-bar';

const SIZE = { width: 390, height: 700 };

test('a view across 180° takes tiles from both edges of the world, nearest first', () => {
  const columns = tilesInView('topo', { lat: -44, lon: -179, zoom: 5, ...SIZE }, 5).map(({ x }) => x);
  expect(columns.slice(0, 2)).toEqual([0, 31]);
  expect(new Set(columns)).toEqual(new Set([0, 31]));
});

test('a view past the pole asks for no tile that does not exist', () => {
  const rows = tilesInView('topo', { lat: -84, lon: 135, zoom: 3, ...SIZE }, 3).map(({ y }) => y);
  expect(Math.max(...rows)).toBe(7);
});

test('the level is the zoom rounded down, allowing for a camera that stops just short', () => {
  expect([9.6, 9.99999, 10, 10.9].map(tileLevel)).toEqual([9, 10, 10, 10]);
});

test.each([
  ['Darwin', -12.46, 10, '10 km', 10_000],
  ['Invercargill', -46.41, 10, '10 km', 10_000],
  ['a street', -33.86, 17.5, '50 m', 50],
  ['a region', -25, 6, '200 km', 200_000],
])('the scale bar over %s is as long as it says', (_, lat, zoom, label, metres) => {
  const camera = { lat, lon: 135, zoom };
  const bar = scaleBar(camera);
  expect(bar.label).toBe(label);
  expect(Math.abs(distanceM(camera, positionAtOffset(camera, bar.width, 0)) / metres - 1)).toBeLessThan(0.01);
});
