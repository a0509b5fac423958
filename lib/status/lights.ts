import type { Stop } from '@/lib/time/clock';

export type Light = 'green' | 'amber' | 'red';

export interface BatteryReading {
  /** 0 to 1, or -1 when the device doesn't know. */
  level: number;
  charging: boolean;
}

export interface BatterySource {
  read(): Promise<BatteryReading>;
  /** Calls the listener when a reading may have changed. */
  watch(listener: () => void): Stop;
}

export const GOOD_ACCURACY_M = 25;
export const WEAK_ACCURACY_M = 100;
export const LOW_BATTERY_PERCENT = 20;

/** Null stands for no fix, or one of unknown accuracy. */
export function gpsLight(accuracyM: number | null): Light {
  if (accuracyM === null || accuracyM > WEAK_ACCURACY_M) return 'red';
  return accuracyM <= GOOD_ACCURACY_M ? 'green' : 'amber';
}

/** Rounded before any comparison, because the device gives 20% as 0.20000000298. */
export function batteryPercent(level: number): number | null {
  return level >= 0 ? Math.round(level * 100) : null;
}

export function batteryLight(percent: number | null): Light {
  return percent !== null && percent > LOW_BATTERY_PERCENT ? 'green' : 'red';
}
