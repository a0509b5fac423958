import { act, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Platform, StyleSheet } from 'react-native';
import { Marker, Polyline, UrlTile } from 'react-native-maps';

import { GoogleMap } from '@/adapters/map/google-map';
import { createPhoneTiles } from '@/adapters/tile-services';
import { MapCanvas, MapSurfaceContext } from '@/components/map/map-canvas';
import { MAP_STYLE_IDS } from '@/constants/map-styles';
import { COLOR } from '@/constants/tokens';
import { sampleTileSources } from '@/dev/stand-ins/tile-sources';
import { RuntimeContext } from '@/hooks/use-runtime';
import { poi, testPhone } from '@/test/support/runtime';
import { memoryTileFiles, pngTile, textOfTile } from '@/test/support/tiles';

import { installFakeTimers } from './support/fake-timers';
import {
  findNativeViews,
  getNativeMapProps,
  getNativeProps,
  initializeNativeMap,
} from './support/native-map';

const isIos = Platform.OS === 'ios';

/** Contains a space, so that the percent-encoded URI differs from the path. */
const CACHE_URI = 'file:///My%20Phone/tiles';
const CACHE_PATH = '/My Phone/tiles';

/** The z/x/y of the tile that contains the fix at -30, 135.1. */
const CENTER_TILE = '10/896/601';

/** With `googleDrawn`, only cycle and topo2 have raster sources. Each tile's text is its request path. */
function createPhone({ googleDrawn }) {
  const files = { ...memoryTileFiles(), uri: CACHE_URI };
  const tiles = { ...createPhoneTiles(sampleTileSources('http://127.0.0.1', googleDrawn)), files };
  const phone = testPhone({ pois: [poi('Royal Hotel', 'pub', -30.1, 135.2)], services: { tiles } });
  phone.routes['/tiles'] = ({ pathname }) => new Response(pngTile(pathname));
  return phone;
}

async function launchAndRenderMap(phone, mapStyle, connection) {
  phone.device.setState({ connection });
  const app = await phone.launch();
  app.settings.update({ mapStyle });
  await phone.fix(-30, 135.1);
  render(
    <RuntimeContext value={app}>
      <MapSurfaceContext value={{ MapSurface: GoogleMap }}>
        <MapCanvas coveredHeight={80} />
      </MapSurfaceContext>
    </RuntimeContext>,
  );
}

const waitForTiles = (phone) => act(() => phone.app.tiles.settled());
const finishLayerOverlap = () => act(() => jest.advanceTimersByTime(500));

async function loadMap(phone, mapStyle, connection) {
  await launchAndRenderMap(phone, mapStyle, connection);
  await initializeNativeMap();
  await waitForTiles(phone);
  finishLayerOverlap();
}

/** Loads the map online, then restarts the app with `connection`. */
async function reloadMap(phone, mapStyle, connection) {
  await loadMap(phone, mapStyle, 'cellular');
  screen.unmount();
  await loadMap(phone, mapStyle, connection);
}

/** Excludes the Android backdrop layer, whose template has no placeholders. */
const findCacheLayers = () =>
  findNativeViews('UrlTile').filter(({ props }) => props.urlTemplate.includes('{z}'));

const getMarkerIds = () => getNativeProps('Marker').map(({ identifier }) => identifier);

/** Returns the text of the file that the native layer opens for `CENTER_TILE`. */
function readCenterTile(phone) {
  const { urlTemplate, tileCachePath } = findCacheLayers().at(-1).props;
  const filePath = isIos
    ? decodeURI(urlTemplate.replace('{z}/{x}/{y}', CENTER_TILE).replace('file://', ''))
    : `${tileCachePath}/${CENTER_TILE}`;
  return textOfTile(phone.tiles.files.contents.get(filePath.replace(`${CACHE_PATH}/`, '')));
}

/** Returns the colour behind the tiles: the view's background on iOS, and the backdrop tile's on Android. */
async function readBackdropColor() {
  if (isIos) return StyleSheet.flatten(getNativeMapProps().style).backgroundColor;
  const backdrop = getNativeProps('UrlTile').find(({ zIndex }) => zIndex === -2);
  const png = Buffer.from(await new File(backdrop.urlTemplate).bytes());
  const paletteOffset = png.indexOf('PLTE') + 4;
  return `#${png.toString('hex', paletteOffset, paletteOffset + 3).toUpperCase()}`;
}

beforeEach(installFakeTimers);

describe.each([
  ['online', 'cellular'],
  ['offline', 'none'],
])('%s', (_, connection) => {
  test.each([
    ['standard', 'standard'],
    ['satellite', 'hybrid'],
    ['topo', 'terrain'],
  ])('%s without a raster source draws markers on mapType %s', async (mapStyle, expectedMapType) => {
    await reloadMap(createPhone({ googleDrawn: true }), mapStyle, connection);

    expect(getNativeMapProps().mapType).toBe(expectedMapType);
    expect(getNativeProps('UrlTile')).toEqual([]);
    expect(getMarkerIds()).toEqual(['poi:Royal Hotel', 'traveller']);
  });

  test.each(MAP_STYLE_IDS)('%s with a raster source draws markers on its cached files', async (mapStyle) => {
    const phone = createPhone({ googleDrawn: false });
    await reloadMap(phone, mapStyle, connection);

    const iosProps = { urlTemplate: `${CACHE_URI}/${mapStyle}/{z}/{x}/{y}`, zIndex: -1 };
    const androidProps = {
      ...iosProps,
      tileCachePath: `${CACHE_PATH}/${mapStyle}`,
      offlineMode: true,
      tileSize: 256,
      maximumNativeZ: 19,
    };
    expect(getNativeMapProps().mapType).toBe('none');
    expect(findCacheLayers().map(({ props }) => props)).toEqual([isIos ? iosProps : androidProps]);
    expect(readCenterTile(phone)).toBe(`/tiles/${mapStyle}/${CENTER_TILE}`);
    expect(getMarkerIds()).toEqual(['poi:Royal Hotel', 'traveller']);
  });
});

describe('a raster style', () => {
  let phone;

  beforeEach(() => {
    phone = createPhone({ googleDrawn: true });
  });

  test('mounts as mapType standard on iOS, where onMapReady requires a tile render', async () => {
    await launchAndRenderMap(phone, 'cycle', 'cellular');
    expect(getNativeMapProps().mapType).toBe(isIos ? 'standard' : 'none');
  });

  test('is hidden by a grey cover until onMapReady', async () => {
    await launchAndRenderMap(phone, 'cycle', 'cellular');
    expect(screen.getByTestId('map-cover')).toHaveStyle({ backgroundColor: COLOR.unmapped });

    await initializeNativeMap();
    await waitForTiles(phone);
    expect(screen.queryByTestId('map-cover')).toBeNull();
  });

  test('shows a grey backdrop where no tile is cached', async () => {
    await loadMap(phone, 'cycle', 'none');
    expect(readCenterTile(phone)).toBeUndefined();
    expect(getNativeMapProps().loadingBackgroundColor).toBe(COLOR.unmapped);
    expect(await readBackdropColor()).toBe(COLOR.unmapped);
  });

  test('overlaps the old layer with a new one when the connection returns', async () => {
    await loadMap(phone, 'cycle', 'none');
    const [oldLayer] = findCacheLayers();
    const getLayerNames = () => findCacheLayers().map((layer) => (layer === oldLayer ? 'old' : 'new'));

    await act(async () => phone.device.setState({ connection: 'cellular' }));
    await waitForTiles(phone);
    expect(getLayerNames()).toEqual(['old', 'new']);

    finishLayerOverlap();
    expect(getLayerNames()).toEqual(['new']);
  });

  test.each([
    ['a style change', (app) => app.settings.update({ mapStyle: 'topo2' })],
    ['clearing the cache', (app) => app.tiles.clear()],
  ])('replaces the layer without overlap after %s', async (_, performAction) => {
    await loadMap(phone, 'cycle', 'cellular');
    const [oldLayer] = findCacheLayers();

    await act(async () => performAction(phone.app));
    await waitForTiles(phone);
    expect(findCacheLayers().includes(oldLayer)).toBe(false);
  });

  test('rerenders only the traveller marker for a new fix', async () => {
    await loadMap(phone, 'cycle', 'cellular');
    const path = [
      { lat: -30, lon: 135 },
      { lat: -30.1, lon: 135.2 },
    ];
    const line = { key: 'line', path, color: COLOR.track, dotted: false };
    await act(async () => phone.app.map.setOverlay('test', { lines: [line] }));
    const renderSpies = [Marker, Polyline, UrlTile].map(({ prototype }) => jest.spyOn(prototype, 'render'));

    await act(async () => {
      await phone.clock.advance(1000);
      await phone.fix(-30.0002, 135.1);
    });
    const renderedIds = renderSpies.flatMap(({ mock }) => mock.contexts.map(({ props }) => props.identifier));
    expect(renderedIds).toEqual(['traveller']);
  });
});
