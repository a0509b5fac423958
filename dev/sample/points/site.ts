import type { Category } from '@/constants/categories';
import type { WorldPoint } from '@/lib/geo/mercator';
import type { Poi } from '@/lib/points/record';

import { at } from '../world/plane';
import type { Country } from './names';

/** Where a sample point goes. Whatever `details` leaves out is made up. */
export interface Site {
  point: WorldPoint;
  category: Category;
  locality?: string;
  details?: Pick<Poi, 'name' | 'subtype' | 'openingNotes'>;
}

const MID_TASMAN = at(-40, 162).x;

/** The Chathams lie beyond 180°, in the western half of the map. */
export const countryOf = ({ x }: WorldPoint): Country => (x > MID_TASMAN || x < 0.5 ? 'NZ' : 'AU');

/** A pub, fuel and a camp on one spot. */
export function roadhouse(point: WorldPoint, locality: string): Site[] {
  const parts = [
    ['pub', 'pub', 'Hotel', 'Daily, 11 am till late'],
    ['fuel', 'roadhouse', 'Roadhouse', 'Daily, 6 am to 9 pm'],
    ['camp_paid', 'caravan_site', 'Roadhouse Camp', 'Pay at the bar'],
  ] as const;
  return parts.map(([category, subtype, suffix, openingNotes]) => ({
    point,
    category,
    details: { subtype, name: `${locality} ${suffix}`, openingNotes },
  }));
}
