import { isDeepStrictEqual } from 'node:util';

import { applyFixes, MAX_TRACK_ACCURACY_M, predictAlerts } from './reference-model';
import { getRoutePosition } from './route';
import { finishStep, runUntilIdle } from './simulation';

const FIX_INTERVAL_S = 12;
const SPEEDS_MS = [0, 0.5, 14, 28, 28, 30, 30, 36];

/** Each entry lists the accuracies that occur during one leg. The empty entry is a GPS dropout. */
const ACCURACY_PROFILES_M = [[5], [5], [5, 20], [5, 20], [20, 50, 51, 120], []];

/** In the foreground both the watcher and the task deliver each fix. In the background the task sends batches. */
function sendToApp({ phone }, fixes, duplicates) {
  const { device, app } = phone;
  if (device.getState().visible) return device.deliver(fixes[0], app.location.receive);
  return app.location.receive([...duplicates, ...fixes].reverse());
}

/** Returns fixes that a background batch repeats: the previous batch's last fix, and one of `fixes`. */
function pickDuplicates({ phone, model, random }, fixes) {
  if (phone.device.getState().visible || !random.nextBoolean(0.3)) return [];
  return [model.lastFix ?? fixes[0], random.pickItem(fixes)];
}

/** Sends `fixes` to both the app and the model, and asserts that they raise the same alerts. */
async function deliverFixes(simulation, fixes) {
  const { phone, model, faults, eventCounts } = simulation;
  const { visible, backgroundTask } = phone.device.getState();
  if (!visible && !backgroundTask) return;

  const duplicates = pickDuplicates(simulation, fixes);
  const isMoving = applyFixes(model, fixes);
  const expected = predictAlerts(model, isMoving, phone.clock.now());
  const outcome = await runUntilIdle(simulation, () => sendToApp(simulation, fixes, duplicates));
  const actualTitles = phone.device.getState().alerts.map(({ title }) => title);
  phone.device.setState({ alerts: [] });

  // If a kill precedes the alert, the stored history must not list the pub as alerted.
  const wasKilledBeforeAlert = faults.isKilled && actualTitles.length < expected.titles.length;
  if (!wasKilledBeforeAlert) {
    // `expect` is too slow to call for every fix.
    if (actualTitles.length > 0 || expected.titles.length > 0) expect(actualTitles).toEqual(expected.titles);
    if (!isDeepStrictEqual(expected.history, model.alertHistory.getLatest()))
      model.alertHistory.recordWrite(expected.history, outcome);
  }
  if (!outcome.hitFault)
    for (const track of model.unverifiedTracks.values()) track.durableCount = track.points.length;

  eventCounts.fixes += fixes.length;
  eventCounts.duplicateFixes += duplicates.length;
  eventCounts.alerts += actualTitles.length;
  if (fixes.length > 1) eventCounts.batches++;
  await finishStep(simulation);
}

/** Returns a fix at the current position. It is occasionally an outlier at 0, 0, if `previousFix` was usable. */
function generateFix(simulation, { speedMs, accuracyM, previousFix }) {
  const { phone, model, random, eventCounts } = simulation;
  const followsUsableFix = previousFix?.accuracyM <= MAX_TRACK_ACCURACY_M && !previousFix.isOutlier;
  const isOutlier = followsUsableFix && model.activeTrack?.points.length > 0 && random.nextBoolean(0.005);
  if (isOutlier) eventCounts.outliers++;
  const { lat, lon } = isOutlier ? { lat: 0, lon: 0 } : getRoutePosition(simulation.routeOffsetKm);
  return { lat, lon, t: phone.clock.now(), speedMs, courseDeg: 90, accuracyM, isOutlier };
}

/** Drives for 1 to 15 minutes with one speed, direction and accuracy profile. */
export async function driveLeg(simulation) {
  const { phone, random, eventCounts } = simulation;
  const speedMs = random.pickItem(SPEEDS_MS);
  const stepKm = (speedMs * FIX_INTERVAL_S) / 1000;
  const stepCount = random.nextInteger(5, 75);
  const direction = random.nextBoolean(0.12) ? -1 : 1;
  const accuracies = random.pickItem(ACCURACY_PROFILES_M);
  const isDropout = accuracies.length === 0;
  if (isDropout) eventCounts.gpsDropouts++;

  const pendingFixes = [];
  let previousFix = null;
  for (let step = 0; step < stepCount; step++) {
    await phone.clock.advance(FIX_INTERVAL_S * 1000);
    simulation.odometerKm += stepKm;
    simulation.routeOffsetKm += direction * stepKm;
    if (isDropout) continue;

    previousFix = generateFix(simulation, { speedMs, accuracyM: random.pickItem(accuracies), previousFix });
    pendingFixes.push(previousFix);
    if (phone.device.getState().visible || random.nextBoolean(0.4))
      await deliverFixes(simulation, pendingFixes.splice(0));
  }

  if (pendingFixes.length === 0) return;
  // The last batch arrives late: it must be recorded, but must not raise an alert.
  await phone.clock.advance(random.pickItem([20_000, 300_000]));
  await deliverFixes(simulation, pendingFixes);
}
