import { SIZE, SPACE } from '@/constants/tokens';
import type { Box } from '@/lib/geo/box';
import { wrapDegrees } from '@/lib/geo/sphere';

import { cameraFitting, positionAtOffset, type Camera, type Size } from './viewport';

/** The map's size, and how much of its foot is covered. */
export interface Frame extends Size {
  coveredHeight: number;
}

/** The chips lie over the head of the map. */
const CHIPS_HEIGHT = 56;

/** Room for a marker, and for the buttons down each side, around whatever is fitted. */
const FIT_MARGIN = { across: 80, down: 48 };

/** How much of the foot of a map this tall lies under the point sheet, or else under the Nearest buttons. */
export function coveredHeight(mapHeight: number, sheetOpen: boolean): number {
  return sheetOpen ? Math.round(Math.min(450, mapHeight * 0.66)) : SIZE.nearest + SPACE.sm;
}

/** The camera that puts this one's position in the middle of the clear part of the map. */
export function centreInFrame(camera: Camera, frame: Frame): Camera {
  const { lat, lon } = positionAtOffset(camera, 0, (frame.coveredHeight - CHIPS_HEIGHT) / 2);
  return { lat, lon: wrapDegrees(lon), zoom: camera.zoom };
}

/** The middle of a box, and the closest whole zoom level at which it fits the clear part of the map. */
export function fitInFrame(box: Box, frame: Frame): Camera {
  const camera = cameraFitting(box, {
    width: Math.max(64, frame.width - 2 * FIT_MARGIN.across),
    height: Math.max(64, frame.height - frame.coveredHeight - CHIPS_HEIGHT - 2 * FIT_MARGIN.down),
  });
  return { ...camera, zoom: Math.floor(camera.zoom) };
}
