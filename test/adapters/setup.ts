import 'react-native-gesture-handler/jestSetup';

import { NativeModules, UIManager } from 'react-native';

// With these, react-native-maps' own components render as in a build that has Google's SDK.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({
  __esModule: true,
  default: { getCamera: jest.fn(() => Promise.reject(new Error('The map has gone'))) },
}));
UIManager.hasViewManagerConfig = (name) => name === 'AIRGoogleMap';

NativeModules.RNCNetInfo = {
  configure: jest.fn(),
  getCurrentState: jest.fn(async () => ({ type: 'cellular', isConnected: true, details: {} })),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
