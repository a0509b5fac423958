import {
  layerGroup,
  polygon,
  polyline,
  type LayerGroup,
  type LatLngTuple,
  type Map as LeafletMap,
} from 'leaflet';

import { COLOR } from '@/constants/tokens';
import type { Box } from '@/lib/geo/box';
import { LINE_CASING_WIDTH, LINE_WIDTH, type MapLine, type MapShading } from '@/lib/map/scene';

import { toLatLng } from './coordinates';
import { createReconciler } from './reconciler';

function drawLine(map: LeafletMap, { key, path, color, dotted }: MapLine): LayerGroup {
  const points = path.map(toLatLng);
  const shared = { interactive: false, dashArray: dotted ? '0 10' : undefined };
  const casing = polyline(points, { ...shared, color: COLOR.surface, weight: LINE_CASING_WIDTH });
  const line = polyline(points, { ...shared, color, weight: LINE_WIDTH });
  const group = layerGroup([casing, line]).addTo(map);
  line.getElement()?.setAttribute('data-line', key);
  return group;
}

export function createLineView(map: LeafletMap): (lines: readonly MapLine[]) => void {
  return createReconciler((line) => drawLine(map, line));
}

function ringOf({ south, north, west, east }: Box): LatLngTuple[] {
  const [, left] = toLatLng({ lat: south, lon: west });
  const right = left + east - west;
  return [
    [south, left],
    [north, left],
    [north, right],
    [south, right],
  ];
}

export function createShadingView(map: LeafletMap): (shadings: readonly MapShading[]) => void {
  return createReconciler(({ boxes, fill }) => {
    const style = { stroke: false, fillColor: fill, fillOpacity: 1, interactive: false };
    // One polygon per box, as on a phone, so that overlapping boxes are darker.
    const shapes = boxes.map((box) => polygon(ringOf(box), style));
    const group = layerGroup(shapes).addTo(map);
    for (const shape of shapes) shape.bringToBack().getElement()?.setAttribute('data-shading', '');
    return group;
  });
}
