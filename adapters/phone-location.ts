import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { COLOR } from '@/constants/tokens';
import type { Fix, LocationSource } from '@/lib/location/fix';
import { SECOND } from '@/lib/time/clock';

/** The system keeps this name across updates, and drops a task that is no longer defined. */
const TASK = 'outback-location';

/** Under any distance filter a parked phone gets no more fixes, and so keeps its last speed. */
const EVERY_FIX: Location.LocationOptions = { accuracy: Location.Accuracy.Highest, distanceInterval: 0 };

const WATCHER: Location.LocationOptions = {
  ...EVERY_FIX,
  timeInterval: SECOND,
  // Otherwise Android asks to turn on network location, and a refusal ends GPS too.
  mayShowUserSettingsDialog: false,
};

const BACKGROUND: Location.LocationTaskOptions = {
  ...EVERY_FIX,
  // Each delivery on Android is a job that counts against a quota.
  timeInterval: 5 * SECOND,
  // iOS doesn't resume by itself after a pause, and its automotive mode may snap a bush track to a road.
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.OtherNavigation,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Using your location',
    notificationBody: 'For pub alerts and track recording with the screen off.',
    notificationColor: COLOR.primary,
    killServiceOnDestroy: true,
  },
};

const toFix = ({ coords, timestamp }: Location.LocationObject): Fix => ({
  lat: coords.latitude,
  lon: coords.longitude,
  // iOS gives fractions of a millisecond.
  t: Math.round(timestamp),
  speedMs: coords.speed,
  courseDeg: coords.heading,
  accuracyM: coords.accuracy,
});

/**
 * Android registers no location request for a task that starts while system Location is off. Enabling Location in
 * Quick Settings emits no resume event, so the watcher's next fix triggers the restart.
 */
let taskNeedsRestart = false;

function restartTaskIfNeeded(): void {
  if (!taskNeedsRestart) return;
  taskNeedsRestart = false;
  Location.startLocationUpdatesAsync(TASK, BACKGROUND).catch(() => {
    taskNeedsRestart = true;
  });
}

export const phoneLocation: LocationSource = {
  watch(onFix, onError) {
    let subscription: Location.LocationSubscription | undefined;
    let stopped = false;

    function stop(): void {
      stopped = true;
      subscription?.remove();
      subscription = undefined;
    }

    function fail(error: unknown): void {
      if (stopped) return;
      stop();
      onError(error);
    }

    function deliver(location: Location.LocationObject): void {
      if (stopped) return;
      restartTaskIfNeeded();
      onFix(toFix(location));
    }

    Location.watchPositionAsync(WATCHER, deliver, fail).then((started) => {
      subscription = started;
      if (stopped) stop();
    }, fail);
    return stop;
  },
  async startBackground() {
    const [locationEnabled] = await Promise.all([
      Location.hasServicesEnabledAsync(),
      Location.startLocationUpdatesAsync(TASK, BACKGROUND),
    ]);
    taskNeedsRestart = !locationEnabled;
  },
  async stopBackground() {
    taskNeedsRestart = false;
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
  },
};

/** Call it as the bundle loads: the system may start the app for a delivery alone, and then mounts no view. */
export function defineLocationTask(receive: (fixes: Fix[]) => Promise<void>): void {
  // An error comes with no locations, and shows as a lost fix.
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, ({ data }) =>
    receive(data?.locations?.map(toFix) ?? []),
  );
}
