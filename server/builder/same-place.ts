// A duplicate costs a second marker, while a wrong merge hides a real stop. So in doubt, both stay.
import { distanceM } from '@/lib/geo/sphere';
import { FEE_UNKNOWN } from '@/lib/points/record';

import type { Candidate } from './candidate';
import { plainName } from './names';

/** About one forecourt or building. Stations that face each other across a road are further apart. */
const SAME_SPOT_M = 30;
/** From a place's point to the middle of its outline. */
const SAME_GROUNDS_M = 100;
/** How far apart two sources may put one place. Nothing is matched from further away. */
export const REACH_M = 150;

export const MERGED = {
  name: 'the same name close by',
  brand: 'the same brand or network close by, in another source',
  spot: 'on the same spot',
} as const;

export type MergeReason = keyof typeof MERGED;

type Comparable = Pick<Candidate, 'lat' | 'lon' | 'category' | 'subtype' | 'name' | 'naming' | 'brand'>;

export const hasUnknownFee = ({ subtype }: Comparable): boolean => subtype?.endsWith(FEE_UNKNOWN) ?? false;

/** Whether either name holds all of the other, as "BP Nannup" holds "BP". */
function overlaps(first: string, second: string): boolean {
  const [a, b] = [` ${plainName(first)} `, ` ${plainName(second)} `];
  return a.includes(b) || b.includes(a);
}

export function brandsDiffer(a: Comparable, b: Comparable): boolean {
  if (!a.brand || !b.brand) return false;
  // Sources differ on whether the brand is the fuel's or the shop's, so a brand in the other's name counts.
  return !overlaps(a.brand, b.brand) && !overlaps(a.brand, b.name) && !overlaps(a.name, b.brand);
}

const isChain = ({ category }: Comparable): boolean => category === 'fuel' || category === 'tower';

const haveOneName = (a: Comparable, b: Comparable): boolean =>
  a.naming !== 'label' && b.naming !== 'label' && plainName(a.name) === plainName(b.name);

/** A free camp often lies beside a paid one. */
const feesDiffer = (a: Comparable, b: Comparable): boolean =>
  a.category.startsWith('camp') && a.category !== b.category && !hasUnknownFee(a) && !hasUnknownFee(b);

/** A source that lists two places usually means two, so it takes more to merge them. */
export function matchWithinSource(a: Comparable, b: Comparable): MergeReason | undefined {
  const metres = distanceM(a, b);
  if (metres > (isChain(a) ? SAME_SPOT_M : SAME_GROUNDS_M) || brandsDiffer(a, b) || feesDiffer(a, b)) {
    return undefined;
  }
  if (haveOneName(a, b)) return 'name';
  if (a.naming === 'label' || b.naming === 'label') return metres <= SAME_SPOT_M ? 'spot' : undefined;
  return a.category === 'fuel' && overlaps(a.name, b.name) ? 'name' : undefined;
}

export function matchAcrossSources(a: Comparable, b: Comparable): MergeReason | undefined {
  const metres = distanceM(a, b);
  if (metres > REACH_M) return undefined;
  if (haveOneName(a, b)) return 'name';
  if (feesDiffer(a, b)) return undefined;

  const hasLabel = a.naming === 'label' || b.naming === 'label';
  if (!brandsDiffer(a, b)) {
    if (!hasLabel && overlaps(a.name, b.name)) return 'name';
    if (isChain(a) && a.brand && b.brand) return 'brand';
  }
  // Stations change brand and name often, but two never share a forecourt.
  return metres <= SAME_SPOT_M && (hasLabel || isChain(a)) ? 'spot' : undefined;
}
