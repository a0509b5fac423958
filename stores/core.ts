import type { Database } from '@/lib/db/database';
import { openPersonalDatabase } from '@/lib/db/personal';
import type { Services } from '@/lib/services';

import { createLocationStore, type LocationStore } from './location';
import { createMapStore, type MapStore } from './map';
import { createNoticesStore, type NoticesStore } from './notices';
import { createPermissionsStore, type PermissionsStore } from './permissions';
import { createPointsStore, type PointsStore } from './points';
import { createSettingsStore, type SettingsStore } from './settings';
import { createStatusStore, type StatusStore } from './status';

/** The stores that every feature may build on. */
export interface Core {
  services: Services;
  /** The traveller's own data. */
  personal: Database;
  notices: NoticesStore;
  settings: SettingsStore;
  permissions: PermissionsStore;
  status: StatusStore;
  location: LocationStore;
  points: PointsStore;
  map: MapStore;
}

export function createCore(services: Services): Core {
  const notices = createNoticesStore();
  const personal = openPersonalDatabase(services.databases, (why) => notices.setState({ storageFault: why }));
  const settings = createSettingsStore({ services, notices });
  const permissions = createPermissionsStore({ services, notices });
  const status = createStatusStore({ services, notices });
  const location = createLocationStore({ services, notices, permissions });
  const points = createPointsStore({ services, settings, status });
  const map = createMapStore({ location });
  return { services, personal, notices, settings, permissions, status, location, points, map };
}
