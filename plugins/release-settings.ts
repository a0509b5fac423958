import { MAP_STYLE_IDS, MAP_STYLES } from '@/constants/map-styles';
import { errorMessage } from '@/lib/async/error-message';
import { parseTileSources } from '@/lib/tiles/sources';

type Environment = Record<string, string | undefined>;

const REQUIRED = ['GOOGLE_MAPS_ANDROID_KEY', 'GOOGLE_MAPS_IOS_KEY', 'EXPO_PUBLIC_POINTS_URL'];
const ADDRESSES = ['EXPO_PUBLIC_POINTS_URL', 'EXPO_PUBLIC_WEATHER_URL', 'EXPO_PUBLIC_REVIEWS_URL'];
const TILE_SOURCES = 'EXPO_PUBLIC_TILE_SOURCES';

const isHttps = (url: string): boolean => /^https:\/\/\S+$/i.test(url) && URL.canParse(url);

function tileSourceFaults(setting: string | undefined): string[] {
  try {
    const sources = parseTileSources(setting);
    return MAP_STYLE_IDS.flatMap((style) => {
      const given = sources[style];
      if (!given) return MAP_STYLES[style].googleMapType ? [] : `${TILE_SOURCES}: ${style} is missing.`;
      return given.every(({ url }) => isHttps(url)) ? [] : `${TILE_SOURCES}: ${style} must use HTTPS.`;
    });
  } catch (error) {
    return [errorMessage(error)];
  }
}

/** Throws one error that names every setting at fault. It quotes no value, since an address may hold a key. */
export function checkReleaseSettings(env: Environment): void {
  const faults = [
    ...REQUIRED.filter((name) => !env[name]?.trim()).map((name) => `${name} is missing.`),
    // Both systems refuse plain HTTP in a release, so such a build could never download anything.
    ...ADDRESSES.filter((name) => env[name] && !isHttps(env[name])).map(
      (name) => `${name} must be an HTTPS address.`,
    ),
    ...tileSourceFaults(env[TILE_SOURCES]),
  ];
  if (faults.length > 0)
    throw new Error(['Fix these build settings (see .env.example):', ...faults].join('\n  '));
}
