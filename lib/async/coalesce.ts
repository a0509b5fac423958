import { createQueue } from './queue';

/**
 * Wraps work that reads the newest state. Calls made while it runs, or made together, add up to one more run, so
 * runs never overlap or pile up, and a slow answer never follows a newer one. A call resolves when its run ends.
 */
export function coalesce(work: () => Promise<void>): () => Promise<void> {
  const enqueue = createQueue();
  let waiting: Promise<void> | null = null;

  return () =>
    (waiting ??= enqueue(() => {
      waiting = null;
      return work();
    }));
}
