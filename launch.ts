import { registerRootComponent } from 'expo';

import type { BuildSettings } from '@/adapters/build-settings';
import { GoogleMap } from '@/adapters/map/google-map';
import { defineLocationTask } from '@/adapters/phone-location';
import { createPhoneServices } from '@/adapters/phone-services';
import { createRoot } from '@/app/root';
import { createRuntime } from '@/stores/runtime';

/** Runs the app on a phone. The system mounts the screens only if it is going to show them. */
export function launch(settings: BuildSettings): void {
  const runtime = createRuntime(createPhoneServices(settings));
  defineLocationTask(runtime.location.receive);
  registerRootComponent(createRoot(runtime, GoogleMap));
}
