import { errorMessage } from '@/lib/async/error-message';

import { createEndpoint } from './endpoint/endpoint';
import { runCommand } from './run-command';

runCommand(async () => {
  const { POIS_FILE, PORT, HOST } = process.env;
  if (!POIS_FILE) throw new Error('Set POIS_FILE to the dataset to serve. `npm run data:build` makes one.');
  const port = Number(PORT || 8080);
  if (!Number.isInteger(port) || port < 0 || port > 65_535) {
    throw new Error(`PORT is "${PORT}", but must be a whole number up to 65535.`);
  }

  const endpoint = await createEndpoint(POIS_FILE, console.log).catch((cause: unknown) => {
    throw new Error(`Can't serve ${POIS_FILE}: ${errorMessage(cause)}`, { cause });
  });
  try {
    console.log(`Serving ${await endpoint.listen({ port, host: HOST || '127.0.0.1' })}/pois`);
  } catch (error) {
    await endpoint.close();
    throw error;
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void endpoint.close());
});
