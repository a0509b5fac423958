import { createStore, type StoreApi } from 'zustand/vanilla';

import { coalesce } from '@/lib/async/coalesce';
import { onResume } from '@/lib/device/device';
import { readDataVersion, type DataVersion } from '@/lib/points/dataset';
import { createPointQueries, type PointQueries } from '@/lib/points/queries';
import { openPointsDatabase } from '@/lib/points/schema';
import { isSyncDue, syncFailure, syncPoints, syncWaitsFor, type SyncProgress } from '@/lib/points/sync';
import { stopAll, type Stop } from '@/lib/time/clock';

import type { Core } from './core';
import { watch } from './watch';

interface PointsState {
  /** Undefined until read, and null before the first sync. */
  dataset: DataVersion | null | undefined;
  /** Rises whenever the points are replaced or lost. */
  revision: number;
  /** Null unless a sync is running. */
  progress: SyncProgress | null;
  /** Why the last sync failed. */
  failure: string | null;
  /** The traveller asked for the last sync, and it worked. */
  confirmed: boolean;
}

export interface PointsStore extends StoreApi<PointsState> {
  queries: PointQueries;
  /** Syncs whatever the schedule and the Wi-Fi rule say. A failure goes to the state. */
  updateNow(): Promise<void>;
  start(): Stop;
}

export function createPointsStore({
  services,
  settings,
  status,
}: Pick<Core, 'services' | 'settings' | 'status'>): PointsStore {
  const { clock, databases, network, visibility } = services;
  const store = createStore<PointsState>(() => ({
    dataset: undefined,
    revision: 0,
    progress: null,
    failure: null,
    confirmed: false,
  }));
  let asked = false;
  let automatic: AbortController | undefined;

  const database = openPointsDatabase(databases, () => {
    // With no points to lose nothing has changed, so a disk that keeps failing can't set off an endless round.
    if (store.getState().dataset === null) return;
    store.setState({ failure: 'The copy on this phone couldn’t be read.' });
    setDataset(null, true);
  });

  function setDataset(dataset: DataVersion | null, replaced: boolean): void {
    store.setState(({ revision }) => ({ dataset, revision: replaced ? revision + 1 : revision }));
  }

  async function isTimeToSync(): Promise<boolean> {
    const dataset = await database.withSql(readDataVersion);
    if (!store.getState().dataset) setDataset(dataset, false);
    if (!isSyncDue(dataset, clock.now())) return false;
    // Asked afresh, because on a resume the status may still tell of Wi-Fi that was left behind.
    return !syncWaitsFor(await network.read(), settings.getState().wifiOnlyUpdates);
  }

  const sync = coalesce(async () => {
    const forced = asked;
    asked = false;
    try {
      if (!(await isTimeToSync()) && !forced) return;
      automatic = forced ? undefined : new AbortController();
      const tell = (progress: SyncProgress): void =>
        store.setState({ progress, failure: null, confirmed: false });
      const { dataset, replaced } = await syncPoints(services, database, tell, automatic?.signal);
      setDataset(dataset, replaced);
      store.setState({ progress: null, confirmed: forced });
    } catch (error) {
      store.setState(({ dataset = null }) => ({ dataset, progress: null, failure: syncFailure(error) }));
    }
  });

  function reconsider(): void {
    const { connection } = status.getState();
    if (connection && syncWaitsFor(connection, settings.getState().wifiOnlyUpdates) === 'wifi')
      automatic?.abort();
    void sync();
  }

  return {
    ...store,
    queries: createPointQueries(database),
    updateNow() {
      asked = true;
      return sync();
    },
    start() {
      let losses = 0;
      void sync();
      return stopAll([
        // The first reading of the connection is no change, and mustn't repeat an attempt that has just failed.
        status.subscribe(({ connection }, before) => {
          if (before.connection && connection !== before.connection) reconsider();
        }),
        // Lost points are fetched again at once, but only the first time, or a failing disk would eat the data plan.
        store.subscribe(({ dataset }, before) => {
          if (before.dataset && !dataset && ++losses === 1) void sync();
        }),
        watch(settings, ({ wifiOnlyUpdates }) => wifiOnlyUpdates, reconsider),
        onResume(visibility, sync),
      ]);
    },
  };
}
