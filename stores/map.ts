import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NearestGroup } from '@/constants/categories';
import { boxAround, type Box } from '@/lib/geo/box';
import { distanceM, type Position } from '@/lib/geo/sphere';
import { centreInFrame, coveredHeight, fitInFrame, type Frame } from '@/lib/map/framing';
import type { MapLine, MapMarker } from '@/lib/map/scene';
import { clampZoom, type Camera, type Viewport } from '@/lib/map/viewport';
import type { Place } from '@/lib/points/place';

import type { Core } from './core';

const CONTINENT: Camera = { lat: -29, lon: 145.5, zoom: 3 };
const DRIVING_ZOOM = 10;
const STREET_ZOOM = 16;

/** Where distances are measured from. */
export interface Origin extends Position {
  source: 'fix' | 'last-fix' | 'map-centre';
}

export type Selection =
  /** `group` is set when a Nearest button found the place. */
  | { kind: 'place'; place: Place; group?: NearestGroup }
  /** Points too close together for any zoom to part. */
  | { kind: 'stack'; places: readonly Place[] };

/** What a feature adds to the map. */
interface Overlay {
  markers?: readonly MapMarker[];
  lines?: readonly MapLine[];
}

interface MapState {
  /** Where the app last sent the map. */
  camera: Camera;
  /** What the map shows. Null until it is laid out. */
  view: Viewport | null;
  /** False while the map is moving. */
  settled: boolean;
  following: boolean;
  origin: Origin;
  selection: Selection | null;
  overlays: Readonly<Record<string, Overlay>>;
}

export interface MapStore extends StoreApi<MapState> {
  /** Opens the point sheet and centres the map on the place. */
  showPlace(place: Place, group?: NearestGroup): void;
  /** Opens the sheet for something tapped on the map, at the present zoom. */
  select(selection: Selection, position: Position): void;
  closeSheet(): void;
  centreOn(position: Position): void;
  fitBox(box: Box): void;
  /** Stops following, and holds the camera that `aim` gives as the clear part of the map changes. */
  frame(aim: (frame: Frame) => Camera): void;
  zoomBy(levels: number): void;
  follow(): void;
  setOverlay(name: string, overlay: Overlay): void;
  viewChanged(view: Viewport, settled: boolean): void;
  dragged(): void;
}

export function createMapStore({ location }: Pick<Core, 'location'>): MapStore {
  const store = createStore<MapState>(() => ({
    camera: CONTINENT,
    view: null,
    settled: true,
    following: true,
    origin: { lat: CONTINENT.lat, lon: CONTINENT.lon, source: 'map-centre' },
    selection: null,
    overlays: {},
  }));
  const { getState, setState } = store;
  /** Where the map is, or is on its way to, so that a fix doesn't undo a zoom in progress. */
  let heading = CONTINENT;
  let held: ((frame: Frame) => Camera) | null = null;
  /** Whether closing the sheet goes back to following: a glance at Nearest shouldn't cost a driver another tap. */
  let zoomToResume: number | null = null;

  function moveTo({ lat, lon }: Position, zoom: number): void {
    heading = { lat, lon, zoom: clampZoom(zoom) };
    setState({ camera: heading });
  }

  function applyHeld(): void {
    const { view, selection } = getState();
    if (!held || !view) return;
    const clear = {
      width: view.width,
      height: view.height,
      coveredHeight: coveredHeight(view.height, selection !== null),
    };
    const camera = centreInFrame(held(clear), clear);
    moveTo(camera, camera.zoom);
  }

  function frame(aim: (frame: Frame) => Camera, selection: Selection | null = null): void {
    if (!selection) zoomToResume = null;
    else if (getState().following) zoomToResume = heading.zoom;
    held = aim;
    setState({ following: false, selection });
    applyHeld();
  }

  function follow(zoom: number): void {
    const { fix } = location.getState();
    held = zoomToResume = null;
    setState({ following: true, selection: null });
    if (fix) moveTo(fix, zoom);
  }

  location.subscribe(({ fix, live }, previous) => {
    if (!fix) return;
    const { origin, following } = getState();
    const source = live ? 'fix' : 'last-fix';
    const moved = fix.lat !== origin.lat || fix.lon !== origin.lon;
    if (moved || source !== origin.source) setState({ origin: { lat: fix.lat, lon: fix.lon, source } });
    if (following && !previous.fix) moveTo(fix, DRIVING_ZOOM);
    else if (following && moved) moveTo(fix, heading.zoom);
  });

  return {
    ...store,
    frame: (aim) => frame(aim),
    showPlace(place, group) {
      const surroundings = boxAround(place, distanceM(getState().origin, place));
      const zoomFor = (clear: Frame): number =>
        group ? Math.min(STREET_ZOOM, fitInFrame(surroundings, clear).zoom) : Math.max(heading.zoom, 13);
      frame((clear) => ({ lat: place.lat, lon: place.lon, zoom: zoomFor(clear) }), {
        kind: 'place',
        place,
        group,
      });
    },
    select: (selection, { lat, lon }) => frame(() => ({ lat, lon, zoom: heading.zoom }), selection),
    closeSheet() {
      if (!getState().selection) return;
      if (zoomToResume !== null) return follow(zoomToResume);
      held = null;
      setState({ selection: null });
    },
    centreOn: ({ lat, lon }) => frame(() => ({ lat, lon, zoom: Math.max(heading.zoom, 13) })),
    fitBox: (box) =>
      frame((clear) => {
        const camera = fitInFrame(box, clear);
        return { ...camera, zoom: Math.min(STREET_ZOOM, camera.zoom) };
      }),
    zoomBy(levels) {
      held = null;
      moveTo(heading, Math.round(heading.zoom) + levels);
    },
    follow: () => follow(Math.max(heading.zoom, DRIVING_ZOOM)),
    setOverlay: (name, overlay) => setState({ overlays: { ...getState().overlays, [name]: overlay } }),
    viewChanged(view, settled) {
      const { origin, selection, view: before } = getState();
      setState({ view, settled });
      if (view.width !== before?.width || view.height !== before.height) return applyHeld();
      if (!settled) return;
      heading = { lat: view.lat, lon: view.lon, zoom: view.zoom };
      // While a sheet is open its distance stays as measured, though the map has moved to the place.
      if (origin.source === 'map-centre' && !selection)
        setState({ origin: { ...origin, lat: view.lat, lon: view.lon } });
    },
    dragged() {
      held = zoomToResume = null;
      if (getState().following) setState({ following: false });
    },
  };
}
