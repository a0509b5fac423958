import { DAY, SECOND } from '@/lib/time/clock';
import { pngTile } from '@/test/support/tiles';

import { BIRDSVILLE, goodReply, HAWKER, noReply, pathsInView, status, tilePhone, within } from './tile-phone';

const ONE = within(12, 3625, 2380);
const PATH = 'standard/12/3625/2380';
const tileRequests = (phone) => phone.requests.filter(({ url }) => url.includes('/tiles/'));

test('a view is fetched centre first, six at a time, under the name of the app', async () => {
  const phone = await tilePhone();
  phone.reply = noReply;
  await phone.move(HAWKER);
  expect(phone.asked).toEqual(pathsInView(HAWKER).slice(0, 6));
  expect(phone.asked[0]).toBe('standard/10/905/607');
  expect(tileRequests(phone)[0].headers).toEqual({ 'User-Agent': 'OutbackTravelMap/test' });
});

test('requests are dropped when the view moves on, and kept while it still needs them', async () => {
  const phone = await tilePhone();
  phone.reply = noReply;
  await phone.move(HAWKER);
  await phone.move({ ...HAWKER, lon: HAWKER.lon + 0.3 });
  expect(tileRequests(phone)[0].signal.aborted).toBe(false);
  expect(new Set(phone.asked).size).toBe(phone.asked.length);

  const earlier = tileRequests(phone);
  await phone.move(BIRDSVILLE);
  expect(earlier.every(({ signal }) => signal.aborted)).toBe(true);
});

test('a source that bars fetching ahead is asked only for what is on screen, and only once', async () => {
  const phone = await tilePhone();
  for (const view of [HAWKER, BIRDSVILLE, HAWKER]) await phone.look(view);
  expect(phone.asked).toEqual([...pathsInView(HAWKER), ...pathsInView(BIRDSVILLE)]);
});

test('coarser levels are fetched once the map is at rest', async () => {
  const phone = await tilePhone({ source: { fetchAhead: true } });
  await phone.move(HAWKER, false);
  expect(phone.asked).toEqual(pathsInView(HAWKER));
  await phone.look(HAWKER);
  expect([...new Set(phone.asked.map((path) => Number(path.split('/')[1])))]).toEqual([
    10, 9, 8, 7, 6, 5, 4, 3,
  ]);
});

test('a move that keeps the same tiles touches no database, file, network or state', async () => {
  const phone = await tilePhone({ source: { fetchAhead: true } });
  await phone.look(HAWKER);
  const work = jest.fn();
  phone.aroundSql = (call, { name }) => (name === 'tiles.db' ? work() : call());
  phone.reply = phone.tiles.files.size = work;
  phone.app.tiles.subscribe(work);
  for (let fix = 1; fix <= 20; fix++)
    await phone.move({ ...HAWKER, lat: HAWKER.lat + fix / 1e4 }, fix % 2 === 0);
  expect(work).not.toHaveBeenCalled();
});

test('subdomains and the order of a template are followed', async () => {
  const url = 'http://127.0.0.1/tiles/{s}/{z}/{y}/{x}@2x';
  const phone = await tilePhone({
    setting: JSON.stringify({ standard: { url, credit: 'x', subdomains: ['a', 'b'], tileSize: 512 } }),
  });
  phone.reply = (path) => new Response(pngTile(path, 512));
  await phone.look(ONE);
  expect(phone.drawn(PATH)).toBe('b/12/2380/3625@2x');
  expect(phone.state().base.tileSize).toBe(512);
});

test('of a page of HTML, no bytes, half a PNG and a whole one, only the last is stored', async () => {
  const phone = await tilePhone();
  const whole = pngTile('whole');
  const bodies = [
    '<html>Sign in to the roadhouse Wi-Fi</html>',
    '',
    whole.subarray(0, whole.length / 2),
    whole,
  ];
  phone.reply = () => new Response(bodies.shift());
  await phone.look(ONE);
  for (const wait of [2, 4, 8]) {
    expect(phone.tiles.files.contents.size).toBe(0);
    expect(phone.state().hint).toBe('not-loading');
    await phone.clock.advance(wait * SECOND);
  }
  expect(phone.drawn(PATH)).toBe('whole');
  expect(phone.state().hint).toBeNull();
});

test('a slow topo reply is never drawn or stored as cycle', async () => {
  const phone = await tilePhone();
  phone.reply = (path) =>
    path.startsWith('topo/')
      ? new Promise((resolve) => phone.clock.after(2 * SECOND, () => resolve(goodReply(path))))
      : goodReply(path);
  phone.app.settings.update({ mapStyle: 'topo' });
  await phone.move(ONE);
  phone.app.settings.update({ mapStyle: 'cycle' });
  expect(phone.state().base.folder).toBe('file:///tiles/cycle');
  await phone.clock.advance(3 * SECOND);
  expect([...phone.tiles.files.contents.keys()].map((path) => [path, phone.drawn(path)])).toEqual([
    ['cycle/12/3625/2380', 'cycle/12/3625/2380'],
  ]);
});

test('after a 429 the source is left alone for as long as it asks, wherever the map goes', async () => {
  const phone = await tilePhone();
  phone.reply = () => status(429, { 'Retry-After': '90' });
  await phone.look(HAWKER);
  phone.reply = (path) => goodReply(path);
  await phone.look(BIRDSVILLE);
  await phone.clock.advance(89 * SECOND);
  expect(phone.asked).toHaveLength(6);
  expect(phone.state().hint).toBe('not-loading');
  await phone.clock.advance(SECOND);
  expect(pathsInView(BIRDSVILLE).map(phone.drawn)).toEqual(pathsInView(BIRDSVILLE));
});

test('the wait doubles with each 5xx, up to a minute, and other styles go on', async () => {
  const phone = await tilePhone();
  const start = phone.clock.now();
  const times = [];
  phone.reply = (path) =>
    path === PATH ? times.push((phone.clock.now() - start) / SECOND) && status(503) : goodReply(path);
  await phone.look(ONE);
  await phone.clock.advance(200 * SECOND);
  expect(times).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);

  phone.app.settings.update({ mapStyle: 'cycle' });
  await phone.app.tiles.settled();
  expect(phone.drawn('cycle/12/3625/2380')).toBeDefined();
});

test('a request that hangs is given up and made again', async () => {
  const phone = await tilePhone();
  phone.reply = noReply;
  await phone.move(ONE);
  phone.reply = (path) => goodReply(path);
  await phone.clock.advance(17 * SECOND);
  expect(phone.drawn(PATH)).toBe(PATH);
});

test('an old tile is checked by its ETag, replaced if it has changed, and kept if the source fails', async () => {
  const phone = await tilePhone();
  async function revisit(days, reply) {
    await phone.kill();
    phone.clock.shift(days * DAY);
    phone.reply = reply;
    await phone.launch();
    await phone.look(ONE);
    return [phone.asked.splice(0).length, phone.drawn(PATH)];
  }
  const aDay = { 'Cache-Control': 'public, max-age=86400' };

  expect(await revisit(0, () => goodReply('first', { ...aDay, ETag: '"1"' }))).toEqual([1, 'first']);
  expect(await revisit(2, () => status(304, aDay))).toEqual([1, 'first']);
  expect(tileRequests(phone).at(-1).headers['If-None-Match']).toBe('"1"');
  expect(await revisit(0.5, noReply)).toEqual([0, 'first']);
  expect(await revisit(1, () => status(500))).toEqual([1, 'first']);
  expect(await revisit(0, () => goodReply('second'))).toEqual([1, 'second']);
});

test.each([
  ['a 404', () => status(404)],
  ['a placeholder image', () => goodReply('No data here')],
])('where the source answers with %s, the level above is enlarged', async (_, nothing) => {
  const phone = await tilePhone({ source: { placeholderBytes: pngTile('No data here').length } });
  phone.reply = (path) => (path === PATH ? nothing() : goodReply(path));
  await phone.look(ONE);
  await phone.clock.advance(120 * SECOND);
  expect(phone.drawn(PATH)).toBe('128 px at 128,0 of standard/11/1812/1190');
  expect(phone.asked).toHaveLength(2);
});

test('nothing is fetched while the app is off screen', async () => {
  const phone = await tilePhone();
  phone.device.setState({ visible: false });
  await phone.look(ONE);
  expect(phone.asked).toEqual([]);
  phone.device.setState({ visible: true });
  await phone.app.tiles.settled();
  expect(phone.asked).toEqual([PATH]);
});

test('the map reloads once for a view that arrives promptly, and at intervals for a slow one', async () => {
  const phone = await tilePhone({ source: { fetchAhead: true } });
  await phone.move(HAWKER);
  await phone.clock.advance(5 * SECOND);
  expect(phone.state().base.revision).toBe(1);

  const times = [];
  phone.app.tiles.subscribe(({ base }, before) => base !== before.base && times.push(phone.clock.now()));
  let delay = 0;
  phone.reply = (path) =>
    new Promise((resolve) => phone.clock.after((delay += 200), () => resolve(goodReply(path))));
  await phone.move(BIRDSVILLE);
  await phone.clock.advance(10 * SECOND);
  expect(times.length).toBeGreaterThan(2);
  expect(Math.min(...times.slice(1).map((time, at) => time - times[at]))).toBeGreaterThanOrEqual(700);
});
