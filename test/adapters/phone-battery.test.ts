import * as Battery from 'expo-battery';

import { phoneBattery } from '@/adapters/phone-battery';
import { testPhone } from '@/test/support/runtime';

jest.mock('expo-battery', () => jest.requireActual('./support/native-modules').battery());

test.each([
  ['CHARGING', true],
  ['FULL', true],
  ['NOT_CHARGING', false],
  ['UNPLUGGED', false],
  ['UNKNOWN', false],
])('%s shows the bolt: %s', async (state, charging) => {
  Battery.getBatteryStateAsync.mockResolvedValue(Battery.BatteryState[state]);
  expect(await phoneBattery.read()).toMatchObject({ charging });
});

test.each([
  [Math.fround(0.2), 20],
  [-1, null],
])('a level of %d reaches the app as %s', async (level, percent) => {
  Battery.getBatteryLevelAsync.mockResolvedValue(level);
  const app = await testPhone({ services: { battery: phoneBattery } }).launch();
  expect(app.status.getState().batteryPercent).toBe(percent);
});

test('watches both level and state, until stopped', () => {
  const listener = jest.fn();
  phoneBattery.watch(listener)();
  for (const subscribe of [Battery.addBatteryLevelListener, Battery.addBatteryStateListener]) {
    expect(subscribe).toHaveBeenLastCalledWith(listener);
    expect(subscribe.mock.results.at(-1).value.remove).toHaveBeenCalled();
  }
});
