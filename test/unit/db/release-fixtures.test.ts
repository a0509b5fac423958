import { cpSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';

import { SECOND } from '@/lib/time/clock';
import { settle } from '@/test/support/clock';
import { testPhone } from '@/test/support/runtime';
import { textOfTile } from '@/test/support/tiles';

const FIXTURES_DIRECTORY = join(__dirname, '../../fixtures');
const RELEASE_NAMES = readdirSync(FIXTURES_DIRECTORY).filter((name) => name.startsWith('release-'));

/** Adds each file under `directory` to the map `destination`, keyed by its relative path. */
function loadFiles(directory, destination) {
  for (const relativePath of readdirSync(directory, { recursive: true })) {
    const path = join(directory, relativePath);
    if (statSync(path).isFile()) destination.set(relativePath.replaceAll(sep, '/'), readFileSync(path));
  }
}

/** Launches the app on a copy of the fixture. It is offline, so a download cannot hide lost data. */
async function launchWithFixture(releaseName) {
  const directory = join(FIXTURES_DIRECTORY, releaseName);
  const phone = testPhone({ conditions: { connection: 'none' } });
  cpSync(join(directory, 'databases'), phone.folder, { recursive: true });
  loadFiles(join(directory, 'photos'), phone.photos.stored);
  loadFiles(join(directory, 'tiles'), phone.tiles.files.contents);
  const preferences = JSON.parse(readFileSync(join(directory, 'preferences.json'), 'utf8'));
  for (const [key, value] of Object.entries(preferences)) await phone.preferences.setItem(key, value);

  // The fixture's timestamps lie within the first 30 s of the test clock.
  phone.clock.shift(600 * SECOND);
  await phone.launch();
  return phone;
}

function readPersonalSchema(app) {
  return app.personal.withSql((sql) => sql.all('SELECT name, sql FROM sqlite_schema ORDER BY name'));
}

describe.each(RELEASE_NAMES)('the data stored by %s', (releaseName) => {
  let phone;
  let app;
  beforeEach(async () => {
    phone = await launchWithFixture(releaseName);
    app = phone.app;
  });
  afterEach(() => phone.kill());

  test('opens without an error message', () => {
    expect(app.notices.getState()).toMatchObject({ toast: null, storageFault: null });
  });

  test('migrates to the same personal schema as a new installation', async () => {
    const newPhone = testPhone();
    const expectedSchema = await readPersonalSchema(await newPhone.launch());
    await newPhone.kill();
    expect(await readPersonalSchema(app)).toEqual(expectedSchema);
  });

  test('keeps the settings', () => {
    expect(app.settings.getState()).toMatchObject({
      categories: ['brewery', 'tower'],
      mapStyle: 'topo2',
      distanceFilterKm: 50,
      alertOn: true,
      alertRadiusKm: 10,
      alertSound: false,
      alertVibrate: true,
      wifiOnlyUpdates: true,
      disclaimerAccepted: true,
    });
  });

  test('keeps the favourites', () => {
    expect(app.favourites.getState().items).toMatchObject([
      { id: 'p1', name: 'Royal Hotel', category: 'pub', lat: -30.02, lon: 135, openingNotes: 'Till late' },
      { id: 'p4', name: 'Closed Inn', category: 'pub', lat: -30.3, lon: 135.2, removed: true },
    ]);
  });

  test('keeps the custom point and its photo', () => {
    const points = app.customPoints.getState().items;
    expect(points).toMatchObject([
      { name: 'Dusk roos 🦘', kind: 'wildlife', note: `Bill's "100%" <b>tank</b>`, lat: -30.05, lon: 135.05 },
    ]);
    const photos = points[0].photoNames.map((name) => phone.photos.stored.get(name));
    expect(photos.map(textOfTile)).toEqual(['fixture photo']);
  });

  test('keeps the unsaved draft', () => {
    expect(app.customPoints.editor.getState().draft).toMatchObject({
      isNew: true,
      point: { name: 'Half typed', lat: -30.06, lon: 135.06 },
    });
  });

  test('keeps the crawls, their stop order and the selected crawl', () => {
    expect(app.crawls.getState().items).toMatchObject([
      {
        id: app.crawls.openId.getState(),
        name: 'Friday 🍺',
        stops: [{ name: 'Closed Inn', removed: true }, { name: 'Royal Hotel' }, { name: 'Ōmakau Brewing' }],
      },
      { name: 'Empty crawl', stops: [] },
    ]);
  });

  test('keeps the finished track, and the one that was being recorded', () => {
    const getTimestamp = (seconds) => Date.UTC(2027, 0, 7, 0, 0, seconds);
    const distanceM = expect.closeTo(222.4, 1);
    expect(app.tracks.getState().finished).toMatchObject([
      { name: 'Track 2', visible: true, distanceM, startedAt: getTimestamp(15), endedAt: getTimestamp(30) },
      {
        name: 'To the Royal',
        visible: false,
        distanceM,
        startedAt: getTimestamp(0),
        endedAt: getTimestamp(15),
      },
    ]);
  });

  test('keeps every track point', async () => {
    await app.tracks.setVisible(app.tracks.getState().finished[1], true);
    const { lines } = app.map.getState().overlays.tracks;
    expect(lines.map(({ path }) => path.map(({ lat, lon }) => `${lat.toFixed(3)}, ${lon}`))).toEqual([
      ['-30.010, 135', '-30.011, 135', '-30.012, 135'],
      ['-30.000, 135', '-30.001, 135', '-30.002, 135'],
    ]);
  });

  test('keeps the alert history, so only a new pub raises an alert', async () => {
    // The first two fixes are within the radius of the Royal Hotel, which has already raised an alert.
    for (const lat of [-30.013, -30.014, -30.2, -30.201]) {
      await phone.clock.advance(5 * SECOND);
      await phone.fix(lat, 135.05, { speedMs: 22 });
    }
    expect(phone.device.getState().alerts).toMatchObject([{ title: 'Ōmakau Brewing' }]);
  });

  test('keeps the cached weather', async () => {
    await app.weather.refresh();
    const { report } = app.weather.getState();
    expect(report.current).toMatchObject({ temperatureC: 31.4, conditions: 'dust' });
    expect(report.daily).toHaveLength(7);
  });

  test('keeps the point dataset', async () => {
    const pois = await app.points.queries.within({ lat: -30, lon: 135 }, ['pub', 'brewery', 'fuel'], 100_000);
    expect(app.points.getState().dataset).toMatchObject({ version: 2, poiCount: 3, etag: '"2"' });
    expect(pois.map(({ name }) => name)).toEqual(['Royal Hotel', "Bill's Roadhouse", 'Ōmakau Brewing']);
  });

  test('keeps the cached tile', async () => {
    app.map.viewChanged({ lat: -30.3, lon: 135.18, zoom: 10, width: 100, height: 100 }, true);
    await settle();
    await app.tiles.settled();
    expect((await app.tiles.coverages()).topo2.state).toBe('saved');
    expect(textOfTile(phone.tiles.files.contents.get('topo2/10/896/602'))).toBe('fixture tile');
  });
});
