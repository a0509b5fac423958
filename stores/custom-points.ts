import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Position } from '@/lib/geo/sphere';
import type { Stop } from '@/lib/time/clock';

import type { Core } from './core';

export interface CustomPointsStore extends StoreApi<object> {
  /** Opens the editor for a new point. */
  add(position: Position): void;
  edit(id: string): void;
  start(): Stop;
}

export function createCustomPointsStore(_: Core): CustomPointsStore {
  return {
    ...createStore<object>(() => ({})),
    add: () => undefined,
    edit: () => undefined,
    start: () => () => undefined,
  };
}
