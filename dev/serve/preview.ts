import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { startStandIns } from '../services/app';
import { run } from './run';

run(async () => {
  const site = join(__dirname, '../dist');
  if (!existsSync(site)) throw new Error('There is no preview yet. Run `npm run preview:build` first.');
  const { url } = await startStandIns({ host: '127.0.0.1', port: Number(process.env.PORT ?? 8080), site });
  console.log(`Outback Travel Map: open ${url}`);
});
