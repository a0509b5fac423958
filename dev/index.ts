import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { portableServices } from '@/adapters/portable-services';
import { createRoot } from '@/app/root';
import { createRuntime } from '@/stores/runtime';

import { createBrowserMap } from './map/browser-map';
import { startSimulator } from './simulator/script-api';
import { createSimulation } from './simulator/simulation';
import { Workbench } from './simulator/workbench';
import { createBrowserDatabases } from './stand-ins/databases';
import { standInEndpoints } from './stand-ins/endpoints';
import { createBrowserPhotos } from './stand-ins/photos';
import { createBrowserTiles } from './stand-ins/tiles';

// The preview is served by the stand-in services themselves.
const servicesUrl = process.env.EXPO_PUBLIC_STAND_INS_URL ?? location.origin;
const simulation = createSimulation();

const runtime = createRuntime({
  ...portableServices,
  ...simulation.device.services,
  ...standInEndpoints(simulation.httpGet, servicesUrl),
  clock: simulation.clock,
  databases: createBrowserDatabases(portableServices.databases, simulation.activity),
  tiles: createBrowserTiles({ servicesUrl, googleDrawn: simulation.controls.getState().googleDrawn }),
  photos: createBrowserPhotos(),
});
const map = createBrowserMap(servicesUrl, simulation.fetch);
const app = createElement(createRoot(runtime, map.Surface));

Object.assign(window, { simulator: startSimulator(simulation, runtime, map) });
registerRootComponent(() => createElement(Workbench, { simulation, app }));
