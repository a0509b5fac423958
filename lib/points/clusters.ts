import Supercluster from 'supercluster';

import { CATEGORY_IDS } from '@/constants/categories';
import type { Sql } from '@/lib/db/database';
import { countOf } from '@/lib/format/quantity';
import { lonNear } from '@/lib/geo/box';
import { worldSize } from '@/lib/geo/mercator';
import { wrapDegrees } from '@/lib/geo/sphere';
import { clusterCount } from '@/lib/map/marker-art';
import { placeMarker } from '@/lib/map/marker-set';
import type { MapMarker } from '@/lib/map/scene';
import { viewportBox, type Viewport } from '@/lib/map/viewport';

import { findCells, type Cell } from './cells';
import type { MarkerFilter } from './filter';
import { selectByKey } from './sql';

/** In screen points. Clusters form this far outside the view, so they have settled before a pan shows them. */
const MARGIN = 96;

/** The least distance between markers, in screen points. */
const SPACING = 52;

/** A map that is only panned can report zoom 12 as 11.9999. */
const ZOOM_SLACK = 0.05;

function absorb(group: Cell, cell: Cell): void {
  group.count += cell.count;
  group.categoryBits |= cell.categoryBits;
  group.south = Math.min(group.south, cell.south);
  group.north = Math.max(group.north, cell.north);
  group.west = Math.min(group.west, lonNear(cell.west, group.lon));
  group.east = Math.max(group.east, lonNear(cell.east, group.lon));
}

/** Each cell in turn absorbs its neighbours and stays where it is. The spacing grows until the groups fit the limit. */
function groupCells(cells: readonly Cell[], view: Viewport, zoom: number, limit: number): Cell[] {
  // Supercluster doesn't join points across 180°, so that seam is turned away from the view.
  const turn = 180 * Math.round(view.lon / 180);
  const features = cells.map((cell): Supercluster.PointFeature<Cell> => ({
    type: 'Feature',
    properties: cell,
    geometry: { type: 'Point', coordinates: [wrapDegrees(cell.lon - turn), cell.lat] },
  }));
  for (let radius = SPACING; ; radius *= 1.25) {
    const options = { minZoom: zoom, maxZoom: zoom, radius, extent: worldSize(0), reduce: absorb };
    const groups = new Supercluster<Cell, Cell>(options)
      .load(features)
      .getClusters([-180, -90, 180, 90], zoom);
    if (groups.length <= limit) return groups.map(({ properties }) => properties);
  }
}

function clusterMarker(group: Cell, zoom: number): MapMarker {
  const { x, y, lat, lon, count, categoryBits, south, north, west, east } = group;
  const categories = CATEGORY_IDS.filter((_, bit) => categoryBits & (1 << bit));
  return {
    key: `cluster:${zoom}/${x}/${y}`,
    lat,
    lon,
    label: countOf(count, 'place'),
    look: { kind: 'cluster', count: clusterCount(count), categories },
    subject: { kind: 'cluster', box: { south, north, west, east } },
  };
}

export async function findMarkers(
  sql: Sql,
  view: Viewport,
  filter: MarkerFilter,
  limit: number,
): Promise<MapMarker[]> {
  if (limit < 1 || filter.categories.length === 0) return [];
  const zoom = Math.max(0, Math.floor(view.zoom + ZOOM_SLACK));
  const groups = groupCells(await findCells(sql, viewportBox(view, MARGIN), zoom, filter), view, zoom, limit);
  const loneRows = groups.filter(({ count }) => count === 1).map(({ poiRow }) => poiRow);
  const lone = await selectByKey(sql, 'rowid', loneRows);
  return [
    ...groups.filter(({ count }) => count > 1).map((group) => clusterMarker(group, zoom)),
    ...lone.map((poi) => placeMarker(poi)),
  ];
}
