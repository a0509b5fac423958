import { fractal } from './chance';
import { at, boundsOf, KM, overlap, type Bounds } from './plane';

type Range = [lat: number, lon: number, toLat: number, toLon: number, halfWidthKm: number, heightM: number];

/** Roughly where the real high country is. All finer relief is noise. */
const RANGES: Range[] = [
  [-16, 144.8, -26.5, 150, 400, 650], // Queensland's divide
  [-28.5, 151.8, -34.5, 149.4, 320, 1100], // New England to the Blue Mountains
  [-36, 148.6, -37.4, 146.2, 200, 1600], // Australian Alps
  [-41.7, 146, -42.8, 146.4, 190, 1200], // Tasmania
  [-23.5, 131.5, -23.6, 135, 220, 800], // MacDonnell Ranges
  [-25.2, 128.5, -26.3, 132, 220, 650], // Musgrave Ranges
  [-22.2, 117, -23.3, 119.6, 300, 800], // Hamersley Range
  [-16.6, 125.5, -17.2, 127.8, 300, 600], // Kimberley
  [-30.3, 139.3, -31.5, 138.65, 42, 900], // Northern Flinders Ranges
  [-31.8, 138.16, -32.14, 138, 13, 800], // West of the road to Hawker
  [-32.16, 138.46, -32.36, 138.38, 12, 600], // East of it
  [-32.5, 138.03, -35, 138.85, 20, 600], // Southern Flinders and Mount Lofty Ranges
  [-45.4, 167.7, -42, 172.6, 150, 2300], // Southern Alps
  [-40, 175.8, -38.3, 177.2, 140, 1200], // The North Island's ranges
];

const SPINES = RANGES.map(([lat, lon, toLat, toLon, halfWidthKm, heightM]) => {
  const [from, to, reach] = [at(lat, lon), at(toLat, toLon), halfWidthKm * KM];
  return {
    from,
    dx: to.x - from.x,
    dy: to.y - from.y,
    reach,
    ragged: halfWidthKm > 50 ? 2.2 : 0,
    heightM,
    bounds: boundsOf([from, to], reach),
  };
});

type Spine = (typeof SPINES)[number];

const TREE_LINE_M = 1150;
const DRY_HEART = at(-25.5, 130.5);

export interface Ground {
  heightM: number;
  /** From 0 in the desert to 1 in rainforest. */
  moisture: number;
  /** Woodland stands where this is above 0. */
  cover: number;
  /** A creek runs where this is 0. */
  creek: number;
  /** A gully runs where this is 0, near a creek. */
  gully: number;
}

export const clamp = (value: number): number => (value < 0 ? 0 : value > 1 ? 1 : value);

/** `fray` pushes the edges of the broader ranges in or out. */
function upliftM(spines: Spine[], x: number, y: number, fray: number): number {
  let squares = 0;
  for (const { from, dx, dy, reach, ragged, heightM } of spines) {
    const along = clamp(((x - from.x) * dx + (y - from.y) * dy) / (dx * dx + dy * dy));
    const east = (x - from.x - along * dx) / reach;
    const south = (y - from.y - along * dy) / reach;
    const nearness = clamp(1 - (east * east + south * south) * Math.max(1, 1 + ragged * (1 - fray) ** 2));
    squares += (heightM * nearness * nearness) ** 2;
  }
  return Math.sqrt(squares);
}

/** The made-up ground within some bounds, with no detail smaller than `finest`. */
export function terrainIn(bounds: Bounds, finest: number): (x: number, y: number) => Ground {
  const spines = SPINES.filter((spine) => overlap(spine.bounds, bounds));
  const km = KM; // Reading an import is too slow for the function below, which runs thousands of times a tile.
  const smooth = Math.max(finest, 0.2 * km);
  return (x, y) => {
    const country = fractal(x, y + 1, 420 * km, Math.max(finest, 25 * km), 0.66);
    const hills = fractal(x, y, 13 * km, smooth, 0.4);
    const creek = fractal(x + 1, y, 48 * km, smooth * 1.5, 0.33);
    const scrub = fractal(x + 2, y, 9 * km, Math.max(finest, 0.08 * km), 0.76);
    const uplift = upliftM(spines, x, y, country);
    const valley = 1 - 1 / (1 + 12 * creek * creek);
    const inland = Math.sqrt(((x - DRY_HEART.x) / 2100) ** 2 + ((y - DRY_HEART.y) / 1500) ** 2) / km;
    const rain = Math.min(0.74, 0.13 + 1.2 * Math.max(0, inland - 0.55));
    const heightM =
      175 +
      35 * country +
      30 * valley +
      20 * hills +
      uplift * (0.6 + 0.12 * (valley + country) + 0.16 * hills);
    const aboveTrees = Math.max(0, heightM - TREE_LINE_M) / 800;
    return {
      heightM,
      moisture: clamp(rain + uplift / 5000 + 0.11 * country + 0.05 * (hills - scrub)),
      cover: 0.22 * scrub + 0.1 * country + uplift / (700 + 2 * uplift) + 0.28 * rain - 0.35 - aboveTrees,
      creek,
      gully: Math.abs(creek) < 0.65 ? fractal(x + 3, y, 11 * km, smooth * 1.5, 0.33) : 1,
    };
  };
}
