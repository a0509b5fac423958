import { AndroidConfig, XML } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { BUILD_TIMEOUT_MS, runExpoCli } from './support/expo-cli';
import { copyReleaseProject, REPOSITORY_ROOT } from './support/project';
import { VALID_SETTINGS } from './support/settings';

// Prebuild runs in a copy, so that a developer's own android/ and ios/ directories are not modified.
const projectDirectory = copyReleaseProject();

const getAndroidPath = (path) => join(projectDirectory, 'android/app/src/main', path);
const getIosPath = (path) => join(projectDirectory, 'ios/OutbackTravelMap', path);
const readText = (path) => readFileSync(path, 'utf8');

/** Returns the source directory of each Android library that autolinking finds for `expoRoot`. */
function listAndroidLibraries(expoRoot) {
  function runAutolinking(command) {
    const args = [require.resolve('expo/bin/autolinking'), command, '--platform', 'android', '--json'];
    return JSON.parse(execFileSync(process.execPath, args, { cwd: expoRoot }));
  }
  const expoLibraries = runAutolinking('resolve').modules.flatMap(({ projects }) => projects);
  const { dependencies } = runAutolinking('react-native-config');
  const reactNativeLibraries = Object.values(dependencies).map(({ platforms }) => platforms.android);
  return [...expoLibraries, ...reactNativeLibraries].map(({ sourceDir }) => sourceDir).sort();
}

beforeAll(() => runExpoCli(['prebuild', '--no-install'], projectDirectory, VALID_SETTINGS), BUILD_TIMEOUT_MS);

test.each(['pub_alert.wav', 'silence.wav'])('both projects bundle %s', (fileName) => {
  expect(existsSync(getAndroidPath(`res/raw/${fileName}`))).toBe(true);
  expect(existsSync(getIosPath(fileName))).toBe(true);
});

describe('Android', () => {
  const { Manifest } = AndroidConfig;
  let manifest;
  let application;

  /** Merges the permissions of the app's and the libraries' manifests, and applies `tools:node="remove"`. */
  async function listMergedPermissions() {
    const libraryManifests = await Promise.all(
      listAndroidLibraries(REPOSITORY_ROOT)
        .map((sourceDirectory) => join(sourceDirectory, 'src/main/AndroidManifest.xml'))
        .filter(existsSync)
        .map((path) => XML.readXMLAsync({ path })),
    );
    const elements = [manifest, ...libraryManifests].flatMap((xml) => xml.manifest['uses-permission'] ?? []);
    const names = new Set(elements.map((element) => element.$['android:name']));
    for (const element of elements) {
      if (element.$['tools:node'] === 'remove') names.delete(element.$['android:name']);
    }
    return [...names].map((name) => name.replace('android.permission.', '')).sort();
  }

  beforeAll(async () => {
    manifest = await Manifest.readAndroidManifestAsync(getAndroidPath('AndroidManifest.xml'));
    application = Manifest.getMainApplicationOrThrow(manifest);
  });

  test('requests exactly these permissions', async () => {
    expect(await listMergedPermissions()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('disables backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('does not enable cleartext traffic', () => {
    expect(application.$['android:usesCleartextTraffic']).toBeUndefined();
  });

  test('declares no audio service', () => {
    expect(application.service).toBeUndefined();
  });

  test('contains the Google Maps key', () => {
    const key = Manifest.getMainApplicationMetaDataValue(manifest, 'com.google.android.geo.API_KEY');
    expect(key).toBe(VALID_SETTINGS.GOOGLE_MAPS_ANDROID_KEY);
  });

  test('is locked to portrait', () => {
    expect(application.activity[0].$['android:screenOrientation']).toBe('portrait');
  });

  test('uses the light theme', () => {
    expect(readText(getAndroidPath('res/values/styles.xml'))).toContain(
      '"AppTheme" parent="Theme.AppCompat.Light',
    );
  });

  test('the development build links the same libraries as the release', () => {
    expect(listAndroidLibraries(join(REPOSITORY_ROOT, 'dev/phone'))).toEqual(
      listAndroidLibraries(REPOSITORY_ROOT),
    );
  });
});

describe('iOS', () => {
  let infoPlist;
  let entitlements;

  // Introspection parses the generated Info.plist and entitlements file.
  beforeAll(async () => {
    const output = await runExpoCli(
      ['config', '--type', 'introspect', '--json'],
      projectDirectory,
      VALID_SETTINGS,
    );
    ({ infoPlist, entitlements } = JSON.parse(output).ios);
  }, BUILD_TIMEOUT_MS);

  test('declares exactly these usage descriptions', () => {
    const entries = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(entries)).toEqual({
      NSLocationWhenInUseUsageDescription:
        'Shows where you are on the map, and finds the nearest fuel, pub and campsite.',
      NSLocationAlwaysAndWhenInUseUsageDescription:
        'Keeps pub alerts and track recording going while the screen is off.',
      NSCameraUsageDescription: 'Takes photos for the places that you save.',
      NSPhotoLibraryUsageDescription: 'Adds photos that you choose to the places that you save.',
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  test('has a build phase that removes the local network description from a release', () => {
    const xcodeProject = readText(getIosPath('../OutbackTravelMap.xcodeproj/project.pbxproj'));
    expect(xcodeProject).toContain('Delete :NSLocalNetworkUsageDescription');
  });

  test('has location as its only background mode', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  test('has no push or data protection entitlement', () => {
    expect(entitlements).toEqual({});
  });

  test('does not allow arbitrary HTTP loads', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('has its own display name', () => {
    expect(infoPlist.CFBundleDisplayName).toBe('Outback Travel Map');
  });

  test('is locked to portrait', () => {
    expect(infoPlist.UISupportedInterfaceOrientations.join()).not.toContain('Landscape');
  });

  test('uses the light theme', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Light');
  });

  test('links the Google Maps SDK and provides its key', () => {
    expect(readText(getIosPath('../Podfile'))).toContain('react-native-maps/Google');
    expect(readText(getIosPath('AppDelegate.swift'))).toContain(
      `provideAPIKey("${VALID_SETTINGS.GOOGLE_MAPS_IOS_KEY}")`,
    );
  });

  test('excludes Documents/tiles from iCloud backup before React Native starts', () => {
    expect(readText(getIosPath('AppDelegate.swift'))).toMatch(
      /didFinishLaunchingWithOptions.*documentDirectory.*"tiles".*isExcludedFromBackup = true.*startReactNative/s,
    );
  });
});
