import * as Location from 'expo-location';
import type { PermissionResponse } from 'expo-modules-core';
import * as Notifications from 'expo-notifications';

import type { Grant, PermissionKind, Permissions } from '@/lib/device/permissions';

/** Goes by `status`, because Android still says `granted: true` of notifications that are switched off. */
function toGrant({ status, granted, canAskAgain }: PermissionResponse): Grant {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'askable' : 'blocked';
}

const PROMPTS: Record<PermissionKind, () => Promise<unknown>> = {
  location: () => Location.requestForegroundPermissionsAsync(),
  background: () => Location.requestBackgroundPermissionsAsync(),
  notifications: () => Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
};

export const phonePermissions: Permissions = {
  async read() {
    const [location, background, notifications] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Notifications.getPermissionsAsync(),
    ]);
    const approximate = location.android?.accuracy === 'coarse' || location.ios?.accuracy === 'reduced';
    return {
      location: toGrant(location),
      background: toGrant(background),
      notifications: toGrant(notifications),
      precise: !(location.granted && approximate),
    };
  },
  async request(kind) {
    await PROMPTS[kind]();
  },
};
