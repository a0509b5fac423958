import type { Category } from '@/constants/categories';

/** One record of `GET /pois`. */
export interface Poi {
  id: string;
  category: Category;
  subtype?: string;
  name: string;
  lat: number;
  lon: number;
  operator?: string;
  tag: string;
  reviewRef?: string;
  openingNotes?: string;
  sourceUpdated: string;
}

/** The body of `GET /pois`. */
export interface Dataset {
  version: number;
  poiCount: number;
  attribution?: string;
  pois: Poi[];
}

/** A required text is never empty. A date is text that starts with a real `YYYY-MM-DD`. */
export type FieldRule =
  | { type: 'text'; required: boolean; maxLength: number }
  | { type: 'date'; required: true }
  | { type: 'number'; required: true; min: number; max: number };

/** The rules of a record. The app's SQL, the server and the dataset builder all derive their checks from it. */
export const POI_FIELDS = {
  id: { type: 'text', required: true, maxLength: 200 },
  category: { type: 'text', required: true, maxLength: 100 },
  subtype: { type: 'text', required: false, maxLength: 100 },
  name: { type: 'text', required: true, maxLength: 500 },
  lat: { type: 'number', required: true, min: -90, max: 90 },
  lon: { type: 'number', required: true, min: -180, max: 180 },
  operator: { type: 'text', required: false, maxLength: 255 },
  tag: { type: 'text', required: true, maxLength: 3 },
  reviewRef: { type: 'text', required: false, maxLength: 500 },
  openingNotes: { type: 'text', required: false, maxLength: 2000 },
  sourceUpdated: { type: 'date', required: true },
} as const satisfies Record<keyof Poi, FieldRule>;

export const MAX_DATASET_BYTES = 100 * 1024 * 1024;

/** Ends the subtype of a camp whose source says nothing of a fee. */
export const FEE_UNKNOWN = 'fee_unknown';
