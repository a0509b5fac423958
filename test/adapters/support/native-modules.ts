/** Factories for `jest.mock`, each with only what the app calls. */

const granted = async () => ({ status: 'granted', granted: true, canAskAgain: true });
const subscription = () => ({ remove: jest.fn() });

/** @public Loaded through `jest.requireActual`, which knip does not trace. */
export const notifications = () => ({
  AndroidImportance: { HIGH: 6 },
  AndroidNotificationPriority: { HIGH: 'high' },
  getPermissionsAsync: jest.fn(granted),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
});

/** @public Loaded through `jest.requireActual`, which knip does not trace. */
export const location = () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: granted,
  getBackgroundPermissionsAsync: jest.fn(granted),
  hasServicesEnabledAsync: jest.fn(async () => true),
  watchPositionAsync: jest.fn(async () => subscription()),
  startLocationUpdatesAsync: jest.fn(async () => {}),
  stopLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
});

/** @public Loaded through `jest.requireActual`, which knip does not trace. */
export const battery = () => ({
  BatteryState: jest.requireActual('expo-battery').BatteryState,
  getBatteryLevelAsync: jest.fn(async () => 0.8),
  getBatteryStateAsync: jest.fn(async () => 1),
  addBatteryLevelListener: jest.fn(subscription),
  addBatteryStateListener: jest.fn(subscription),
});

/** A report as expo-location gives it. */
export const locationReport = (timestamp, coords = {}) => ({
  timestamp,
  coords: { latitude: -30, longitude: 135, speed: 25, heading: 90, accuracy: 8, ...coords },
});
