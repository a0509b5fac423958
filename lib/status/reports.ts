import type { Fix } from '@/lib/location/fix';
import type { Connection } from '@/lib/net/network';

import {
  batteryLight,
  GOOD_ACCURACY_M,
  gpsLight,
  LOW_BATTERY_PERCENT,
  WEAK_ACCURACY_M,
  type Light,
} from './lights';

/** A status light, the few characters under it, and what a tap on it says. */
export interface LightReport {
  name: string;
  light: Light;
  caption: string;
  meaning: string;
}

export function wwwReport(www: boolean, connection: Connection | null): LightReport {
  const failure =
    connection === 'none'
      ? 'There is no connection.'
      : 'The internet didn’t answer within 3 seconds. Weak signal may still work, slowly.';
  return {
    name: 'WWW',
    light: www ? 'green' : 'red',
    caption: 'WWW',
    meaning: www
      ? 'The internet is reachable. It is checked every 30 seconds.'
      : `${failure} Nearest, search, alerts and saved map areas work without it.`,
  };
}

const CELL_MEANINGS: Record<Connection, string> = {
  cellular: 'The phone is using mobile data.',
  wifi: 'The phone is on Wi-Fi, and doesn’t report its mobile link while it is. Turn Wi-Fi off to check for signal.',
  other: 'The phone is using another link, such as a VPN, and doesn’t report its mobile link while it is.',
  none: 'There is no mobile data. You may be out of range, or in flight mode.',
};

export function cellReport(connection: Connection | null): LightReport {
  const light = connection === 'cellular' ? 'green' : 'red';
  return { name: 'Cell', light, caption: 'CELL', meaning: CELL_MEANINGS[connection ?? 'none'] };
}

/** `accuracyM` is undefined with no live fix. */
export function gpsReport(accuracyM: Fix['accuracyM'] | undefined): LightReport {
  const report = { name: 'GPS', light: gpsLight(accuracyM ?? null) };
  if (accuracyM === undefined) {
    return {
      ...report,
      caption: 'GPS –',
      meaning: 'There is no fix. GPS needs location turned on and a clear view of the sky.',
    };
  }
  if (accuracyM === null)
    return { ...report, caption: 'GPS ?', meaning: 'The phone can’t say how accurate this fix is.' };
  const within = accuracyM <= 999 ? `${Math.ceil(accuracyM)} m` : `${Math.ceil(accuracyM / 1000)} km`;
  return {
    ...report,
    caption: `GPS ${within}`,
    meaning: `Your position is accurate to ${within.replace(' ', '\u00a0')}. Up to ${GOOD_ACCURACY_M}\u00a0m is good, and over ${WEAK_ACCURACY_M}\u00a0m is poor.`,
  };
}

export function batteryReport(percent: number | null, charging: boolean): LightReport {
  const level = percent === null ? 'The battery’s level is unknown' : `The battery is at ${percent}%`;
  return {
    name: 'Battery',
    light: batteryLight(percent),
    caption: percent === null ? '–' : `${percent}%`,
    meaning: `${level}${charging ? ' and charging' : ''}. It counts as low at ${LOW_BATTERY_PERCENT}% or less.`,
  };
}
