import { createNoise2D } from 'simplex-noise';

/** A number from 0 up to 1 that depends only on the whole numbers given. */
export function hash(a: number, b: number, salt = 0): number {
  let bits = Math.imul(a, 0x27d4eb2d) ^ Math.imul(b + 0x3c6e, 0x165667b1) ^ Math.imul(salt + 1, 0x9e3779b1);
  bits = Math.imul(bits ^ (bits >>> 15), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
}

export type Random = () => number;

export function seeded(seed: number): Random {
  let draws = 0;
  return () => hash(seed, draws++);
}

/** The item that a roll from 0 up to 1 lands on. */
export function pick<Item>(items: readonly Item[], roll: number): Item {
  return items[Math.floor(roll * items.length)]!;
}

/** Smooth noise from -1 to 1, with about one bump to a unit. */
export const noise = createNoise2D(seeded(7));

/** Layers of noise, each finer and weaker than the last, down to the finest that would show. */
export function fractal(x: number, y: number, coarsest: number, finest: number, fade: number): number {
  let sum = 0;
  for (let frequency = 1 / coarsest, weight = 1; frequency * finest < 1; frequency *= 2.6, weight *= fade) {
    sum += weight * noise(x * frequency, y * frequency);
  }
  return sum;
}
