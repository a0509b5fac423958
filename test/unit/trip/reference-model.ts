// The expected behaviour, computed by brute force. This file must not import any of the app's code.

const EARTH_RADIUS_M = 6_371_000;
const MAX_FIX_AGE_MS = 15_000;
const MIN_MOVING_SPEED_MS = 2;
const MIN_ALERT_INTERVAL_MS = 2 * 60_000;
const REPEAT_INTERVAL_MS = 6 * 60 * 60_000;
const MIN_TRACK_SEGMENT_M = 10;
export const MAX_TRACK_ACCURACY_M = 50;

function toUnitVector({ lat, lon }) {
  const latRadians = (lat * Math.PI) / 180;
  const lonRadians = (lon * Math.PI) / 180;
  const parallelRadius = Math.cos(latRadians);
  return {
    x: parallelRadius * Math.cos(lonRadians),
    y: parallelRadius * Math.sin(lonRadians),
    z: Math.sin(latRadians),
  };
}

/** Derives the great-circle distance from the chord length, whereas the app uses the haversine formula. */
export function getDistanceM(from, to) {
  const start = toUnitVector(from);
  const end = toUnitVector(to);
  const chordLength = Math.hypot(end.x - start.x, end.y - start.y, end.z - start.z);
  return 2 * EARTH_RADIUS_M * Math.asin(chordLength / 2);
}

/** Tracks a persisted value. After a write that hit a fault, both the old and the new value are acceptable. */
function createExpectedValue(initialValue) {
  let acceptableValues = [initialValue];
  return {
    getLatest: () => acceptableValues.at(-1),
    recordWrite(value, { hitFault }) {
      acceptableValues = hitFault ? [...acceptableValues, value] : [value];
    },
    /** Asserts that `actual` is acceptable. From then on it is the only acceptable value. */
    expectMatch(actual) {
      expect(acceptableValues).toContainEqual(actual);
      acceptableValues = [actual];
    },
  };
}

export function createModel() {
  return {
    settings: createExpectedValue({ alertOn: true, alertRadiusKm: 5 }),
    /** `{ alertedAt, hasLeftRadius }` by point id. */
    alertHistory: createExpectedValue({}),
    userData: createExpectedValue({ favourites: [], customPoints: {}, crawls: {}, tracks: [] }),
    /** `{ points, durableCount }` by track id. The first `durableCount` points must survive a kill. */
    unverifiedTracks: new Map(),
    /** The checksum of a finished track's verified points, by track id. */
    trackChecksums: new Map(),
    /** The entry of `unverifiedTracks` that is being recorded, or null. */
    activeTrack: null,
    /** The latest fix since the last launch, or null. */
    lastFix: null,
    datasetVersion: 0,
    pubs: [],
  };
}

/** A `timestamp` after `now`, which a clock change can cause, is not recent. */
function isRecent(timestamp, maxAgeMs, now) {
  return timestamp <= now && now - timestamp < maxAgeMs;
}

/** The simulation labels the outliers that it generates, so the model does not have to detect them. */
function appendTrackPoint({ points }, fix) {
  if (fix.isOutlier || fix.accuracyM > MAX_TRACK_ACCURACY_M) return;
  if (points.length === 0 || getDistanceM(points.at(-1), fix) >= MIN_TRACK_SEGMENT_M) points.push(fix);
}

export function startModelTrack(model, trackId, now) {
  model.activeTrack = { points: [], durableCount: 0 };
  model.unverifiedTracks.set(trackId, model.activeTrack);
  if (model.lastFix && isRecent(model.lastFix.t, MAX_FIX_AGE_MS, now))
    appendTrackPoint(model.activeTrack, model.lastFix);
}

/** Applies `fixes` in order, and returns whether the user is moving at the last one. */
export function applyFixes(model, fixes) {
  let isMoving = false;
  for (const fix of fixes) {
    const previousFix = model.lastFix;
    isMoving =
      previousFix !== null &&
      isRecent(previousFix.t, MAX_FIX_AGE_MS, fix.t) &&
      Math.min(previousFix.speedMs, fix.speedMs) >= MIN_MOVING_SPEED_MS;
    model.lastFix = fix;
    if (model.activeTrack) appendTrackPoint(model.activeTrack, fix);
  }
  return isMoving;
}

/** Returns the `pubs` within `radiusKm` of `position`, nearest first. */
function findPubsInRadius(pubs, position, radiusKm) {
  // On this route 0.3° of longitude is over 28 km, which exceeds the largest radius.
  return pubs
    .filter(({ lon }) => lon > position.lon - 0.3 && lon < position.lon + 0.3)
    .filter((pub) => getDistanceM(position, pub) <= radiusKm * 1000)
    .sort((first, second) => getDistanceM(position, first) - getDistanceM(position, second));
}

/** Returns the alert titles (none or one) that `model.lastFix` must raise, and the resulting alert history. */
export function predictAlerts(model, isMoving, now) {
  const { alertOn, alertRadiusKm } = model.settings.getLatest();
  const previousHistory = model.alertHistory.getLatest();
  if (!alertOn || !isRecent(model.lastFix.t, MAX_FIX_AGE_MS, now))
    return { titles: [], history: previousHistory };

  const pubsInRadius = findPubsInRadius(model.pubs, model.lastFix, alertRadiusKm);
  const history = {};
  for (const [id, entry] of Object.entries(previousHistory)) {
    const hasLeftRadius = entry.hasLeftRadius || !pubsInRadius.some((pub) => pub.id === id);
    const mayRepeat = hasLeftRadius && !isRecent(entry.alertedAt, REPEAT_INTERVAL_MS, now);
    if (!mayRepeat) history[id] = { alertedAt: entry.alertedAt, hasLeftRadius };
  }

  const newPubs = pubsInRadius.filter(({ id }) => !history[id]);
  const isRateLimited = Object.values(history).some(({ alertedAt }) =>
    isRecent(alertedAt, MIN_ALERT_INTERVAL_MS, now),
  );
  if (!isMoving || isRateLimited || newPubs.length === 0) return { titles: [], history };

  for (const { id } of newPubs) history[id] = { alertedAt: now, hasLeftRadius: false };
  const [nearestPub, ...otherPubs] = newPubs;
  const suffix = otherPubs.length > 0 ? ` and ${otherPubs.length} more` : '';
  return { titles: [nearestPub.name + suffix], history };
}
