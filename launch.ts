import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import type { BuildSettings } from '@/adapters/build-settings';
import { GoogleMap } from '@/adapters/map/google-map';
import { defineLocationTask } from '@/adapters/phone-location';
import { createPhoneServices } from '@/adapters/phone-services';
import { createRoot } from '@/app/root';
import { createRuntime } from '@/stores/runtime';

/** Runs the app on a phone. The system mounts the screens only if it is going to show them. */
export function launch(settings: BuildSettings): void {
  // react-native-screens sets `display: 'none'` on inactive tabs. On iOS that destroys the native map view, and
  // its replacement starts at `initialCamera`. Plain views keep the map mounted behind the active tab.
  enableScreens(false);

  const runtime = createRuntime(createPhoneServices(settings));
  defineLocationTask(runtime.location.receive);
  registerRootComponent(createRoot(runtime, GoogleMap));
}
