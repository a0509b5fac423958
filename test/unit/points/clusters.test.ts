import * as fc from 'fast-check';

import { seeded } from '@/dev/sample/world/chance';
import { lonNear } from '@/lib/geo/box';
import { project, worldSize } from '@/lib/geo/mercator';
import { distanceM } from '@/lib/geo/sphere';
import { placeMarker } from '@/lib/map/marker-set';
import { clampZoom, positionAtOffset } from '@/lib/map/viewport';

import { pointsBehind, queriesOver } from '../../support/points';
import { poi } from '../../support/runtime';
import { scatters } from './arbitraries';

const SHOWN = { categories: ['pub', 'fuel', 'camp_free'], within: null };

const viewAt = ({ lat, lon }, zoom) => ({ lat, lon, zoom, width: 390, height: 700 });

/** In screen points from the middle of the view. */
function onScreen({ lat, lon }, view) {
  const [point, middle] = [project({ lat, lon: lonNear(lon, view.lon) }), project(view)];
  return { x: (point.x - middle.x) * worldSize(view.zoom), y: (point.y - middle.y) * worldSize(view.zoom) };
}

const isIn =
  (view, margin = 0) =>
  (position) => {
    const { x, y } = onScreen(position, view);
    return Math.abs(x) <= view.width / 2 + margin && Math.abs(y) <= view.height / 2 + margin;
  };

function standsFor({ subject }, { id, lat, lon }) {
  if (subject.kind === 'poi') return subject.id === id;
  const { south, north, west, east } = subject.box;
  return lat >= south && lat <= north && lonNear(lon, west) >= west && lonNear(lon, west) <= east;
}

function forAnyScene(check) {
  const limits = fc.constantFrom(1, 7, 40, 199);
  const zoomOffsets = fc.integer({ min: -30, max: 30 }).map((tenths) => tenths / 10);
  return fc.assert(
    fc.asyncProperty(
      scatters,
      zoomOffsets,
      limits,
      fc.boolean(),
      async (scatter, offset, limit, filtered) => {
        const { centre, spread, pois } = scatter;
        const queries = await queriesOver(pois);
        const view = viewAt(centre, clampZoom(Math.round(Math.log2(360 / spread)) + offset));
        const radiusM = filtered ? spread * 60_000 : Infinity;
        const filter = { ...SHOWN, within: filtered ? { origin: centre, radiusM } : null };
        const passing = pois.filter(
          (place) => place.category !== 'brewery' && distanceM(centre, place) <= radiusM,
        );
        await check({
          queries,
          view,
          filter,
          limit,
          passing,
          markers: await queries.markers(view, filter, limit),
        });
      },
    ),
    { seed: 44, numRuns: 200 },
  );
}

test('the markers keep to the limit and still stand for every point in view, once', () =>
  forAnyScene(({ view, limit, passing, markers }) => {
    expect(markers.length).toBeLessThanOrEqual(limit);
    expect(new Set(markers.map(({ key }) => key)).size).toBe(markers.length);
    expect(
      passing.filter(isIn(view)).filter((place) => !markers.some((marker) => standsFor(marker, place))),
    ).toEqual([]);
    expect(pointsBehind(markers)).toBeGreaterThanOrEqual(passing.filter(isIn(view, 95)).length);
    expect(pointsBehind(markers)).toBeLessThanOrEqual(passing.filter(isIn(view, 161)).length);
  }));

test('markers stand at least their own width apart', () =>
  forAnyScene(({ view, markers }) => {
    const spots = markers.map((marker) => onScreen(marker, view));
    const gaps = spots.flatMap((a, index) =>
      spots.slice(0, index).map((b) => Math.hypot(a.x - b.x, a.y - b.y)),
    );
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(42);
  }));

test('a cluster’s box touches a point on each side, and gives back at least its count', () =>
  forAnyScene(async ({ queries, filter, markers }) => {
    for (const marker of markers.filter(({ subject }) => subject.kind === 'cluster')) {
      const { box } = marker.subject;
      const inside = await queries.inBox(box, filter);
      const [lats, lons] = [inside.map(({ lat }) => lat), inside.map(({ lon }) => lonNear(lon, marker.lon))];
      expect(inside.length).toBeGreaterThanOrEqual(pointsBehind([marker]));
      expect(box).toEqual({
        south: Math.min(...lats),
        north: Math.max(...lats),
        west: Math.min(...lons),
        east: Math.max(...lons),
      });
    }
  }));

test.each([3, 7.5, 12, 13, 19])(
  'at zoom %d, points on one spot cluster and a lone one is itself',
  async (zoom) => {
    const roadhouse = ['camp_free', 'fuel', 'pub', 'hotel'].map((category) =>
      poi(category, category, -28.9, 136.3),
    );
    const queries = await queriesOver(roadhouse);
    const view = viewAt(roadhouse[0], zoom);

    expect(await queries.markers(view, SHOWN, 199)).toMatchObject([
      { label: '3 places', look: { kind: 'cluster', count: '3', categories: ['pub', 'fuel', 'camp_free'] } },
    ]);
    expect(await queries.markers(view, { ...SHOWN, categories: ['hotel'] }, 199)).toEqual([
      placeMarker(roadhouse[3]),
    ]);
    expect(await queries.markers(view, { ...SHOWN, categories: [] }, 199)).toEqual([]);
  },
);

test.each([4, 11, 16])('at zoom %d, neighbours on both sides of 180° share a cluster', async (zoom) => {
  const queries = await queriesOver(
    [179.9999, 180, -180, -179.9999].map((lon) => poi(`${lon}`, 'pub', -44, lon)),
  );
  const markers = await queries.markers(viewAt({ lat: -44, lon: 179.9999 }, zoom), SHOWN, 199);

  expect(markers).toMatchObject([{ label: '4 places' }]);
  expect(await queries.inBox(markers[0].subject.box, SHOWN)).toHaveLength(4);
});

test.each([1840, 1850, 3000])(
  'a view %d wide that circles the world counts each point once',
  async (width) => {
    const ring = Array.from({ length: 360 }, (_, degree) => poi(`${degree}`, 'pub', -30, degree - 180));
    const queries = await queriesOver([
      ...ring,
      poi('North Pole', 'pub', 90, 0),
      poi('South Pole', 'pub', -90, 0),
    ]);
    const view = { ...viewAt({ lat: -30, lon: 137 }, 3), width };
    expect(pointsBehind(await queries.markers(view, SHOWN, 199))).toBe(360);
  },
);

test.each([9, 11.5, 13])(
  'at zoom %d, markers in view keep their key and place during a pan',
  async (zoom) => {
    const random = seeded(3);
    const start = viewAt({ lat: -34, lon: 150 }, zoom);
    const queries = await queriesOver(
      Array.from({ length: 4000 }, (_, index) => {
        const { lat, lon } = positionAtOffset(start, (random() - 0.5) * 1600, (random() - 0.5) * 1600);
        return poi(`${index}`, 'pub', lat, lon);
      }),
    );
    const identity = ({ key, lat, lon }) => `${key} ${lat} ${lon}`;
    const kept = [];
    let before = await queries.markers(start, SHOWN, 199);
    for (let step = 1; step <= 20; step++) {
      const view = { ...start, ...positionAtOffset(start, step * 17, step * 11) };
      const after = await queries.markers(view, SHOWN, 199);
      kept.push(...before.filter(isIn(view)).map((marker) => after.map(identity).includes(identity(marker))));
      before = after;
    }

    expect(kept.length).toBeGreaterThan(400);
    expect(kept.filter(Boolean).length / kept.length).toBeGreaterThan(0.99);
  },
);
