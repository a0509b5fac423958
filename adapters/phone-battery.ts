import * as Battery from 'expo-battery';

import type { BatterySource } from '@/lib/status/lights';

const ON_POWER = [Battery.BatteryState.CHARGING, Battery.BatteryState.FULL];

export const phoneBattery: BatterySource = {
  async read() {
    const [level, state] = await Promise.all([
      Battery.getBatteryLevelAsync(),
      Battery.getBatteryStateAsync(),
    ]);
    return { level, charging: ON_POWER.includes(state) };
  },
  watch(listener) {
    // Android's level event comes only at "low" and "okay", but its state event comes with every change.
    const subscriptions = [
      Battery.addBatteryLevelListener(listener),
      Battery.addBatteryStateListener(listener),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
