import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';

import { phonePermissions } from '@/adapters/phone-permissions';

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const UNASKED = { status: 'undetermined', granted: false, canAskAgain: true };
const REFUSED_ONCE = { status: 'denied', granted: false, canAskAgain: true };
const REFUSED = { status: 'denied', granted: false, canAskAgain: false };

const PROMPTS = {
  location: Location.requestForegroundPermissionsAsync,
  background: Location.requestBackgroundPermissionsAsync,
  notifications: Notifications.requestPermissionsAsync,
};
const prompted = () => Object.keys(PROMPTS).filter((kind) => PROMPTS[kind].mock.calls.length > 0);

function read({ location = GRANTED, background = GRANTED, notifications = GRANTED }) {
  Location.getForegroundPermissionsAsync.mockResolvedValue(location);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(background);
  Notifications.getPermissionsAsync.mockResolvedValue(notifications);
  return phonePermissions.read();
}

beforeEach(() => jest.clearAllMocks());

test('reads each permission without prompting', async () => {
  expect(await read({ background: REFUSED, notifications: UNASKED })).toEqual({
    location: 'granted',
    background: 'blocked',
    notifications: 'askable',
    precise: true,
  });
  expect(await read({ location: REFUSED_ONCE })).toMatchObject({ location: 'askable' });
  expect(prompted()).toEqual([]);
});

test.each([
  [{ android: { accuracy: 'fine' } }, true],
  [{ android: { accuracy: 'coarse' } }, false],
  [{ ios: { scope: 'whenInUse', accuracy: 'full' } }, true],
  [{ ios: { scope: 'whenInUse', accuracy: 'reduced' } }, false],
])('location granted as %j is precise: %s', async (details, precise) => {
  expect(await read({ location: { ...GRANTED, ...details } })).toMatchObject({
    location: 'granted',
    precise,
  });
});

test('notifications that are permitted but switched off count as blocked', async () => {
  const grants = await read({ notifications: { ...GRANTED, status: 'denied' } });
  expect(grants.notifications).toBe('blocked');
});

test.each(Object.keys(PROMPTS))('asking for %s shows that prompt alone', async (kind) => {
  await phonePermissions.request(kind);
  expect(prompted()).toEqual([kind]);
});
