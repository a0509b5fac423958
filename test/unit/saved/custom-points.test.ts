import { hasChanges, noteProblem } from '@/lib/saved/draft';

import { settle } from '../../support/clock';
import { testPhone } from '../../support/runtime';
import { AWKWARD_TEXTS, draftPoint, fillDisk, hangAt, savePoint } from './support';

let phone;
beforeEach(async () => {
  phone = testPhone();
  await phone.launch();
});
afterEach(() => phone.kill());

const points = () => phone.app.customPoints.getState().items;
const editor = () => phone.app.customPoints.editor;
const markers = () => phone.app.map.getState().overlays.custom.markers;

test('a saved point is listed and drawn, also after a restart', async () => {
  const { id } = await savePoint(phone, {
    name: '  Dusk roos ',
    kind: 'wildlife',
    note: 'By the tank\n6 pm',
  });
  expect(editor().getState().draft).toBeNull();

  await phone.launch();
  expect(editor().getState().draft).toBeNull();
  expect(points()).toEqual([
    {
      id,
      name: 'Dusk roos',
      kind: 'wildlife',
      note: 'By the tank\n6 pm',
      lat: -31.5,
      lon: 138.6,
      photoNames: [],
    },
  ]);
  expect(markers()).toMatchObject([
    { lat: -31.5, lon: 138.6, look: { badge: 'wildlife' }, subject: { kind: 'custom', id } },
  ]);
});

test('editing changes the one point, and deleting takes it off the list and the map', async () => {
  const { id } = await savePoint(phone);
  phone.app.customPoints.edit(id);
  editor().update({ name: 'Dawn roos', kind: 'lookout' });
  await editor().save();
  await phone.launch();
  expect(points()).toMatchObject([{ id, name: 'Dawn roos', kind: 'lookout' }]);

  phone.app.customPoints.edit(id);
  await editor().deletePoint();
  expect(markers()).toEqual([]);
  await phone.launch();
  expect(points()).toEqual([]);
});

test('a press beyond 180° is stored as a real longitude', () => {
  phone.app.customPoints.add({ lat: -44, lon: 183.5 });
  expect(editor().getState().draft.point.lon).toBe(-176.5);
});

test.each([
  ['no name', { name: ' ' }, 0],
  ['a name of 60 emoji', { name: '🦘'.repeat(60) }, 1],
  ['a name of 61 letters', { name: 'a'.repeat(61) }, 0],
  ['a note of 1,000 emoji', { note: '🦘'.repeat(1000) }, 1],
  ['a note of 1,001 letters', { note: 'a'.repeat(1001) }, 0],
])('%s is saved whole or stays in the editor whole', async (_, fields, count) => {
  await savePoint(phone, fields);
  expect(points()).toHaveLength(count);
  expect(points()[0] ?? editor().getState().draft.point).toMatchObject(fields);
});

test('a long note is told its length', () => {
  expect(noteProblem('a'.repeat(1200))).toBe('Use at most 1,000 characters. This has 1,200.');
});

test('names and notes stay plain text', async () => {
  const typed = AWKWARD_TEXTS.map((text) => ({ name: text, note: `${text}\n${text}` }));
  for (const fields of typed) await savePoint(phone, fields);
  await phone.launch();
  expect(points()).toMatchObject(typed);
});

test('only a real change counts as one to ask about', async () => {
  phone.app.customPoints.edit((await savePoint(phone)).id);
  editor().update({ note: 'x' });
  expect(hasChanges(editor().getState().draft)).toBe(true);
  editor().update({ note: '' });
  expect(hasChanges(editor().getState().draft)).toBe(false);
});

test('a failed save keeps what was typed, says why, and works on the next try', async () => {
  await draftPoint(phone, { note: 'By the tank', photos: ['file:///cache/a.jpg'] });
  const { draft } = editor().getState();
  const freeSpace = fillDisk(phone);
  await editor().save();
  expect(editor().getState()).toMatchObject({
    draft,
    failure: 'Couldn’t save. The phone’s storage is full.',
  });
  expect(points()).toEqual([]);

  freeSpace();
  await editor().save();
  expect(points()).toEqual([draft.point]);
  expect(phone.photos.stored.size).toBe(1);
});

describe('a kill', () => {
  const typed = { name: 'Dusk roos', note: 'By the tank' };

  test.each([
    ['while typing', () => {}],
    ['before the row is committed', () => (hangAt(phone, /^COMMIT/), editor().save())],
    [
      'after the row is committed',
      () => {
        jest.spyOn(phone.preferences, 'removeItem').mockReturnValueOnce(new Promise(() => {}));
        void editor().save();
      },
    ],
  ])('%s reopens the editor, and saving then makes one point', async (_, act) => {
    await draftPoint(phone, { ...typed, photos: ['file:///cache/a.jpg'] });
    act();
    await settle();

    await phone.launch();
    expect(editor().getState().draft.point).toMatchObject(typed);
    await editor().save();
    await phone.launch();
    expect(points()).toMatchObject([{ ...typed, photoNames: [expect.any(String)] }]);
    expect([...phone.photos.stored.keys()]).toEqual(points()[0].photoNames);
  });

  test('with nothing changed opens on the map, not in the editor', async () => {
    phone.app.customPoints.edit((await savePoint(phone)).id);
    await editor().addPhotos('camera');
    await phone.launch();
    expect(editor().getState().draft).toBeNull();
  });
});
