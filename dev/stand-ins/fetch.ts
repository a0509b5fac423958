import type { Fetch } from '@/lib/net/http';
import { watch } from '@/stores/watch';

import type { Device } from './device';

/** Each stand-in service, by the first part of its path. */
export const SERVICE_NAMES = {
  pois: 'Points',
  tiles: 'Tiles',
  'dns-query': 'Probe',
  weather: 'Weather',
  reviews: 'Reviews',
} as const;

export type ServiceId = keyof typeof SERVICE_NAMES;

export type Fault = 'none' | 'fail' | 'hang';

export function serviceOf(url: string): ServiceId {
  return new URL(url).pathname.split('/')[1] as ServiceId;
}

/** The browser's fetch, subject to the simulated network and each service's fault. */
export function createSimulatedFetch(device: Device, faultOf: (service: ServiceId) => Fault): Fetch {
  let link = new AbortController();
  watch(
    device,
    (state) => state.connection === 'none',
    (down) => (down ? link.abort(new TypeError('Network request failed')) : (link = new AbortController())),
  );

  return async (url, init) => {
    if (device.getState().connection === 'none') throw new TypeError('Network request failed');
    const signal = AbortSignal.any(init.signal ? [link.signal, init.signal] : [link.signal]);
    switch (faultOf(serviceOf(url))) {
      case 'fail':
        return new Response(null, { status: 503 });
      case 'hang':
        return new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
      case 'none':
        return fetch(url, { ...init, signal, cache: 'no-store' });
    }
  };
}
