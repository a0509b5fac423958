import { createStore, type StoreApi } from 'zustand/vanilla';

import { coalesce } from '@/lib/async/coalesce';
import { onResume } from '@/lib/device/device';
import { createClockSkew } from '@/lib/location/clock-skew';
import type { Fix } from '@/lib/location/fix';
import { createFixQueue, type FixEvent } from '@/lib/location/fix-queue';
import { FIX_LIFE_MS } from '@/lib/location/motion';
import { SECOND, stopAll, type Stop } from '@/lib/time/clock';

import type { Core } from './core';
import { watch } from './watch';

const REWATCH_MS = 5 * SECOND;

export interface LocationState {
  /** The last fix, however old. */
  fix: Fix | null;
  /** False once the fix is lost. */
  live: boolean;
  moving: boolean;
}

type FixListener = (event: FixEvent) => Promise<void>;

type BackgroundUse = 'alerts' | 'track';

export interface LocationStore extends StoreApi<LocationState> {
  /** Takes fixes from the watcher or the background task, and resolves when every listener has dealt with them. */
  receive(fixes: readonly Fix[]): Promise<void>;
  /** Each fix reaches the listener once, cleaned and in order, whether or not a screen is mounted. */
  onFix(listener: FixListener): void;
  /** Fixes go on with the screen off for as long as anything needs them. */
  needBackground(use: BackgroundUse, needed: boolean): void;
  start(): Stop;
}

export function createLocationStore(core: Pick<Core, 'services' | 'notices' | 'permissions'>): LocationStore {
  const { notices, permissions } = core;
  const { clock, location, visibility } = core.services;
  const store = createStore<LocationState>(() => ({ fix: null, live: false, moving: false }));
  const listeners: FixListener[] = [];
  const backgroundUses = new Set<BackgroundUse>();
  let stopAgeing: Stop | undefined;
  let stopWatching: Stop | undefined;

  const isAllowed = (): boolean => permissions.getState().location === 'granted';

  /** The device raises no event for a lost fix, so each one is given its remaining life on a timer. */
  function show(fix: Fix, moving: boolean): void {
    const lifeLeft = Math.min(FIX_LIFE_MS, fix.t + FIX_LIFE_MS - clock.now());
    const live = lifeLeft > 0;
    stopAgeing?.();
    stopAgeing = live
      ? clock.after(lifeLeft, () => store.setState({ live: false, moving: false }))
      : undefined;
    store.setState({ fix, live, moving: moving && live });
  }

  const skew = createClockSkew(clock);
  const enqueue = createFixQueue(clock, async (event) => {
    show(event.fix, event.moving);
    for (const listener of listeners) await listener(event).catch(notices.failed('Couldn’t use a GPS fix'));
  });

  const receive = (fixes: readonly Fix[]): Promise<void> => enqueue(fixes.map(skew.correct));

  function rewatch(): void {
    stopWatching?.();
    stopWatching = undefined;
    if (!isAllowed()) return;
    stopWatching = location.watch(
      (fix) => {
        skew.observe(fix);
        void receive([fix]);
      },
      () => {
        stopWatching?.();
        stopWatching = clock.after(REWATCH_MS, rewatch);
      },
    );
  }

  const syncBackground = coalesce(async () => {
    await permissions.loaded;
    try {
      if (backgroundUses.size === 0 || !isAllowed()) await location.stopBackground();
      else if (visibility.isVisible()) await location.startBackground();
    } catch (error) {
      notices.failed('Location won’t work with the screen off')(error);
    }
  });

  /** Timers stand still in the background, and the system may have ended either kind of delivery. */
  function resume(): void {
    const { fix, live, moving } = store.getState();
    if (fix && live) show(fix, moving);
    rewatch();
    void syncBackground();
  }

  return {
    ...store,
    receive,
    onFix: (listener) => void listeners.push(listener),
    needBackground(use, needed) {
      if (needed) backgroundUses.add(use);
      else backgroundUses.delete(use);
      void syncBackground();
    },
    start() {
      resume();
      return stopAll([
        watch(permissions, (grants) => grants.location, resume),
        onResume(visibility, resume),
        () => stopWatching?.(),
      ]);
    },
  };
}
