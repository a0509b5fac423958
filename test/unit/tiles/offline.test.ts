import { parseTileSources } from '@/lib/tiles/sources';
import { DAY, SECOND } from '@/lib/time/clock';

import {
  BIRDSVILLE,
  goodReply,
  HAWKER,
  noReply,
  pathsInView,
  sourceSetting,
  tilePhone,
  within,
} from './tile-phone';

const ONE = within(12, 3625, 2380);
const PATH = 'standard/12/3625/2380';

async function restartOffline(phone) {
  await phone.connect('none');
  await phone.launch();
  phone.asked.length = 0;
}

const states = async (phone) =>
  Object.fromEntries(Object.entries(await phone.app.tiles.coverages()).map(([id, { state }]) => [id, state]));

test('with one tile saved, its part of a deeper view is enlarged, up to three levels, and the rest is grey', async () => {
  const phone = await tilePhone();
  await phone.look(ONE);
  await restartOffline(phone);

  await phone.look(within(14, 14501, 9521));
  expect(phone.drawn('standard/14/14501/9521')).toBe(`64 px at 64,64 of ${PATH}`);
  expect(phone.state()).toMatchObject({ hint: 'lower-detail', base: { revision: 1 } });
  await phone.look(within(15, 29003, 19042));
  expect(phone.drawn('standard/15/29003/19042')).toBe(`32 px at 96,64 of ${PATH}`);

  for (const tile of [
    [14, 14520, 9521],
    [16, 58006, 38084],
  ]) {
    await phone.look(within(...tile));
    expect(phone.drawn(`standard/${tile.join('/')}`)).toBeUndefined();
    expect(phone.state().hint).toBe('not-saved');
  }
});

test('a tile with a life of one day still draws 90 days on', async () => {
  const phone = await tilePhone();
  phone.reply = (path) => goodReply(path, { 'Cache-Control': 'max-age=86400' });
  await phone.look(ONE);
  phone.clock.shift(90 * DAY);
  await restartOffline(phone);
  await phone.look(ONE);
  expect([phone.drawn(PATH), (await states(phone)).standard, phone.state().hint]).toEqual([
    PATH,
    'saved',
    null,
  ]);
});

test('tiles saved under one key still draw when the next build has another', async () => {
  const phone = await tilePhone({ setting: sourceSetting({}, ['standard'], '?key=A') });
  await phone.look(ONE);
  const { folder } = phone.state().base;
  phone.tiles.sources = parseTileSources(sourceSetting({}, ['standard'], '?key=B'));
  await restartOffline(phone);
  await phone.look(ONE);
  expect([phone.state().base.folder, phone.drawn(PATH)]).toEqual([folder, PATH]);
  expect(await states(phone)).toEqual({ standard: 'saved' });
});

test('zooming out works where the source allows fetching ahead', async () => {
  const phone = await tilePhone({ source: { fetchAhead: true } });
  await phone.look(HAWKER);
  const oneOut = pathsInView({ ...HAWKER, zoom: 9 });
  const centres = [8, 7, 6, 5, 4, 3].map((zoom) => pathsInView({ ...HAWKER, zoom })[0]);
  expect([...oneOut, ...centres].map(phone.drawn)).toEqual([...oneOut, ...centres]);
});

test('grey and enlarged tiles become real by themselves when the signal returns', async () => {
  const phone = await tilePhone();
  await phone.look(within(10, 905, 607));
  await phone.connect('none');
  const closer = { ...HAWKER, zoom: 11 };
  await phone.look(closer);
  const { revision } = phone.state().base;

  await phone.connect('cellular');
  await phone.clock.advance(2 * SECOND);
  expect(pathsInView(closer).map(phone.drawn)).toEqual(pathsInView(closer));
  expect(phone.state()).toMatchObject({ hint: null, base: { revision: revision + 1 } });
  expect([...phone.tiles.files.contents.keys()].filter((path) => path.endsWith('.enlarged'))).toEqual([]);
});

test('on a signal too weak to answer, a saved tile is enlarged within a second', async () => {
  const phone = await tilePhone();
  await phone.look(ONE);
  phone.reply = noReply;
  await phone.move(within(13, 7250, 4760));
  await phone.clock.advance(SECOND);
  expect(phone.drawn('standard/13/7250/4760')).toBe(`128 px at 0,0 of ${PATH}`);
});

test('an enlarged tile is made again from a closer one that has since been saved', async () => {
  const phone = await tilePhone();
  for (const online of [ONE, within(13, 7250, 4760)]) {
    await phone.move(online);
    await phone.connect('wifi');
    await phone.connect('none');
    await phone.look(within(14, 14501, 9521));
  }
  expect(phone.drawn('standard/14/14501/9521')).toBe('128 px at 128,128 of standard/13/7250/4760');
});

test('beyond the deepest level of a source, that level is fetched and enlarged', async () => {
  const phone = await tilePhone({ source: { maxZoom: 12 } });
  await phone.look(within(14, 14501, 9521));
  expect(phone.asked).toEqual([PATH]);
  expect(phone.drawn('standard/14/14501/9521')).toBe(`64 px at 64,64 of ${PATH}`);
  expect(phone.state()).toMatchObject({ hint: 'lower-detail', credit: 'standard', base: { maxZoom: 15 } });
  await phone.look(within(16, 58006, 38084));
  expect(phone.state().hint).toBe('not-covered');
});

test('for iOS the level below is filled too, with no further request and no hint', async () => {
  const phone = await tilePhone({ readsLevelBelow: true });
  await phone.look(HAWKER);
  expect(phone.asked).toEqual(pathsInView(HAWKER));
  for (const path of pathsInView(HAWKER, 'standard', 11))
    expect(phone.drawn(path)).toMatch(/^128 px .* standard\/10\//);
  expect(phone.state().hint).toBeNull();
});

test('each style says how much of the view it has, and the best is offered when this one has none', async () => {
  const phone = await tilePhone();
  const seen = {
    topo: HAWKER,
    cycle: within(10, 905, 607),
    topo2: { ...HAWKER, zoom: 8 },
    standard: BIRDSVILLE,
  };
  for (const [mapStyle, view] of Object.entries(seen)) {
    phone.app.map.viewChanged(view, true);
    phone.app.settings.update({ mapStyle });
    await phone.app.tiles.settled();
  }
  await phone.connect('none');
  expect(phone.state().offer).toBeNull();

  await phone.look(HAWKER);
  expect(await states(phone)).toEqual({
    standard: 'unsaved',
    satellite: 'unsaved',
    topo: 'saved',
    cycle: 'partly',
    topo2: 'partly',
  });
  expect(phone.state().offer).toBe('topo');
  phone.app.settings.update({ mapStyle: 'topo' });
  await phone.app.tiles.settled();
  expect(phone.state()).toMatchObject({ offer: null, hint: null, credit: 'topo' });
});

test('a style that Google draws is never fetched or called saved, and gives way when the signal goes', async () => {
  const phone = await tilePhone({ styles: ['cycle', 'topo2'] });
  await phone.look(HAWKER);
  expect(phone.state().base).toEqual({ kind: 'google', mapType: 'standard' });
  expect(phone.asked).toEqual([]);

  for (const mapStyle of ['cycle', 'topo']) {
    phone.app.settings.update({ mapStyle });
    await phone.app.tiles.settled();
  }
  expect(await states(phone)).toEqual({ cycle: 'saved', topo2: 'unsaved' });
  expect(phone.state().offer).toBeNull();

  phone.routes['/dns-query'] = noReply;
  await phone.clock.advance(40 * SECOND);
  expect(phone.state()).toMatchObject({ offer: 'cycle', credit: 'Map data © Google' });
});

test('the first frame after a restart is in the stored style', async () => {
  const phone = await tilePhone();
  phone.app.settings.update({ mapStyle: 'topo2' });
  await phone.look(ONE);
  await (
    await phone.launch({ headless: true })
  ).ready;
  expect(phone.state().base.folder).toBe('file:///tiles/topo2');
});
