import { CATEGORIES, OPERATORS, type Category } from '@/constants/categories';
import type { Position } from '@/lib/geo/sphere';
import { findOperator } from '@/lib/points/badge';
import type { Poi } from '@/lib/points/record';

import { faultIn, poiSchema } from '../dataset/schema';
import { plainName, skipByName, tidy, withoutContacts } from './names';
import type { Place, Service, SkipReason } from './place';

/** A record as one source has it. It has no date yet if the source gives none, and its id may not be unique. */
export interface Candidate extends Omit<Poi, 'sourceUpdated'> {
  sourceUpdated?: string;
  source: Place['source'];
  /** Only records of one group can be the same place. */
  group: string;
  /** Whether `name` is the place's own, or stands in for it. */
  naming: 'own' | 'brand' | 'label';
  brand?: string;
  credit?: string;
  file: string;
  row: string;
}

const candidateSchema = poiSchema.partial({ sourceUpdated: true });

/** A pub that starts to brew, or a camp that starts to charge, is still the same place. */
const SHARED_GROUPS: Partial<Record<Category, string>> = {
  brewery: 'pub',
  camp_free: 'camp',
  camp_paid: 'camp',
};

export function groupOf({ category, operator }: Service): string {
  if (category === 'tower' && operator) return `tower-${plainName(operator).replaceAll(' ', '-')}`;
  return SHARED_GROUPS[category] ?? category;
}

export function getNetworkName(spelling: string | undefined, { lat, lon }: Position): string | undefined {
  const network = findOperator(spelling ?? '');
  // Vodafone's New Zealand network became One NZ, but many masts still carry the old name.
  if (network === 'vodafone' && Math.abs(lon) > 165 && lat < -33) return OPERATORS.one_nz.name;
  return network ? OPERATORS[network].name : tidy(spelling);
}

/** Fuel, camps and towers are worth finding without a name. The rest aren't. */
function labelOf({ category, subtype }: Service, operator: string | undefined): string | undefined {
  if (category === 'fuel') return 'Fuel station';
  if (category === 'tower') return operator ? `${operator} tower` : CATEGORIES.tower.label;
  if (category.startsWith('camp')) return subtype?.startsWith('caravan') ? 'Caravan site' : 'Campsite';
  return undefined;
}

/** One record for each service of a place, or the reason why it gives none. */
export function candidatesOf(place: Place, file: string, row: string): Candidate[] | SkipReason {
  const brand = tidy(place.brand);
  const given = withoutContacts(tidy(place.name)) ?? brand;
  const skip = place.skip ?? skipByName(given ?? '');
  if (skip) return skip;
  const naming = !given ? 'label' : given.toLowerCase() === brand?.toLowerCase() ? 'brand' : 'own';

  const candidates = place.services.flatMap((service) => {
    const { category } = service;
    const operator = category === 'tower' ? getNetworkName(service.operator, place) : undefined;
    const name = given ?? labelOf(service, operator);
    // Whoever keeps a list can mend it, while the map will always have unnamed places.
    if (!name && place.source === 'list') throw new Error('the name is missing.');
    if (!name) return [];
    const group = groupOf({ category, operator });
    const candidate: Candidate = {
      id: `${place.source}-${place.key}-${group.slice(0, 40)}`,
      category,
      subtype: tidy(service.subtype),
      name,
      lat: Number(place.lat.toFixed(6)),
      lon: Number(place.lon.toFixed(6)),
      operator,
      tag: CATEGORIES[category].tag,
      reviewRef: tidy(place.reviewRef),
      openingNotes: withoutContacts(tidy(place.openingNotes)),
      sourceUpdated: place.date,
      source: place.source,
      group,
      naming,
      brand: operator ?? brand,
      credit: tidy(place.credit),
      file,
      row,
    };
    const fault = faultIn(candidateSchema, candidate);
    if (fault) throw new Error(fault);
    return candidate;
  });
  return candidates.length > 0 ? candidates : 'unnamed';
}
