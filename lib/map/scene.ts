import type { Category } from '@/constants/categories';
import type { Box } from '@/lib/geo/box';
import type { Position } from '@/lib/geo/sphere';
import type { BadgeId } from '@/lib/points/badge';

import type { Camera, Viewport } from './viewport';

export type MarkerLook =
  | { kind: 'tag'; badge: BadgeId; selected: boolean }
  /** `count` is one of `CLUSTER_COUNTS`. With no categories the ring is plain. */
  | { kind: 'cluster'; count: string; categories: readonly Category[] }
  | { kind: 'traveller'; state: 'parked' | 'moving' | 'lost' };

/** What a tap on a marker is about. */
export type MarkerSubject =
  | { kind: 'poi'; id: string }
  | { kind: 'custom'; id: string }
  /** `box` is the extent of the points in the cluster. */
  | { kind: 'cluster'; box: Box };

export interface MapMarker extends Position {
  /** Unique in the scene, and the same for as long as the marker stands for the same thing. */
  key: string;
  /** For screen readers. */
  label: string;
  look: MarkerLook;
  subject: MarkerSubject;
}

export interface TravellerMark extends Position {
  look: MarkerLook;
  /** Clockwise from north. */
  rotationDeg: number;
}

/** Drawn over a white casing, so that it reads on every style. A path has at least two positions. */
export interface MapLine {
  key: string;
  path: readonly Position[];
  color: string;
  dotted: boolean;
}

export const LINE_WIDTH = 4;
export const LINE_CASING_WIDTH = 8;

/** Boxes filled with one translucent colour, under lines and markers. */
export interface MapShading {
  boxes: readonly Box[];
  fill: string;
}

/** Tiles that the map reads from the app's own cache, and never from the network. */
export interface CachedLayer {
  kind: 'cached';
  /** Holds `<z>/<x>/<y>` files: a `file://` URI on a phone. A new folder drops the old layer at once. */
  folder: string;
  /** Each image's width in pixels. */
  tileSize: number;
  /** The deepest level for which the cache writes files. */
  maxZoom: number;
  /** Changes when the cache is cleared, which drops the old layer at once. */
  epoch: number;
  /** Changes when files in view have changed, which reloads them without a flash. */
  revision: number;
}

export type BaseLayer = { kind: 'google'; mapType: 'standard' | 'hybrid' | 'terrain' } | CachedLayer;

/** All that a map view is told and tells. What to draw is decided before it gets here. */
export interface MapSurfaceProps {
  /** Where the map starts. Each new object moves it there. */
  camera: Camera;
  /** How much of the map's foot the controls cover. The vendor's logo stays above it; the camera ignores it. */
  coveredHeight: number;
  base: BaseLayer;
  shading: MapShading | null;
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
  traveller: TravellerMark | null;
  /** Called once laid out, now and then during a move, and with `settled` when it ends. */
  onViewChange(view: Viewport, settled: boolean): void;
  /** The traveller began to move the map by hand. */
  onDrag(): void;
  onPress(): void;
  onLongPress(position: Position): void;
  onMarkerPress(marker: MapMarker): void;
}
