import type { Category } from '@/constants/categories';
import type { Database } from '@/lib/db/database';
import type { Box } from '@/lib/geo/box';
import type { Position } from '@/lib/geo/sphere';
import type { MapMarker } from '@/lib/map/scene';
import type { Viewport } from '@/lib/map/viewport';

import { findMarkers } from './clusters';
import { findInBox, type MarkerFilter } from './filter';
import { findNearest, findWithin } from './nearest';
import type { NearbyPoi } from './place';
import type { Poi } from './record';
import { findByName } from './search';
import { selectByKey } from './sql';

export type { MarkerFilter };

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
  /** The nearest 50 names that start with the query and the nearest 50 others that hold it, nearest first. */
  search(query: string, origin: Position): Promise<NearbyPoi[]>;
}

/** Each query has the database to itself from start to end, so its answer comes from one version of the data. */
export function createPointQueries({ withSql }: Database): PointQueries {
  return {
    nearest: (...args) => withSql((sql) => findNearest(sql, ...args)),
    within: (...args) => withSql((sql) => findWithin(sql, ...args)),
    inBox: (...args) => withSql((sql) => findInBox(sql, ...args)),
    byIds: (ids) => withSql((sql) => selectByKey(sql, 'id', ids)),
    markers: (...args) => withSql((sql) => findMarkers(sql, ...args)),
    search: (...args) => withSql((sql) => findByName(sql, ...args)),
  };
}
