import { withAndroidStyles, type ConfigPlugin } from 'expo/config-plugins';

/** The app has one look, for full sun. Expo's own setting for this needs a further library on Android. */
export const withLightAndroidTheme: ConfigPlugin = (config) =>
  withAndroidStyles(config, (mod) => {
    for (const { $: style } of mod.modResults.resources.style ?? []) {
      if (style.name === 'AppTheme') style.parent = 'Theme.AppCompat.Light.NoActionBar';
    }
    return mod;
  });
