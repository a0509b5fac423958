import { createQueue } from '@/lib/async/queue';
import type { DatabaseFiles } from '@/lib/db/database';

/** Follows the app's outstanding work, so that a script can wait until the app has dealt with something. */
export interface Activity {
  track<T>(work: Promise<T>): Promise<T>;
  idle(): Promise<void>;
}

const nextTask = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

export function createActivity(): Activity {
  const pending = new Set<Promise<unknown>>();
  return {
    track(work) {
      pending.add(work);
      return work.finally(() => pending.delete(work));
    },
    async idle() {
      do {
        await Promise.allSettled(pending);
        await nextTask();
      } while (pending.size > 0);
    },
  };
}

export function trackDatabases(files: DatabaseFiles, { track }: Activity): DatabaseFiles {
  // Two opens at once make expo-sqlite's web worker load SQLite twice, and mix up the files.
  const inTurn = createQueue();
  return {
    remove: (name) => track(files.remove(name)),
    async open(name) {
      const sql = await track(inTurn(() => files.open(name)));
      return {
        exec: (source) => track(sql.exec(source)),
        run: (source, params) => track(sql.run(source, params)),
        all: (source, params) => track(sql.all(source, params)),
        close: () => track(sql.close()),
      };
    },
  };
}
