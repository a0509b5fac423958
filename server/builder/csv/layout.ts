import type { Position } from '@/lib/geo/sphere';

import type { Place } from '../place';
import { checkDegrees, isInRegion } from '../position';

/** The cell under a heading, or "" where there is none. */
export type Row = (heading: string) => string;

/** One kind of table. Its headings are written as `keyword` gives them. */
export interface Layout {
  title: string;
  required: string[];
  /** Other spellings of its headings. */
  aliases?: Record<string, string[]>;
  reader(rows: Row[], headings: string[]): (row: Row) => Place;
}

export const POSITION_ALIASES = { lat: ['latitude', 'y'], lon: ['longitude', 'lng', 'long', 'x'] };

/** A heading or coded value without its case, spacing or punctuation: "RFNSA ID" is "rfnsaid". */
export const keyword = (text: string): string => text.toLowerCase().replace(/[^a-z\d]/g, '');

/** Undoes a spreadsheet's formatting: "0800005", "800,005" and "800005.00" are one number. Other text stays. */
export function plainNumber(text: string): string {
  const digits = /^0*(\d+|\d{1,3}(?:[.,'’\s]\d{3})+)(?:[.,]00?)?$/.exec(text)?.[1];
  return digits?.replace(/\D/g, '') ?? text;
}

function degreesOf(text: string, axis: string): number {
  if (!text) throw new Error(`the ${axis} is missing.`);
  const [, sign, digits, side] =
    /^([-−–+])?(\d+(?:[.,]\d*)?(?:e[-+]?\d+)?)\s*°?\s*([nsew])?$/i.exec(text) ?? [];
  if (!digits)
    throw new Error(`the coordinates aren't degrees: the ${axis} "${text}" isn't a decimal number.`);
  const isNegative = (sign ?? '+') !== '+' || /[sw]/i.test(side ?? '');
  return Number(digits.replace(',', '.')) * (isNegative ? -1 : 1);
}

export function positionOf(row: Row): Position {
  const { lat, lon } = checkDegrees({
    lat: degreesOf(row('lat'), 'latitude'),
    lon: degreesOf(row('lon'), 'longitude'),
  });
  if (isInRegion({ lat, lon })) return { lat, lon };
  const hint = isInRegion({ lat: -lat, lon }) ? ' Southern latitudes need a minus sign.' : '';
  throw new Error(`latitude ${lat}, longitude ${lon} is outside Australia and New Zealand.${hint}`);
}

const OPEN = ['', 'open', 'operational', 'active', 'unknown'];
const CLOSED =
  /closed|disused|abandoned|decommissioned|demolished|inactive|no[nt]operational|proposed|construction/;

export function skipFor(status: string): Place['skip'] {
  const word = keyword(status);
  if (OPEN.includes(word)) return undefined;
  if (CLOSED.test(word)) return 'closed';
  if (word === 'private') return 'private';
  throw new Error(`the status "${status}" isn't open, operational, closed, disused or private.`);
}
