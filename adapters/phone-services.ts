import { fetch } from 'expo/fetch';

import { createHttpGet } from '@/lib/net/http';
import type { Services } from '@/lib/services';

import { appVisibility } from './app-visibility';
import type { BuildSettings } from './build-settings';
import { createHttpReviewSource } from './http-reviews';
import { createHttpWeatherSource } from './http-weather';
import { phoneBattery } from './phone-battery';
import { phoneLinks } from './phone-links';
import { phoneLocation } from './phone-location';
import { createPhoneNetwork } from './phone-network';
import { createPhoneNotifier } from './phone-notifier';
import { phonePermissions } from './phone-permissions';
import { phoneScreenLock } from './phone-screen-lock';
import { createPhonePhotos } from './photo-services';
import { portableServices } from './portable-services';
import { systemClock } from './system-clock';
import { createPhoneTiles } from './tile-services';

export function createPhoneServices(settings: BuildSettings): Services {
  const { pointsUrl, probeUrl, tileSources, weatherUrl, reviewsUrl } = settings;
  const httpGet = createHttpGet(fetch, systemClock);
  return {
    ...portableServices,
    clock: systemClock,
    httpGet,
    pointsUrl,
    probeUrl,
    weather: weatherUrl ? createHttpWeatherSource(httpGet, weatherUrl) : null,
    reviews: reviewsUrl ? createHttpReviewSource(httpGet, reviewsUrl) : null,
    visibility: appVisibility,
    permissions: phonePermissions,
    location: phoneLocation,
    network: createPhoneNetwork(),
    battery: phoneBattery,
    notifier: createPhoneNotifier(appVisibility),
    screenLock: phoneScreenLock,
    links: phoneLinks,
    tiles: createPhoneTiles(tileSources),
    photos: createPhonePhotos(),
  };
}
