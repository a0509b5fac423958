import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { checkReleaseSettings } from '@/plugins/release-settings';

import { BUILD_TIMEOUT_MS, runExpoCli } from './support/expo-cli';
import { copyReleaseProject, REPOSITORY_ROOT } from './support/project';
import { createTileSource, serializeTileSources, VALID_SETTINGS } from './support/settings';

jest.setTimeout(BUILD_TIMEOUT_MS);

describe('checkReleaseSettings', () => {
  const TILE_SOURCES = 'EXPO_PUBLIC_TILE_SOURCES';

  describe.each([
    ['GOOGLE_MAPS_IOS_KEY', 'is missing', ' '],
    ['EXPO_PUBLIC_POINTS_URL', 'must be an HTTPS address', 'http://example.com/pois'],
    ['EXPO_PUBLIC_WEATHER_URL', 'must be an HTTPS address', 'example.com/weather'],
    ['EXPO_PUBLIC_REVIEWS_URL', 'must be an HTTPS address', 'https://'],
    [TILE_SOURCES, 'not valid JSON', 'https://example.com'],
    [TILE_SOURCES, 'topo2 is missing', serializeTileSources({ topo2: undefined })],
    [TILE_SOURCES, 'topo must use HTTPS', serializeTileSources({ topo: createTileSource('topo', 'http') })],
    [
      TILE_SOURCES,
      'cycle.credit',
      serializeTileSources({ cycle: { ...createTileSource('cycle'), credit: '' } }),
    ],
  ])('%s: %s', (name, expectedMessage, value) => {
    const checkSettings = () => checkReleaseSettings({ ...VALID_SETTINGS, [name]: value });

    test('throws an error that names the setting', () => {
      expect(checkSettings).toThrow(new RegExp(`${name}.*${expectedMessage}`));
    });

    test('omits the value, which may contain a key', () => {
      expect(checkSettings).not.toThrow('example.com');
    });
  });

  test('accepts empty optional settings', () => {
    const settings = { ...VALID_SETTINGS, EXPO_PUBLIC_WEATHER_URL: '', EXPO_PUBLIC_REVIEWS_URL: '' };
    expect(() => checkReleaseSettings(settings)).not.toThrow();
  });

  test('accepts the tile sources in .env.example', () => {
    const [, example] = readFileSync(join(REPOSITORY_ROOT, '.env.example'), 'utf8').match(/^# '(.*)'$/m);
    expect(() => checkReleaseSettings({ ...VALID_SETTINGS, [TILE_SOURCES]: example })).not.toThrow();
  });
});

describe('the Expo CLI', () => {
  /** Gradle and Xcode bundle a release with this command. The small entry file keeps the test fast. */
  const EMBED_ARGS = [
    'export:embed',
    '--platform=android',
    '--dev=false',
    '--max-workers=1',
    '--entry-file=adapters/build-settings.ts',
    '--bundle-output=bundle.js',
  ];

  const projectDirectory = copyReleaseProject();

  async function buildBundle(pointsUrl) {
    await runExpoCli(EMBED_ARGS, projectDirectory, { ...VALID_SETTINGS, EXPO_PUBLIC_POINTS_URL: pointsUrl });
    return readFileSync(join(projectDirectory, 'bundle.js'), 'utf8');
  }

  test.each([
    ['prebuild', ['prebuild', '--no-install']],
    ['export', ['export']],
    ['export:embed', EMBED_ARGS],
  ])('%s fails without settings and names each missing one', async (_, args) => {
    await expect(runExpoCli(args, projectDirectory, {})).rejects.toThrow(
      /GOOGLE_MAPS_ANDROID_KEY.*GOOGLE_MAPS_IOS_KEY.*EXPO_PUBLIC_POINTS_URL.*TILE_SOURCES: cycle.*TILE_SOURCES: topo2/s,
    );
  });

  test('a changed setting invalidates the Metro cache', async () => {
    await buildBundle('https://first.example.com');
    const code = await buildBundle('https://second.example.com');
    expect(code.match(/(first|second)\.example\.com/g)).toEqual(['second.example.com']);
  });
});
