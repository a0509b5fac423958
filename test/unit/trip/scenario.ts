import { HOUR } from '@/lib/time/clock';

import { driveLeg } from './fix-generator';
import { setDeviceState } from './simulation';
import { startTrack, updateDataset, USER_ACTIONS } from './user-actions';

function scheduleFaults(simulation, { allowKills }) {
  const { faults, random } = simulation;
  simulation.truncatesResponses = random.nextBoolean(0.2);
  faults.writesUntilDiskFull = random.nextBoolean(0.12)
    ? random.nextInteger(0, random.pickItem([0, 8, 30]))
    : Infinity;
  if (!allowKills) faults.writesUntilKill = Infinity;
  else if (random.nextBoolean(0.2))
    faults.writesUntilKill = random.nextInteger(0, random.pickItem([4, 20, 200]));
}

async function changeConnection(simulation) {
  const { phone, random, eventCounts } = simulation;
  const connection = random.pickItem(['none', 'none', 'cellular', 'cellular', 'wifi']);
  if (connection === 'none' && phone.device.getState().connection !== 'none') eventCounts.signalLosses++;
  await setDeviceState(simulation, { connection });
}

/** Brings the app to the foreground, runs random user actions, and usually sends it to the background again. */
async function runUserSession(simulation) {
  const { model, random } = simulation;
  await setDeviceState(simulation, { visible: true });
  if (random.nextBoolean(0.15)) await updateDataset(simulation);
  while (random.nextBoolean(0.5)) {
    const runAction = random.pickItem(USER_ACTIONS);
    await runAction(simulation);
  }
  // An outlier is defined by its two neighbours, so no track starts on one.
  if (!model.activeTrack && !model.lastFix?.isOutlier && random.nextBoolean(0.7))
    await startTrack(simulation);
  await setDeviceState(simulation, { visible: random.nextBoolean(0.15) });
}

function changeSystemClock({ phone, random, eventCounts }) {
  phone.clock.shift(random.pickItem([-30, -2, -0.5, 0.5, 2, 30]) * HOUR);
  eventCounts.clockChanges++;
}

function verifyBackgroundTask({ phone, model }) {
  const isNeeded = model.settings.getLatest().alertOn || model.activeTrack !== null;
  expect(phone.device.getState().backgroundTask).toBe(isNeeded);
}

/** Alternates random events and driving until `simulation.odometerKm` reaches `targetKm`. */
export async function runScenario(simulation, { targetKm, allowKills }) {
  const { phone, random } = simulation;
  while (simulation.odometerKm < targetKm) {
    scheduleFaults(simulation, { allowKills });
    await changeConnection(simulation);
    await runUserSession(simulation);
    verifyBackgroundTask(simulation);
    if (random.nextBoolean(0.02)) await phone.clock.advance(random.nextInteger(2, 9) * HOUR);
    if (random.nextBoolean(0.05)) changeSystemClock(simulation);
    await driveLeg(simulation);
  }
}
