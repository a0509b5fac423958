import { createStore, type StoreApi } from 'zustand/vanilla';

import { onResume } from '@/lib/device/device';
import type { Connection } from '@/lib/net/network';
import { batteryPercent } from '@/lib/status/lights';
import { PROBE_INTERVAL_MS, reachesInternet } from '@/lib/status/probe';
import { every, stopAll, type Stop } from '@/lib/time/clock';

import type { Core } from './core';

interface StatusState {
  /** Null until the system has said. A request is worth trying on anything but `none`, whatever `www` says. */
  connection: Connection | null;
  /** Whether the last probe was answered in time. */
  www: boolean;
  batteryPercent: number | null;
  charging: boolean;
}

export interface StatusStore extends StoreApi<StatusState> {
  start(): Stop;
}

export function createStatusStore({ services, notices }: Pick<Core, 'services' | 'notices'>): StatusStore {
  const { battery, clock, httpGet, network, probeUrl, visibility } = services;
  const store = createStore<StatusState>(() => ({
    connection: null,
    www: false,
    batteryPercent: null,
    charging: false,
  }));
  let probes = 0;

  async function probe(): Promise<void> {
    const turn = ++probes;
    const www = store.getState().connection !== 'none' && (await reachesInternet(httpGet, probeUrl));
    if (turn === probes) store.setState({ www });
  }

  function setConnection(connection: Connection): void {
    store.setState({ connection });
    if (visibility.isVisible()) void probe();
  }

  function readBattery(): void {
    battery
      .read()
      .then(({ level, charging }) => store.setState({ batteryPercent: batteryPercent(level), charging }))
      .catch(() => store.setState({ batteryPercent: null, charging: false }));
  }

  function readAll(): void {
    readBattery();
    network.read().then(setConnection, notices.failed('Couldn’t read the network state'));
  }

  return {
    ...store,
    start() {
      readAll();
      return stopAll([
        network.watch((connection) => {
          if (connection !== store.getState().connection) setConnection(connection);
        }),
        battery.watch(readBattery),
        onResume(visibility, readAll),
        every(clock, PROBE_INTERVAL_MS, () => {
          if (visibility.isVisible()) readAll();
        }),
      ]);
    },
  };
}
