import { DEFAULT_SETTINGS, parseSettings } from '@/lib/settings/settings';
import { settle } from '@/test/support/clock';
import { testPhone } from '@/test/support/runtime';

test.each([null, '', '{"alertOn":fal', 'null', '7', '[]', '\u0000'])(
  'stored text %j gives the defaults',
  (text) => {
    expect(parseSettings(text)).toEqual(DEFAULT_SETTINGS);
  },
);

test.each([
  { categories: ['pub', 'fuel', 'hotel', 'tower', 'historic'] },
  { categories: ['pub', 'pub'] },
  { categories: ['winery'] },
  { categories: 'pub' },
  { mapStyle: 'night' },
  { alertRadiusKm: 7 },
  { distanceFilterKm: '50' },
  { alertOn: 0 },
])('%j falls back alone', (corrupt) => {
  const settings = parseSettings(JSON.stringify({ ...corrupt, alertSound: false }));
  expect(settings).toEqual({ ...DEFAULT_SETTINGS, alertSound: false });
});

test('changes survive a restart, an empty selection included', async () => {
  const phone = testPhone();
  const { settings } = await phone.launch();
  DEFAULT_SETTINGS.categories.forEach(settings.toggleCategory);
  settings.update({ distanceFilterKm: 25 });
  await settle();
  expect((await phone.launch()).settings.getState()).toMatchObject({ categories: [], distanceFilterKm: 25 });
});

test('a failed save says why', async () => {
  const phone = testPhone();
  const { settings, notices } = await phone.launch();
  phone.preferences.setItem = () => Promise.reject(new Error('database or disk is full'));
  settings.update({ alertOn: false });
  await settle();
  expect(notices.getState().toast.text).toBe('Couldn’t save your settings. The phone’s storage is full.');
});
