import { settle } from '@/test/support/clock';
import { testPhone } from '@/test/support/runtime';

import { installFaultInjector } from './fault-injector';
import { verifyAfterLaunch, verifyPointTable } from './invariants';
import { createRandom } from './random';
import { createModel } from './reference-model';
import { createDataset, generatePois } from './route';

function createIdSequence() {
  let nextNumber = 1;
  return { peekId: () => `id-${nextNumber}`, takeId: () => `id-${nextNumber++}` };
}

/** Returns the state of one run: the app on a test phone, the fault injector and the reference model. */
export function createSimulation(seed) {
  const random = createRandom(seed);
  const idSequence = createIdSequence();
  const phone = testPhone({ services: { newId: idSequence.takeId } });
  const simulation = {
    random,
    idSequence,
    phone,
    pois: generatePois(random),
    faults: installFaultInjector(phone, random),
    model: createModel(),
    routeOffsetKm: 0,
    odometerKm: 0,
    truncatesResponses: false,
    eventCounts: {
      fixes: 0,
      batches: 0,
      duplicateFixes: 0,
      outliers: 0,
      gpsDropouts: 0,
      signalLosses: 0,
      clockChanges: 0,
      completedUpdates: 0,
      disruptedUpdates: 0,
      userEdits: 0,
      alerts: 0,
    },
  };

  const serveDataset = phone.routes['/pois'];
  const serveTruncatedDataset = () => new Response(JSON.stringify(phone.dataset).slice(0, 5000));
  phone.dataset = createDataset(simulation.pois, 1);
  phone.routes['/pois'] = (url, init) =>
    simulation.truncatesResponses ? serveTruncatedDataset() : serveDataset(url, init);
  return simulation;
}

/**
 * Starts `action` and waits until the app is idle. `action` itself is not awaited, because it never settles if the
 * app is killed. `hitFault` in the result is true if a kill or a disk-full error occurred.
 */
export async function runUntilIdle({ phone, faults }, action) {
  const previousErrorCount = faults.diskFullErrorCount;
  const isSyncing = () => !faults.isKilled && phone.app.points.getState().progress !== null;
  void action();
  await settle();
  while (isSyncing()) await settle();
  // The test phone's request log would otherwise count as heap growth.
  phone.requests.length = 0;
  return { hitFault: faults.isKilled || faults.diskFullErrorCount > previousErrorCount };
}

/** Launches the app until a launch is not killed, discards any restored draft, and verifies the stored data. */
export async function relaunchApp(simulation) {
  const { phone, faults, model } = simulation;
  model.activeTrack = null;
  model.lastFix = null;
  await phone.kill();
  phone.device.setState({ visible: true });
  do {
    faults.isKilled = false;
    const { customPoints } = await phone.launch();
    await runUntilIdle(simulation, customPoints.editor.cancel);
  } while (faults.isKilled);
  // fsync only matters on power loss, which is not simulated.
  await phone.app.personal.withSql((sql) => sql.exec('PRAGMA synchronous = OFF'));
  await verifyAfterLaunch(simulation);
}

/** Ends a step: relaunches the app if it was killed, and verifies the point table if a sync replaced it. */
export async function finishStep(simulation) {
  const { phone, faults, model } = simulation;
  const datasetVersion = phone.app.points.getState().dataset?.version ?? 0;
  if (faults.isKilled) await relaunchApp(simulation);
  else if (datasetVersion !== model.datasetVersion) await verifyPointTable(simulation);
}

export async function setDeviceState(simulation, deviceState) {
  await runUntilIdle(simulation, () => simulation.phone.device.setState(deviceState));
  await finishStep(simulation);
}
