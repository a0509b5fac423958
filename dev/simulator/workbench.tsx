import './workbench.css';

import { useEffect, useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';

import { Panel } from './panel';
import type { Simulation } from './simulation';

const WIDE = matchMedia('(min-width: 860px)');

function watchWidth(listener: () => void): () => void {
  WIDE.addEventListener('change', listener);
  return () => WIDE.removeEventListener('change', listener);
}

/** A browser lets one tab at a time open the SQLite files, so the app waits for its turn. */
function useOnlyTab(): boolean {
  const [only, setOnly] = useState(false);
  useEffect(() => {
    const unmounted = Promise.withResolvers<void>();
    void navigator.locks.request('outback-travel-map', () => {
      setOnly(true);
      return unmounted.promise;
    });
    return unmounted.resolve;
  }, []);
  return only;
}

/** The app in a phone's frame, with the simulator beside it. A narrow window is all phone, with the simulator folded away. */
export function Workbench({ simulation, app }: { simulation: Simulation; app: ReactNode }): ReactElement {
  const wide = useSyncExternalStore(watchWidth, () => WIDE.matches);
  const [unfolded, setUnfolded] = useState(false);
  const onlyTab = useOnlyTab();

  return (
    <div className={wide ? 'workbench wide' : 'workbench'}>
      <main className="phone">
        {onlyTab ? (
          app
        ) : (
          <p className="waiting">
            Outback Travel Map is open in another tab. Close that tab and it will start here.
          </p>
        )}
      </main>
      {(wide || unfolded) && (
        <aside className="panel" aria-label="Simulator">
          <Panel simulation={simulation} />
        </aside>
      )}
      {!wide && (
        <button
          className="fold"
          aria-label="Simulator"
          aria-expanded={unfolded}
          onClick={() => setUnfolded(!unfolded)}
        >
          SIM
        </button>
      )}
    </div>
  );
}
