import { createStore, type StoreApi } from 'zustand/vanilla';

import { coalesce } from '@/lib/async/coalesce';
import { onResume } from '@/lib/device/device';
import { stopAll, type Stop } from '@/lib/time/clock';
import { cacheReport, readCachedReport } from '@/lib/weather/cache';
import { fetchReport, type WeatherReport } from '@/lib/weather/report';

import type { Core } from './core';
import { watch } from './watch';

interface WeatherState {
  /** The last that was fetched, however old. */
  report: WeatherReport | null;
  /** `cached` follows a fetch that failed or couldn't be tried. */
  phase: 'fetching' | 'fresh' | 'cached';
}

export interface WeatherStore extends StoreApi<WeatherState> {
  refresh(): Promise<void>;
  /** Keeps the weather fresh while its screen is open. No position is sent at any other time. */
  open(): Stop;
}

export function createWeatherStore({ services, map, notices, personal, status }: Core): WeatherStore {
  const { clock, visibility, weather: source } = services;
  const store = createStore<WeatherState>(() => ({ report: null, phase: 'fetching' }));
  let cacheRead: Promise<void> | undefined;

  const refresh = coalesce(async () => {
    await (cacheRead ??= personal
      .withSql(readCachedReport)
      .then((report) => store.setState({ report }), notices.failed('Couldn’t read the saved weather')));
    if (!source || status.getState().connection === 'none') return store.setState({ phase: 'cached' });

    store.setState({ phase: 'fetching' });
    const report = await fetchReport(source, clock, map.getState().origin).catch(() => null);
    if (!report) return store.setState({ phase: 'cached' });
    await personal
      .withSql((sql) => cacheReport(sql, report))
      .catch(notices.failed('Couldn’t save the weather for use offline'));
    store.setState({ report, phase: 'fresh' });
  });

  function refreshIfSeen(): void {
    if (visibility.isVisible()) void refresh();
  }

  return {
    ...store,
    refresh,
    open() {
      void refresh();
      return stopAll([
        onResume(visibility, refresh),
        watch(status, ({ connection }) => connection, refreshIfSeen),
        watch(
          map,
          ({ origin }) => origin.source === 'fix',
          (live) => live && refreshIfSeen(),
        ),
      ]);
    },
  };
}
