import { createQueue } from '@/lib/async/queue';
import type { DatabaseFiles } from '@/lib/db/database';

import type { Activity } from '../simulator/activity';

/** 32 KiB pages and a 128 MiB cache reduce the number of OPFS calls, which are slow in a private window. */
const BROWSER_PRAGMAS = 'PRAGMA page_size = 32768; PRAGMA cache_size = -131072;';

/** Wraps expo-sqlite for a browser, and reports each call to the simulator's `activity`. */
export function createBrowserDatabases(files: DatabaseFiles, { track }: Activity): DatabaseFiles {
  // Concurrent opens make expo-sqlite's web worker load SQLite twice and confuse the connections.
  const enqueueOpen = createQueue();
  return {
    remove: (name) => track(files.remove(name)),
    async open(name) {
      const sql = await track(enqueueOpen(() => files.open(name)));
      await track(sql.exec(BROWSER_PRAGMAS));
      return {
        exec: (source) => track(sql.exec(source)),
        run: (source, params) => track(sql.run(source, params)),
        all: (source, params) => track(sql.all(source, params)),
        close: () => track(sql.close()),
      };
    },
  };
}
