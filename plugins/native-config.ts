import type { ExpoConfig } from 'expo/config';

import { COLOR } from '@/constants/tokens';
import { version } from '@/package.json';

import { BLOCKED_ANDROID_PERMISSIONS, REASONS } from './permissions';
import { withLightAndroidTheme } from './with-light-android-theme';
import { withTilesOutOfBackup } from './with-tiles-out-of-backup';
import { withoutUnusedCapabilities } from './without-unused-capabilities';

interface Identity {
  name: string;
  slug: string;
  /** The Android package and the iOS bundle identifier. */
  id: string;
  /** The way from the Expo project to the repository's root. */
  root?: string;
}

/** The native project, for the release and for the development build. */
export function createNativeConfig({ name, slug, id, root = '.' }: Identity): ExpoConfig {
  const image = (file: string): string => `${root}/assets/images/${file}.png`;
  const sound = (file: string): string => `${root}/assets/sounds/${file}.wav`;

  const libraries = {
    'react-native-maps': {
      androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
      iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
    },
    'expo-location': {
      locationWhenInUsePermission: REASONS.location,
      locationAlwaysAndWhenInUsePermission: REASONS.background,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
      isIosBackgroundLocationEnabled: true,
      isAndroidBackgroundLocationEnabled: true,
      androidForegroundServiceIcon: image('notification-icon'),
    },
    'expo-notifications': {
      icon: image('notification-icon'),
      color: COLOR.primary,
      sounds: [sound('pub_alert'), sound('silence')],
    },
    'expo-audio': { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    'expo-image-picker': {
      cameraPermission: REASONS.camera,
      photosPermission: REASONS.photos,
      microphonePermission: false,
    },
    'expo-splash-screen': { image: image('splash-icon'), imageWidth: 180, backgroundColor: COLOR.surface },
  };

  const config: ExpoConfig = {
    name,
    slug,
    version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    icon: image('icon'),
    experiments: { reactCompiler: true },
    ios: {
      bundleIdentifier: id,
      userInterfaceStyle: 'light',
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: id,
      adaptiveIcon: { foregroundImage: image('adaptive-icon'), backgroundColor: COLOR.primary },
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      // Background fixes arrive as persisted jobs, which Android refuses without this.
      permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    },
    plugins: Object.entries(libraries),
  };

  // Applied before the libraries' plugins, these edit each native file after them.
  return withoutUnusedCapabilities(withTilesOutOfBackup(withLightAndroidTheme(config)));
}
