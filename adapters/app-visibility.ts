import { AppState, type AppStateStatus } from 'react-native';

import type { Visibility } from '@/lib/device/device';

/** iOS is `inactive` under a prompt, a call banner or Control Centre, with the app still showing. */
const isOnScreen = (state: AppStateStatus): boolean => state === 'active' || state === 'inactive';

export const appVisibility: Visibility = {
  isVisible: () => isOnScreen(AppState.currentState),
  watch(listener) {
    let visible = isOnScreen(AppState.currentState);
    const subscription = AppState.addEventListener('change', (state) => {
      if (isOnScreen(state) === visible) return;
      visible = !visible;
      listener(visible);
    });
    return () => subscription.remove();
  },
};
