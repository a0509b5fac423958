import type { Position } from '@/lib/geo/sphere';
import type { Stop } from '@/lib/time/clock';

/** A position report. As the device gives it, an unknown value may also be negative, or 0 on Android. */
export interface Fix extends Position {
  /** Milliseconds since 1970. */
  t: number;
  speedMs: number | null;
  courseDeg: number | null;
  accuracyM: number | null;
}

export interface LocationSource {
  /** Delivers fixes while the app is on screen. After `onError` it delivers no more. */
  watch(onFix: (fix: Fix) => void, onError: (error: unknown) => void): Stop;
  /** Starts the task that delivers fixes with the screen off. Call it only while the app is on screen. */
  startBackground(): Promise<void>;
  /** Does nothing if the task isn't running. */
  stopBackground(): Promise<void>;
}
