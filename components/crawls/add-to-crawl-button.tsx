import type { Place } from '@/lib/points/place';

export function AddToCrawlButton(_: { place: Place }): null {
  return null;
}
