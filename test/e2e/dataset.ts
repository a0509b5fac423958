import { CATEGORIES } from '@/constants/categories';

/** Answers the page's `GET /pois` with just these places, each `[name, category, lat, lon, otherFields]`. */
export async function servePlaces(page, places) {
  const pois = places.map(([name, category, lat, lon, rest], index) => ({
    id: `p${index}`,
    name,
    category,
    lat,
    lon,
    tag: CATEGORIES[category].tag,
    sourceUpdated: '2026-11-14',
    ...rest,
  }));
  await page.route('**/pois', (route) =>
    route.fulfill({ json: { version: 1, poiCount: pois.length, pois } }),
  );
}
