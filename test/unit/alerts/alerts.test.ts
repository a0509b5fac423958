import { settle } from '@/test/support/clock';
import { KM } from '@/test/support/geo';
import { poi, testPhone } from '@/test/support/runtime';

const HOUR = 3_600_000;

// Everything lies on one road, which runs north from -30, 135.
const latAt = (km) => -30 + km * KM;
const pubAt = (name, km, category = 'pub') => poi(name, category, latAt(km), 135);

async function onRoad(pois, options) {
  const phone = testPhone({ pois, ...options });
  await phone.launch();
  return Object.assign(phone, {
    alerts: () => phone.device.getState().alerts,
    titles: () => phone.alerts().map(({ title }) => title),
    /** At 25 m/s, with a fix every 4 s. */
    async drive(fromKm, toKm) {
      const steps = Math.round(Math.abs(toKm - fromKm) * 10);
      for (let step = 0; step <= steps; step++) {
        await phone.clock.advance(4000);
        await phone.fix(latAt(fromKm + ((toKm - fromKm) * step) / steps), 135, { speedMs: 25 });
      }
    },
  });
}

test('one alert gives name, distance and direction as a pub comes within the radius', async () => {
  const phone = await onRoad([pubAt('Royal Hotel', 8.02), pubAt('Pumps', 6, 'fuel')]);
  await phone.drive(0, 3);
  expect(phone.alerts()).toEqual([]);

  await phone.drive(3.1, 12);
  expect(phone.alerts()).toEqual([
    { title: 'Royal Hotel', body: '4.9 km north, ahead', sound: true, vibrate: true },
  ]);
});

test('a pub that enters during the two-minute gap waits its turn', async () => {
  const phone = await onRoad([pubAt('A', 4.999), pubAt('B', 5.749, 'brewery')]);
  const raisedAt = [];
  for (let second = -2; second <= 150; second++) {
    await phone.fix(latAt(second * 0.025), 135, { speedMs: 25 });
    if (phone.alerts().length > raisedAt.length) raisedAt.push(second);
    await phone.clock.advance(1000);
  }
  expect(raisedAt).toEqual([0, 120]);
  expect(phone.alerts()[1]).toMatchObject({ title: 'B', body: '2.7 km north, ahead' });
});

test('parked among many pubs there is no alert, and setting off raises one for them all', async () => {
  const phone = await onRoad(
    Array.from({ length: 500 }, (_, index) => pubAt(`Pub ${index}`, 1 + index / 200)),
  );
  for (let second = 0; second < 5; second++) {
    await phone.clock.advance(1000);
    await phone.fix(latAt(0), 135, { speedMs: second === 2 ? 9 : 1.9 });
  }
  expect(phone.alerts()).toEqual([]);

  await phone.drive(0, 5);
  expect(phone.titles()).toEqual(['Pub 0 and 499 more']);
});

describe('a repeat needs both leaving the radius and six hours, restarts or not', () => {
  test.each([
    { leaves: true, hours: 6, alerts: 2 },
    { leaves: true, hours: 5, alerts: 1 },
    { leaves: false, hours: 12, alerts: 1 },
  ])('%o', async ({ leaves, hours, alerts }) => {
    const phone = await onRoad([pubAt('Royal Hotel', 6)]);
    await phone.drive(0, 2);
    if (leaves) await phone.drive(2, 0);
    await phone.kill();
    await phone.clock.advance(hours * HOUR);
    await phone.launch();
    await phone.drive(leaves ? 0 : 2, 3);
    expect(phone.alerts()).toHaveLength(alerts);
  });
});

test('the two-minute gap survives a restart', async () => {
  const phone = await onRoad([pubAt('A', 5), pubAt('B', 6)]);
  await phone.drive(0, 0.5);
  await phone.launch();
  await phone.drive(0.6, 2.5);
  expect(phone.titles()).toEqual(['A']);
  await phone.drive(2.6, 3.5);
  expect(phone.titles()).toEqual(['A', 'B']);
});

test('a clock set back does not hold up the next alert', async () => {
  const phone = await onRoad([pubAt('A', 5), pubAt('B', 9)]);
  await phone.drive(0, 1);
  phone.clock.shift(-3 * HOUR);
  await phone.drive(1.1, 5);
  expect(phone.titles()).toEqual(['A', 'B']);
});

test('each alert follows the settings as they then are', async () => {
  const phone = await onRoad([pubAt('A', 5), pubAt('B', 9.5), pubAt('C', 20), pubAt('D', 30)]);
  await phone.drive(0, 1);
  phone.app.settings.update({ alertSound: false });
  await phone.drive(1.1, 5);
  phone.app.settings.update({ alertRadiusKm: 1 });
  await phone.drive(15.05, 19.55);
  phone.app.settings.update({ alertOn: false });
  await phone.drive(25, 30);

  expect(phone.alerts()).toMatchObject([
    { title: 'A', sound: true, vibrate: true },
    { title: 'B', sound: false, vibrate: true },
    { title: 'C', body: '950 m north, ahead' },
  ]);
});

test('fixes delivered late raise no alert', async () => {
  const phone = await onRoad([pubAt('Passed long ago', 1)]);
  const late = (secondsAgo) => ({
    lat: latAt(0),
    lon: 135,
    speedMs: 25,
    courseDeg: 1,
    accuracyM: 5,
    t: phone.clock.now() - secondsAgo * 1000,
  });
  await phone.app.location.receive([late(70), late(65), late(60)]);
  expect(phone.alerts()).toEqual([]);
});

test('a full disk neither stops alerts nor repeats them, and they are stored once there is room', async () => {
  const phone = await onRoad([pubAt('A', 5), pubAt('B', 9)]);
  phone.aroundSql = (call, { source }) => {
    if (source.includes('INSERT')) throw new Error('database or disk is full');
    return call();
  };
  await phone.drive(0, 3.5);
  expect(phone.app.notices.getState().toast.text).toContain('storage is full');

  phone.aroundSql = (call) => call();
  await phone.drive(3.6, 4.5);
  await phone.launch();
  await phone.drive(4.6, 9);
  expect(phone.titles()).toEqual(['A', 'B']);
});

describe('with the app off screen', () => {
  test('the background task alerts with no screen mounted, by the stored settings', async () => {
    const phone = await onRoad([pubAt('Royal Hotel', 12)]);
    phone.app.settings.update({ alertRadiusKm: 10, alertSound: false });
    await settle();
    phone.device.setState({ visible: false });
    await phone.launch({ headless: true });
    await phone.drive(0, 3);
    expect(phone.alerts()).toMatchObject([{ title: 'Royal Hotel', sound: false }]);
  });

  test('there is no alert without background permission, even while a track keeps fixes coming', async () => {
    const phone = await onRoad([pubAt('Royal Hotel', 6)]);
    phone.device.changeGrants({ background: 'blocked' });
    await settle();
    expect(phone.device.getState().backgroundTask).toBe(false);

    phone.app.location.needBackground('track', true);
    await settle();
    phone.device.setState({ visible: false });
    await phone.drive(0, 3);
    expect(phone.app.location.getState().moving).toBe(true);
    expect(phone.alerts()).toEqual([]);
  });

  test('the task stops when alerts are switched off', async () => {
    const phone = await onRoad([pubAt('Royal Hotel', 6)]);
    expect(phone.device.getState().backgroundTask).toBe(true);
    phone.app.settings.update({ alertOn: false });
    await settle();
    expect(phone.device.getState().backgroundTask).toBe(false);
  });
});
