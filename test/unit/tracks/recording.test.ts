import { formatDistance } from '@/lib/format/distance';
import { HOUR } from '@/lib/time/clock';
import { settle } from '@/test/support/clock';
import { testPhone } from '@/test/support/runtime';

import { drive, query, recordingPhone, southward, storedPoints, trackLines } from './support';

const state = (phone) => phone.app.tracks.getState();
const toast = (phone) => phone.app.notices.getState().toast;
const fixAt = (lat, t) => ({ lat, lon: 135, t, speedMs: 20, courseDeg: 180, accuracyM: 10 });

function fillDisk(phone) {
  phone.aroundSql = (call, { source }) => {
    if (/^\s*(INSERT|UPDATE|DELETE)/.test(source)) throw new Error('database or disk is full');
    return call();
  };
  return () => (phone.aroundSql = (call) => call());
}

test('a fix at 0, 0 between two good ones leaves 2 points and 111 m, and is never counted', async () => {
  const phone = await recordingPhone();
  await drive(phone, [...southward(1), [0, 0]]);
  expect(state(phone).recording.distanceM).toBe(0);
  await drive(phone, [[-30.001, 135]]);
  await phone.app.tracks.stopRecording();

  expect((await storedPoints(phone)).map(({ lat }) => lat)).toEqual([-30, -30.001]);
  expect(Math.round(state(phone).finished[0].distanceM)).toBe(111);
});

test('a stored spike is taken out of storage, the distance and the line', async () => {
  const phone = await recordingPhone();
  await drive(phone, [...southward(2), [-30.05, 135], [-30.001, 135]]);

  expect(await storedPoints(phone)).toHaveLength(2);
  expect(trackLines(phone)[0].path).toHaveLength(2);
  await phone.launch();
  expect(Math.round(state(phone).finished[0].distanceM)).toBe(111);
});

test('a killed app reopens the track as finished, ending at the last fix', async () => {
  const phone = await recordingPhone();
  await drive(phone, southward(10));
  const lastFixAt = phone.clock.now();
  await phone.kill();
  await phone.clock.advance(HOUR);
  await phone.launch();

  const [track] = state(phone).finished;
  expect(state(phone).recording).toBeNull();
  expect([formatDistance(track.distanceM), track.endedAt]).toEqual(['1.0 km', lastFixAt]);
  expect(await query(phone, 'SELECT state FROM track')).toEqual([{ state: 'finished' }]);
  await drive(phone, southward(2, 10));
  expect(await storedPoints(phone)).toHaveLength(10);
});

test('stopping ends the track then, and a clock set back never makes it end before it began', async () => {
  const phone = await recordingPhone();
  await phone.clock.advance(90_000);
  await phone.app.tracks.stopRecording();
  await phone.app.tracks.startRecording();
  phone.clock.shift(-HOUR);
  await drive(phone, southward(3));
  await phone.launch();

  expect(state(phone).finished.map((track) => track.endedAt - track.startedAt)).toEqual([0, 90_000]);
  expect(await storedPoints(phone)).toHaveLength(3);
});

test('records with the screen off, and lets the background task go when stopped', async () => {
  const phone = await recordingPhone();
  phone.app.settings.update({ alertOn: false });
  await settle();
  phone.device.setState({ visible: false });
  await drive(phone, southward(4));
  expect(await storedPoints(phone)).toHaveLength(4);

  await phone.app.tracks.stopRecording();
  await settle();
  expect(phone.device.getState().backgroundTask).toBe(false);
});

test('a late batch is stored in order, without fixes from before the start, whatever their fractions', async () => {
  const phone = await recordingPhone();
  const start = phone.clock.now();
  await phone.clock.advance(60_000);
  await phone.app.location.receive([
    fixAt(-30.002, start + 9000.4),
    fixAt(-30, start - 1),
    fixAt(-30.001, start),
  ]);

  expect((await storedPoints(phone)).map(({ t }) => t - start)).toEqual([0, 9000]);
});

test('the first batch is stored whole if the clock was set back after the track started', async () => {
  const phone = await recordingPhone();
  phone.clock.shift(-HOUR);
  const now = phone.clock.now();
  await phone.app.location.receive([fixAt(-30, now - 5000), fixAt(-30.001, now)]);

  expect((await storedPoints(phone)).map(({ t }) => t)).toEqual([now - 5000, now]);
});

test('a track starts from the live fix, and a double tap starts one', async () => {
  const phone = testPhone();
  const { tracks } = await phone.launch();
  await phone.fix(-30, 135);
  await Promise.all([tracks.startRecording(), tracks.startRecording()]);

  expect(await query(phone, 'SELECT name FROM track')).toEqual([{ name: 'Track 1' }]);
  expect(await storedPoints(phone)).toHaveLength(1);
});

test('without location permission nothing starts', async () => {
  const phone = await recordingPhone({ conditions: { grants: { location: 'askable' } } });
  expect([state(phone).recording, toast(phone).text]).toEqual([null, 'Allow location to record a track.']);
});

describe('on a full disk', () => {
  test('says so once, and stores what waited when there is room', async () => {
    const phone = await recordingPhone();
    await query(phone, 'PRAGMA max_page_count = 1');
    await drive(phone, southward(500));
    expect(toast(phone)).toEqual({ id: 1, text: 'Couldn’t save the track. The phone’s storage is full.' });
    expect((await storedPoints(phone)).length).toBeLessThan(250);

    await query(phone, 'PRAGMA max_page_count = 100000');
    await drive(phone, southward(1, 500));
    expect((await storedPoints(phone)).map(({ lat, lon }) => [lat, lon])).toEqual(southward(501));
    expect(state(phone).writeFailure).toBeNull();
  });

  test('a killed app still lists what was stored', async () => {
    const phone = await recordingPhone();
    await drive(phone, southward(10));
    fillDisk(phone);
    await drive(phone, southward(5, 10));
    await phone.launch();

    expect(formatDistance(state(phone).finished[0].distanceM)).toBe('1.0 km');
    expect(await storedPoints(phone)).toHaveLength(10);
  });

  test('a track can be stopped, and is stored whole later; a new one is refused', async () => {
    const phone = await recordingPhone();
    const makeRoom = fillDisk(phone);
    await drive(phone, southward(10));
    await phone.app.tracks.stopRecording();
    await phone.app.tracks.startRecording();
    expect(toast(phone).text).toBe('Couldn’t start a track. The phone’s storage is full.');

    const { finished } = state(phone);
    makeRoom();
    await drive(phone, southward(1, 10));
    await phone.launch();
    expect(state(phone).finished).toEqual(finished);
    expect(await storedPoints(phone)).toHaveLength(10);
  });
});
