import { pick, seeded } from '@/dev/sample/world/chance';

/** Returns a pseudorandom generator whose sequence depends only on `seed`. */
export function createRandom(seed) {
  const nextFraction = seeded(seed);
  const nextFloat = (min, max) => min + nextFraction() * (max - min);
  return {
    nextFloat,
    /** Both `min` and `max` are inclusive. */
    nextInteger: (min, max) => Math.floor(nextFloat(min, max + 1)),
    nextBoolean: (probability) => nextFraction() < probability,
    pickItem: (items) => pick(items, nextFraction()),
  };
}
