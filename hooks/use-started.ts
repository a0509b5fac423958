import { useEffect, useState } from 'react';

import type { Runtime } from '@/stores/runtime';

/** Runs the stores for as long as the component is mounted. True once the stored settings are in. */
export function useStarted(runtime: Runtime): boolean {
  const [started, setStarted] = useState(false);

  useEffect(() => {
    const running = runtime.ready.then(() => {
      setStarted(true);
      return runtime.start();
    });
    return () => void running.then((stop) => stop());
  }, [runtime]);

  return started;
}
