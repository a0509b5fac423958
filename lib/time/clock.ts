/** Ends a subscription or cancels a timer. */
export type Stop = () => void;

/** The app reads the time and sets timers only through this. */
export interface Clock {
  /** Milliseconds since 1970, UTC. */
  now(): number;
  after(ms: number, callback: () => void): Stop;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function every(clock: Clock, ms: number, callback: () => void): Stop {
  const tick = (): void => {
    stop = clock.after(ms, tick);
    callback();
  };
  let stop = clock.after(ms, tick);
  return () => stop();
}

export function stopAll(stops: readonly Stop[]): Stop {
  return () => stops.forEach((stop) => stop());
}

/** Whether `lifeMs` has passed since a stored time. One in the future, left by a clock change, has expired too. */
export function hasExpired(storedAt: number, lifeMs: number, now: number): boolean {
  return storedAt > now || now - storedAt >= lifeMs;
}

/** The form in which times are stored. */
export function toIso(time: number): string {
  return new Date(time).toISOString();
}
