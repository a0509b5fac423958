import { createHash } from 'node:crypto';

import type { Category } from '@/constants/categories';
import type { Position } from '@/lib/geo/sphere';
import { FEE_UNKNOWN } from '@/lib/points/record';

/** Where two sources hold one place, the lower rank gives its position and details. */
export const SOURCES = {
  list: { rank: 0, credit: undefined },
  accc: { rank: 1, credit: 'Mobile sites adapted from the ACCC (© Commonwealth of Australia, CC BY)' },
  osm: { rank: 2, credit: '© OpenStreetMap contributors (ODbL)' },
  ga: {
    rank: 3,
    credit: 'Petrol stations adapted from Geoscience Australia (© Commonwealth of Australia, CC BY)',
  },
} as const;

export const SKIPPED = {
  closed: 'closed or disused',
  private: 'private',
  unnamed: 'no name',
  abroad: 'outside Australia and New Zealand',
  repeated: 'another copy of the same OpenStreetMap object',
  unrelated: 'not a kind of place that the app shows',
} as const;

export type SkipReason = keyof typeof SKIPPED;

/** One thing that a place offers. Each becomes a record. */
export interface Service {
  category: Category;
  subtype?: string;
  operator?: string;
}

/** One row or object of an input, in the same terms whatever its source. */
export interface Place extends Position {
  source: keyof typeof SOURCES;
  /** What tells it from the others of its source. Ids are made from it. */
  key: string;
  /** Set where equal keys mean the very same object. Of its copies, the greatest revision counts. */
  revision?: string;
  services: Service[];
  skip?: SkipReason;
  name?: string;
  brand?: string;
  openingNotes?: string;
  reviewRef?: string;
  /** YYYY-MM-DD. */
  date?: string;
  credit?: string;
}

/** Takes one row of a file. `read` gives null for something unrelated, and throws for bad input. */
export type TakeRow = (row: string, read: () => Place | null) => void;

export function hashOf(...parts: unknown[]): string {
  return createHash('sha256').update(parts.join('|')).digest('hex').slice(0, 12);
}

/** For a row with no id. The rough position tells one Royal Hotel from the next, yet survives a small correction. */
export function keyFrom(text: string, { lat, lon }: Position): string {
  return hashOf(text, lat.toFixed(1), lon.toFixed(1));
}

/** A camp is free only where its source says so. */
export function campService(kind: string, isFree: boolean | undefined): Service {
  if (isFree === undefined) return { category: 'camp_paid', subtype: `${kind}_${FEE_UNKNOWN}` };
  return { category: isFree ? 'camp_free' : 'camp_paid', subtype: kind };
}
