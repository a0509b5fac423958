import { placeMarker } from '@/lib/map/marker-set';
import { settle } from '@/test/support/clock';
import { poi, testPhone } from '@/test/support/runtime';

/** The app with a map view that goes straight to wherever it is sent. */
async function withMap(pois) {
  const phone = testPhone({ pois });
  const app = await phone.launch();
  const show = (camera) => app.map.viewChanged({ ...camera, width: 390, height: 720 }, true);
  app.map.subscribe(({ camera }, before) => camera !== before.camera && show(camera));
  show(app.map.getState().camera);
  async function drag(camera) {
    app.map.dragged();
    show(camera);
    await settle();
  }
  return { ...app, phone, drag };
}

const FUEL = [poi('Near', 'fuel', -30.5, 135), poi('Far', 'fuel', -32, 135)];

test('the map follows fixes until it is dragged, and again after recentring', async () => {
  const { map, phone, drag } = await withMap(FUEL);
  await phone.fix(-30, 135);
  map.zoomBy(2);
  expect(map.getState()).toMatchObject({ following: true, view: { lat: -30, lon: 135, zoom: 12 } });

  await drag({ lat: -20, lon: 120, zoom: 12 });
  await phone.clock.advance(1000);
  await phone.fix(-30.001, 135);
  expect(map.getState().view.lat).toBe(-20);

  map.follow();
  expect(map.getState().view).toMatchObject({ lat: -30.001, zoom: 12 });
});

test('closing the sheet goes back to following at the same zoom, unless the map was dragged', async () => {
  const { map, nearest, phone, drag } = await withMap(FUEL);
  await phone.fix(-30, 135);
  await nearest.show('fuel');
  expect(map.getState()).toMatchObject({ following: false, selection: { place: { name: 'Near' } } });
  map.closeSheet();
  expect(map.getState()).toMatchObject({ following: true, view: { lat: -30, zoom: 10 } });

  await nearest.show('fuel');
  await drag({ lat: -31, lon: 135, zoom: 9 });
  map.closeSheet();
  expect(map.getState()).toMatchObject({ following: false, view: { lat: -31 } });
});

test('with no fix, Nearest measures from the map centre as it was before the map moved', async () => {
  const { map, nearest, drag } = await withMap(FUEL);
  await drag({ lat: -31.9, lon: 135, zoom: 9 });
  await nearest.show('fuel');
  expect(map.getState()).toMatchObject({
    selection: { place: { name: 'Far' } },
    origin: { lat: -31.9, source: 'map-centre' },
  });
});

test('the selected point is drawn though its chip is off and it lies beyond the distance filter', async () => {
  const { markers, nearest, phone, settings } = await withMap(FUEL);
  settings.update({ categories: [], distanceFilterKm: 5 });
  await phone.fix(-30, 135);
  await nearest.show('fuel');
  await settle();
  expect(markers.getState().markers).toMatchObject([{ subject: { id: 'Near' }, look: { selected: true } }]);
});

test('a fix that changes no marker leaves the list of markers untouched', async () => {
  const { markers, phone } = await withMap(FUEL);
  await phone.fix(-30.45, 135);
  const before = markers.getState().markers;
  await phone.clock.advance(1000);
  await phone.fix(-30.4503, 135);
  expect(before).toHaveLength(1);
  expect(markers.getState().markers).toBe(before);
});

test('there are fewer than 200 markers, however many points and overlays are in view', async () => {
  const grid = (name, count) =>
    Array.from({ length: count }, (_, n) =>
      poi(`${name} ${n}`, 'pub', -30.6 + ((n * 0.618) % 1.2), 134.6 + (0.8 * n) / count),
    );
  const { map, markers, drag } = await withMap(grid('Pub', 5000));
  map.setOverlay('many', { markers: grid('Own', 1000).map((place) => placeMarker(place)) });
  await drag({ lat: -30, lon: 135, zoom: 10 });
  expect(markers.getState().markers.length).toBeGreaterThan(80);
  expect(markers.getState().markers.length).toBeLessThan(200);
});

test('after a jump, Nearest shows no answer from the place left behind', async () => {
  const { nearest, phone } = await withMap(FUEL);
  await phone.fix(-30, 135);
  const shown = [];
  nearest.subscribe(({ fuel }) => shown.push(fuel?.[0].name));
  await phone.clock.advance(1000);
  await phone.fix(-32.1, 135);
  expect(shown).toEqual([undefined, 'Far']);
});

test('a Nearest tap opens the result on its button while the database is busy', async () => {
  const { map, nearest, phone } = await withMap(FUEL);
  await phone.fix(-30, 135);
  phone.aroundSql = () => new Promise(() => {});
  await phone.clock.advance(1000);
  await phone.fix(-30.0002, 135);

  await nearest.show('fuel');

  expect(map.getState().selection).toMatchObject({ place: { name: 'Near' } });
});
