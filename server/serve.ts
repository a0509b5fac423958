import { errorMessage } from '@/lib/async/error-message';

import { createEndpoint } from './endpoint/endpoint';
import { runCommand } from './run-command';

runCommand(async () => {
  const path = process.env.POIS_FILE;
  if (!path) throw new Error('Set POIS_FILE to the dataset to serve. `npm run data:build` makes one.');
  const port = Number(process.env.PORT || 8080);
  if (!Number.isInteger(port) || port < 0 || port > 65_535) {
    throw new Error(`PORT is "${process.env.PORT}", but must be a whole number up to 65535.`);
  }

  const endpoint = await createEndpoint(path, console.log).catch((cause: unknown) => {
    throw new Error(`Can't serve ${path}: ${errorMessage(cause)}`, { cause });
  });
  try {
    console.log(`Serving ${await endpoint.listen({ port, host: process.env.HOST || '127.0.0.1' })}/pois`);
  } catch (error) {
    await endpoint.close();
    throw error;
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void endpoint.close());
});
