import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import type { Origin } from '@/stores/map';

import { useRuntime } from './use-runtime';

const ignoreChanges = () => () => undefined;

/** Where distances are measured from. A tab that isn't showing is not redrawn when it moves. */
export function useOrigin(): Origin {
  const { map } = useRuntime();
  const focused = useIsFocused();
  return useSyncExternalStore(focused ? map.subscribe : ignoreChanges, () => map.getState().origin);
}
