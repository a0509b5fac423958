import { CATEGORIES, CATEGORY_IDS } from '@/constants/categories';

import { plainName } from '../names';
import { campService, keyFrom, type Service } from '../place';
import { dateColumn } from './dates';
import { keyword, plainNumber, positionOf, skipFor, type Layout, type Row } from './layout';

/** A category may be given by its id, its label in the app, its tag or an everyday word. */
const SERVICES = new Map<string, Service>([
  ...CATEGORY_IDS.flatMap((category) =>
    [category, CATEGORIES[category].label, CATEGORIES[category].tag].map(
      (word) => [keyword(word), { category }] as const,
    ),
  ),
  ['bar', { category: 'pub', subtype: 'bar' }],
  ['petrol', { category: 'fuel' }],
  ['motel', { category: 'hotel', subtype: 'motel' }],
]);

const CAMPS_OF_UNKNOWN_FEE = ['camp', 'campsite', 'campground'];

function serviceOf(word: string, row: Row): Service {
  if (CAMPS_OF_UNKNOWN_FEE.includes(keyword(word)))
    return campService(row('subtype') || 'camp_site', undefined);
  const service = SERVICES.get(keyword(word));
  if (!service) throw new Error(`the category "${word.trim()}" isn't one of ${CATEGORY_IDS.join(', ')}.`);
  return {
    category: service.category,
    subtype: row('subtype') || service.subtype,
    operator: row('operator'),
  };
}

/** A list kept by hand. */
export const PLACE_LIST: Layout = {
  title: 'a list of places',
  required: ['name', 'category', 'lat', 'lon'],
  aliases: {
    openingnotes: ['openinghours', 'hours'],
    sourceupdated: ['updated', 'date'],
    credit: ['attribution'],
  },
  reader(rows) {
    const dates = dateColumn(rows, 'sourceupdated');

    return (row) => {
      const { lat, lon } = positionOf(row);
      const categories = row('category').match(/[^;,]+/g);
      if (!categories) throw new Error('the category is missing.');
      return {
        source: 'list',
        key: plainNumber(row('id')) || keyFrom(plainName(row('name')), { lat, lon }),
        lat,
        lon,
        services: categories.map((word) => serviceOf(word, row)),
        skip: skipFor(row('status')),
        name: row('name'),
        brand: row('brand'),
        openingNotes: row('openingnotes'),
        reviewRef: row('reviewref'),
        date: dates.of(row),
        credit: row('credit'),
      };
    };
  },
};
