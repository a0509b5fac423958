import { formatCount } from '@/lib/format/quantity';
import { metresPerPoint, type Camera } from '@/lib/map/viewport';

const LONGEST_POINTS = 110;

/** The longest round distance that fits, at the camera's latitude, and its width in whole points. */
export function scaleBar(camera: Camera): { label: string; width: number } {
  const scale = metresPerPoint(camera);
  const longest = scale * LONGEST_POINTS;
  const power = 10 ** Math.floor(Math.log10(longest));
  const metres = power * ([5, 3, 2].find((step) => step * power <= longest) ?? 1);
  const label = metres < 1000 ? `${metres} m` : `${formatCount(metres / 1000)} km`;
  return { label, width: Math.round(metres / scale) };
}
