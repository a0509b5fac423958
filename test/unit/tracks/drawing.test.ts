import { lonNear } from '@/lib/geo/box';
import { project, worldSize } from '@/lib/geo/mercator';
import { settle } from '@/test/support/clock';

import { drive, METRE, phoneWithTrack, recordingPhone, trackLines, windingRoad } from './support';

const SIZE = { width: 390, height: 640 };
const drawnPath = (phone) => trackLines(phone).flatMap(({ path }) => path);

/** How far, in screen points, the worst recorded point in view lies from the drawn line. */
function worstError(recorded, drawn, view) {
  const centre = project(view);
  const onScreen = ({ lat, lon }) => {
    const { x, y } = project({ lat, lon: lonNear(lon, view.lon) });
    return [(x - centre.x) * worldSize(view.zoom), (y - centre.y) * worldSize(view.zoom)];
  };
  let worst = -1;
  let leg = 0;
  for (const position of recorded) {
    const [x, y] = onScreen(position);
    if (Math.abs(x) < view.width / 2 && Math.abs(y) < view.height / 2) {
      const [[ax, ay], [bx, by]] = [onScreen(drawn[leg]), onScreen(drawn[leg + 1])];
      const foot = ((x - ax) * (bx - ax) + (y - ay) * (by - ay)) / ((bx - ax) ** 2 + (by - ay) ** 2);
      const along = Math.max(0, Math.min(1, foot));
      worst = Math.max(worst, Math.hypot(x - ax - along * (bx - ax), y - ay - along * (by - ay)));
    }
    while (drawn[leg + 1]?.lat === position.lat && drawn[leg + 1].lon === position.lon) leg++;
  }
  if (worst < 0) throw new Error('None of the track is in view.');
  return worst;
}

test.each([
  ['a 100,000-point track', () => windingRoad(100_000)],
  ['a track across 180°', () => windingRoad(2000, { lat: -44, lon: 179.8 })],
])('%s is drawn with few points, and true to a screen point at every zoom', async (_, makePath) => {
  const path = makePath();
  const phone = await phoneWithTrack(path);
  const { map } = await phone.launch();

  for (const [index, zoom] of [4, 7, 10, 13, 16, 16].entries()) {
    const view = { ...path[Math.floor((path.length * (index + 1)) / 7)], zoom, ...SIZE };
    map.viewChanged(view, true);
    const drawn = drawnPath(phone);
    expect(drawn.length).toBeLessThan(2000);
    expect([drawn[0], drawn.at(-1)]).toEqual([path[0], path.at(-1)]);
    expect(worstError(path, drawn, view)).toBeLessThanOrEqual(1);
  }
});

test('endless laps of one block are drawn more coarsely', async () => {
  const laps = Array.from({ length: 40_000 }, (_, index) => ({
    lat: -30 + 200 * METRE * Math.sin(index / 7),
    lon: 135 + 200 * METRE * Math.cos(index / 7),
  }));
  const phone = await phoneWithTrack(laps);
  const { map } = await phone.launch();
  map.viewChanged({ lat: -30, lon: 135, zoom: 16, ...SIZE }, true);
  expect(drawnPath(phone).length).toBeLessThan(5000);
});

test('while recording, a fix or a short pan leaves the long line as it is', async () => {
  const road = windingRoad(600);
  const fixes = road.map(({ lat, lon }) => [lat, lon]);
  const phone = await recordingPhone();
  phone.app.map.viewChanged({ ...road[500], zoom: 14, ...SIZE }, true);
  await drive(phone, fixes.slice(0, -1));
  const [body] = trackLines(phone);

  await drive(phone, fixes.slice(-1));
  phone.app.map.viewChanged({ ...road[599], zoom: 14, ...SIZE }, true);
  const [sameBody, tail] = trackLines(phone);
  expect(sameBody).toBe(body);
  expect([tail.path[0], tail.path.at(-1)]).toEqual([body.path.at(-1), road[599]]);
});

test('a recording with a spike after every point is drawn just as it is after a restart', async () => {
  const phone = await recordingPhone();
  const fixes = windingRoad(300).flatMap(({ lat, lon }) => [
    [lat + 0.1, lon],
    [lat, lon],
  ]);
  await drive(phone, fixes.slice(1));
  const live = trackLines(phone);
  expect(Math.max(...drawnPath(phone).map(({ lat }) => lat))).toBeLessThan(-31.95);
  await phone.launch();
  expect(trackLines(phone)).toEqual(live);
});

test('a track hidden while it is being read is not drawn', async () => {
  const phone = await phoneWithTrack(windingRoad(20_000));
  let pages = 0;
  phone.aroundSql = (call, { source }) => {
    const { tracks } = phone.app;
    if (source.includes('FROM track_point') && ++pages === 2)
      void tracks.setVisible(tracks.getState().finished[0], false);
    return call();
  };
  await phone.launch();
  await settle();
  expect([pages < 5, trackLines(phone)]).toEqual([true, []]);
});
