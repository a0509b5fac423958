import { stat } from 'node:fs/promises';

import { coalesce } from '@/lib/async/coalesce';
import { errorMessage } from '@/lib/async/error-message';
import { countOf } from '@/lib/format/quantity';
import type { Stop } from '@/lib/time/clock';

import { loadSnapshot, type Snapshot } from './snapshot';

/** Polling, unlike `fs.watch`, also sees swapped links and files on network mounts. */
const POLL_MS = 250;

export interface WatchedDataset {
  /** The last good file. */
  snapshot: Snapshot;
  /** Why the file now on disk isn't the one being served. */
  refused?: string;
  stop: Stop;
}

const stampOf = (path: string): Promise<string> =>
  stat(path).then(({ ino, size, mtimeMs, ctimeMs }) => [ino, size, mtimeMs, ctimeMs].join(), errorMessage);

/** Rejects if the first file is bad, since there is then nothing to serve. */
export async function watchDataset(path: string, log: (line: string) => void): Promise<WatchedDataset> {
  async function load(): Promise<Snapshot> {
    const snapshot = await loadSnapshot(path);
    log(`Loaded version ${snapshot.version}, with ${countOf(snapshot.poiCount, 'point')}.`);
    if (snapshot.unknownCategories.length > 0) {
      log(
        `The app skips the points in these unknown categories: ${JSON.stringify(snapshot.unknownCategories)}.`,
      );
    }
    return snapshot;
  }

  // Each stamp is taken before its read, so a change made during the read is seen by the next poll.
  let seen = await stampOf(path);
  const watched: WatchedDataset = { snapshot: await load(), stop: () => clearInterval(timer) };

  async function poll(): Promise<void> {
    const stamp = await stampOf(path);
    if (stamp === seen) return;
    seen = stamp;
    try {
      watched.snapshot = await load();
      watched.refused = undefined;
    } catch (error) {
      watched.refused = errorMessage(error);
      log(`Refused ${path}: ${watched.refused} Still serving version ${watched.snapshot.version}.`);
    }
  }

  const timer = setInterval(coalesce(poll), POLL_MS);
  return watched;
}
