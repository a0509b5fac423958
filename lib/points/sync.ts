import type { Database } from '@/lib/db/database';
import { storageFailure } from '@/lib/db/faults';
import { HttpError, type HttpFailure } from '@/lib/net/http';
import type { Connection } from '@/lib/net/network';
import type { Services } from '@/lib/services';
import { DAY, hasExpired, MINUTE, SECOND, toIso } from '@/lib/time/clock';

import { readDataVersion, renewDataVersion, replaceDataset, type DataVersion } from './dataset';
import { MAX_DATASET_BYTES } from './record';

export type SyncProgress = { step: 'downloading'; bytes: number } | { step: 'saving' };

/** What an automatic sync is waiting for. */
type SyncWait = 'connection' | 'wifi';

/** Progress is told in steps of this size, so that a fast download doesn't redraw the screen for every packet. */
const PROGRESS_STEP_BYTES = 100_000;

export function isSyncDue(stored: DataVersion | null, now: number): boolean {
  return !stored || hasExpired(Date.parse(stored.syncedAt), DAY, now);
}

export function syncWaitsFor(connection: Connection, wifiOnly: boolean): SyncWait | null {
  if (connection === 'none') return 'connection';
  return wifiOnly && connection !== 'wifi' ? 'wifi' : null;
}

/** A proxy that compresses the reply marks its etag as weak. */
const opaqueTag = (etag: string): string => etag.replace(/^W\//, '');

/** Asks the server for newer points and stores them. A rejection leaves the stored data as it was. */
export async function syncPoints(
  { clock, httpGet, pointsUrl }: Pick<Services, 'clock' | 'httpGet' | 'pointsUrl'>,
  database: Database,
  onProgress: (progress: SyncProgress) => void,
  signal?: AbortSignal,
): Promise<{ dataset: DataVersion | null; replaced: boolean }> {
  let told = 0;
  onProgress({ step: 'downloading', bytes: 0 });
  const storedTag = (await database.withSql(readDataVersion))?.etag;
  const { status, headers, bytes } = await httpGet(pointsUrl, {
    headers: { Accept: 'application/json', ...(storedTag ? { 'If-None-Match': storedTag } : {}) },
    idleMs: 20 * SECOND,
    totalMs: 5 * MINUTE,
    maxBytes: MAX_DATASET_BYTES,
    signal,
    onProgress(received) {
      if (received - told < PROGRESS_STEP_BYTES) return;
      told = received;
      onProgress({ step: 'downloading', bytes: received });
    },
  });
  const etag = headers.get('etag');
  const syncedAt = toIso(clock.now());

  // The phone's own HTTP cache can turn a 304 into a 200.
  const sameTag = status === 200 && etag && storedTag && opaqueTag(etag) === opaqueTag(storedTag);
  if (sameTag || (status === 304 && storedTag))
    return { dataset: await database.withSql((sql) => renewDataVersion(sql, syncedAt)), replaced: false };
  if (status !== 200) throw new Error(`The server didn’t send the data (status ${status}).`);

  onProgress({ step: 'saving' });
  const dataset = await database.transaction((sql) => replaceDataset(sql, bytes, { etag, syncedAt }));
  // A log left at this size would be read through at each start. The points are stored whether or not this works.
  await Promise.allSettled([database.withSql((sql) => sql.exec('PRAGMA wal_checkpoint(TRUNCATE)'))]);
  return { dataset, replaced: true };
}

const HTTP_FAILURES: Record<HttpFailure, string | null> = {
  unreachable: 'The server couldn’t be reached. Check your connection.',
  timeout: 'The download took too long. Try again with a better signal.',
  'cut-short': 'The connection dropped during the download.',
  'too-large': `The download is over the limit of ${MAX_DATASET_BYTES / 2 ** 20} MiB.`,
  cancelled: null,
};

/** Why a sync failed, as a sentence for the traveller. Null for one that the app called off. */
export function syncFailure(error: unknown): string | null {
  return error instanceof HttpError ? HTTP_FAILURES[error.failure] : storageFailure(error);
}
