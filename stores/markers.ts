import { createStore, type StoreApi } from 'zustand/vanilla';

import { coalesce } from '@/lib/async/coalesce';
import { onResume } from '@/lib/device/device';
import type { Box } from '@/lib/geo/box';
import { distanceM } from '@/lib/geo/sphere';
import { fitInFrame } from '@/lib/map/framing';
import { keepUnchanged, MAX_MARKERS, mergeMarkers, placeMarker, thinMarkers } from '@/lib/map/marker-set';
import type { MapMarker } from '@/lib/map/scene';
import { MAX_ZOOM } from '@/lib/map/viewport';
import type { MarkerFilter } from '@/lib/points/queries';
import { stopAll, type Stop } from '@/lib/time/clock';

import type { Core } from './core';
import { watch } from './watch';

/** A cluster no wider than this is one place to a traveller, so a tap lists it instead of zooming in. */
const ONE_SPOT_M = 60;

interface MarkersState {
  /** Every marker on the map but the traveller's own. */
  markers: readonly MapMarker[];
}

export interface MarkersStore extends StoreApi<MarkersState> {
  /** Opens the point or cluster that was tapped. */
  open(marker: MapMarker): Promise<void>;
  start(): Stop;
}

export function createMarkersStore({ services, map, notices, points, settings }: Core): MarkersStore {
  const store = createStore<MarkersState>(() => ({ markers: [] }));
  let found: readonly MapMarker[] = [];

  function currentFilter(): MarkerFilter {
    const { categories, distanceFilterKm: km } = settings.getState();
    return { categories, within: km === null ? null : { origin: map.getState().origin, radiusM: km * 1000 } };
  }

  async function redraw(): Promise<void> {
    const { view, overlays, selection } = map.getState();
    if (!view || !services.visibility.isVisible()) return;
    const selected = selection?.kind === 'place' ? [placeMarker(selection.place, true)] : [];
    const added = Object.values(overlays).flatMap((overlay) => overlay.markers ?? []);
    const own = mergeMarkers(selected, thinMarkers(added, view));
    const show = (): void => {
      const markers = keepUnchanged(store.getState().markers, mergeMarkers(own, found).slice(0, MAX_MARKERS));
      store.setState({ markers });
    };
    // The selection shows at once, without waiting for the database.
    show();
    found = await points.queries.markers(view, currentFilter(), MAX_MARKERS - own.length);
    show();
  }

  const refresh = coalesce(() => redraw().catch(notices.failed('Couldn’t draw the markers')));

  async function openCluster(marker: MapMarker, box: Box): Promise<void> {
    const zoom = map.getState().view?.zoom ?? 0;
    const spread = distanceM({ lat: box.south, lon: box.west }, { lat: box.north, lon: box.east });
    if (spread <= ONE_SPOT_M || zoom >= MAX_ZOOM) {
      return map.select({ kind: 'stack', places: await points.queries.inBox(box, currentFilter()) }, marker);
    }
    map.frame((frame) => {
      const camera = fitInFrame(box, frame);
      return { ...camera, zoom: Math.max(camera.zoom, Math.floor(zoom) + 1) };
    });
  }

  async function open(marker: MapMarker): Promise<void> {
    const { subject } = marker;
    if (subject.kind === 'cluster') return openCluster(marker, subject.box);
    const [place] = await points.queries.byIds([subject.id]);
    if (place) map.select({ kind: 'place', place }, place);
    else notices.toast('This place is no longer in the database.');
  }

  return {
    ...store,
    open: (marker) => open(marker).catch(notices.failed('Couldn’t open that marker')),
    start() {
      void refresh();
      const isFiltered = (): boolean => settings.getState().distanceFilterKm !== null;
      return stopAll([
        watch(
          map,
          (state) => [state.view, state.overlays, state.selection, isFiltered() && state.origin],
          refresh,
        ),
        watch(settings, (state) => [state.categories, state.distanceFilterKm], refresh),
        watch(points, ({ revision }) => revision, refresh),
        onResume(services.visibility, refresh),
      ]);
    },
  };
}
