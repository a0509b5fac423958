import { coalesce } from '@/lib/async/coalesce';
import { isDiskFull } from '@/lib/db/faults';
import type { Services } from '@/lib/services';
import type { Stop } from '@/lib/time/clock';

import type { HeldTiles, TileCache } from './cache';
import { coverageOf, type Coverage } from './coverage';
import { backOffMs, type Downloads } from './downloads';
import type { Download, Outcome } from './fetch-tile';
import { distinct, tilePath, type Tile } from './grid';
import { downloadsFor, enlargementsFor, suppliedFor, type Plan } from './plan';

/** How long a view waits for its tiles before showing what it has, enlarged if need be. */
const PATIENCE_MS = 600;

export interface ViewReport {
  plan: Plan;
  coverage: Coverage;
  /** Why some of the view isn't saved, if that is known yet. */
  fault: Exclude<Outcome, 'saved' | 'absent'> | null;
}

export interface ViewLoader {
  /** Turns to another view, or to none. */
  show(plan: Plan | null): void;
  /** Adds the coarser levels, once the map has come to rest. */
  fetchAhead(): void;
  /** Tries again, at once, whatever has failed. */
  retry(): void;
  setOnline(online: boolean): void;
  /** Resolves when nothing is being fetched or enlarged. */
  settled(): Promise<void>;
}

interface Listeners {
  /** Called whenever the view is as complete as it is going to be for now. */
  onReport(report: ViewReport): void;
  onError(error: unknown): void;
}

/** One plan, and how far the work on it has come. */
interface Visit {
  plan: Plan;
  counted: boolean;
  ahead: boolean;
  patient: boolean;
  /** The tiles on screen that have been asked for and are still to come. */
  awaited: Set<string>;
  /** Tiles not to be fetched, and not to be enlarged, again before the next retry. */
  fetched: Set<string>;
  enlarged: Set<string>;
  faults: Map<string, ViewReport['fault']>;
  retries: number;
  stopWaiting: Stop | null;
  stopRetry: Stop | null;
}

/** Keeps the files for the view on screen as good as the network and the cache allow. */
export function createViewLoader(
  { clock, tiles: { sources } }: Pick<Services, 'clock' | 'tiles'>,
  cache: TileCache,
  downloads: Downloads,
  { onReport, onError }: Listeners,
): ViewLoader {
  let current: Visit | null = null;
  let online = true;
  let stepsWanted = 0;
  const waiting: (() => void)[] = [];

  const step = coalesce(async () => {
    if (current) await advance(current).catch(onError);
  });

  function wake(): void {
    stepsWanted++;
    void step().then(() => {
      stepsWanted--;
      releaseIfSettled();
    });
  }

  function releaseIfSettled(): void {
    if (stepsWanted === 0 && !downloads.isBusy('view')) waiting.splice(0).forEach((resolve) => resolve());
  }

  function retry(visit: Visit): void {
    visit.stopRetry?.();
    visit.stopRetry = null;
    visit.faults.forEach((_, path) => visit.fetched.delete(path));
    visit.enlarged.clear();
    wake();
  }

  function record(visit: Visit, tile: Tile, outcome: Outcome): void {
    const path = tilePath(tile);
    visit.fetched.add(path);
    if (outcome === 'saved' || outcome === 'absent') visit.faults.delete(path);
    else {
      visit.faults.set(path, outcome);
      visit.stopRetry ??= clock.after(backOffMs(++visit.retries), () => retry(visit));
    }
    // Most tiles change nothing about what to do next, and needn't cost another look at the index.
    const completesView = visit.awaited.delete(path) && visit.awaited.size === 0;
    const fillsGap = !visit.patient && visit.awaited.size > 0;
    if (outcome !== 'saved' || completesView || fillsGap || !downloads.isBusy('view')) wake();
  }

  /** Returns whether any tile on screen is still to come. */
  function request(visit: Visit, held: HeldTiles): boolean {
    const { visible, coarser } = visit.plan;
    const supplied = distinct(
      visible.flatMap((tile) => suppliedFor(sources, tile, downloads.isAbsent) ?? []),
    );
    const inView = downloadsFor(sources, supplied, held, clock.now());
    const above = downloadsFor(sources, visit.ahead ? coarser : [], held, clock.now());
    const ahead = [...above.missing, ...above.old].filter(({ source }) => source.fetchAhead);

    const isDue = ({ tile }: Download): boolean =>
      !visit.fetched.has(tilePath(tile)) && !downloads.isAbsent(tile);
    // A tile that keeps failing mustn't hold up the rest.
    const hasFailed = ({ tile }: Download): number => Number(visit.faults.has(tilePath(tile)));
    const inOrder = (list: Download[]): Download[] =>
      list.filter(isDue).sort((a, b) => hasFailed(a) - hasFailed(b));
    const wanted = [inView.missing, inView.old, ahead].flatMap(inOrder);
    downloads.want('view', wanted, (tile, outcome) => record(visit, tile, outcome));
    visit.awaited = new Set(inView.missing.filter(isDue).map(({ tile }) => tilePath(tile)));
    return visit.awaited.size > 0 && downloads.isBusy('view');
  }

  async function enlarge(visit: Visit, held: HeldTiles): Promise<void> {
    for (const { tile, from } of enlargementsFor(visit.plan, held)) {
      const attempt = `${tilePath(tile)} ${from.z} ${from.fetchedAt}`;
      if (visit !== current || visit.enlarged.has(attempt)) continue;
      visit.enlarged.add(attempt);
      try {
        held.set(tilePath(tile), await cache.enlarge(tile, from));
      } catch (error) {
        if (isDiskFull(error)) visit.faults.set(tilePath(tile), 'unstored');
        else held.delete(tilePath(from));
      }
    }
  }

  async function advance(visit: Visit): Promise<void> {
    const { plan } = visit;
    const involved = [...plan.shown, ...plan.coarser];
    const held = await (visit.counted ? cache.find(involved) : cache.use(involved, plan.visible));
    visit.counted = true;
    if (visit !== current) return;

    if (online && request(visit, held) && visit.patient) {
      visit.stopWaiting ??= clock.after(PATIENCE_MS, () => {
        visit.patient = false;
        wake();
      });
      return;
    }
    await enlarge(visit, held);
    if (visit !== current) return;
    const faults = new Set([...visit.faults.values(), ...downloads.heldUpBy('view')]);
    const fault = (['unstored', 'refused', 'unreachable'] as const).find((kind) => faults.has(kind)) ?? null;
    onReport({ plan, coverage: coverageOf(sources, plan.visible, held, downloads.isAbsent), fault });
  }

  return {
    show(plan) {
      current?.stopWaiting?.();
      current?.stopRetry?.();
      current = plan && {
        plan,
        counted: false,
        ahead: false,
        patient: true,
        awaited: new Set(),
        fetched: new Set(),
        enlarged: new Set(),
        faults: new Map(),
        retries: 0,
        stopWaiting: null,
        stopRetry: null,
      };
      // Otherwise the old list stands until the new one replaces it, so that requests in both carry on.
      if (!plan) downloads.want('view', []);
      wake();
    },
    fetchAhead() {
      if (!current || current.ahead) return;
      current.ahead = true;
      wake();
    },
    retry() {
      if (!current) return;
      current.retries = 0;
      retry(current);
    },
    setOnline(value) {
      online = value;
      // A request made over the last link would only hang until its timeout.
      downloads.want('view', []);
      wake();
    },
    settled: () =>
      new Promise((resolve) => {
        waiting.push(resolve);
        releaseIfSettled();
      }),
  };
}
