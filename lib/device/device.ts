import type { Position } from '@/lib/geo/sphere';
import type { Stop } from '@/lib/time/clock';

/** Small values that outlive the app, by key. */
export interface Preferences {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Whether the app is on screen. */
export interface Visibility {
  isVisible(): boolean;
  watch(listener: (visible: boolean) => void): Stop;
}

export interface ScreenLock {
  /** Keeps the screen on until stopped. */
  keepAwake(): Stop;
}

/** Hands over to other apps. Each rejects if there is none to take over. */
export interface Links {
  openMaps(place: Position & { name: string }): Promise<void>;
  openSettings(): Promise<void>;
}

export function onResume(visibility: Visibility, listener: () => void): Stop {
  return visibility.watch((visible) => {
    if (visible) listener();
  });
}
