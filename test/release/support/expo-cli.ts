import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { OFFLINE_ENV } from '@/dev/serve/expo';

/** Allows for a Metro build with an empty cache on a slow machine. */
export const BUILD_TIMEOUT_MS = 900_000;

const EXCLUDED_VARIABLES = /^(EXPO_PUBLIC_|GOOGLE_MAPS_|JEST_|NODE_ENV$|DEV_HOST$|POIS_FILE$)/;

/** Returns an offline environment that contains `settings` and none of the developer's own build settings. */
function createEnvironment(settings) {
  const inheritedEntries = Object.entries(process.env).filter(([name]) => !EXCLUDED_VARIABLES.test(name));
  return {
    ...Object.fromEntries(inheritedEntries),
    ...OFFLINE_ENV,
    EXPO_NO_DOTENV: '1',
    CI: '1',
    ...settings,
  };
}

/** Runs the Expo CLI and returns its stdout. Rejects with its stderr on a non-zero exit code. */
export async function runExpoCli(args, projectDirectory, settings) {
  const { stdout } = await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: createEnvironment(settings),
    timeout: BUILD_TIMEOUT_MS,
  });
  return stdout;
}
