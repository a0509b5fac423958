import { render, screen } from '@testing-library/react-native';

import { GoogleMap } from '@/adapters/map/google-map';

import { initializeNativeMap } from './native-map';

/** Renders `GoogleMap` with mock handlers. Returns the initial props and `updateProps`, which rerenders it. */
export function renderMap(overrides = {}) {
  let props = {
    camera: { lat: -30, lon: 135, zoom: 10 },
    coveredHeight: 0,
    base: { kind: 'google', mapType: 'standard' },
    shading: null,
    lines: [],
    markers: [],
    traveller: null,
    onViewChange: jest.fn(),
    onDrag: jest.fn(),
    onPress: jest.fn(),
    onLongPress: jest.fn(),
    onMarkerPress: jest.fn(),
    ...overrides,
  };
  render(<GoogleMap {...props} />);

  function updateProps(changedProps) {
    props = { ...props, ...changedProps };
    screen.rerender(<GoogleMap {...props} />);
  }

  return { ...props, updateProps };
}

export async function renderReadyMap(overrides) {
  const map = renderMap(overrides);
  await initializeNativeMap();
  return map;
}
