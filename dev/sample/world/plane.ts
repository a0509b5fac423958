import { project, type WorldPoint } from '@/lib/geo/mercator';

/** A kilometre on the Mercator square at 30° south, which is near enough for made-up things anywhere. */
export const KM = 1 / 34_700;

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A line or a ring. */
export interface Shape {
  points: WorldPoint[];
  bounds: Bounds;
}

export const at = (lat: number, lon: number): WorldPoint => project({ lat, lon });

export const gap = (a: WorldPoint, b: WorldPoint): number => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

export const between = (a: WorldPoint, b: WorldPoint, share: number): WorldPoint => ({
  x: a.x + (b.x - a.x) * share,
  y: a.y + (b.y - a.y) * share,
});

export const stepFrom = ({ x, y }: WorldPoint, distance: number, turns: number): WorldPoint => ({
  x: x + distance * Math.cos(turns * 2 * Math.PI),
  y: y + distance * Math.sin(turns * 2 * Math.PI),
});

export const overlap = (a: Bounds, b: Bounds): boolean =>
  a.left <= b.right && a.right >= b.left && a.top <= b.bottom && a.bottom >= b.top;

export function boundsOf(points: readonly WorldPoint[], margin = 0): Bounds {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    bounds.left = Math.min(bounds.left, x - margin);
    bounds.top = Math.min(bounds.top, y - margin);
    bounds.right = Math.max(bounds.right, x + margin);
    bounds.bottom = Math.max(bounds.bottom, y + margin);
  }
  return bounds;
}

export const shapeOf = (points: WorldPoint[]): Shape => ({ points, bounds: boundsOf(points) });
