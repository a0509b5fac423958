import { CATEGORY_IDS, MAX_SHOWN_CATEGORIES, type Category } from '@/constants/categories';
import { MAP_STYLE_IDS, type MapStyleId } from '@/constants/map-styles';

export const ALERT_RADII_KM = [1, 3, 5, 10, 15] as const;

/** Null shows markers at any distance. */
export const DISTANCE_FILTERS_KM = [5, 10, 25, 50, 100, null] as const;

export interface Settings {
  categories: readonly Category[];
  mapStyle: MapStyleId;
  distanceFilterKm: (typeof DISTANCE_FILTERS_KM)[number];
  alertOn: boolean;
  alertRadiusKm: (typeof ALERT_RADII_KM)[number];
  alertSound: boolean;
  alertVibrate: boolean;
  wifiOnlyUpdates: boolean;
  disclaimerAccepted: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  categories: ['pub', 'fuel', 'camp_free'],
  mapStyle: 'standard',
  distanceFilterKm: null,
  alertOn: true,
  alertRadiusKm: 5,
  alertSound: true,
  alertVibrate: true,
  wifiOnlyUpdates: false,
  disclaimerAccepted: false,
};

type Check = (value: unknown) => boolean;

const oneOf =
  (allowed: readonly unknown[]): Check =>
  (value) =>
    allowed.includes(value);
const isBoolean = oneOf([true, false]);

const CHECKS: Record<keyof Settings, Check> = {
  categories: (value) =>
    Array.isArray(value) &&
    value.length <= MAX_SHOWN_CATEGORIES &&
    new Set(value).size === value.length &&
    value.every(oneOf(CATEGORY_IDS)),
  mapStyle: oneOf(MAP_STYLE_IDS),
  distanceFilterKm: oneOf(DISTANCE_FILTERS_KM),
  alertOn: isBoolean,
  alertRadiusKm: oneOf(ALERT_RADII_KM),
  alertSound: isBoolean,
  alertVibrate: isBoolean,
  wifiOnlyUpdates: isBoolean,
  disclaimerAccepted: isBoolean,
};

/** Reads stored settings. Whatever is missing or corrupt takes its default, and the rest is kept. */
export function parseSettings(text: string | null): Settings {
  try {
    const stored = JSON.parse(text ?? '{}') as Record<string, unknown>;
    const sound = Object.entries(CHECKS).filter(([key, check]) => check(stored[key]));
    return { ...DEFAULT_SETTINGS, ...Object.fromEntries(sound.map(([key]) => [key, stored[key]])) };
  } catch {
    return DEFAULT_SETTINGS;
  }
}

/** The selection after a tap on a chip, or null if that would pass the limit. */
export function toggleCategory(shown: readonly Category[], category: Category): Category[] | null {
  if (shown.includes(category)) return shown.filter((other) => other !== category);
  return shown.length < MAX_SHOWN_CATEGORIES ? [...shown, category] : null;
}
