import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';

import { viewportBox } from '@/lib/map/viewport';

import { installFakeTimers } from './support/fake-timers';
import { emitMapEvent, getNativeMapProps, MAP_SIZE } from './support/native-map';
import { renderMap, renderReadyMap } from './support/render-map';

const ALICE_SPRINGS = { lat: -23.7, lon: 133.88, zoom: 12 };

const setCamera = jest.spyOn(MapView.prototype, 'setCamera').mockImplementation(() => {});
const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera').mockImplementation(() => {});
const getCamera = jest.spyOn(MapView.prototype, 'getCamera');

const matchNativeCamera = ({ lat, lon, zoom }) => ({
  center: { latitude: expect.closeTo(lat, 4), longitude: expect.closeTo(lon, 4) },
  zoom,
  heading: 0,
  pitch: 0,
});

const matchViewport = ({ lat, lon, zoom }) => ({
  lat: expect.closeTo(lat, 6),
  lon: expect.closeTo(lon, 6),
  zoom,
  ...MAP_SIZE,
});

/** Returns the region that the current platform reports for `camera`, which excludes `bottomPadding`. */
function createRegion(camera, bottomPadding = 0) {
  const { north, west, east } = viewportBox({ ...camera, ...MAP_SIZE });
  const { south } = viewportBox({ ...camera, ...MAP_SIZE, height: MAP_SIZE.height - 2 * bottomPadding });
  const region = {
    latitude: (north + south) / 2,
    latitudeDelta: north - south,
    longitude: camera.lon,
    longitudeDelta: east - west,
  };
  // Across the antimeridian, iOS reports a longitude above 180 and Android a negative delta.
  if (Platform.OS === 'ios' && west < -180) region.longitude += 360;
  if (Platform.OS === 'android' && (west < -180 || east > 180)) region.longitudeDelta -= 360;
  return region;
}

beforeEach(() => {
  jest.clearAllMocks();
  installFakeTimers();
});

describe('camera commands', () => {
  test('mounts a light, north-up, untilted map at the initial camera', () => {
    const map = renderMap();
    expect(getNativeMapProps()).toMatchObject({
      initialCamera: matchNativeCamera(map.camera),
      userInterfaceStyle: 'light',
      rotateEnabled: false,
      pitchEnabled: false,
      moveOnMarkerPress: false,
      minZoom: 3,
      maxZoom: 19,
    });
  });

  test('defers a camera change until onMapReady', async () => {
    const map = renderMap();
    map.updateProps({ camera: ALICE_SPRINGS });
    expect(setCamera).not.toHaveBeenCalled();

    await emitMapEvent('onMapReady');
    expect(setCamera.mock.calls).toEqual([[matchNativeCamera(ALICE_SPRINGS)]]);
  });

  test('animates to a new camera object, even one with equal values', async () => {
    const map = await renderReadyMap({ camera: ALICE_SPRINGS });
    map.updateProps({ camera: { ...ALICE_SPRINGS } });
    expect(animateCamera.mock.calls).toEqual([[matchNativeCamera(ALICE_SPRINGS), { duration: 300 }]]);
  });

  test('does not animate when another prop changes', async () => {
    const map = await renderReadyMap();
    map.updateProps({ markers: [] });
    expect(animateCamera).not.toHaveBeenCalled();
  });

  test('repeats the last camera command after the native view is reattached', async () => {
    const map = await renderReadyMap();
    map.updateProps({ camera: ALICE_SPRINGS });
    animateCamera.mockClear();

    await emitMapEvent('onMapReady');
    expect(animateCamera).toHaveBeenCalledWith(matchNativeCamera(ALICE_SPRINGS), { duration: 300 });
  });
});

describe('bottom padding', () => {
  test('equals coveredHeight, which keeps the Google logo visible', () => {
    renderMap({ coveredHeight: 200 });
    expect(getNativeMapProps().mapPadding).toEqual({ top: 0, right: 0, bottom: 200, left: 0 });
  });

  test('offsets the camera target by half of its height', async () => {
    await renderReadyMap({ camera: { lat: -30, lon: 135, zoom: 10 }, coveredHeight: 200 });
    // 100 points at zoom 10 span 0.119° at this latitude.
    expect(setCamera).toHaveBeenLastCalledWith(matchNativeCamera({ lat: -29.881, lon: 135, zoom: 10 }));
  });

  test('preserves a dragged position when it changes', async () => {
    const map = await renderReadyMap({ coveredHeight: 400 });
    const region = createRegion(ALICE_SPRINGS, 400);
    await emitMapEvent('onRegionChangeComplete', { region, isGesture: true });
    map.updateProps({ coveredHeight: 0 });
    expect(setCamera).toHaveBeenLastCalledWith(matchNativeCamera(ALICE_SPRINGS));
  });
});

describe('onViewChange', () => {
  test('reports the initial viewport on layout, before onMapReady', async () => {
    const map = renderMap();
    await emitMapEvent('onLayout', { layout: MAP_SIZE });
    expect(map.onViewChange.mock.calls).toEqual([[{ ...map.camera, ...MAP_SIZE }, true]]);
  });

  test('ignores a zero-size layout', async () => {
    const map = renderMap();
    await emitMapEvent('onLayout', { layout: { width: 0, height: 0 } });
    expect(map.onViewChange).not.toHaveBeenCalled();
  });

  test('ignores a region emitted before onMapReady', async () => {
    const map = renderMap();
    await emitMapEvent('onLayout', { layout: MAP_SIZE });
    map.onViewChange.mockClear();
    await emitMapEvent('onRegionChangeComplete', { region: createRegion(ALICE_SPRINGS) });
    expect(map.onViewChange).not.toHaveBeenCalled();
  });

  test('ignores an empty region', async () => {
    const map = await renderReadyMap();
    map.onViewChange.mockClear();
    const region = { latitude: 0, longitude: 0, latitudeDelta: 0, longitudeDelta: 0 };
    await emitMapEvent('onRegionChangeComplete', { region });
    expect(map.onViewChange).not.toHaveBeenCalled();
  });

  describe.each([0, 96, 420])('with coveredHeight %d', (coveredHeight) => {
    test.each([
      ['Alice Springs', ALICE_SPRINGS],
      ['the continent', { lat: -29, lon: 145.5, zoom: 3 }],
      ['New Zealand, across 180°', { lat: -41, lon: 174, zoom: 4.5 }],
      ['the Chatham Islands, across 180°', { lat: -43.95, lon: -176.56, zoom: 5 }],
    ])('converts the region of %s to a viewport', async (_, camera) => {
      const map = await renderReadyMap({ coveredHeight });
      await emitMapEvent('onRegionChangeComplete', { region: createRegion(camera, coveredHeight) });
      expect(map.onViewChange).toHaveBeenLastCalledWith(matchViewport(camera), true);
    });
  });

  test('prefers the zoom from getCamera to the estimate from the region', async () => {
    const map = await renderReadyMap();
    getCamera.mockResolvedValueOnce({ zoom: 12 });
    await emitMapEvent('onRegionChangeComplete', { region: createRegion({ ...ALICE_SPRINGS, zoom: 11.98 }) });
    expect(map.onViewChange).toHaveBeenLastCalledWith(matchViewport(ALICE_SPRINGS), true);
  });

  test('discards a getCamera result that resolves after the next region change', async () => {
    const map = await renderReadyMap();
    let resolveCamera;
    getCamera.mockReturnValueOnce(new Promise((resolve) => (resolveCamera = resolve)));
    await emitMapEvent('onRegionChangeComplete', { region: createRegion(ALICE_SPRINGS) });
    await emitMapEvent('onRegionChange', { region: createRegion(map.camera) });
    await act(async () => resolveCamera({ zoom: 12 }));
    expect(map.onViewChange).toHaveBeenLastCalledWith(matchViewport(map.camera), false);
  });

  test('throttles a one-second drag to five reports', async () => {
    const map = await renderReadyMap();
    map.onViewChange.mockClear();
    for (let frameIndex = 0; frameIndex < 50; frameIndex++) {
      await emitMapEvent('onRegionChange', { region: createRegion(ALICE_SPRINGS), isGesture: true });
      jest.advanceTimersByTime(20);
    }
    expect(map.onViewChange).toHaveBeenCalledTimes(5);
  });
});

describe('gestures', () => {
  test.each([
    [true, 1],
    [false, 0],
  ])('a region change with isGesture %s calls onDrag %d times', async (isGesture, expectedCallCount) => {
    const map = await renderReadyMap();
    await emitMapEvent('onRegionChangeStart', { region: createRegion(ALICE_SPRINGS), isGesture });
    expect(map.onDrag).toHaveBeenCalledTimes(expectedCallCount);
  });

  test.each(['onPress', 'onPoiClick'])('%s calls onPress with no arguments', async (handlerName) => {
    const map = await renderReadyMap();
    await emitMapEvent(handlerName);
    expect(map.onPress.mock.calls).toEqual([[]]);
  });

  test('a long press reports its position with a normalized longitude', async () => {
    const map = await renderReadyMap();
    // iOS sets `action` to "press" for a long press too.
    await emitMapEvent('onLongPress', { action: 'press', coordinate: { latitude: -44, longitude: 183.5 } });
    expect(map.onLongPress.mock.calls).toEqual([[{ lat: -44, lon: -176.5 }]]);
  });
});
