/** Follows the app's outstanding work, so that a script can wait until the app has dealt with something. */
export interface Activity {
  track<T>(work: Promise<T>): Promise<T>;
  idle(): Promise<void>;
}

const nextTask = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

export function createActivity(): Activity {
  const pending = new Set<Promise<unknown>>();
  return {
    track(work) {
      pending.add(work);
      return work.finally(() => pending.delete(work));
    },
    async idle() {
      do {
        await Promise.allSettled(pending);
        await nextTask();
      } while (pending.size > 0);
    },
  };
}
