import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Stop } from '@/lib/time/clock';

import type { Core } from './core';

export interface SearchStore extends StoreApi<object> {
  start(): Stop;
}

export function createSearchStore(_: Core): SearchStore {
  return { ...createStore<object>(() => ({})), start: () => () => undefined };
}
