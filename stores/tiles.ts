import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { MapStyleId } from '@/constants/map-styles';
import { coalesce } from '@/lib/async/coalesce';
import type { BaseLayer, MapShading } from '@/lib/map/scene';
import { MAX_ZOOM } from '@/lib/map/viewport';
import { createTileCache } from '@/lib/tiles/cache';
import { bestOtherStyle, isMostlyGrey, readCoverages, type Coverages } from '@/lib/tiles/coverage';
import { createDownloads } from '@/lib/tiles/downloads';
import { hintFor, type TileHint } from '@/lib/tiles/hint';
import { MOST_LEVELS_ENLARGED, planKey, planView, suppliedFor } from '@/lib/tiles/plan';
import { createRedraws } from '@/lib/tiles/redraws';
import { savedBoxes, shadeColor } from '@/lib/tiles/shading';
import { creditFor, deepestLevel, googleMapTypeOf, tileSizeOf } from '@/lib/tiles/source-choice';
import type { TileTotal } from '@/lib/tiles/tile-index';
import { createViewLoader, type ViewReport } from '@/lib/tiles/view-loader';
import { SECOND, stopAll, type Stop } from '@/lib/time/clock';
import { throttle } from '@/lib/tiles/throttle';

import { createAreaSavingStore, type AreaSavingStore } from './area-saving';
import type { Core } from './core';
import { watch } from './watch';

/** The WWW light is also red until the first probe is answered, so it has to stay red to count. */
const NO_SIGNAL_AFTER_MS = 4 * SECOND;

interface TilesState {
  base: BaseLayer;
  /** Null unless saved areas are being shown. */
  shading: MapShading | null;
  credit: string;
  hint: TileHint | null;
  /** A style that has this view saved, when there is no signal and the present one hasn't. */
  offer: MapStyleId | null;
  totals: readonly TileTotal[];
}

export interface TilesStore extends StoreApi<TilesState> {
  area: AreaSavingStore;
  /** How much of the present view each style has saved. */
  coverages(): Promise<Coverages>;
  showSavedAreas(shown: boolean): void;
  /** Fetches whatever the view lacks, without waiting for it to move or for the next retry. */
  retry(): void;
  clear(): Promise<void>;
  /** Resolves when nothing more is being fetched or enlarged for the present view, and the state says so. */
  settled(): Promise<void>;
  start(): Stop;
}

export function createTilesStore(
  core: Pick<Core, 'services' | 'notices' | 'settings' | 'status' | 'map'>,
): TilesStore {
  const { services, notices, settings, status, map } = core;
  const { clock, tiles, visibility } = services;
  const { sources } = tiles;
  const style = (): MapStyleId => settings.getState().mapStyle;
  const unreadable = notices.failed('Couldn’t read the saved maps');
  const versions = { epoch: 0, revision: 0 };
  let shownKey: string | null = null;
  let report: ViewReport | null = null;
  let totals: TilesState['totals'] = [];
  let cleared = false;
  let wwwStaysRed = false;
  let stopWatchingWww: Stop | null = null;

  function baseLayer(): BaseLayer {
    const mapType = googleMapTypeOf(sources, style());
    if (mapType) return { kind: 'google', mapType };
    const deepest = Math.min(MAX_ZOOM, deepestLevel(sources, style()) + MOST_LEVELS_ENLARGED);
    return {
      kind: 'cached',
      folder: `${tiles.files.uri}/${style()}`,
      tileSize: tileSizeOf(sources, style()),
      maxZoom: deepest + Number(tiles.readsLevelBelow),
      ...versions,
    };
  }

  const store = createStore<TilesState>(() => ({
    base: baseLayer(),
    shading: null,
    credit: '',
    hint: null,
    offer: null,
    totals,
  }));
  const { getState, setState } = store;

  function showBase(raised?: keyof typeof versions): void {
    if (raised) versions[raised]++;
    const base = baseLayer();
    if (!shallow(base, getState().base)) setState({ base });
  }
  // This doesn't wait for `start`, so that the map's first frame is already in the stored style.
  watch(
    settings,
    (state) => state.mapStyle,
    () => {
      report = null;
      setState({
        hint: null,
        offer: null,
        shading: getState().shading && { boxes: [], fill: shadeColor(1) },
      });
      showBase();
    },
  );

  const redraws = createRedraws(clock, () => showBase('revision'));
  const showTotals = throttle(clock, SECOND, () => {
    setState({ totals });
    void shade();
  });
  const cache = createTileCache(services, {
    onWritten: redraws.written,
    onTotals(latest) {
      totals = latest;
      showTotals.request();
    },
  });
  const downloads = createDownloads(services, cache);
  const area = createAreaSavingStore(core, { cache, downloads });
  const loader = createViewLoader(services, cache, downloads, {
    onError: unreadable,
    onReport(latest) {
      report = latest;
      redraws.showing(latest.plan.shown);
      void explain();
    },
  });

  async function coverages(): Promise<Coverages> {
    const { view } = map.getState();
    return view ? readCoverages(tiles, cache, view, downloads.isAbsent) : {};
  }

  const explain = coalesce(async () => {
    const { connection, www } = status.getState();
    const noSignal = connection === 'none' || wwwStaysRed || (!www && report?.fault === 'unreachable');
    const stranded = report
      ? isMostlyGrey(report.coverage) && (noSignal || report.fault !== null)
      : noSignal && getState().base.kind === 'google';
    const others = stranded ? await coverages().catch(unreadable) : null;
    setState({
      hint: report && hintFor(report, noSignal),
      offer: others ? bestOtherStyle(others, style()) : null,
    });
  });

  const shade = coalesce(async () => {
    const { view } = map.getState();
    const shaded = style();
    if (!getState().shading || !view) return;
    const boxes = await savedBoxes(cache, shaded, view).catch(unreadable);
    if (boxes && getState().shading && shaded === style())
      setState({ shading: { boxes, fill: shadeColor(1) } });
  });

  function followView(): void {
    const { view, settled } = map.getState();
    if (!view) return;
    const key = planKey(tiles, style(), view);
    if (key !== shownKey) {
      shownKey = key;
      cleared = false;
      const plan = planView(tiles, style(), view);
      const supplied = plan.visible.flatMap((tile) => suppliedFor(sources, tile, downloads.isAbsent) ?? []);
      setState({ credit: creditFor(sources, style(), supplied) });
      const isCached = getState().base.kind === 'cached';
      loader.show(isCached ? plan : null);
      if (!isCached) void explain();
      void shade();
    }
    if (settled) loader.fetchAhead();
  }

  function retry(): void {
    if (cleared) shownKey = null;
    followView();
    loader.retry();
  }

  function followLink(): void {
    loader.setOnline(status.getState().connection !== 'none' && visibility.isVisible());
    loader.retry();
    void explain();
  }

  function followWww(www: boolean): void {
    stopWatchingWww?.();
    wwwStaysRed = false;
    if (www) loader.retry();
    else
      stopWatchingWww = clock.after(NO_SIGNAL_AFTER_MS, () => {
        wwwStaysRed = true;
        void explain();
      });
    void explain();
  }

  return {
    ...store,
    area,
    coverages,
    retry,
    showSavedAreas(shown) {
      setState({ shading: shown ? { boxes: [], fill: shadeColor(1) } : null });
      void shade();
    },
    async clear() {
      area.dismiss();
      // The view isn't fetched again until it is looked at, so that Settings shows the cache empty.
      loader.show(null);
      cleared = true;
      await cache.clear(() => showBase('epoch')).catch(notices.failed('Couldn’t clear the cache'));
      showTotals.flush();
    },
    async settled() {
      await loader.settled();
      redraws.flush();
      showTotals.flush();
      await Promise.all([explain(), shade()]);
    },
    start() {
      cache.open().catch(unreadable);
      followLink();
      followWww(status.getState().www);
      followView();
      return stopAll([
        watch(map, ({ view, settled }) => [view, settled], followView),
        watch(settings, (state) => state.mapStyle, followView),
        watch(status, (state) => state.connection, followLink),
        watch(status, (state) => state.www, followWww),
        visibility.watch(followLink),
        () => {
          stopWatchingWww?.();
          area.dismiss();
          loader.show(null);
          shownKey = null;
        },
      ]);
    },
  };
}
