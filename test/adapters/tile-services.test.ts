import { Platform } from 'react-native';

import { createPhoneTiles } from '@/adapters/tile-services';

jest.mock('@/adapters/tile-images', () => ({ enlargeImage: jest.fn() }));

test('the sources come from the build setting', () => {
  const cycle = { url: 'https://tiles.example.com/{z}/{x}/{y}.png', credit: '© Example' };
  const { sources } = createPhoneTiles(JSON.stringify({ cycle }));
  expect(sources).toEqual({ cycle: [expect.objectContaining(cycle)] });
});

test('the User-Agent names the app and the platform', () => {
  const expected = { android: 'OutbackTravelMap/1 (android)', ios: 'OutbackTravelMap/1 (ios)' };
  expect(createPhoneTiles('').userAgent).toBe(expected[Platform.OS]);
});

test('only iOS reads one tile level below the zoom', () => {
  const expected = { android: false, ios: true };
  expect(createPhoneTiles('').readsLevelBelow).toBe(expected[Platform.OS]);
});
