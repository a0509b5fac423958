import './support/mock-native-modules';

import { act, screen } from '@testing-library/react-native';
import { fetch } from 'expo/fetch';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';

import { emitMapEvent, findNativeViews, getNativeMapProps } from './support/native-map';
import { enterText, launchToMapScreen, POINTS_URL, pressElement, resetDevice } from './support/release-app';

const consoleError = jest.spyOn(console, 'error');

// The bottom sheet warns that the test renderer has no native node handles.
jest.spyOn(console, 'warn').mockImplementation(() => {});

const openTab = (name) => pressElement(screen.getByRole('tab', { name }));

function getAncestors(element) {
  return element.parent ? [element.parent, ...getAncestors(element.parent)] : [];
}

/** Returns the strings outside a `<Text>`, which a browser displays and a device rejects. */
function findUnwrappedStrings(node) {
  if (typeof node === 'string') return [node];
  if (node.type === 'Text') return [];
  return (node.children ?? []).flatMap(findUnwrappedStrings);
}

describe('after the first run', () => {
  beforeEach(async () => {
    await resetDevice();
    await launchToMapScreen();
  });

  // Runs after every test, so each screen state is checked.
  afterEach(() => {
    expect([screen.toJSON()].flat().flatMap(findUnwrappedStrings)).toEqual([]);
    expect(consoleError).not.toHaveBeenCalled();
  });

  test('all four status lights are green', () => {
    for (const light of ['www', 'cell', 'gps', 'battery']) {
      expect(screen.getByTestId(`light-${light}`)).toHaveAccessibleName(/green/);
    }
  });

  test('the first launch requests only the DNS probe and the points URL', () => {
    const endpoints = new Set(fetch.mock.calls.map(([url]) => url.split('?')[0]));
    expect(endpoints).toEqual(new Set(['https://1.1.1.1/dns-query', POINTS_URL]));
  });

  test('Nearest fuel opens the point sheet', async () => {
    await pressElement(screen.getByTestId('nearest-fuel'));
    expect(await screen.findByTestId('point-name')).toHaveTextContent('Desert Roadhouse');
    expect(screen.getByTestId('point-distance')).toHaveTextContent(/11\.1\skm/);
  });

  test('a marker press opens the point sheet', async () => {
    await emitMapEvent('onMarkerPress', { id: 'poi:Royal Hotel' });
    expect(await screen.findByTestId('point-name')).toHaveTextContent('Royal Hotel');
  });

  test('search lists a matching point', async () => {
    await pressElement(screen.getByTestId('search-open'));
    await enterText(screen.getByTestId('search-input'), 'roy');
    expect(await screen.findByTestId('search-result')).toHaveTextContent(/Royal Hotel/);
  });

  test('screen readers cannot reach the map behind Search until it closes', async () => {
    await pressElement(screen.getByTestId('search-open'));
    expect(screen.queryByRole('button', { name: 'Zoom in' })).toBeNull();

    await pressElement(screen.getByRole('button', { name: 'Close' }));
    expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  });

  test('the style picker changes the native mapType', async () => {
    await pressElement(screen.getByTestId('style-open'));
    await pressElement(await screen.findByTestId('style-topo'));
    expect(getNativeMapProps().mapType).toBe('terrain');
  });

  test('a custom point created by a long press is listed in Saved', async () => {
    await emitMapEvent('onLongPress', { coordinate: { latitude: -30, longitude: 135.01 } });
    await enterText(await screen.findByLabelText('Name'), 'Dusk roos');
    await pressElement(screen.getByRole('button', { name: 'Save' }));
    await openTab('Saved');
    expect(await screen.findByText('Dusk roos')).toBeOnTheScreen();
  });

  test('a pub added to a crawl is listed as a stop', async () => {
    await pressElement(screen.getByTestId('nearest-pub'));
    await pressElement(await screen.findByRole('button', { name: 'Add to crawl' }));
    await pressElement(screen.getByTestId('point-close'));
    await openTab('Crawl');
    expect(await screen.findByTestId('crawl-stop')).toHaveTextContent(/Royal Hotel/);
  });

  if (Platform.OS === 'android') {
    test('the Back button goes from an open crawl to the crawl list', async () => {
      await pressElement(screen.getByTestId('nearest-pub'));
      await pressElement(await screen.findByRole('button', { name: 'Add to crawl' }));
      await pressElement(screen.getByTestId('point-close'));
      await openTab('Crawl');

      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(screen.getByTestId('crawl-row')).toBeOnTheScreen();
    });
  }

  test.each([
    ['Saved', 'Nothing saved yet'],
    ['Tracks', 'No tracks yet'],
    ['Crawl', /Walk or ride only/],
    ['Weather', 'No weather service'],
    ['Settings', 'Update data now'],
  ])('the %s tab renders', async (tabName, expectedText) => {
    await openTab(tabName);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('an inactive Map tab is not given `display: none`, which destroys the native view on iOS', async () => {
    await openTab('Settings');
    const [mapView] = findNativeViews('MapView');
    const displayValues = getAncestors(mapView).map(({ props }) => StyleSheet.flatten(props.style)?.display);
    expect(displayValues).not.toContain('none');
  });
});
