import type { Sighting } from '@/lib/geo/sighting';
import type { Position } from '@/lib/geo/sphere';

import { formatCount } from './quantity';

interface DistanceParts {
  value: string;
  unit: 'm' | 'km';
}

/** `glance` drops the decimal from 10 km up, for figures read while driving. */
type Precision = 'exact' | 'glance';

export function distanceParts(metres: number, precision: Precision = 'exact'): DistanceParts {
  const tens = Math.round(metres / 10) * 10;
  if (tens < 1000) return { value: String(tens), unit: 'm' };
  const km = Math.round(metres / 100) / 10;
  const wholeFrom = precision === 'glance' ? 10 : 1000;
  return { value: km < wholeFrom ? km.toFixed(1) : formatCount(Math.round(metres / 1000)), unit: 'km' };
}

export function formatDistance(metres: number, precision?: Precision): string {
  const { value, unit } = distanceParts(metres, precision);
  return `${value} ${unit}`;
}

const COMPASS = ['north', 'north-east', 'east', 'south-east', 'south', 'south-west', 'west', 'north-west'];

/** As in "north-east". */
function compassWord(bearing: number): string {
  return COMPASS[Math.round(bearing / 45) % 8] ?? '';
}

/** As in "NE". */
export function compassLetters(bearing: number): string {
  return compassWord(bearing)
    .replace(/(\w)\w+-?/g, '$1')
    .toUpperCase();
}

/** As in "4.9 km north-east, ahead". */
export function describeSighting({ distanceM, bearing, side }: Sighting): string {
  return `${formatDistance(distanceM)} ${compassWord(bearing)}${side ? `, ${side}` : ''}`;
}

export function formatPosition({ lat, lon }: Position): string {
  return `${lat.toFixed(4)}, ${lon.toFixed(4)}`;
}
