import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { ScreenLock } from '@/lib/device/device';

let holds = 0;

/** Android rejects both calls once its activity has gone, and then there is no screen to keep on. */
const withoutScreen = (): void => undefined;

export const phoneScreenLock: ScreenLock = {
  keepAwake() {
    const tag = `outback-${++holds}`;
    activateKeepAwakeAsync(tag).catch(withoutScreen);
    return () => void deactivateKeepAwake(tag).catch(withoutScreen);
  },
};
