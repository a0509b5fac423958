import './mock-native-modules';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import { defineTask } from 'expo-task-manager';
import { fetch } from 'expo/fetch';
import { mkdirSync, rmSync } from 'node:fs';
import { AppRegistry, AppState, NativeModules } from 'react-native';

import { launch } from '@/launch';
import { settle } from '@/test/support/clock';
import { datasetOf, poi } from '@/test/support/runtime';

import { installFakeTimers } from './fake-timers';
import { initializeNativeMap } from './native-map';
import { locationReport } from './native-modules';

export const POINTS_URL = 'https://points.example.com/pois';

/** 3.9 km east and 11.1 km south of the default `locationReport` position. */
const DATASET = datasetOf([
  poi('Royal Hotel', 'pub', -30, 135.04),
  poi('Desert Roadhouse', 'fuel', -30.1, 135),
]);

const FIRST_RUN_STEP_COUNT = 3;

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

const flushUpdates = () => act(settle);

/** Simulates process termination: cancels timers, closes database connections and clears recorded mock calls. */
async function terminateApp() {
  jest.clearAllTimers();
  for (const { value: connection } of openDatabaseAsync.mock.results) await (await connection).closeAsync();
  jest.clearAllMocks();
}

/** Restores the state of a fresh install. Call it in `beforeEach`. */
export async function resetDevice() {
  installFakeTimers();
  await terminateApp();
  process.env.EXPO_PUBLIC_POINTS_URL = POINTS_URL;
  await AsyncStorage.clear();
  rmSync(defaultDatabaseDirectory, { recursive: true });
  mkdirSync(defaultDatabaseDirectory);
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'cellular', isConnected: true });
  fetch.mockImplementation(async (url) => Response.json(url === POINTS_URL ? DATASET : { Status: 0 }));
}

/** Evaluates index.ts. Jest caches the module, so this works once per test file. */
export const loadEntryPoint = () => jest.requireActual('@/index');

/** Makes the same call as index.ts, and can be repeated. */
const callLaunch = () => launch(jest.requireActual('@/adapters/build-settings').RELEASE_SETTINGS);

/** Terminates any running instance and calls `startApp` with `AppState` set to `appState`. Mounts nothing. */
export async function restartApp(appState, startApp = callLaunch) {
  await terminateApp();
  AppState.currentState = appState;
  startApp();
  await settle();
}

export async function renderRootComponent() {
  const [, getRootComponent] = registerComponent.mock.calls.find(([appKey]) => appKey === 'main');
  const Root = getRootComponent();
  render(<Root />);
  await flushUpdates();
}

export async function pressElement(element) {
  await act(async () => {
    fireEvent.press(element);
    await settle();
  });
}

export async function enterText(element, text) {
  await act(async () => {
    fireEvent.changeText(element, text);
    await settle();
  });
}

/** Launches a fresh install, completes the first run, and delivers a stationary fix at -30, 135. */
export async function launchToMapScreen(startApp = callLaunch) {
  await restartApp('active', startApp);
  await renderRootComponent();
  for (let stepIndex = 0; stepIndex < FIRST_RUN_STEP_COUNT; stepIndex++) {
    await pressElement(await screen.findByTestId('first-run-next'));
  }
  await act(async () => {
    const [, deliverLocation] = Location.watchPositionAsync.mock.lastCall;
    deliverLocation(locationReport(Date.now(), { speed: 0 }));
    await settle();
  });
  await initializeNativeMap();
  await flushUpdates();
}

/** Unmounts the React tree while the JavaScript runtime continues, as when Android destroys the activity. */
export async function moveToBackground() {
  AppState.currentState = 'background';
  await screen.unmountAsync();
}

/** Runs the location task with a batch of two fixes, 5 s apart, moving east at 25 m/s. */
export async function runLocationTask() {
  jest.advanceTimersByTime(10_000);
  const locations = [
    locationReport(Date.now() - 5000, { longitude: 135.0013 }),
    locationReport(Date.now(), { longitude: 135.0026 }),
  ];
  const [, executeTask] = defineTask.mock.lastCall;
  await executeTask({ data: { locations }, error: null });
}

/** Queries personal.db through a separate connection, which sees only committed rows. */
export async function queryPersonalDatabase(source) {
  const connection = await openDatabaseAsync('personal.db');
  return connection.getAllAsync(source, []);
}
