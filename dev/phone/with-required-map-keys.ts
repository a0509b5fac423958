import { withAndroidManifest, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const needing =
  (name: string) =>
  <Mod>(mod: Mod): Mod => {
    const settings = process.env;
    if (!settings[name]?.trim()) throw new Error(`${name} is missing. See .env.example.`);
    return mod;
  };

/** Without its key the map crashes on Android and is left out on iOS, so no native project is made without one. */
export const withRequiredMapKeys: ConfigPlugin = (config) =>
  withAppDelegate(
    withAndroidManifest(config, needing('GOOGLE_MAPS_ANDROID_KEY')),
    needing('GOOGLE_MAPS_IOS_KEY'),
  );
