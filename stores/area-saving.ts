import { createStore, type StoreApi } from 'zustand/vanilla';

import { estimateAreas, type Area } from '@/lib/tiles/area';
import type { TileCache } from '@/lib/tiles/cache';
import type { Downloads } from '@/lib/tiles/downloads';
import { saveArea, type SaveEnding, type SaveProgress } from '@/lib/tiles/save-area';
import type { Stop } from '@/lib/time/clock';

import type { Core } from './core';
import { watch } from './watch';

export interface Saving extends SaveProgress {
  area: Area;
  /** Null while it runs. The result stays until it is dismissed, since nobody watches a long save. */
  ending: Exclude<SaveEnding, 'cancelled'> | null;
}

export interface AreaSavingStore extends StoreApi<{ saving: Saving | null }> {
  /** The choices for saving the present view in the present style. */
  estimate(): Promise<Area[]>;
  /** Takes the place of any save that is running. */
  save(area: Area): Promise<void>;
  /** Cancels the save, keeping what it has fetched, or puts away its result. */
  dismiss(): void;
}

export function createAreaSavingStore(
  { services, notices, settings, map }: Pick<Core, 'services' | 'notices' | 'settings' | 'map'>,
  parts: { cache: TileCache; downloads: Downloads },
): AreaSavingStore {
  const store = createStore<{ saving: Saving | null }>(() => ({ saving: null }));
  let running: AbortController | null = null;
  let releaseWakeLock: Stop | null = null;

  // The system suspends the app when the screen locks, which would stall the download.
  // The wake lock is released while there is no signal, to save the battery.
  watch(
    store,
    ({ saving }) => saving !== null && saving.ending === null && !saving.waiting,
    (isDownloading) => {
      releaseWakeLock?.();
      releaseWakeLock = isDownloading ? services.screenLock.keepAwake() : null;
    },
  );

  function dismiss(): void {
    running?.abort();
    store.setState({ saving: null });
  }

  return {
    ...store,
    dismiss,
    async estimate() {
      const { view } = map.getState();
      return view
        ? estimateAreas(services.tiles.sources, parts.cache, settings.getState().mapStyle, view)
        : [];
    },
    async save(area) {
      dismiss();
      const { signal } = (running = new AbortController());
      let saving: Saving = { area, doneTiles: 0, waiting: false, ending: area.exceeds };
      const show = (change: Partial<Saving>): void => {
        if (!signal.aborted) store.setState({ saving: (saving = { ...saving, ...change }) });
      };
      show({});
      if (area.exceeds) return;
      try {
        const ending = await saveArea(services, parts, area, signal, show);
        if (ending !== 'cancelled') show({ ending });
      } catch (error) {
        show({ ending: 'incomplete' });
        notices.failed('Couldn’t save this area')(error);
      }
    },
  };
}
