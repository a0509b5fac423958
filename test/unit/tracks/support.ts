import { storeEnds } from '@/lib/tracks/table';
import { testPhone } from '@/test/support/runtime';

/** Degrees of latitude in a metre. */
export const METRE = 1 / 111_194.93;

export async function recordingPhone(options) {
  const phone = testPhone(options);
  await phone.launch();
  await phone.app.tracks.startRecording();
  return phone;
}

/** Delivers `[lat, lon, rest]` fixes 5 s apart. */
export async function drive(phone, fixes) {
  for (const [lat, lon, rest] of fixes) {
    await phone.clock.advance(5000);
    await phone.fix(lat, lon, { accuracyM: 10, ...rest });
  }
}

/** `count` fixes, 111 m apart, heading south from -30, 135. */
export const southward = (count, from = 0) =>
  Array.from({ length: count }, (_, index) => [-30 - (from + index) / 1000, 135]);

export const query = (phone, source) => phone.app.personal.withSql((sql) => sql.all(source));

export const storedPoints = (phone) => query(phone, 'SELECT * FROM track_point ORDER BY track_key, seq');

export const trackLines = (phone) => phone.app.map.getState().overlays.tracks?.lines ?? [];

/** A road with bends of every size and a metre or two of GPS noise: a point each 25 m. */
export function windingRoad(count, { lat, lon } = { lat: -32, lon: 116 }) {
  return Array.from({ length: count }, (_, index) => {
    const course =
      1.3 + 0.7 * Math.sin(index / 4100) + 0.6 * Math.sin(index / 170) + 0.4 * Math.sin(index / 13);
    lat += 25 * METRE * Math.cos(course);
    lon += (25 * METRE * Math.sin(course)) / Math.cos((lat * Math.PI) / 180);
    return { lat: lat + 1.5 * METRE * Math.sin(index * index), lon: lon > 180 ? lon - 360 : lon };
  });
}

/** A phone that has stored this path as its one track. Launch it again to read it. */
export async function phoneWithTrack(path) {
  const phone = await recordingPhone();
  const points = path.map((at, seq) => ({ ...at, seq, alongM: seq * 25, speedMs: 25, accuracyM: 5, t: seq }));
  await phone.app.personal.transaction(async (sql) => {
    for (let from = 0; from < points.length; from += 1000)
      await storeEnds(sql, 1, points.slice(from, from + 1000));
  });
  return phone;
}
