import { hash, noise } from '../world/chance';
import { TILE_PX } from './tile';

/** Speckle that stands for scrub and stones. It is too fine for its repeats to show. */
export const GRAIN = Float32Array.from({ length: TILE_PX * TILE_PX }, (_, i) => {
  const [x, y] = [i % TILE_PX, Math.floor(i / TILE_PX)];
  return 0.6 * noise(x / 4.5, y / 4.5) + 0.8 * (hash(x, y) - 0.5);
});

/** Round crowns on open ground. Those on an edge wrap round, to meet themselves on the next tile. */
function plant(trees: number): Float32Array {
  const crowns = new Float32Array(GRAIN.length).fill(-0.2);
  for (let tree = 0; tree < trees; tree++) {
    const [left, top] = [Math.floor(hash(tree, 1) * TILE_PX), Math.floor(hash(tree, 2) * TILE_PX)];
    const radius = 5.5 - 4 * (tree / 260) ** 0.6;
    for (let y = 0; y < 12; y++) {
      for (let x = 0; x < 12; x++) {
        const i = ((top + y) % TILE_PX) * TILE_PX + ((left + x) % TILE_PX);
        crowns[i] = Math.max(crowns[i]!, Math.min(1.5, radius - Math.hypot(x - 5.5, y - 5.5)));
      }
    }
  }
  return crowns;
}

/** Trees as a map marks them. */
export const TREE_DOTS = plant(36);

/** Trees as a camera sees them. */
export const CROWNS = plant(260).map((crown, i) => crown + 0.35 * GRAIN[i]!);
