import { hash } from '../world/chance';
import { HIGHWAYS } from '../world/highways';
import { isOnLand } from '../world/outlines';
import { KM, overlap, shapeOf, type Shape } from '../world/plane';
import { ROADS } from '../world/roads';
import { isAvenue, type Street } from '../world/streets';
import { tracksIn } from '../world/tracks';
import { wander } from '../world/wander';
import { FIRST_BLOCK_ZOOM } from './built-up';
import type { Style, WayKind } from './styles';
import { stroke, type Tile } from './tile';

export const FIRST_AVENUE_ZOOM = 11;

const highways = [...HIGHWAYS.keys()];
const backRoads = ROADS.filter((road) => !HIGHWAYS.has(road));
const bikeRoutes = backRoads.filter(({ length }, i) => length < 70 * KM || hash(i, 0) < 0.2);
const railTrails = highways
  .filter(({ length }) => length > 8 * KM && length < 160 * KM)
  .map(({ from, to }) => shapeOf(wander(from, to, -0.07, 1.6)))
  .filter(({ points }) => points.every(isOnLand));

interface Layer {
  firstZoom: number;
  /** Further out than this, its lines thin quickly. */
  fullZoom: number;
  shapes: (tile: Tile, streets: Street[]) => Shape[];
}

const LAYERS: Record<WayKind, Layer> = {
  track: { firstZoom: 9, fullZoom: 10, shapes: ({ bounds }) => tracksIn(bounds) },
  street: {
    firstZoom: FIRST_BLOCK_ZOOM,
    fullZoom: 15,
    shapes: (_, streets) => streets.filter(({ line }) => !isAvenue(line)),
  },
  avenue: {
    firstZoom: FIRST_AVENUE_ZOOM,
    fullZoom: 14,
    shapes: (_, streets) => streets.filter(({ line }) => isAvenue(line)),
  },
  road: { firstZoom: 6, fullZoom: 10, shapes: () => backRoads },
  highway: { firstZoom: 3, fullZoom: 10, shapes: () => highways },
  bikeRoute: {
    firstZoom: 4,
    fullZoom: 8,
    shapes: ({ zoom }, streets) => [
      ...bikeRoutes,
      ...streets.filter(({ line }) => zoom >= FIRST_BLOCK_ZOOM && isAvenue(line / 2)),
    ],
  },
  railTrail: { firstZoom: 4, fullZoom: 8, shapes: () => railTrails },
};

/** Ways painted in one call join where they meet; those of a later call pass over them. */
export function paintWays(tile: Tile, style: Style, streets: Street[], kinds: WayKind[]): void {
  const { zoom, bounds } = tile;
  const layers = kinds.flatMap((kind) => {
    const { firstZoom, fullZoom, shapes } = LAYERS[kind];
    const pen = style.ways[kind];
    if (!pen || zoom < firstZoom) return [];
    const width = pen.width * 1.22 ** Math.max(0, zoom - 10) * 0.77 ** Math.max(0, fullZoom - zoom);
    // Streets first appear so close together that casings would fill the gaps.
    const casing = zoom === firstZoom && zoom >= FIRST_AVENUE_ZOOM ? undefined : pen.casing;
    return [
      {
        ...pen,
        width,
        casing,
        shapes: shapes(tile, streets).filter((shape) => overlap(shape.bounds, bounds)),
      },
    ];
  });
  // All the casings go first, so that junctions are open.
  for (const { shapes, casing, width } of layers) {
    if (casing) stroke(tile, shapes, { colour: casing, width: width + Math.min(2, width * 0.75) });
  }
  for (const layer of layers) stroke(tile, layer.shapes, layer);
}
