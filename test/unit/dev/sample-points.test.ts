import { CATEGORIES, CATEGORY_IDS, NEAREST_GROUPS, OPERATORS } from '@/constants/categories';
import { drives, start } from '@/dev/sample/drives.json';
import { attribution, poiCount, pois } from '@/dev/sample/pois.json';
import { isOnLand } from '@/dev/sample/world/outlines';
import { project } from '@/lib/geo/mercator';
import { distanceM } from '@/lib/geo/sphere';
import { badgeOf } from '@/lib/points/badge';
import { FEE_UNKNOWN, POI_FIELDS } from '@/lib/points/record';

function obeys(rule, value) {
  if (value === undefined) return !rule.required;
  if (rule.type === 'number') return value >= rule.min && value <= rule.max;
  if (rule.type === 'date') return new Date(value).toISOString().startsWith(value);
  return value.length > 0 && value.length <= rule.maxLength;
}

const within = (metres, centre) => pois.filter((poi) => distanceM(centre, poi) <= metres);

test('the sample is a whole dataset that says it is made up', () => {
  expect(new Set(pois.map(({ id }) => id)).size).toBe(poiCount);
  expect(pois).toHaveLength(poiCount);
  expect(attribution).toMatch(/made-up sample/i);
});

test.each(Object.entries(POI_FIELDS))('every %s obeys its rule', (field, rule) => {
  expect(pois.filter((poi) => !obeys(rule, poi[field]))).toEqual([]);
});

test('every point is on land and has the tag of its category', () => {
  expect(pois.filter((poi) => !isOnLand(project(poi)) || poi.tag !== CATEGORIES[poi.category].tag)).toEqual(
    [],
  );
});

test.each([
  ['central Melbourne', 5, { lat: -37.814, lon: 144.963 }],
  ['the Red Centre', 600, { lat: -25, lon: 133 }],
  ['the South Island', 300, { lat: -44, lon: 170.5 }],
  ['the first view', 40, start],
])('%s has a pub, fuel, a camp and a tower', (_, km, centre) => {
  const categories = within(km * 1000, centre).map(({ category }) => category);
  expect(categories).toEqual(expect.arrayContaining(['pub', 'fuel', 'camp_paid', 'tower']));
});

test('it has every category and operator, and the awkward cases', () => {
  const towers = pois.filter(({ category }) => category === 'tower');
  expect(new Set(pois.map(({ category }) => category))).toEqual(new Set(CATEGORY_IDS));
  expect(new Set(towers.map(badgeOf))).toEqual(new Set(Object.keys(OPERATORS)));
  expect(pois.some(({ lon }) => lon < -176)).toBe(true);
  expect(pois.some(({ subtype }) => subtype.endsWith(FEE_UNKNOWN))).toBe(true);
});

test.each([/^Royal Hotel$/, /[āīōū]/, /'/, /^Mt /, /^Mount /, /^St /, /^Saint /])(
  'several names match %s',
  (spelling) => {
    expect(pois.filter(({ name }) => spelling.test(name)).length).toBeGreaterThan(3);
  },
);

test('the first drive passes the nearest pub, a roadhouse 8 km from the start', () => {
  const pubs = within(9000, start).filter(({ category }) => NEAREST_GROUPS.pub.includes(category));
  expect(pubs).toHaveLength(1);
  const [pub] = pubs;
  expect(Math.round(distanceM(start, pub) / 1000)).toBe(8);
  expect(within(0, pub).map(({ tag }) => tag)).toEqual(['PUB', 'FUL', 'CMP']);
  expect(drives[0].path[0]).toEqual([start.lat, start.lon]);
  expect(drives[0].path.some(([lat, lon]) => distanceM({ lat, lon }, pub) < 200)).toBe(true);
});
