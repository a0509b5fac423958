import { createContext, use } from 'react';

import type { Runtime } from '@/stores/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

/** The stores. Read one with zustand's `useStore(store, selector)`, and call its actions directly. */
export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime needs a RuntimeContext above it.');
  return runtime;
}
