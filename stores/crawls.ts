import { createStore, type StoreApi } from 'zustand/vanilla';

import { createQueue } from '@/lib/async/queue';
import { drawCrawl, FIRST_CRAWL_NAME, hasStop, withStopMoved, type Crawl } from '@/lib/crawls/crawl';
import * as storage from '@/lib/crawls/storage';
import type { Place } from '@/lib/points/place';
import { stopAll, type Stop } from '@/lib/time/clock';

import type { Core } from './core';
import { followDataset } from './follow-dataset';
import { createStoredList, withoutId, type StoredList } from './stored-list';

const OPEN_KEY = 'open-crawl';

export interface CrawlsStore extends StoredList<Crawl> {
  /** The crawl that the Crawl screen and the map show, which outlasts a restart. */
  openId: StoreApi<string | null>;
  open(id: string | null): void;
  /** These two reject on failure, so that the name dialog can keep what was typed. */
  create(name: string, firstStop?: Place): Promise<void>;
  rename(id: string, name: string): Promise<void>;
  remove(id: string): Promise<void>;
  /** With no crawl named, it goes to the newest, or starts the first. */
  addStop(place: Place, id?: string): Promise<void>;
  removeStop(id: string, poiId: string): Promise<void>;
  moveStop(id: string, from: number, to: number): Promise<void>;
  start(): Stop;
}

const editing =
  (id: string, edit: (crawl: Crawl) => Partial<Crawl>) =>
  (crawls: readonly Crawl[]): Crawl[] =>
    crawls.map((crawl) => (crawl.id === id ? { ...crawl, ...edit(crawl) } : crawl));

export function createCrawlsStore(core: Core): CrawlsStore {
  const { personal, notices, map } = core;
  const { clock, newId, preferences } = core.services;
  const { list, change } = createStoredList(personal, storage.readCrawls);
  const openId = createStore<string | null>(() => null);
  const all = (): readonly Crawl[] => list.getState().items ?? [];
  const find = (id: string | null): Crawl | undefined => all().find((crawl) => crawl.id === id);
  const failed = notices.failed('Couldn’t save the crawl');
  /** A second tap must see what the first one did. */
  const inTurn = createQueue();

  function open(id: string | null): void {
    if (id === openId.getState()) return;
    openId.setState(id);
    (id ? preferences.setItem(OPEN_KEY, id) : preferences.removeItem(OPEN_KEY)).catch(failed);
  }

  async function create(name: string, firstStop?: Place): Promise<void> {
    const crawl = { id: newId(), name, stops: firstStop ? [firstStop] : [] };
    await change(
      (sql) => storage.insertCrawl(sql, crawl, clock.now()),
      (crawls) => [crawl, ...crawls],
    );
    open(crawl.id);
    if (firstStop) notices.toast(`Added to ${name} as stop 1`);
  }

  async function addStop(place: Place, crawl: Crawl | undefined): Promise<void> {
    if (!crawl) return create(FIRST_CRAWL_NAME, place);
    if (hasStop(crawl, place)) return notices.toast(`Already in ${crawl.name}`);
    await change(
      (sql) => storage.appendStop(sql, crawl.id, place),
      editing(crawl.id, ({ stops }) => ({ stops: [...stops, place] })),
    );
    open(crawl.id);
    notices.toast(`Added to ${crawl.name} as stop ${crawl.stops.length + 1}`);
  }

  function draw(): void {
    const crawl = find(openId.getState());
    map.setOverlay('crawl', crawl ? drawCrawl(crawl) : {});
  }

  return {
    ...list,
    openId,
    open,
    create,
    rename: (id, name) =>
      change(
        (sql) => storage.renameCrawl(sql, id, name),
        editing(id, () => ({ name })),
      ),
    remove: (id) =>
      change(
        (sql) => storage.deleteCrawl(sql, id),
        (crawls) => withoutId(crawls, id),
      ).catch(notices.failed('Couldn’t delete the crawl')),
    addStop: (place, id) => inTurn(() => addStop(place, id ? find(id) : all()[0])).catch(failed),
    removeStop: (id, poiId) =>
      change(
        (sql) => storage.deleteStop(sql, id, poiId),
        editing(id, ({ stops }) => ({ stops: withoutId(stops, poiId) })),
      ).catch(failed),
    async moveStop(id, from, to) {
      const stops = withStopMoved(find(id)?.stops ?? [], from, to);
      if (!stops) return;
      // Shown before it is stored, or the dropped row would jump back for a moment.
      list.setState({ items: editing(id, () => ({ stops }))(all()) });
      try {
        await personal.withSql((sql) => storage.orderStops(sql, id, stops));
      } catch (error) {
        failed(error);
        await list.load();
      }
    },
    start() {
      void list.load();
      preferences.getItem(OPEN_KEY).then(openId.setState, notices.failed('Couldn’t reopen your crawl'));
      return stopAll([
        list.subscribe(draw),
        openId.subscribe(draw),
        followDataset(core, list, {
          table: 'crawl_stop',
          placesOf: (crawls) => crawls.flatMap(({ stops }) => stops),
          mapPlaces: (crawl, renew) => ({ ...crawl, stops: crawl.stops.map(renew) }),
        }),
      ]);
    },
  };
}
