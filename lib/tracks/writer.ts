import { coalesce } from '@/lib/async/coalesce';
import type { Database } from '@/lib/db/database';

import { finishTrack, storeEnds } from './table';
import type { TrackPoint } from './track';

/** Keeps the cost of a try flat, however long the disk has been full. */
const BATCH_POINTS = 200;

interface Backlog {
  ends: TrackPoint[];
  endedAt?: number;
}

interface TrackWriter {
  setEnd(key: number, point: TrackPoint): void;
  finish(key: number, endedAt: number): void;
  /** Gives up whatever is unwritten of a deleted track. */
  forget(key: number): void;
  flush(): Promise<void>;
}

/**
 * What can't be written waits in memory, in order, for the next flush. `onOutcome` gets the error of each flush
 * that fails, and null from each that doesn't.
 */
export function createTrackWriter(db: Database, onOutcome: (error: unknown) => void): TrackWriter {
  const backlogs = new Map<number, Backlog>();

  function backlogOf(key: number): Backlog {
    const backlog = backlogs.get(key) ?? { ends: [] };
    backlogs.set(key, backlog);
    return backlog;
  }

  async function writeAll(): Promise<null> {
    for (const [key, backlog] of backlogs) {
      while (backlog.ends.length > 0) {
        const batch = backlog.ends.slice(0, BATCH_POINTS);
        await db.transaction((sql) => storeEnds(sql, key, batch));
        backlog.ends.splice(0, batch.length);
      }
      const { endedAt } = backlog;
      if (endedAt !== undefined) await db.withSql((sql) => finishTrack(sql, key, endedAt));
      backlogs.delete(key);
    }
    return null;
  }

  return {
    setEnd: (key, point) => void backlogOf(key).ends.push(point),
    finish(key, endedAt) {
      backlogOf(key).endedAt = endedAt;
    },
    forget: (key) => void backlogs.delete(key),
    flush: coalesce(() => writeAll().then(onOutcome, onOutcome)),
  };
}
