import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { BUILD_TIMEOUT_MS, runExpoCli } from './support/expo-cli';
import { copyReleaseProject } from './support/project';
import { VALID_SETTINGS } from './support/settings';

/** The hermes-compiler package has no binary for Linux on Arm. */
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

const RELEASE_SOURCE =
  /^\/(index\.ts$|launch\.ts$|(adapters|app|assets|components|constants|hooks|lib|stores)\/)/;
const DEVELOPMENT_PACKAGE =
  /\/node_modules\/(outback-travel-map-[\w-]+|leaflet|react-native-web|fastify|zod)\//;

let outputDirectory;

const readOutputFile = (path) => readFileSync(join(outputDirectory, path));

function readBundle(platform) {
  const { bundle: bundlePath } = JSON.parse(readOutputFile('metadata.json')).fileMetadata[platform];
  return {
    code: readOutputFile(bundlePath),
    sources: JSON.parse(readOutputFile(`${bundlePath}.map`)).sources,
  };
}

// The copy has no dev/ directory, so the export itself fails if the release depends on it.
beforeAll(async () => {
  const projectDirectory = copyReleaseProject();
  const args = ['export', '--source-maps', '--max-workers', '2'];
  if (!hasHermesCompiler) args.push('--no-bytecode');
  await runExpoCli(args, projectDirectory, VALID_SETTINGS);
  outputDirectory = join(projectDirectory, 'dist');
}, BUILD_TIMEOUT_MS);

describe.each(['android', 'ios'])('the %s release bundle', (platform) => {
  test('contains the entry point and the native adapters', () => {
    expect(readBundle(platform).sources).toEqual(
      expect.arrayContaining(['/index.ts', '/adapters/phone-location.ts', '/adapters/map/google-map.tsx']),
    );
  });

  test('contains no project file from dev/ or another tooling directory', () => {
    const projectSources = readBundle(platform).sources.filter(
      (source) => source.startsWith('/') && !source.includes('/node_modules/'),
    );
    expect(projectSources.filter((source) => !RELEASE_SOURCE.test(source))).toEqual([]);
  });

  test('contains no development package', () => {
    expect(readBundle(platform).sources.filter((source) => DEVELOPMENT_PACKAGE.test(source))).toEqual([]);
  });

  test.each([VALID_SETTINGS.EXPO_PUBLIC_POINTS_URL, 'https://tiles.example.com/topo2/'])(
    'inlines the build setting %s',
    (value) => {
      expect(readBundle(platform).code.includes(value)).toBe(true);
    },
  );
});
