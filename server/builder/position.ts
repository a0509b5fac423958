import { lonNear, type Box } from '@/lib/geo/box';
import type { Position } from '@/lib/geo/sphere';

/** Both countries with their islands, from Cocos to the Chathams and from Torres Strait to Macquarie. */
const REGION: Box = { south: -56, north: -9, west: 96, east: 185 };

export function isInRegion({ lat, lon }: Position): boolean {
  const east = lonNear(lon, REGION.west);
  return lat >= REGION.south && lat <= REGION.north && east >= REGION.west && east <= REGION.east;
}

export function checkDegrees(position: Position): Position {
  const { lat, lon } = position;
  if (Math.abs(lat) <= 90 && Math.abs(lon) <= 180) return position;
  const coordinates = `the coordinates (latitude ${lat}, longitude ${lon})`;
  // Every longitude of the region is beyond 90°, so a swap always shows.
  if (Math.abs(lon) <= 90 && Math.abs(lat) <= 180) throw new Error(`${coordinates} look swapped.`);
  throw new Error(`${coordinates} aren't degrees. Convert the file to WGS 84 (EPSG:4326).`);
}
