import { join } from 'node:path';

import { startStandIns } from '../services/app';
import { OFFLINE_ENV, runExpo } from './expo';
import { run } from './run';

const LOOPBACK = '127.0.0.1';

run(async () => {
  const host = process.env.DEV_HOST ?? LOOPBACK;
  const port = Number(process.env.PORT ?? 8081);
  const { url } = await startStandIns({ host, port: port + 1 });

  console.log(`Outback Travel Map: in the development build, open http://${host}:${port}`);
  if (host === LOOPBACK) {
    const forwards = [port, port + 1].map((each) => `adb reverse tcp:${each} tcp:${each}`);
    console.log(`For Android, first run: ${forwards.join(' && ')}`);
    console.log('For a phone on Wi-Fi, set DEV_HOST to this computer’s address.');
  }

  return runExpo(
    ['start', '--dev-client', host === LOOPBACK ? '--localhost' : '--lan', '--port', `${port}`],
    {
      cwd: join(__dirname, '../phone'),
      env: { ...OFFLINE_ENV, REACT_NATIVE_PACKAGER_HOSTNAME: host, EXPO_PUBLIC_STAND_INS_URL: url },
    },
  );
});
