import { boxOfRange } from '@/lib/tiles/grid';
import { bytesHeld } from '@/lib/tiles/room';
import { MINUTE, SECOND } from '@/lib/time/clock';

import { BIRDSVILLE, goodReply, HAWKER, noReply, pathsInView, status, tilePhone, within } from './tile-phone';

async function overHawker(source = {}) {
  const phone = await tilePhone({ source: { fetchAhead: true, ...source } });
  await phone.look(HAWKER);
  phone.asked.length = 0;
  const { area } = phone.app.tiles;
  return { phone, area, choices: await area.estimate(), saving: () => area.getState().saving };
}

describe('Save this area', () => {
  test('fetches as much as it estimated, after which any view within it is saved', async () => {
    const { phone, area, choices, saving } = await overHawker();
    expect(choices.map(({ detail }) => detail)).toEqual(['Roads', 'Tracks', 'Streets']);
    const [roads] = choices;
    const before = bytesHeld(phone.state().totals);
    await area.save(roads);
    await phone.app.tiles.settled();
    expect(saving()).toMatchObject({ ending: 'saved', doneTiles: roads.missingTiles });
    expect(phone.asked).toHaveLength(roads.missingTiles);
    expect((bytesHeld(phone.state().totals) - before) / roads.missingBytes).toBeCloseTo(1, 1);

    const closest = pathsInView(HAWKER, 'standard', 12);
    expect(closest.map(phone.drawn)).toEqual(closest);
    expect((await area.estimate())[0].missingTiles).toBe(0);
  });

  test('can be cancelled, and then fetches only what is missing', async () => {
    const { phone, area, choices, saving } = await overHawker();
    phone.reply = (path) => (phone.asked.length > 30 ? noReply() : goodReply(path));
    const first = area.save(choices[0]);
    await phone.clock.advance(SECOND);
    expect(saving()).toMatchObject({ ending: null, doneTiles: 30 });
    area.dismiss();
    await first;
    await phone.clock.advance(MINUTE);
    expect([saving(), phone.asked.splice(0).length]).toEqual([null, 34]);

    phone.reply = (path) => goodReply(path);
    await area.save((await area.estimate())[0]);
    expect(phone.asked).toHaveLength(choices[0].missingTiles - 30);
  });

  test('lets the view go first, and keeps to its own style', async () => {
    const { phone, area, choices, saving } = await overHawker();
    phone.reply = (path) => (path.startsWith('standard') ? noReply() : goodReply(path));
    void area.save(choices[0]);
    await phone.clock.advance(SECOND);
    phone.app.settings.update({ mapStyle: 'topo' });
    await phone.look(BIRDSVILLE);
    expect(pathsInView(BIRDSVILLE, 'topo').map(phone.drawn)).toEqual(pathsInView(BIRDSVILLE, 'topo'));
    expect(saving()).toMatchObject({ ending: null, area: { style: 'standard' } });
  });

  test('waits out a loss of signal', async () => {
    const { phone, area, choices, saving } = await overHawker();
    await phone.connect('none');
    void area.save(choices[0]);
    await phone.clock.advance(10 * MINUTE);
    expect(saving()).toMatchObject({ ending: null, waiting: true });
    await phone.connect('wifi');
    await phone.clock.advance(5 * SECOND);
    expect(saving()).toMatchObject({ ending: 'saved', doneTiles: choices[0].missingTiles });
  });

  test('holds a wake lock until the download completes', async () => {
    const { phone, area, choices } = await overHawker();
    const completion = area.save(choices[0]);
    expect(phone.device.getState().awake).toBe(true);
    await completion;
    expect(phone.device.getState().awake).toBe(false);
  });

  test('releases the wake lock when cancelled', async () => {
    const { phone, area, choices } = await overHawker();
    const completion = area.save(choices[0]);
    area.dismiss();
    await completion;
    expect(phone.device.getState().awake).toBe(false);
  });

  test('releases the wake lock while there is no signal', async () => {
    const { phone, area, choices } = await overHawker();
    await phone.connect('none');
    void area.save(choices[0]);
    await phone.clock.advance(MINUTE);
    expect(phone.device.getState().awake).toBe(false);
  });

  test('saves the rest around a broken tile, and does not call the area saved', async () => {
    const { phone, area, choices, saving } = await overHawker();
    phone.reply = (path) => (path === phone.asked[0] ? status(500) : goodReply(path));
    void area.save(choices[0]);
    await phone.clock.advance(MINUTE);
    expect(saving()).toMatchObject({ ending: 'incomplete', doneTiles: choices[0].missingTiles - 1 });
  });

  test('gives up on a source that refuses everything', async () => {
    const { phone, area, choices, saving } = await overHawker();
    phone.reply = () => status(403);
    void area.save(choices[2]);
    await phone.clock.advance(10 * MINUTE);
    expect(saving().ending).toBe('incomplete');
    expect(phone.asked.length).toBeLessThan(30);
  });

  test('refuses what will not fit, before any request', async () => {
    const { phone, area, saving } = await overHawker();
    phone.tiles.files.freeBytes = async () => 100.1e6;
    expect((await area.estimate()).map(({ exceeds }) => exceeds)).toEqual([null, 'disk', 'disk']);

    await phone.look({ ...HAWKER, zoom: 3 });
    phone.asked.length = 0;
    await area.save((await area.estimate())[2]);
    expect([saving().ending, phone.asked]).toEqual(['cache', []]);
  });

  test('stops when the disk fills up meanwhile', async () => {
    const { phone, area, choices, saving } = await overHawker();
    phone.tiles.files.freeBytes = async () => (phone.asked.length > 100 ? 1e6 : 1e9);
    await area.save(choices[1]);
    expect(saving().ending).toBe('disk');
    expect(phone.asked.length).toBeLessThanOrEqual(200);
  });

  test.each([
    [{ fetchAhead: false }, []],
    [{ bounds: [166, -48, 179, -34] }, []],
    [{ maxZoom: 13 }, ['Roads', 'Tracks']],
  ])('offers only what a source with %j allows', async (source, details) => {
    expect((await overHawker(source)).choices.map(({ detail }) => detail)).toEqual(details);
  });

  test('counts a tile once where two sources overlap', async () => {
    const source = (bounds) => ({
      url: 'http://127.0.0.1/tiles/{z}/{x}/{y}',
      credit: 'x',
      fetchAhead: true,
      bounds,
    });
    const standard = [source([130, -40, 138.5, -31.8]), source([138.3, -32, 150, -20])];
    const phone = await tilePhone({ setting: JSON.stringify({ standard }) });
    await phone.look(HAWKER);
    phone.asked.length = 0;
    const [roads] = await phone.app.tiles.area.estimate();
    await phone.app.tiles.area.save(roads);
    expect(phone.asked).toHaveLength(roads.missingTiles);
  });
});

describe('Show saved areas', () => {
  const shadesAt = (phone, { lat, lon }) =>
    phone
      .state()
      .shading.boxes.filter((box) => lat > box.south && lat <= box.north && lon >= box.west && lon < box.east)
      .length;

  test('shades closer detail darker, and shows a gap in a route, at every zoom', async () => {
    const phone = await tilePhone();
    const spots = [within(14, 14491, 9723), within(10, 907, 607), within(8, 228, 151), within(5, 28, 18)];
    for (const spot of spots) await phone.look(spot);
    await phone.connect('none');
    phone.app.tiles.showSavedAreas(true);

    for (const zoom of [5, 8, 11, 14, 19])
      for (const [spot, shades] of [
        [spots[0], 3],
        [spots[1], 2],
        [spots[2], 1],
        [within(10, 906, 607), 0],
      ]) {
        await phone.look({ ...spot, zoom });
        expect([zoom, shadesAt(phone, spot)]).toEqual([zoom, shades]);
      }
  });

  test('joins neighbours into one box, follows new tiles and the style, and can be hidden', async () => {
    const phone = await tilePhone();
    phone.app.tiles.showSavedAreas(true);
    await phone.move(HAWKER);
    await phone.clock.advance(2 * SECOND);
    const box = boxOfRange({ z: 10, left: 904, right: 906, top: 606, bottom: 609 });
    expect(phone.state().shading.boxes).toEqual([box, box]);

    await phone.connect('none');
    phone.app.settings.update({ mapStyle: 'topo' });
    await phone.app.tiles.settled();
    expect(phone.state().shading.boxes).toEqual([]);
    phone.app.tiles.showSavedAreas(false);
    expect(phone.state().shading).toBeNull();
  });
});
