import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from './use-runtime';

/** Keeps the screen on while the map shows, and follows the traveller on the move. */
export function useAwakeWhileDriving(): void {
  const { location, map, services } = useRuntime();
  const focused = useIsFocused();
  const following = useStore(map, (state) => state.following);
  const moving = useStore(location, (state) => state.moving);
  const needed = focused && following && moving;

  useEffect(() => (needed ? services.screenLock.keepAwake() : undefined), [needed, services]);
}
