import { join } from 'node:path';

import { OFFLINE_ENV, runExpo } from './expo';
import { run } from './run';

run(() =>
  runExpo(['export', '--platform', 'web', ...process.argv.slice(2)], {
    cwd: join(__dirname, '..'),
    env: OFFLINE_ENV,
  }),
);
