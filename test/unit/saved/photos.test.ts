import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { CAMERA_REFUSED } from '@/lib/saved/draft';

import { settle } from '../../support/clock';
import { testPhone } from '../../support/runtime';
import { draftPoint, fillDisk, savePoint, toastOf } from './support';

const [A, B, ...MORE] = [...'abcdefg'].map((letter) => `file:///cache/${letter}.jpg`);

let phone;
beforeEach(async () => {
  phone = testPhone();
  await phone.launch();
});
afterEach(() => phone.kill());

const editor = () => phone.app.customPoints.editor;
const onDisk = () => [...phone.photos.stored.values()];
const drafted = () =>
  editor()
    .getState()
    .draft.point.photoNames.map((name) => phone.photos.stored.get(name));

test('a photo is copied under a relative name that keeps its extension', async () => {
  const { photoNames } = await savePoint(phone, { photos: ['file:///var/app.id/IMG 1.HEIC'] });
  expect(photoNames).toEqual([expect.stringMatching(/^[\da-f-]{36}\.HEIC$/)]);
  expect([...phone.photos.stored.keys()]).toEqual(photoNames);
});

test('a point takes five photos, and says that more were left out', async () => {
  await draftPoint(phone, { photos: [A, B] });
  const pick = jest.spyOn(phone.photos.picker, 'pick').mockResolvedValue(MORE);
  await editor().addPhotos('library');
  expect(drafted()).toEqual([A, B, ...MORE.slice(0, 3)]);
  expect(onDisk()).toHaveLength(5);
  expect(editor().getState().photoProblem).toBe('A point holds 5 photos. The rest were left out.');

  await editor().addPhotos('camera');
  expect(pick.mock.calls).toEqual([['library', 3]]);
});

test('a new photo goes when it is removed, or when the point is cancelled', async () => {
  await draftPoint(phone, { photos: [A, B] });
  await editor().removePhoto(editor().getState().draft.point.photoNames[0]);
  expect(onDisk()).toEqual([B]);
  await editor().cancel();
  expect(onDisk()).toEqual([]);
});

test.each([
  ['cancel', [A]],
  ['save', [B]],
  ['deletePoint', []],
])('after a saved photo is swapped for another, %s keeps the right ones', async (action, left) => {
  const { id, photoNames } = await savePoint(phone, { photos: [A] });
  phone.app.customPoints.edit(id);
  await editor().removePhoto(photoNames[0]);
  phone.photos.picks = [B];
  await editor().addPhotos('camera');
  expect(onDisk()).toEqual([A, B]);

  await editor()[action]();
  expect(onDisk()).toEqual(left);
});

test('removing a point deletes its photos alone, and only once its row has gone', async () => {
  const point = await savePoint(phone, { photos: [A] });
  await savePoint(phone, { photos: [B] });
  const freeSpace = fillDisk(phone);
  await phone.app.customPoints.remove(point);
  expect(toastOf(phone.app)).toBe('Couldn’t delete the point. The phone’s storage is full.');
  expect(onDisk()).toEqual([A, B]);

  freeSpace();
  await phone.app.customPoints.remove(point);
  expect(onDisk()).toEqual([B]);
});

test('a copy that fails part-way leaves no file, keeps the earlier photos and says why', async () => {
  phone.photos.files.copyIn = async (uri, name) => {
    phone.photos.stored.set(name, uri);
    if (uri === B) throw new Error('ENOSPC');
  };
  await draftPoint(phone, { photos: [A, B] });
  expect(drafted()).toEqual([A]);
  expect(onDisk()).toEqual([A]);
  expect(editor().getState().photoProblem).toBe('Couldn’t add the photo. The phone’s storage is full.');
});

test('a refused camera is explained, and the point can still be saved', async () => {
  await draftPoint(phone, { photos: 'refused' });
  expect(editor().getState().photoProblem).toBe(CAMERA_REFUSED);
  await editor().save();
  expect(phone.app.customPoints.getState().items).toHaveLength(1);
});

test('a slow pick holds up Save, and never lands in a later point', async () => {
  await draftPoint(phone);
  let arrive;
  jest.spyOn(phone.photos.picker, 'pick').mockReturnValueOnce(new Promise((resolve) => (arrive = resolve)));
  const adding = editor().addPhotos('library');
  await editor().save();
  expect(phone.app.customPoints.getState().items).toEqual([]);

  await editor().cancel();
  await draftPoint(phone, { name: 'Another' });
  arrive([A]);
  await adding;
  expect(drafted()).toEqual([]);
  expect(onDisk()).toEqual([]);
});

describe('when Android closes the app behind the camera', () => {
  beforeEach(async () => {
    phone.app.customPoints.edit((await savePoint(phone, { photos: [A] })).id);
    phone.photos.picks = new Promise(() => {});
    void editor().addPhotos('camera');
    await settle();
  });

  test.each([
    ['its process', () => phone.launch()],
    ['only its screens', () => phone.app.customPoints.start()],
  ])('and ends %s, the editor comes back with the photo', async (_, reopen) => {
    phone.photos.pending = [B];
    await reopen();
    await settle();
    expect(drafted()).toEqual([A, B]);
    expect(editor().getState().busy).toBeNull();
  });

  test('and the photo is lost, the editor comes back and says so', async () => {
    phone.photos.picker.recover = () => Promise.reject(new Error('Failed to read it.'));
    await phone.launch();
    expect(editor().getState().photoProblem).toBe('Couldn’t add the photo. Failed to read it.');
  });
});

describe('at launch', () => {
  beforeEach(async () => {
    await savePoint(phone, { photos: [A] });
    await draftPoint(phone, { photos: [B] });
    await phone.kill();
    phone.photos.stored.set('stray.jpg', 'stray');
  });

  test('a photo that belongs to nothing is swept up', async () => {
    await phone.launch();
    expect(onDisk()).toEqual([A, B]);
  });

  test('nothing is swept if the personal database can’t be read', async () => {
    writeFileSync(join(phone.folder, 'personal.db'), 'not a database'.repeat(100));
    const app = await phone.launch();
    expect(app.customPoints.getState().fault).toMatch(/is damaged/);
    expect(onDisk()).toEqual([A, B, 'stray']);
  });

  test('nothing is swept if the draft can’t be read', async () => {
    phone.preferences.getItem = () => Promise.reject(new Error('Storage is locked.'));
    await phone.launch();
    expect(onDisk()).toEqual([A, B, 'stray']);
  });
});
