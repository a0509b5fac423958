import { createHttpGet, type Fetch, type HttpGet } from '@/lib/net/http';

import { createMovableClock, type MovableClock } from '../stand-ins/clock';
import type { Device } from '../stand-ins/device';
import { createSimulatedFetch, serviceOf, type Fault, type ServiceId } from '../stand-ins/fetch';
import { createActivity, type Activity } from './activity';
import { restoreSimulation, type Controls } from './controls';

/** The world around the app in a browser. */
export interface Simulation {
  controls: Controls;
  device: Device;
  clock: MovableClock;
  activity: Activity;
  fetch: Fetch;
  httpGet: HttpGet;
}

export function createSimulation(): Simulation {
  const { controls, device } = restoreSimulation();
  const activity = createActivity();
  const clock = createMovableClock({
    get: () => controls.getState().clockOffsetMs,
    set: (clockOffsetMs) => controls.setState({ clockOffsetMs }),
  });
  const faultOf = (service: ServiceId): Fault => controls.getState().faults[service] ?? 'none';
  const fetch = createSimulatedFetch(device, faultOf);
  const get = createHttpGet(fetch, clock);

  // Scripts wait neither for a service that is set to hang nor, unless they move the map, for tiles.
  const httpGet: HttpGet = (url, request) => {
    const service = serviceOf(url);
    return service === 'tiles' || faultOf(service) === 'hang'
      ? get(url, request)
      : activity.track(get(url, request));
  };
  return { controls, device, clock, activity, fetch, httpGet };
}
