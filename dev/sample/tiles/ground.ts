import { hash, noise } from '../world/chance';
import { KM } from '../world/plane';
import { clamp, type Ground } from '../world/terrain';
import type { Style } from './styles';
import { fromSlope, steepness, survey, type Field } from './survey';
import { TILE_PX, type Tile } from './tile';
import { expose, perPixel, rgb, undercoat, wash } from './wash';

const FIRST_CREEK_ZOOM = 8;
const FIRST_GULLY_ZOOM = 10;

/** Metres between contours, by zoom. The last holds for all deeper zooms. */
const CONTOUR_STEPS_M = [800, 800, 800, 800, 600, 400, 250, 160, 100, 60, 40, 25, 16, 10, 5, 4, 2, 1];

/** Speckle that stands for trees and stones. It is too fine for its repeats to show. */
const GRAIN = Float32Array.from({ length: TILE_PX * TILE_PX }, (_, i) => {
  const [x, y] = [i % TILE_PX, Math.floor(i / TILE_PX)];
  return 0.6 * noise(x / 4.5, y / 4.5) + 0.8 * (hash(x, y) - 0.5);
});

function paintTint(samples: Ground[], { by, ramp }: Style['tint']): void {
  const colours = ramp.map(rgb);
  const places = samples.map(({ heightM, moisture }) => {
    const share = by === 'height' ? Math.sqrt(clamp((heightM - 130) / 1900)) : moisture;
    return Math.min(share, 0.999) * (ramp.length - 1);
  });
  undercoat((channel) =>
    places.map((place) => {
      const step = Math.floor(place);
      return colours[step]![channel] * (step + 1 - place) + colours[step + 1]![channel] * (place - step);
    }),
  );
}

function paintWoodland(samples: Ground[], { woodland, photographic }: Style, zoom: number): void {
  const banks = photographic && zoom >= FIRST_CREEK_ZOOM ? 0.55 : 0;
  const field = samples.map(({ cover, creek }) => cover + banks / (1 + 40 * Math.abs(creek)));
  const [cover, slope] = perPixel(field, steepness(field));
  const speckle = 0.12 + 0.07 * Math.max(0, zoom - 8);
  for (let i = 0; i < cover.length; i++) {
    cover[i] = photographic ? 0.42 + cover[i]! * 1.1 + GRAIN[i]! * speckle : 0.5 + cover[i]! / slope[i]!;
  }
  wash(woodland.colour, woodland.opacity, cover);
}

// Below, a field's value over its slope is the distance in pixels to where it is 0.

function paintContours(heights: Field, contours: NonNullable<Style['contours']>, zoom: number): void {
  const stepM = (CONTOUR_STEPS_M[zoom] ?? CONTOUR_STEPS_M.at(-1)!) / contours.closeness;
  const field = heights.map((heightM) => heightM / stepM);
  const [level, slope] = perPixel(field, steepness(field));
  for (let i = 0; i < level.length; i++) {
    const nearest = (level[i]! + 0.5) | 0;
    level[i] = (nearest % 5 === 0 ? 1.35 : 0.85) - Math.abs(level[i]! - nearest) / slope[i]!;
  }
  wash(contours.colour, contours.opacity, level);
}

function paintStream(field: Field, widthsPx: Field, colour: string): void {
  const slopes = steepness(field);
  const [distance, width] = perPixel(
    field.map((value, i) => value / slopes[i]!),
    widthsPx,
  );
  for (let i = 0; i < width.length; i++) {
    width[i] = Math.min(width[i]!, width[i]! / 2 + 0.5 - Math.abs(distance[i]!));
  }
  wash(colour, 1, width);
}

/** Tint, woodland, contours, creeks and the light on the hills. */
export function paintGround(tile: Tile, style: Style): void {
  const { zoom, scale } = tile;
  const samples = survey(tile);
  const heights = samples.map(({ heightM }) => heightM);
  const creeks = samples.map(({ creek }) => creek);
  const creekPx = 1.9 * 1.3 ** (zoom - 10);

  paintTint(samples, style.tint);
  paintWoodland(samples, style, zoom);
  if (style.contours) paintContours(heights, style.contours, zoom);
  if (zoom >= FIRST_CREEK_ZOOM) {
    // Creeks thin out towards the heights, and gullies away from their creek.
    const widths = heights.map((heightM) => creekPx * clamp((750 - heightM) / 500));
    paintStream(creeks, widths, style.creek);
    if (zoom >= FIRST_GULLY_ZOOM) {
      const gullies = samples.map(({ gully }) => gully);
      paintStream(
        gullies,
        creeks.map((creek, i) => widths[i]! * (0.6 - 1.5 * Math.abs(creek))),
        style.creek,
      );
    }
  }

  // The sun is in the north-west, as on paper maps. Slopes are exaggerated more the further out the view.
  const gain = 0.016 * (scale * KM) ** 0.75;
  const sunlight = fromSlope(heights, (east, south) => {
    const facing = ((east + south) * gain) / (1 + Math.abs(east + south) * gain);
    return 1 + style.relief * facing * (facing > 0 && !style.photographic ? 0.25 : 0.7);
  });
  const [light] = perPixel(sunlight, sunlight);
  if (style.photographic)
    for (let i = 0; i < light.length; i++) light[i]! += 0.07 * GRAIN[light.length - 1 - i]!;
  expose(tile, light);
}
