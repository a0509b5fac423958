/**
 * Wraps work that reads the newest state. Calls made while it runs add up to one more run afterwards, so runs
 * never overlap or pile up, and a slow answer never follows a newer one. The work handles its own errors.
 */
export function coalesce(work: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | null = null;
  let wanted = false;

  async function drain(): Promise<void> {
    try {
      while (wanted) {
        wanted = false;
        await work();
      }
    } finally {
      running = null;
    }
  }

  return () => {
    wanted = true;
    // Starting on the next microtask lets several changes made together share one run.
    return (running ??= Promise.resolve().then(drain));
  };
}
