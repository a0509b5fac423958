import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Stop } from '@/lib/time/clock';

/** Calls the listener when the selected part of a store changes. An array selects several parts. */
export function watch<State, Part>(
  store: StoreApi<State>,
  select: (state: State) => Part,
  listener: (part: Part) => unknown,
): Stop {
  return store.subscribe((state, previous) => {
    const part = select(state);
    if (!shallow(part, select(previous))) listener(part);
  });
}
