import { CATEGORIES, OPERATORS } from '@/constants/categories';

import { findOperator } from './badge';
import { FEE_UNKNOWN, type Poi } from './record';

/** What a favourite or a crawl stop keeps of a point, and all that is known once a data update removes it. */
export type PlaceRef = Pick<Poi, 'id' | 'name' | 'category' | 'lat' | 'lon'>;

/** A point as the map and the point sheet show it. */
export interface Place extends PlaceRef, Partial<Omit<Poi, keyof PlaceRef>> {
  removed?: boolean;
}

export interface NearbyPoi extends Poi {
  distanceM: number;
}

export const REMOVED_LABEL = 'no longer in database';

/** The category in words, with what sets this place apart within it: a tower's operator, or a camp's unknown fee. */
export function describeCategory({ category, subtype, operator }: Place): string {
  const { label } = CATEGORIES[category];
  if (category.startsWith('camp') && subtype?.endsWith(FEE_UNKNOWN)) return 'Campsite · Fee unknown';
  if (category !== 'tower') return label;
  const known = operator && findOperator(operator);
  return [label, known ? OPERATORS[known].name : operator, subtype].filter(Boolean).join(' · ');
}
