import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/** Keeps Expo's CLI off the network: no version check, telemetry, Bonjour or search for a LAN route. */
export const OFFLINE_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  NODE_OPTIONS: `--require ${JSON.stringify(join(__dirname, 'no-interfaces.cjs'))} ${process.env.NODE_OPTIONS ?? ''}`,
};

interface ExpoRun {
  /** The Expo root to run in. */
  cwd: string;
  /** Added to this process's environment. */
  env: Record<string, string>;
}

/** Runs Expo's CLI in this terminal until it ends or this process is told to, and resolves with its exit code. */
export async function runExpo(args: readonly string[], { cwd, env }: ExpoRun): Promise<number> {
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, EXPO_NO_TYPESCRIPT_SETUP: '1', ...env },
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.once(signal, () => expo.kill(signal));
  const [code] = (await once(expo, 'exit')) as [number | null];
  return code ?? 1;
}
