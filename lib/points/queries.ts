import type { Category } from '@/constants/categories';
import type { Box } from '@/lib/geo/box';
import type { Position } from '@/lib/geo/sphere';
import type { MapMarker } from '@/lib/map/scene';
import type { Viewport } from '@/lib/map/viewport';

import type { NearbyPoi } from './place';
import type { Poi } from './record';

/** Which points get markers. */
export interface MarkerFilter {
  categories: readonly Category[];
  within: { origin: Position; radiusM: number } | null;
}

export interface PointQueries {
  /** The closest `count` points within 500 km, nearest first. */
  nearest(origin: Position, categories: readonly Category[], count: number): Promise<NearbyPoi[]>;
  /** Every point within the radius, nearest first. */
  within(origin: Position, categories: readonly Category[], radiusM: number): Promise<NearbyPoi[]>;
  /** The points in a box, its edges included. */
  inBox(box: Box, filter: MarkerFilter): Promise<Poi[]>;
  /** Those of the ids that the dataset holds. */
  byIds(ids: readonly string[]): Promise<Poi[]>;
  /** At most `limit` markers and clusters that together stand for every point in and just around the view. */
  markers(view: Viewport, filter: MarkerFilter, limit: number): Promise<MapMarker[]>;
}
