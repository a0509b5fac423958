import { viewportBox } from '@/lib/map/viewport';
import { settle } from '@/test/support/clock';

import {
  drive,
  phoneWithTrack,
  recordingPhone,
  southward,
  storedPoints,
  trackLines,
  windingRoad,
} from './support';

const SIZE = { width: 390, height: 640 };
const listed = (phone) => phone.app.tracks.getState().finished;

async function phoneWithTwoTracks() {
  const phone = await recordingPhone();
  await drive(phone, southward(3));
  await phone.launch();
  await phone.app.tracks.startRecording();
  await drive(phone, southward(5, 3));
  await phone.app.tracks.stopRecording();
  return phone;
}

test('a hidden track leaves the map, stays hidden after a restart, and can be shown again', async () => {
  const phone = await phoneWithTwoTracks();
  const lengths = () => trackLines(phone).map(({ path }) => path.length);
  await phone.app.tracks.setVisible(listed(phone)[0], false);
  expect(lengths()).toEqual([3]);
  await phone.launch();
  expect(lengths()).toEqual([3]);
  await phone.app.tracks.setVisible(listed(phone)[0], true);
  expect(lengths()).toEqual([3, 5]);
});

test('a name is stored as typed', async () => {
  const phone = await phoneWithTwoTracks();
  const name = `Bill's "100%" _run_ <b>Ōmakau</b> 🦘'); --`;
  await phone.app.tracks.rename(listed(phone)[1], name);
  await phone.launch();
  expect(listed(phone).map((track) => track.name)).toEqual(['Track 2', name]);
});

test('deleting a track removes its points and its line, and no others', async () => {
  const phone = await phoneWithTwoTracks();
  await phone.app.tracks.remove(listed(phone)[0]);
  expect(listed(phone).map(({ name }) => name)).toEqual(['Track 1']);
  expect(await storedPoints(phone)).toHaveLength(3);
  expect(trackLines(phone)).toHaveLength(1);
});

test.each([135, 179.95])(
  'fitting a hidden track from longitude %s shows all of it, close up',
  async (lon) => {
    const path = windingRoad(600, { lat: -44, lon });
    const phone = await phoneWithTrack(path);
    const { tracks, map } = await phone.launch();
    map.viewChanged({ lat: -20, lon: 120, zoom: 5, ...SIZE }, true);
    await tracks.setVisible(listed(phone)[0], false);

    expect(await tracks.fit(listed(phone)[0])).toBe(true);
    await settle();
    const { south, north, west, east } = viewportBox({ ...map.getState().camera, ...SIZE });
    const inView = (at) => at.lat > south && at.lat < north && (at.lon - west + 720) % 360 < east - west;
    expect(path.every(inView)).toBe(true);
    expect(east - west).toBeLessThan(1);
    expect(trackLines(phone)).not.toEqual([]);
  },
);

test('a track with no points says so, and leaves the map alone', async () => {
  const phone = await recordingPhone();
  const { tracks, notices } = await phone.launch();
  expect(await tracks.fit(listed(phone)[0])).toBe(false);
  expect(notices.getState().toast.text).toBe('This track has no points.');
});

test('a failed read says why, and is tried again before a track starts', async () => {
  const phone = await phoneWithTwoTracks();
  phone.aroundSql = (call, { source }) => {
    if (source.includes('FROM track ')) throw new Error('disk I/O error');
    return call();
  };
  const { tracks } = await phone.launch();
  expect(tracks.getState()).toMatchObject({ finished: null, readFailure: 'disk I/O error' });

  phone.aroundSql = (call) => call();
  await tracks.startRecording();
  expect(tracks.getState()).toMatchObject({ finished: { length: 2 }, recording: { name: 'Track 3' } });
});
