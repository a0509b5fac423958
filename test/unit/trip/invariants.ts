import { createHash } from 'node:crypto';

import { CATEGORY_IDS } from '@/constants/categories';

import { getDistanceM } from './reference-model';
import { createDataset, getRoutePosition, TRIP_DISTANCE_KM } from './route';

const getIds = (items) => items.map(({ id }) => id);

function indexByName(items, getValue) {
  return Object.fromEntries(items.map((item) => [item.name, getValue(item)]));
}

function queryPersonalDatabase(phone, source, params) {
  return phone.app.personal.withSql((sql) => sql.all(source, params));
}

/** Asserts that the favourites, custom points, photos, crawls and track list match the model. */
export function verifyUserData({ phone: { app, photos }, model }) {
  const { recording, finished } = app.tracks.getState();
  const tracks = recording ? [recording, ...finished] : finished;
  model.userData.expectMatch({
    favourites: getIds(app.favourites.getState().items).sort(),
    customPoints: indexByName(app.customPoints.getState().items, ({ note, photoNames }) => ({
      note,
      photoUris: photoNames.map((name) => photos.stored.get(name)),
    })),
    crawls: indexByName(app.crawls.getState().items, ({ stops }) => getIds(stops)),
    tracks: tracks.map(({ id, startedAt, visible }) => ({ id, startedAt, visible })),
  });
}

/** Asserts that the point table contains exactly one dataset version, and that the version never decreases. */
export async function verifyPointTable({ phone, model, pois }) {
  const { points } = phone.app;
  const version = points.getState().dataset?.version ?? 0;
  const expectedPois = version === 0 ? [] : createDataset(pois, version).pois;
  const midpoint = getRoutePosition(TRIP_DISTANCE_KM / 2);
  const actualPois = await points.queries.within(midpoint, CATEGORY_IDS, TRIP_DISTANCE_KM * 1000);
  const serializePois = (rows) =>
    rows
      .map(({ id, subtype }) => `${id}, ${subtype}`)
      .sort()
      .join('\n');

  expect(serializePois(actualPois)).toBe(serializePois(expectedPois));
  expect(version).toBeGreaterThanOrEqual(model.datasetVersion);
  model.datasetVersion = version;
  model.pubs = expectedPois.filter(({ category }) => category === 'pub' || category === 'brewery');
}

function readTrackPoints(phone, track) {
  const source = 'SELECT lat, lon, t FROM track_point WHERE track_key = ? ORDER BY seq';
  return queryPersonalDatabase(phone, source, [track.key]);
}

const serializePoints = (points) => points.map(({ lat, lon, t }) => `${lat}, ${lon} at ${t}`).join('\n');
const computeChecksum = (points) => createHash('sha256').update(serializePoints(points)).digest('hex');

function getPathLengthM(points) {
  return points.slice(1).reduce((lengthM, point, index) => lengthM + getDistanceM(points[index], point), 0);
}

/**
 * Asserts that each newly finished track has the model's points. It may lack only trailing points whose write hit
 * a fault. The model then keeps just a checksum, so that its own memory use stays constant.
 */
export async function verifyNewTracks({ phone, model }) {
  for (const track of phone.app.tracks.getState().finished) {
    if (model.trackChecksums.has(track.id)) continue;
    const { points, durableCount } = model.unverifiedTracks.get(track.id);
    const actualPoints = await readTrackPoints(phone, track);
    const expectedPoints = points.slice(0, Math.max(durableCount, actualPoints.length));

    expect(serializePoints(actualPoints)).toBe(serializePoints(expectedPoints));
    expect(track.distanceM).toBeCloseTo(getPathLengthM(expectedPoints), 1);
    model.trackChecksums.set(track.id, computeChecksum(expectedPoints));
  }
  model.unverifiedTracks.clear();
}

/** Asserts that no track's points have changed since `verifyNewTracks` read them. */
export async function verifyTrackChecksums({ phone, model }) {
  for (const track of phone.app.tracks.getState().finished)
    expect(computeChecksum(await readTrackPoints(phone, track))).toBe(model.trackChecksums.get(track.id));
}

async function verifyAlertHistory({ phone, model }) {
  const history = {};
  for (const row of await queryPersonalDatabase(phone, 'SELECT * FROM alert_state'))
    history[row.poi_id] = { alertedAt: Date.parse(row.last_alert_at), hasLeftRadius: !row.still_inside };
  model.alertHistory.expectMatch(history);
}

function verifyNoOrphanedPhotos({ phone }) {
  const referencedNames = phone.app.customPoints.getState().items.flatMap(({ photoNames }) => photoNames);
  expect([...phone.photos.stored.keys()].sort()).toEqual(referencedNames.sort());
}

/** Asserts that everything a new process has loaded from storage matches the model. */
export async function verifyAfterLaunch(simulation) {
  const { settings, tracks } = simulation.phone.app;
  const { alertOn, alertRadiusKm } = settings.getState();
  simulation.model.settings.expectMatch({ alertOn, alertRadiusKm });
  expect(tracks.getState().recording).toBeNull();
  verifyUserData(simulation);
  verifyNoOrphanedPhotos(simulation);
  await verifyAlertHistory(simulation);
  await verifyNewTracks(simulation);
  await verifyPointTable(simulation);
}
