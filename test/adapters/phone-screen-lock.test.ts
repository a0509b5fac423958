import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { phoneScreenLock } from '@/adapters/phone-screen-lock';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

test('the screen stays on until every hold has ended', () => {
  const tags = new Set();
  activateKeepAwakeAsync.mockImplementation(async (tag) => tags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => tags.delete(tag));

  const [stopFirst, stopSecond] = [phoneScreenLock.keepAwake(), phoneScreenLock.keepAwake()];
  stopFirst();
  expect(tags.size).toBe(1);
  stopSecond();
  expect(tags.size).toBe(0);
});
