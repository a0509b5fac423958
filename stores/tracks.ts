import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Stop } from '@/lib/time/clock';

import type { Core } from './core';

export interface TracksStore extends StoreApi<object> {
  start(): Stop;
}

export function createTracksStore(_: Core): TracksStore {
  return { ...createStore<object>(() => ({})), start: () => () => undefined };
}
