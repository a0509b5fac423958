import { act, screen } from '@testing-library/react-native';

export const MAP_SIZE = { width: 390, height: 700 };

/** Returns the host elements that react-native-maps mounted for `componentName`, such as `Marker`. */
export function findNativeViews(componentName) {
  const typePattern = new RegExp(`^(RNMaps|RNMapsGoogle|AIRGoogleMap)${componentName}$`);
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && typePattern.test(type));
}

export const getNativeProps = (componentName) => findNativeViews(componentName).map(({ props }) => props);

export const getNativeMapProps = () => getNativeProps('MapView')[0];

/** Calls the `handlerName` prop of the native map view with `nativeEvent`. */
export async function emitMapEvent(handlerName, nativeEvent = {}) {
  await act(async () => {
    getNativeMapProps()[handlerName]({ nativeEvent });
  });
}

/** Emits the events that precede the mounting of the map's children. */
export async function initializeNativeMap() {
  await emitMapEvent('onLayout', { layout: MAP_SIZE });
  await emitMapEvent('onMapReady');
}
