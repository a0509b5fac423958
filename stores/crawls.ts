import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Stop } from '@/lib/time/clock';

import type { Core } from './core';

export interface CrawlsStore extends StoreApi<object> {
  start(): Stop;
}

export function createCrawlsStore(_: Core): CrawlsStore {
  return { ...createStore<object>(() => ({})), start: () => () => undefined };
}
