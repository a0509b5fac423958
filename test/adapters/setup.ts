import 'react-native-gesture-handler/jestSetup';

import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { UIManager } from 'react-native';

// With these, react-native-maps' own components render as in a build that has Google's SDK.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({
  __esModule: true,
  default: { getCamera: jest.fn(() => Promise.reject(new Error('The map has gone'))) },
}));
UIManager.hasViewManagerConfig = (name) => name === 'AIRGoogleMap';

// Metro resolves `name.png` to `name@3x.png`. Jest has no density suffixes, so each image is a virtual module.
const MARKER_DIRECTORY = join(__dirname, '../../assets/markers');
for (const fileName of readdirSync(MARKER_DIRECTORY).filter((name) => name.endsWith('@3x.png'))) {
  const modulePath = join(MARKER_DIRECTORY, fileName.replace('@3x', ''));
  jest.doMock(modulePath, () => ({ uri: fileName }), { virtual: true });
}
