import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Stop } from '@/lib/time/clock';

import type { Core } from './core';

export interface FavouritesStore extends StoreApi<object> {
  start(): Stop;
}

export function createFavouritesStore(_: Core): FavouritesStore {
  return { ...createStore<object>(() => ({})), start: () => () => undefined };
}
