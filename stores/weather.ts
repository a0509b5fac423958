import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Stop } from '@/lib/time/clock';

import type { Core } from './core';

export interface WeatherStore extends StoreApi<object> {
  start(): Stop;
}

export function createWeatherStore(_: Core): WeatherStore {
  return { ...createStore<object>(() => ({})), start: () => () => undefined };
}
