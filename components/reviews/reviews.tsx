import type { Place } from '@/lib/points/place';

export function Reviews(_: { place: Place }): null {
  return null;
}
