import { useStore } from 'zustand';

import { sight, type Sighting } from '@/lib/geo/sighting';
import type { Position } from '@/lib/geo/sphere';

import { useRuntime } from './use-runtime';

/** Measures places from the traveller, live. They are ahead or behind only on the move. */
export function useSighting(): (place: Position) => Sighting {
  const { location, map } = useRuntime();
  const origin = useStore(map, (state) => state.origin);
  const courseDeg = useStore(location, ({ fix, moving }) => (moving && fix ? fix.courseDeg : null));
  return (place) => sight(origin, courseDeg, place);
}
