import type { Box } from '@/lib/geo/box';
import { project, unproject, worldSize } from '@/lib/geo/mercator';
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, wrapDegrees, type Position } from '@/lib/geo/sphere';

/** The map is always north up and never tilted. */
export interface Camera extends Position {
  zoom: number;
}

/** In screen points. */
export interface Size {
  width: number;
  height: number;
}

export interface Viewport extends Camera, Size {}

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 19;

export function clampZoom(zoom: number): number {
  return Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom));
}

/** The ground that lies this many screen points right of and below the camera. Its longitude is not wrapped. */
export function positionAtOffset(camera: Camera, right: number, down: number): Position {
  const { x, y } = project(camera);
  const scale = worldSize(camera.zoom);
  return unproject({ x: x + right / scale, y: y + down / scale });
}

/** The ground in view, and `margin` points beyond each edge. */
export function viewportBox(view: Viewport, margin = 0): Box {
  const across = view.width / 2 + margin;
  const down = view.height / 2 + margin;
  const northWest = positionAtOffset(view, -across, -down);
  const southEast = positionAtOffset(view, across, down);
  return { south: southEast.lat, north: northWest.lat, west: northWest.lon, east: southEast.lon };
}

/** The closest camera that shows the whole box within `size`. */
export function cameraFitting(box: Box, size: Size): Camera {
  const northWest = project({ lat: box.north, lon: box.west });
  const southEast = project({ lat: box.south, lon: box.east });
  const scale = Math.min(size.width / (southEast.x - northWest.x), size.height / (southEast.y - northWest.y));
  const centre = unproject({ x: (northWest.x + southEast.x) / 2, y: (northWest.y + southEast.y) / 2 });
  return { lat: centre.lat, lon: wrapDegrees(centre.lon), zoom: clampZoom(Math.log2(scale / worldSize(0))) };
}

export function metresPerPoint({ lat, zoom }: Pick<Camera, 'lat' | 'zoom'>): number {
  return (2 * Math.PI * EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE)) / worldSize(zoom);
}
