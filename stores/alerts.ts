import { createStore, type StoreApi } from 'zustand/vanilla';

import { NEAREST_GROUPS } from '@/constants/categories';
import { loadAnnouncements, saveAnnouncements } from '@/lib/alerts/announcements';
import { alertText, decideAlert, type Announcement } from '@/lib/alerts/rules';
import type { FixEvent } from '@/lib/location/fix-queue';
import type { Place } from '@/lib/points/place';
import { SECOND, type Stop } from '@/lib/time/clock';

import type { Core } from './core';
import { watch } from './watch';

const SHOWN_FOR_MS = 45 * SECOND;

interface AlertsState {
  /** The alert just raised, which the map shows too. */
  recent: { title: string; place: Place } | null;
}

export interface AlertsStore extends StoreApi<AlertsState> {
  dismiss(): void;
  /** Raises a sample alert with the present sound and vibration settings. */
  test(): Promise<void>;
}

export function createAlertsStore(core: Core): AlertsStore {
  const { location, notices, permissions, personal, points, settings } = core;
  const { clock, notifier, visibility } = core.services;
  const store = createStore<AlertsState>(() => ({ recent: null }));
  const ready = Promise.all([settings.loaded, permissions.loaded]);
  /** Alerts work from memory, so they go on when the disk is full. What couldn't be stored waits here. */
  const unsaved = new Map<string, Announcement | null>();
  let announced: Map<string, Announcement> | undefined;
  let stopShowing: Stop | undefined;

  const dismiss = (): void => store.setState({ recent: null });
  const mayRunHidden = (): boolean => permissions.getState().background === 'granted';

  function notify(title: string, body: string): Promise<void> {
    const { alertSound, alertVibrate } = settings.getState();
    return notifier
      .alert(title, body, alertSound, alertVibrate)
      .catch(notices.failed('Couldn’t raise the alert'));
  }

  async function evaluate({ fix, moving, current }: FixEvent): Promise<void> {
    await ready;
    const { alertOn, alertRadiusKm } = settings.getState();
    if (!current || !alertOn || !(visibility.isVisible() || mayRunHidden())) return;

    announced ??= await loadAnnouncements(personal).catch((error: unknown) => {
      notices.failed('Earlier alerts may repeat')(error);
      return new Map<string, Announcement>();
    });
    const inside = await points.queries.within(fix, NEAREST_GROUPS.pub, alertRadiusKm * 1000);
    const { due, changes } = decideAlert(announced, { inside, moving, now: clock.now() });
    if (changes.size === 0) return;

    for (const [id, change] of changes) {
      unsaved.set(id, change);
      if (change) announced.set(id, change);
      else announced.delete(id);
    }

    // Raised before it is stored: after a kill between the two, a repeat does less harm than a missed pub.
    const [place, ...others] = due;
    if (place) {
      const { title, body } = alertText(place, others.length, fix);
      stopShowing?.();
      stopShowing = clock.after(SHOWN_FOR_MS, dismiss);
      store.setState({ recent: visibility.isVisible() ? { title, place } : null });
      await notify(title, body);
    }

    const firstFailure = unsaved.size === changes.size;
    await saveAnnouncements(personal, unsaved).then(
      () => unsaved.clear(),
      (error: unknown) => firstFailure && notices.failed('This alert may repeat after a restart')(error),
    );
  }

  const claimBackground = (): void =>
    location.needBackground('alerts', settings.getState().alertOn && mayRunHidden());

  location.onFix(evaluate);
  void ready.then(() => {
    claimBackground();
    watch(settings, ({ alertOn }) => alertOn, claimBackground);
    watch(permissions, ({ background }) => background, claimBackground);
  });

  return { ...store, dismiss, test: () => notify('Test alert', 'A pub alert will arrive like this.') };
}
