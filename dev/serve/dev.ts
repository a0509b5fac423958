import { join } from 'node:path';

import { startStandIns } from '../services/app';
import { OFFLINE_ENV, runExpo } from './expo';
import { run } from './run';

run(async () => {
  const port = process.env.PORT ?? '8081';
  const { url } = await startStandIns({ host: '127.0.0.1', port: 0 });
  console.log(`Outback Travel Map: open http://localhost:${port}`);
  return runExpo(['start', '--web', '--port', port], {
    cwd: join(__dirname, '..'),
    env: { ...OFFLINE_ENV, EXPO_PUBLIC_STAND_INS_URL: url },
  });
});
