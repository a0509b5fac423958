import { CATEGORIES, OPERATORS, type Category, type Operator } from '@/constants/categories';
import { unproject, type WorldPoint } from '@/lib/geo/mercator';
import type { Position } from '@/lib/geo/sphere';
import type { Poi } from '@/lib/points/record';

import { pick, type Random } from '../world/chance';
import { inventLocality, inventName, type Country } from './names';
import { countryOf, type Site } from './site';

const NETWORKS: Record<Country, Operator[]> = {
  AU: ['telstra', 'telstra', 'optus', 'vodafone'],
  NZ: ['spark', 'one_nz', 'two_degrees'],
};

const REVIEWED: Category[] = ['pub', 'brewery', 'hotel', 'camp_free', 'camp_paid'];

const OPENING_NOTES: Partial<Record<Category, string[]>> = {
  pub: ['Daily, 11 am till late', 'Tue–Sun from noon. Meals 6 to 8 pm', 'Mon–Sat, 10 am to midnight'],
  brewery: ['Wed–Sun, 11 am till late', 'Fri–Sun, noon to 8 pm'],
  fuel: ['Open 24 hours', 'Daily, 6 am to 9 pm', 'Mon–Sat, 7 am to 6 pm. Card only after hours'],
  camp_free: ['48-hour limit', 'Self-contained vehicles only', 'Closed after heavy rain'],
  camp_paid: ['Office open 8 am to 6 pm', 'Honesty box at the gate'],
  historic: ['Daylight hours', 'Weekends, 10 am to 4 pm'],
  hotel: ['Reception 7 am to 9 pm', 'Check in from 2 pm'],
};

/** To about a metre. */
export function roundedPosition(point: WorldPoint): Position {
  const { lat, lon } = unproject(point);
  return { lat: Number(lat.toFixed(5)), lon: Number(lon.toFixed(5)) };
}

export function describeSite({ point, category, locality, details }: Site, id: string, random: Random): Poi {
  const country = countryOf(point);
  const notes = OPENING_NOTES[category];
  // Composed sites are the ones that people open first, so they get every field.
  const has = (share: number): boolean => details !== undefined || random() < share;
  return {
    id,
    category,
    ...inventName(category, locality ?? inventLocality(country, random), country, random),
    ...roundedPosition(point),
    operator: category === 'tower' ? OPERATORS[pick(NETWORKS[country], random())].name : undefined,
    tag: CATEGORIES[category].tag,
    reviewRef: REVIEWED.includes(category) && has(0.85) ? `review-${id}` : undefined,
    openingNotes: notes && has(0.35) ? pick(notes, random()) : undefined,
    sourceUpdated: new Date(Date.UTC(2026, 0, 1 + Math.floor(random() * 330))).toISOString().slice(0, 10),
    ...details,
  };
}
