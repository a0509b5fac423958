import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BaseLayer, MapShading } from '@/lib/map/scene';
import type { Stop } from '@/lib/time/clock';

import type { Core } from './core';

interface TilesState {
  base: BaseLayer;
  shading: MapShading | null;
}

export interface TilesStore extends StoreApi<TilesState> {
  /** Resolves when nothing more is being fetched or enlarged for the present view. */
  settled(): Promise<void>;
  start(): Stop;
}

export function createTilesStore(_: Core): TilesStore {
  return {
    ...createStore<TilesState>(() => ({ base: { kind: 'google', mapType: 'standard' }, shading: null })),
    settled: async () => undefined,
    start: () => () => undefined,
  };
}
