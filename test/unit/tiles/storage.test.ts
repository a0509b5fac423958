import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { tilePath } from '@/lib/tiles/grid';
import { bytesHeld } from '@/lib/tiles/room';
import { SECOND } from '@/lib/time/clock';

import { BIRDSVILLE, goodReply, HAWKER, pathsInView, readIndex, tilePhone, within } from './tile-phone';

const summary = (phone) => readIndex(phone.folder).map((row) => `${tilePath(row)} ${row.kind} ${row.bytes}`);
const fail = (message) => () => {
  throw new Error(message);
};

async function phoneWithBothKinds() {
  const phone = await tilePhone();
  await phone.look(HAWKER);
  await phone.connect('none');
  await phone.look({ ...HAWKER, zoom: 12 });
  return phone;
}

test('a corrupt index is made again from the files, and loses no tile', async () => {
  const phone = await phoneWithBothKinds();
  const before = summary(phone);
  const size = bytesHeld(phone.state().totals);
  await phone.kill();
  writeFileSync(join(phone.folder, 'tiles.db'), 'Not a database. '.repeat(500));

  await phone.launch();
  await phone.look(HAWKER);
  expect(summary(phone)).toEqual(before);
  expect(bytesHeld(phone.state().totals)).toBe(size);
  expect(phone.app.notices.getState().toast).toBeNull();
});

test.each(['SELECT * FROM tiles', 'UPDATE tiles', 'INSERT INTO tiles'])(
  'so is one that proves corrupt in use, at %s',
  async (statement) => {
    const phone = await phoneWithBothKinds();
    const before = summary(phone);
    const corrupt = jest.fn(fail('database disk image is malformed'));
    phone.aroundSql = (call, { source }) =>
      source.startsWith(statement) && corrupt.mock.calls.length === 0 ? corrupt() : call();
    await phone.look(within(11, 1811, 1215));
    expect(corrupt).toHaveBeenCalled();
    expect(summary(phone).filter((row) => !row.startsWith('standard/11/1811/1215 enlarged'))).toEqual(before);
    expect(summary(phone)).toHaveLength(before.length + 1);
  },
);

test('an index restored from a backup, without its files, claims nothing', async () => {
  const phone = await phoneWithBothKinds();
  phone.tiles.files.contents.clear();
  await phone.launch();
  expect(summary(phone)).toEqual([]);
  expect(bytesHeld(phone.state().totals)).toBe(0);
});

test('a file that has gone is noticed when it is next viewed, and fetched again', async () => {
  const phone = await tilePhone();
  await phone.look(HAWKER);
  await phone.look(BIRDSVILLE);
  const [centre] = pathsInView(HAWKER);
  phone.tiles.files.contents.delete(centre);
  await phone.look(HAWKER);
  expect(phone.drawn(centre)).toBe(centre);
});

test('starting reads the same few files however many are held', async () => {
  const phone = await tilePhone();
  for (let step = 0; step < 10; step++) await phone.look({ ...HAWKER, lon: 120 + step });
  const calls = ['size', 'list'].map((name) => jest.spyOn(phone.tiles.files, name));
  await phone.launch();
  expect(calls.map(({ mock }) => mock.calls.length)).toEqual([4, 1]);
});

test('on a full disk what is saved still draws, the map says why the rest does not, and it recovers', async () => {
  const phone = await tilePhone();
  await phone.look(HAWKER);
  const write = jest.spyOn(phone.tiles.files, 'write').mockImplementation(fail('ENOSPC'));
  phone.aroundSql = (call, { name, source }) =>
    name === 'tiles.db' && !source.startsWith('SELECT') ? fail('database or disk is full')() : call();

  await phone.look(BIRDSVILLE);
  expect(phone.state().hint).toBe('storage-full');
  await phone.look(HAWKER);
  expect([phone.state().hint, (await phone.app.tiles.coverages()).standard.state]).toEqual([null, 'saved']);

  await phone.look(BIRDSVILLE);
  write.mockRestore();
  phone.aroundSql = (call) => call();
  await phone.clock.advance(60 * SECOND);
  expect(pathsInView(BIRDSVILLE).map(phone.drawn)).toEqual(pathsInView(BIRDSVILLE));
  expect(phone.state().hint).toBeNull();
});

test('on a nearly full disk new tiles take the place of the oldest', async () => {
  const phone = await tilePhone();
  const views = [901, 902, 903, 904].map((x) => within(10, x, 607));
  for (const view of views.slice(0, 3)) await phone.look(view);
  phone.tiles.files.freeBytes = async () => 50e6;
  await phone.look(views[3]);
  expect([...phone.tiles.files.contents.keys()]).toEqual(views.slice(1).flatMap((view) => pathsInView(view)));
});

test('a disk that stays full does not drain the cache', async () => {
  const phone = await tilePhone();
  await phone.look(HAWKER);
  Object.assign(phone.tiles.files, { freeBytes: async () => 0, write: fail('ENOSPC') });
  await phone.look(BIRDSVILLE);
  await phone.clock.advance(300 * SECOND);
  expect(phone.tiles.files.contents.size).toBe(pathsInView(HAWKER).length - 1);
});

test('clearing drops the layer, every file and any reply on its way, and fetches nothing until the map is shown', async () => {
  const phone = await tilePhone();
  await phone.look(HAWKER);
  phone.reply = (path) => new Promise((resolve) => phone.clock.after(SECOND, () => resolve(goodReply(path))));
  await phone.move(BIRDSVILLE);

  await phone.app.tiles.clear();
  expect([phone.state().base.epoch, bytesHeld(phone.state().totals)]).toEqual([1, 0]);
  await phone.clock.advance(60 * SECOND);
  expect([phone.tiles.files.contents.size, summary(phone)]).toEqual([0, []]);

  phone.app.tiles.retry();
  await phone.clock.advance(5 * SECOND);
  expect(pathsInView(BIRDSVILLE).map(phone.drawn)).toEqual(pathsInView(BIRDSVILLE));
});

test('clearing works on a disk too full for the index to be written', async () => {
  const phone = await phoneWithBothKinds();
  const { contents } = phone.tiles.files;
  phone.aroundSql = (call, { source }) =>
    contents.size > 0 && !source.startsWith('SELECT') ? fail('database or disk is full')() : call();
  await phone.app.tiles.clear();
  expect([contents.size, summary(phone), phone.app.notices.getState().toast]).toEqual([0, [], null]);
});
