import { KM } from '../world/plane';
import { clamp } from '../world/terrain';
import type { Style } from './styles';
import { fieldOf, slopesOf, survey, type Field, type Survey } from './survey';
import { CROWNS, GRAIN, TREE_DOTS } from './textures';
import type { Tile } from './tile';
import { expose, perPixel, rgb, undercoat, wash } from './wash';

const FIRST_CREEK_ZOOM = 8;
const FIRST_GULLY_ZOOM = 10;
const FIRST_TREE_ZOOM = 15;
const SNOW_LINE_M = 1500;

/** Metres between contours, by zoom. The last holds for all deeper zooms. */
const CONTOUR_STEPS_M = [800, 800, 800, 800, 600, 400, 250, 160, 100, 60, 40, 25, 16, 10, 5, 4, 2, 1];

function paintTint({ heightM, moisture }: Survey, { by, ramp }: Style['tint']): void {
  const shares = by === 'height' ? fieldOf((i) => clamp((heightM[i]! - 110) / 1900) ** 0.6) : moisture;
  undercoat((channel) => {
    const levels = ramp.map((colour) => rgb(colour)[channel]);
    const field = shares.slice();
    for (let i = 0; i < field.length; i++) {
      const place = field[i]! * (levels.length - 1.001);
      const step = Math.floor(place);
      field[i] = levels[step]! + (levels[step + 1]! - levels[step]!) * (place - step);
    }
    return field;
  });
}

function paintWoodland({ cover }: Survey, { colour, opacity }: Style['woodland'], zoom: number): void {
  const [coverage, slope] = [perPixel(cover), perPixel(slopesOf(cover).steepest, 1)];
  // Here and below, a field's value over its slope is the distance in pixels to where it is 0.
  for (let i = 0; i < coverage.length; i++) coverage[i] = 0.5 + coverage[i]! / slope[i]!;
  wash(colour, opacity, coverage);
  if (zoom >= FIRST_TREE_ZOOM) wash(colour, 0.85, TREE_DOTS);
}

function paintTrees({ cover, creek }: Survey, { colour, opacity }: Style['woodland'], zoom: number): void {
  const banks = zoom >= FIRST_CREEK_ZOOM ? 0.55 : 0;
  const coverage = perPixel(fieldOf((i) => 0.36 + 1.15 * cover[i]! + banks / (1 + 40 * Math.abs(creek[i]!))));
  const speckle = 0.12 + 0.05 * Math.max(0, zoom - 8);
  const pattern = zoom >= FIRST_TREE_ZOOM ? CROWNS : GRAIN;
  for (let i = 0; i < coverage.length; i++) coverage[i]! += pattern[i]! * speckle;
  wash(colour, opacity, coverage);
}

function paintSnow(heightM: Field): void {
  if (heightM.every((metres) => metres < SNOW_LINE_M)) return;
  wash('#E9EDF0', 0.9, perPixel(fieldOf((i) => (heightM[i]! - SNOW_LINE_M) / 450)));
}

function paintContours(
  heightM: Field,
  steepest: Field,
  contours: NonNullable<Style['contours']>,
  zoom: number,
): void {
  const perMetre = contours.closeness / (CONTOUR_STEPS_M[zoom] ?? CONTOUR_STEPS_M.at(-1)!);
  const [coverage, slope] = [perPixel(heightM), perPixel(steepest, 1)];
  for (let i = 0; i < coverage.length; i++) {
    const level = coverage[i]! * perMetre;
    const nearest = (level + 0.5) | 0;
    coverage[i] = (nearest % 5 === 0 ? 1.25 : 0.85) - Math.abs(level - nearest) / (slope[i]! * perMetre);
  }
  wash(contours.colour, contours.opacity, coverage);
}

function paintStream(field: Field, widthsPx: Field, colour: string): void {
  const { steepest } = slopesOf(field);
  const distances = fieldOf((i) => field[i]! / steepest[i]!);
  if (!distances.some((px, i) => widthsPx[i]! > 0 && Math.abs(px) < widthsPx[i]! + 4)) return;
  const [coverage, distance] = [perPixel(widthsPx), perPixel(distances, 1)];
  for (let i = 0; i < coverage.length; i++) {
    const inside = coverage[i]! / 2 + 0.5 - Math.abs(distance[i]!);
    if (inside < coverage[i]!) coverage[i] = inside;
  }
  wash(colour, 1, coverage);
}

/** Creeks thin out towards the heights, and gullies away from their creek. */
function paintCreeks({ heightM, creek, gully }: Survey, colour: string, zoom: number): void {
  const widestPx = 2.1 * 1.3 ** (zoom - 10);
  const widths = fieldOf((i) => widestPx * Math.max(0, (800 - heightM[i]!) / 600));
  paintStream(creek, widths, colour);
  if (zoom < FIRST_GULLY_ZOOM) return;
  paintStream(
    gully,
    fieldOf((i) => widths[i]! * (0.55 - 1.2 * Math.abs(creek[i]!))),
    colour,
  );
}

/** The sun is in the north-west, as on paper maps. Slopes are exaggerated more the further out the view. */
function sunlight(rises: Field, { relief, photographic }: Style, scale: number): Float32Array {
  const gain = 0.016 * (scale * KM) ** 0.75;
  const light = perPixel(
    fieldOf((i) => {
      const facing = (rises[i]! * gain) / (1 + Math.abs(rises[i]!) * gain);
      return 1 + relief * facing * (facing > 0 && !photographic ? 0.25 : 0.7);
    }),
  );
  if (photographic) for (let i = 0; i < light.length; i++) light[i]! += 0.06 * GRAIN[light.length - 1 - i]!;
  return light;
}

/** Tint, woodland, contours, creeks and the light on the hills. */
export function paintGround(tile: Tile, style: Style): void {
  const ground = survey(tile);
  const { steepest, southEast } = slopesOf(ground.heightM);
  paintTint(ground, style.tint);
  (style.photographic ? paintTrees : paintWoodland)(ground, style.woodland, tile.zoom);
  if (style.photographic) paintSnow(ground.heightM);
  if (style.contours) paintContours(ground.heightM, steepest, style.contours, tile.zoom);
  if (tile.zoom >= FIRST_CREEK_ZOOM) paintCreeks(ground, style.creek, tile.zoom);
  expose(tile, sunlight(southEast, style, tile.scale));
}
