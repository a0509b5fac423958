import { AppState } from 'react-native';

import { appVisibility } from '@/adapters/app-visibility';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
  ['unknown', false],
])('%s is on screen: %s', (state, visible) => {
  AppState.currentState = state;
  expect(appVisibility.isVisible()).toBe(visible);
});

test('reports leaving and returning once each, and nothing for a prompt over the app', () => {
  AppState.currentState = 'active';
  const seen = [];
  const stop = appVisibility.watch((visible) => seen.push(visible));
  const [, change] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'active', 'inactive', 'background', 'inactive', 'active'].forEach(change);
  expect(seen).toEqual([false, true]);

  stop();
  expect(AppState.addEventListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
});
