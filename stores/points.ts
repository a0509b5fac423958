import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PointQueries } from '@/lib/points/queries';
import type { Stop } from '@/lib/time/clock';

import type { Core } from './core';

interface PointsState {
  /** Undefined until read, and null before the first sync. */
  dataset: { version: number; poiCount: number } | null | undefined;
  /** Rises whenever the points are replaced or lost. */
  revision: number;
}

export interface PointsStore extends StoreApi<PointsState> {
  queries: PointQueries;
  start(): Stop;
}

export function createPointsStore(_: Pick<Core, 'services' | 'settings' | 'status'>): PointsStore {
  const none = async (): Promise<never[]> => [];
  return {
    ...createStore<PointsState>(() => ({ dataset: null, revision: 0 })),
    queries: { nearest: none, within: none, inBox: none, byIds: none, markers: none },
    start: () => () => undefined,
  };
}
