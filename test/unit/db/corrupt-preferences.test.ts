import { newDraft } from '@/lib/saved/draft';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { testPhone } from '@/test/support/runtime';

import { savePoint, toastOf } from '../saved/support';

function serializeDraft(pointFields) {
  const draft = newDraft('draft-id', { lat: -32, lon: 138 });
  return JSON.stringify({ ...draft, point: { ...draft.point, ...pointFields } });
}

let phone;
beforeEach(() => {
  phone = testPhone();
});
afterEach(() => phone.kill());

test('the app launches with the default settings if the stored ones are corrupt', async () => {
  await phone.preferences.setItem('settings', '{"alertRadiusKm":15,"alertOn":fal');
  const { settings } = await phone.launch();
  expect(settings.getState()).toEqual(DEFAULT_SETTINGS);
});

test.each([
  ['truncated JSON', serializeDraft({ name: 'Dusk roos' }).slice(0, 40)],
  ['no point', '{"opened":{}}'],
  ['a name that is not a string', serializeDraft({ name: 7 })],
  ['an unknown kind', serializeDraft({ kind: 'winery' })],
  ['no latitude', serializeDraft({ lat: null })],
  ['photo names that are not an array', serializeDraft({ photoNames: 'a.jpg' })],
])('a stored draft with %s is discarded with a message', async (_, storedText) => {
  await phone.preferences.setItem('point-draft', storedText);
  const app = await phone.launch();

  expect(app.customPoints.editor.getState().draft).toBeNull();
  expect(toastOf(app)).toBe('Couldn’t reopen the point you were editing.');
  expect(await phone.preferences.getItem('point-draft')).toBeNull();
});

test('a corrupt draft does not affect saved points or their photos', async () => {
  await phone.launch();
  const point = await savePoint(phone, { photos: ['file:///cache/roos.jpg'] });
  await phone.preferences.setItem('point-draft', '{');

  expect((await phone.launch()).customPoints.getState().items).toEqual([point]);
  expect(await phone.photos.files.list()).toEqual(point.photoNames);
});
