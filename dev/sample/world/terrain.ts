import { noise } from './chance';
import { at, boundsOf, KM, overlap, type Bounds } from './plane';

type Range = [lat: number, lon: number, toLat: number, toLon: number, halfWidthKm: number, heightM: number];

/** Roughly where the real high country is. All finer relief is noise. */
const RANGES: Range[] = [
  [-16, 144.8, -26.5, 150, 230, 650], // Queensland's divide
  [-28.5, 151.8, -34.5, 149.4, 190, 1100], // New England to the Blue Mountains
  [-36, 148.6, -37.4, 146.2, 120, 1600], // Australian Alps
  [-41.7, 146, -42.8, 146.4, 110, 1200], // Tasmania
  [-23.5, 131.5, -23.6, 135, 110, 900], // MacDonnell Ranges
  [-25.2, 128.5, -26.3, 132, 120, 750], // Musgrave Ranges
  [-22.2, 117, -23.3, 119.6, 170, 850], // Hamersley Range
  [-16.6, 125.5, -17.2, 127.8, 170, 600], // Kimberley
  [-30.3, 139.3, -31.5, 138.65, 42, 900], // Northern Flinders Ranges
  [-31.8, 138.16, -32.14, 138, 13, 800], // West of the road to Hawker
  [-32.16, 138.46, -32.36, 138.38, 12, 600], // East of it
  [-32.5, 138.03, -35, 138.85, 20, 600], // Southern Flinders and Mount Lofty Ranges
  [-45.4, 167.7, -42, 172.6, 100, 2300], // Southern Alps
  [-40, 175.8, -38.3, 177.2, 85, 1200], // The North Island's ranges
];

const SPINES = RANGES.map(([lat, lon, toLat, toLon, halfWidthKm, heightM]) => {
  const [from, to, reach] = [at(lat, lon), at(toLat, toLon), halfWidthKm * KM];
  return { from, dx: to.x - from.x, dy: to.y - from.y, reach, heightM, bounds: boundsOf([from, to], reach) };
});

type Spine = (typeof SPINES)[number];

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

/** Layers of noise, each finer and weaker than the last, down to the finest that would show. */
function fractal(x: number, y: number, coarsest: number, finest: number, fade: number): number {
  let sum = 0;
  for (let size = coarsest, weight = 1; size > finest; size /= 2.4, weight *= fade) {
    sum += weight * noise(x / size, y / size);
  }
  return sum;
}

function upliftM(spines: Spine[], x: number, y: number): number {
  let squares = 0;
  for (const { from, dx, dy, reach, heightM } of spines) {
    const along = clamp(((x - from.x) * dx + (y - from.y) * dy) / (dx * dx + dy * dy));
    const east = (x - from.x - along * dx) / reach;
    const south = (y - from.y - along * dy) / reach;
    const nearness = clamp(1 - east * east - south * south);
    squares += (heightM * nearness * nearness) ** 2;
  }
  return Math.sqrt(squares);
}

/** The made-up ground within some bounds, with no detail smaller than `finest`. */
export function terrainIn(bounds: Bounds, finest: number): (x: number, y: number) => Ground {
  const spines = SPINES.filter((spine) => overlap(spine.bounds, bounds));
  const smooth = Math.max(finest, 0.15 * KM);
  return (x, y) => {
    const uplift = upliftM(spines, x, y);
    const creek = fractal(x + 1, y, 48 * KM, smooth * 1.5, 0.33);
    const valley = 1 - 1 / (1 + 25 * creek * creek);
    const country = fractal(x, y + 1, 420 * KM, Math.max(finest, 25 * KM), 0.6);
    const hills = fractal(x, y, 13 * KM, smooth, 0.42);
    const inland = Math.sqrt(((x - DRY_HEART.x) / 2100) ** 2 + ((y - DRY_HEART.y) / 1500) ** 2) / KM;
    const moisture = clamp(Math.min(0.8, (inland - 0.5) * 1.35) + uplift / 4000 + 0.08 * country);
    return {
      heightM:
        170 +
        55 * country +
        valley * 30 +
        hills * 26 +
        uplift * (0.6 + 0.12 * (valley + country) + 0.16 * hills),
      moisture,
      cover: 0.3 * fractal(x + 2, y, 17 * KM, finest, 0.62) + uplift / 850 + 0.35 * moisture - 0.5,
      creek,
      gully: fractal(x + 3, y, 11 * KM, smooth * 1.5, 0.33),
    };
  };
}
