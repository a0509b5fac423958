import { settle } from '../../support/clock';
import { poi, testPhone } from '../../support/runtime';
import { nodeDatabases } from '../../support/sqlite';
import { drive, southward, storedPoints } from '../tracks/support';
import { savePoint, updateData } from './support';

const royal = poi('Royal Hotel', 'pub', -32, 138, { openingNotes: 'Till late' });
const crown = poi('Crown Inn', 'pub', -32.01, 138);
const kept = ({ id, name, category, lat, lon }) => ({ id, name, category, lat, lon });
const removed = (place) => ({ ...kept(place), removed: true });

let phone;
beforeEach(async () => {
  phone = testPhone({ pois: [royal, crown] });
  await phone.launch();
});
afterEach(() => phone.kill());

describe.each([
  {
    what: 'a favourite',
    keep: (place) => phone.app.favourites.add(place),
    places: () => phone.app.favourites.getState().items,
  },
  {
    what: 'a crawl stop',
    keep: (place) => phone.app.crawls.addStop(place),
    places: () => phone.app.crawls.getState().items[0].stops,
  },
])('$what', ({ keep, places }) => {
  beforeEach(async () => {
    await keep(royal);
    await keep(crown);
    await settle();
  });

  test('is marked when an update removes its point, and unmarked when another brings it back', async () => {
    await updateData(phone, [crown]);
    expect(places()).toEqual([removed(royal), crown]);
    await phone.launch();
    expect(places()).toEqual([removed(royal), crown]);

    await updateData(phone, [royal, crown]);
    expect(places()).toEqual([royal, crown]);
  });

  test('follows a new name, category and position, and keeps the last of them', async () => {
    const changed = {
      ...royal,
      name: 'Royal Brewing',
      category: 'brewery',
      tag: 'BRW',
      lat: -32.5,
      lon: 138.5,
    };
    await updateData(phone, [changed, crown]);
    expect(places()).toEqual([changed, crown]);

    await updateData(phone, [crown]);
    await phone.launch();
    expect(places()).toEqual([removed(changed), crown]);
  });

  test('is marked when it was added from a sheet that an update had overtaken', async () => {
    const gone = poi('Gone Tavern', 'pub', -33, 138);
    await keep(gone);
    await settle();
    expect(places()).toEqual([royal, crown, removed(gone)]);
  });

  test('isn’t marked merely because there is no dataset', async () => {
    await phone.kill();
    await nodeDatabases(phone.folder).remove('points.db');
    phone.device.setState({ connection: 'none' });
    const app = await phone.launch();
    expect(app.points.getState().dataset).toBeNull();
    expect(places()).toEqual([kept(royal), kept(crown)]);
  });

  test('isn’t marked when the look-up itself finds the point database corrupt', async () => {
    phone.device.setState({ connection: 'none' });
    phone.aroundSql = (call, { name }) => {
      if (name !== 'points.db') return call();
      phone.aroundSql = (next) => next();
      throw new Error('database disk image is malformed');
    };
    await keep(poi('Third Tavern', 'pub', -33, 138));
    await settle();
    expect(phone.app.points.getState().dataset).toBeNull();
    expect(places().map((place) => place.removed)).toEqual([undefined, undefined, undefined]);
  });
});

test('an update that replaces every point leaves custom points and their photos whole', async () => {
  const point = await savePoint(phone, { note: 'By the tank', photos: ['file:///cache/a.jpg'] });
  await updateData(phone, [poi('New Hotel', 'pub', -20, 140)]);
  expect((await phone.launch()).customPoints.getState().items).toEqual([point]);
  expect([...phone.photos.stored.keys()]).toEqual(point.photoNames);
});

test('an update that replaces every point does not change a track or its points', async () => {
  await phone.app.tracks.startRecording();
  await drive(phone, southward(10));
  await phone.app.tracks.stopRecording();
  const expectedTracks = phone.app.tracks.getState().finished;

  await updateData(phone, [poi('New Hotel', 'pub', -20, 140)]);
  expect((await phone.launch()).tracks.getState().finished).toEqual(expectedTracks);
  expect((await storedPoints(phone)).map(({ lat, lon }) => [lat, lon])).toEqual(southward(10));
});
