import type { Position } from '@/lib/geo/sphere';
import type { Fix } from '@/lib/location/fix';
import type { Camera } from '@/lib/map/viewport';
import type { Connection } from '@/lib/net/network';
import { SECOND } from '@/lib/time/clock';
import type { Runtime } from '@/stores/runtime';

import type { BrowserMap } from '../map/browser-map';
import type { RaisedAlert } from '../stand-ins/device';
import type { Fault, ServiceId } from '../stand-ins/fetch';
import { stepDrive } from './drive';
import type { Simulation } from './simulation';

/** `window.simulator`. Each call resolves once the app has dealt with it. */
interface ScriptApi {
  fix(fix: Position & Partial<Omit<Fix, 't'>>): Promise<void>;
  advance(seconds: number): Promise<void>;
  network(connection: Connection): Promise<void>;
  battery(level: number, charging: boolean): Promise<void>;
  view(camera: Camera): Promise<void>;
  fault(service: ServiceId, fault: Fault): Promise<void>;
  alerts(): RaisedAlert[];
  device: Simulation['device'];
}

/** Starts the simulator's own fixes, one a second, and gives the calls that scripts use. */
export function startSimulator(simulation: Simulation, runtime: Runtime, map: BrowserMap): ScriptApi {
  const { activity, clock, controls, device } = simulation;
  let lastStamp = 0;

  function deliver(fix: Omit<Fix, 't'> | null): void {
    if (!fix) return;
    lastStamp = Math.max(lastStamp + 1, clock.now());
    device.deliver({ ...fix, t: lastStamp }, runtime.location.receive);
  }
  const ownFix = (): void => deliver(stepDrive(controls));
  setInterval(ownFix, SECOND);
  // The first fix comes as soon as the app is watching for one.
  device.subscribe(({ watching }, before) => watching && !before.watching && queueMicrotask(ownFix));

  const started = new Promise<void>((resolve) => runtime.status.subscribe(() => resolve()));

  async function act(action: () => unknown): Promise<void> {
    await started;
    await action();
    await activity.idle();
  }

  async function tilesSettled(): Promise<void> {
    await activity.idle();
    if (controls.getState().faults.tiles !== 'hang') await runtime.tiles.settled();
  }

  return {
    fix: (fix) =>
      act(() => {
        controls.setState({ drive: null, accuracyM: null, position: { lat: fix.lat, lon: fix.lon } });
        deliver({ speedMs: 0, courseDeg: null, accuracyM: 5, ...fix });
      }),
    advance: (seconds) =>
      act(async () => {
        await activity.idle();
        await clock.advance(seconds * SECOND, activity.idle);
        ownFix();
      }),
    network(connection) {
      device.setState({ connection });
      return act(() => undefined);
    },
    battery: (level, charging) => act(() => device.setState({ battery: { level, charging } })),
    view: (camera) =>
      act(async () => {
        await map.dragTo(camera);
        await tilesSettled();
        await activity.idle();
        await map.drawn();
      }),
    fault: (service, fault) =>
      act(() => controls.setState({ faults: { ...controls.getState().faults, [service]: fault } })),
    alerts: () => device.getState().alerts,
    device,
  };
}
