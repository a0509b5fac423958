// `npm test` runs seed 1. TRIP_SEEDS=100 runs seeds 1 to 100 and prints their totals. See docs/storage.md.
import { getHeapSpaceStatistics, setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { MINUTE } from '@/lib/time/clock';
import { settle } from '@/test/support/clock';

import { verifyNewTracks, verifyTrackChecksums } from './invariants';
import { TRIP_DISTANCE_KM } from './route';
import { runScenario } from './scenario';
import { createSimulation, relaunchApp } from './simulation';
import { startTrack, stopTrack } from './user-actions';

const SEED_COUNT = Number(process.env.TRIP_SEEDS ?? 1);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);
const TIMEOUT_MS = 600_000;

/** One process runs from this distance to the end, so that a memory leak accumulates. */
const LAST_KILL_KM = 2000;

/** Heap growth after `LAST_KILL_KM`. It includes newly saved data and the JIT compiler's metadata. */
const MAX_HEAP_GROWTH_BYTES = 1_500_000;

/** Heap use of the long-running process in excess of a new process that has loaded the same stored data. */
const MAX_RETAINED_BYTES = 500_000;

setFlagsFromString('--expose-gc');
// Otherwise a collection may free unused bytecode, which would look like memory that the killed process retained.
setFlagsFromString('--no-flush-bytecode');
const collectGarbage = runInNewContext('gc');

/** Returns the size of the live heap, excluding machine code. */
async function measureHeapBytes() {
  // Objects with finalizers, such as responses and SQLite statements, take more than one collection to free.
  for (let pass = 0; pass < 3; pass++) {
    await settle();
    collectGarbage();
  }
  return getHeapSpaceStatistics()
    .filter((space) => !space.space_name.startsWith('code'))
    .reduce((totalBytes, space) => totalBytes + space.space_used_size, 0);
}

/** Clears the faults and stores all track points, so that neither the app nor the model buffers any. */
async function flushTracks(simulation) {
  const { faults, model } = simulation;
  faults.writesUntilKill = Infinity;
  faults.writesUntilDiskFull = Infinity;
  // Stopping a track also writes the points that earlier tracks buffered while the disk was full.
  if (!model.activeTrack) await startTrack(simulation);
  await stopTrack(simulation);
  await verifyNewTracks(simulation);
}

/** Drives the whole route. Each step asserts the invariants. Returns the event counts and memory figures. */
async function runTrip(seed) {
  const simulation = createSimulation(seed);
  const { phone, faults, random, eventCounts } = simulation;

  faults.writesUntilKill = random.nextInteger(0, 25);
  await relaunchApp(simulation);
  await runScenario(simulation, { targetKm: LAST_KILL_KM, allowKills: true });
  await flushTracks(simulation);
  const initialHeapBytes = await measureHeapBytes();

  await runScenario(simulation, { targetKm: TRIP_DISTANCE_KM, allowKills: false });
  await flushTracks(simulation);
  const finalHeapBytes = await measureHeapBytes();

  await relaunchApp(simulation);
  // The killed process stays reachable until its timers expire.
  await phone.clock.advance(2 * MINUTE);
  const relaunchedHeapBytes = await measureHeapBytes();
  await verifyTrackChecksums(simulation);
  await phone.kill();

  return {
    eventCounts: { ...eventCounts, kills: faults.killCount, diskFullErrors: faults.diskFullErrorCount },
    heapGrowthBytes: finalHeapBytes - initialHeapBytes,
    retainedBytes: finalHeapBytes - relaunchedHeapBytes,
  };
}

function summarizeResults(results) {
  const totalCounts = {};
  for (const { eventCounts } of results)
    for (const [name, count] of Object.entries(eventCounts))
      totalCounts[name] = (totalCounts[name] ?? 0) + count;
  return {
    ...totalCounts,
    maxHeapGrowthBytes: Math.max(...results.map(({ heapGrowthBytes }) => heapGrowthBytes)),
    maxRetainedBytes: Math.max(...results.map(({ retainedBytes }) => retainedBytes)),
  };
}

const results = [];

afterAll(() => {
  if (process.env.TRIP_SEEDS) console.info(summarizeResults(results));
});

test.each(SEEDS)(
  'seed %i: the app matches the reference model over 3,000 km of injected faults',
  async (seed) => {
    const result = await runTrip(seed);
    results.push(result);

    const missingEvents = Object.keys(result.eventCounts).filter((name) => result.eventCounts[name] === 0);
    expect(missingEvents).toEqual([]);
    expect(result.heapGrowthBytes).toBeLessThan(MAX_HEAP_GROWTH_BYTES);
    expect(result.retainedBytes).toBeLessThan(MAX_RETAINED_BYTES);
  },
  TIMEOUT_MS,
);
