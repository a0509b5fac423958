import type { Notifier } from './alerts/notifier';
import type { DatabaseFiles } from './db/database';
import type { Links, Preferences, ScreenLock, Visibility } from './device/device';
import type { Permissions } from './device/permissions';
import type { LocationSource } from './location/fix';
import type { HttpGet } from './net/http';
import type { NetworkSource } from './net/network';
import type { ReviewSource } from './reviews/source';
import type { PhotoServices } from './saved/photo-services';
import type { BatterySource } from './status/lights';
import type { TileServices } from './tiles/services';
import type { Clock } from './time/clock';
import type { WeatherSource } from './weather/source';

/** Everything outside the app. An entry point builds these and hands them in. */
export interface Services {
  clock: Clock;
  newId(): string;
  databases: DatabaseFiles;
  preferences: Preferences;

  httpGet: HttpGet;
  /** The full address of `GET /pois`. */
  pointsUrl: string;
  /** A DNS-over-HTTPS endpoint, for the WWW light. */
  probeUrl: string;
  /** Null in a build that has no such service. */
  weather: WeatherSource | null;
  reviews: ReviewSource | null;

  visibility: Visibility;
  permissions: Permissions;
  location: LocationSource;
  network: NetworkSource;
  battery: BatterySource;
  notifier: Notifier;
  screenLock: ScreenLock;
  links: Links;
  tiles: TileServices;
  photos: PhotoServices;
}
