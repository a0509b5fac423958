import './support/mock-native-modules';

import { screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { fetch } from 'expo/fetch';

import {
  launchToMapScreen,
  moveToBackground,
  pressElement,
  queryPersonalDatabase,
  renderRootComponent,
  resetDevice,
  restartApp,
  runLocationTask,
} from './support/release-app';

const DENIED = { status: 'denied', granted: false, canAskAgain: false };

beforeEach(async () => {
  await resetDevice();
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
  await launchToMapScreen();
});

describe('after a headless start', () => {
  beforeEach(async () => {
    await moveToBackground();
    await restartApp('background');
  });

  test('an alert is not repeated after another headless start', async () => {
    await runLocationTask();
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);

    await restartApp('background');
    await runLocationTask();
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('the location task makes no network request', async () => {
    await runLocationTask();
    expect(fetch).not.toHaveBeenCalled();
  });

  test('the restored task is neither restarted nor stopped', async () => {
    await runLocationTask();
    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test('the notification handler is registered', () => {
    expect(Notifications.setNotificationHandler).toHaveBeenCalledTimes(1);
  });
});

describe('after a headless start without background permission', () => {
  beforeEach(async () => {
    await moveToBackground();
    Location.getBackgroundPermissionsAsync.mockResolvedValueOnce(DENIED);
    await restartApp('background');
  });

  test('the location task posts no alert', async () => {
    await runLocationTask();
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('the restored task is stopped', () => {
    const [taskName] = defineTask.mock.lastCall;
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
  });
});

test('a restart finishes a track that was recording, with its distance', async () => {
  await pressElement(screen.getByTestId('record'));
  await moveToBackground();
  await runLocationTask();

  await restartApp('active');
  await renderRootComponent();
  const rows = await queryPersonalDatabase('SELECT state, round(distance_m) AS distanceM FROM track');
  expect(rows).toEqual([{ state: 'finished', distanceM: 250 }]);
});
