import { useEffect, useState } from 'react';

import { onResume } from '@/lib/device/device';
import { every, SECOND, stopAll } from '@/lib/time/clock';

import { useRuntime } from './use-runtime';

/** The time, fresh enough for ages shown in minutes. */
export function useNow(): number {
  const { clock, visibility } = useRuntime().services;
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const tick = (): void => setNow(clock.now());
    return stopAll([every(clock, 20 * SECOND, tick), onResume(visibility, tick)]);
  }, [clock, visibility]);

  return now;
}
