import './support/mock-native-modules';

import { scheduleNotificationAsync } from 'expo-notifications';

import {
  launchToMapScreen,
  loadEntryPoint,
  moveToBackground,
  resetDevice,
  restartApp,
  runLocationTask,
} from './support/release-app';

// An earlier launch completes the first run and syncs the points.
beforeEach(async () => {
  await resetDevice();
  await launchToMapScreen();
  await moveToBackground();
});

test('index.ts posts a pub alert from the location task after a headless start', async () => {
  await restartApp('background', loadEntryPoint);
  await runLocationTask();

  expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  const [{ content }] = scheduleNotificationAsync.mock.lastCall;
  expect(`${content.title} ${content.body}`).toMatch(/Royal Hotel.*3\.6\skm.*east/);
  expect(content.sound).toBe('pub_alert.wav');
});
