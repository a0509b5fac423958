import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Grants } from '@/lib/device/permissions';
import type { Position } from '@/lib/geo/sphere';
import type { Fix } from '@/lib/location/fix';
import type { Connection } from '@/lib/net/network';
import type { Services } from '@/lib/services';
import type { BatteryReading } from '@/lib/status/lights';
import { watch } from '@/stores/watch';

export interface RaisedAlert {
  title: string;
  body: string;
  sound: boolean;
  vibrate: boolean;
}

/** What the phone is like. The app sees a change as it would on a real one. */
export interface DeviceConditions {
  connection: Connection;
  battery: BatteryReading;
  /** A prompt for an `askable` permission is answered yes. */
  grants: Grants;
}

interface DeviceState extends DeviceConditions {
  visible: boolean;
  /** The rest is what the app has asked of the phone. */
  alerts: RaisedAlert[];
  opened: ((Position & { name: string }) | 'settings')[];
  watching: boolean;
  backgroundTask: boolean;
  awake: boolean;
}

type DeviceService =
  'visibility' | 'permissions' | 'location' | 'network' | 'battery' | 'notifier' | 'screenLock' | 'links';

export interface Device extends StoreApi<DeviceState> {
  services: Pick<Services, DeviceService>;
  /** Leaves the app for system settings, changes permissions there, and comes back. */
  changeGrants(change: Partial<Grants>): void;
  /** Hands a fix to the app's watcher, and to `task` while the app has its background task running. */
  deliver(fix: Fix, task?: (fixes: Fix[]) => unknown): void;
}

/** A phone for the browser and for tests. */
export function createDevice(conditions: Partial<DeviceConditions> = {}): Device {
  const store = createStore<DeviceState>(() => ({
    connection: 'cellular',
    battery: { level: 0.82, charging: false },
    grants: { location: 'granted', background: 'granted', notifications: 'granted', precise: true },
    ...conditions,
    visible: true,
    alerts: [],
    opened: [],
    watching: false,
    backgroundTask: false,
    awake: false,
  }));
  const { getState, setState } = store;
  const watchers = new Set<(fix: Fix) => void>();

  const services: Device['services'] = {
    visibility: {
      isVisible: () => getState().visible,
      watch: (listener) => watch(store, (state) => state.visible, listener),
    },
    permissions: {
      read: async () => getState().grants,
      async request(kind) {
        const { grants } = getState();
        if (grants[kind] === 'askable') setState({ grants: { ...grants, [kind]: 'granted' } });
      },
    },
    location: {
      watch(onFix) {
        watchers.add(onFix);
        setState({ watching: true });
        return () => {
          watchers.delete(onFix);
          setState({ watching: watchers.size > 0 });
        };
      },
      startBackground: async () => setState({ backgroundTask: true }),
      stopBackground: async () => setState({ backgroundTask: false }),
    },
    network: {
      read: async () => getState().connection,
      watch: (listener) => watch(store, (state) => state.connection, listener),
    },
    battery: {
      read: async () => getState().battery,
      watch: (listener) => watch(store, (state) => state.battery, listener),
    },
    notifier: {
      alert: async (title, body, sound, vibrate) =>
        setState({ alerts: [...getState().alerts, { title, body, sound, vibrate }] }),
    },
    screenLock: {
      keepAwake() {
        setState({ awake: true });
        return () => setState({ awake: false });
      },
    },
    links: {
      openMaps: async ({ lat, lon, name }) =>
        setState({ opened: [...getState().opened, { lat, lon, name }] }),
      openSettings: async () => setState({ opened: [...getState().opened, 'settings'] }),
    },
  };

  return {
    ...store,
    services,
    changeGrants(change) {
      setState({ visible: false, grants: { ...getState().grants, ...change } });
      setState({ visible: true });
    },
    deliver(fix, task) {
      const { visible, backgroundTask } = getState();
      if (visible) watchers.forEach((watcher) => watcher(fix));
      if (backgroundTask) task?.([fix]);
    },
  };
}
