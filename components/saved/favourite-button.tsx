import type { Place } from '@/lib/points/place';

export function FavouriteButton(_: { place: Place }): null {
  return null;
}
