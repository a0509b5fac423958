import { PixelRatio, Platform } from 'react-native';

import { COLOR } from '@/constants/tokens';

import { getNativeProps } from './support/native-map';
import { renderReadyMap } from './support/render-map';

/** 1,000 km long. */
const LINE = {
  key: 'line',
  path: [
    { lat: -30, lon: 135 },
    { lat: -39, lon: 135 },
  ],
  color: COLOR.track,
  dotted: false,
};

const createBox = (west, east) => ({ south: -45, north: -40, west, east });
const createShading = (boxes) => ({ boxes, fill: '#0056CC33' });

describe('lines', () => {
  test('draws a line above a wider white casing', async () => {
    await renderReadyMap({ lines: [LINE] });
    const coordinates = [
      { latitude: -30, longitude: 135 },
      { latitude: -39, longitude: 135 },
    ];
    expect(getNativeProps('Polyline')).toMatchObject([
      { coordinates, strokeColor: COLOR.surface, strokeWidth: 8, zIndex: 2 },
      { coordinates, strokeColor: COLOR.track, strokeWidth: 4, zIndex: 3, lineDashPattern: undefined },
    ]);
  });

  test('unmounts a removed line, because iOS ignores an empty coordinate list', async () => {
    const map = await renderReadyMap({ lines: [LINE] });
    map.updateProps({ lines: [] });
    expect(getNativeProps('Polyline')).toEqual([]);
  });

  test.each([
    [10, 793],
    [19, 250],
  ])('at zoom %d, the dash gap is 6 points on Android and %d m on iOS', async (zoom, expectedGapM) => {
    await renderReadyMap({ camera: { lat: -30, lon: 135, zoom }, lines: [{ ...LINE, dotted: true }] });
    const [, gap] = getNativeProps('Polyline')[1].lineDashPattern;
    expect(gap).toBeCloseTo(Platform.OS === 'ios' ? expectedGapM : 6 * PixelRatio.get(), 0);
  });
});

describe('shading', () => {
  test('fills each box below the lines, with no stroke', async () => {
    await renderReadyMap({ shading: createShading([createBox(170, 172)]) });
    expect(getNativeProps('Polygon')).toMatchObject([{ fillColor: '#0056CC33', strokeWidth: 0, zIndex: 1 }]);
  });

  test('normalizes the longitudes of a box that crosses the antimeridian', async () => {
    await renderReadyMap({ shading: createShading([createBox(178, 184)]) });
    const [{ coordinates }] = getNativeProps('Polygon');
    expect(coordinates.map(({ longitude }) => longitude)).toEqual([178, -179, -176, -176, -179, 178]);
  });

  test('renders identical boxes without a duplicate key error', async () => {
    const consoleError = jest.spyOn(console, 'error');
    await renderReadyMap({ shading: createShading([createBox(170, 172), createBox(170, 172)]) });
    expect(getNativeProps('Polygon')).toHaveLength(2);
    expect(consoleError).not.toHaveBeenCalled();
  });

  test('unmounts every polygon when shading is null', async () => {
    const map = await renderReadyMap({ shading: createShading([createBox(170, 172)]) });
    map.updateProps({ shading: null });
    expect(getNativeProps('Polygon')).toEqual([]);
  });
});
