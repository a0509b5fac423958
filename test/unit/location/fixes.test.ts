import { nextMotion } from '@/lib/location/motion';
import { HOUR } from '@/lib/time/clock';
import { settle } from '@/test/support/clock';
import { testPhone } from '@/test/support/runtime';

const fix = (t, rest) => ({ lat: -30, lon: 135, t, speedMs: 0, courseDeg: null, accuracyM: 5, ...rest });

describe('motion', () => {
  test.each([
    [2, 2, 1000, true],
    [1.9, 30, 1000, false],
    [30, 1.9, 1000, false],
    [30, -1, 1000, false],
    [30, 30, 15_000, false],
  ])('at %s then %s m/s, %s ms apart, moving is %s', (first, second, gap, moving) => {
    expect(nextMotion(fix(0, { speedMs: first }), fix(gap, { speedMs: second })).moving).toBe(moving);
  });

  test('values that the device gives for "unknown" become null', () => {
    const { fix: cleaned } = nextMotion(null, fix(0, { speedMs: -1, courseDeg: -1, accuracyM: 0 }));
    expect(cleaned).toMatchObject({ speedMs: null, courseDeg: null, accuracyM: null });
  });

  test.each([0, -1, null])('a course of %s gives way to the direction between fixes', (courseDeg) => {
    expect(nextMotion(fix(0), fix(1000, { lon: 135.001, courseDeg })).fix.courseDeg).toBeCloseTo(90, 1);
  });
});

describe('the queue', () => {
  async function listening(options) {
    const phone = testPhone(options);
    const { location } = await phone.launch();
    const events = [];
    location.onFix(async (event) => void events.push(event));
    return { phone, location, events, now: phone.clock.now() };
  }

  test('sorts a batch, and drops repeats, replays and impossible positions', async () => {
    const { location, events, now } = await listening();
    await location.receive([fix(now - 1000), fix(now - 3000), fix(now - 3000), fix(now - 500, { lat: NaN })]);
    await location.receive([fix(now - 2000), fix(now - 1000), fix(now)]);
    expect(events.map((event) => [now - event.fix.t, event.current])).toEqual([
      [3000, false],
      [1000, true],
      [0, true],
    ]);
  });

  describe('after the system clock is set back', () => {
    async function setClockBack() {
      const { phone, location, events, now } = await listening();
      const previousFix = fix(now);
      await location.receive([previousFix]);
      events.length = 0;
      phone.clock.shift(-HOUR);
      return { location, events, previousFix, now: phone.clock.now() };
    }

    test('handles every fix of the next batch', async () => {
      const { location, events, now } = await setClockBack();
      const timestamps = [now - 40_000, now - 20_000, now];
      await location.receive(timestamps.map((timestamp) => fix(timestamp)));
      expect(events.map((event) => event.fix.t)).toEqual(timestamps);
    });

    test('drops a replay of the last fix from before the change', async () => {
      const { location, events, previousFix, now } = await setClockBack();
      await location.receive([previousFix, fix(now)]);
      expect(events).toMatchObject([{ fix: { t: now }, current: true }]);
    });
  });

  test('a listener that fails holds up neither the others nor the next fix', async () => {
    const phone = testPhone();
    const { location, notices } = await phone.launch();
    const later = jest.fn(async () => {});
    location.onFix(() => Promise.reject(new Error('Broken.')));
    location.onFix(later);
    await location.receive([fix(1), fix(2)]);
    expect(later).toHaveBeenCalledTimes(2);
    expect(notices.getState().toast.text).toContain('Broken.');
  });

  test('a fix is lost after 15 s, and its position kept', async () => {
    const { phone, location } = await listening();
    await phone.fix(-30, 135, { speedMs: 27.8, accuracyM: 8 });
    await phone.clock.advance(14_999);
    expect(location.getState().live).toBe(true);
    await phone.clock.advance(1);
    expect(location.getState()).toMatchObject({ live: false, moving: false, fix: { lat: -30 } });
  });

  test('a fix that aged while timers stood still is lost on coming back', async () => {
    const { phone, location } = await listening();
    await phone.fix(-30, 135);
    phone.device.setState({ visible: false });
    phone.clock.shift(60_000);
    phone.device.setState({ visible: true });
    expect(location.getState().live).toBe(false);
  });

  test.each([90, -90])(
    'fixes stay live when the phone’s clock is %s minutes off satellite time',
    async (minutes) => {
      const { phone, location, events } = await listening();
      for (let second = 0; second < 5; second++) {
        await phone.clock.advance(1000);
        await phone.fix(-30, 135, { t: phone.clock.now() - minutes * 60_000, speedMs: 25 });
      }
      expect(location.getState()).toMatchObject({ live: true, moving: true, fix: { t: phone.clock.now() } });
      expect(events).toHaveLength(5);
    },
  );

  test('a watcher that ends in an error is started again', async () => {
    const watch = jest.fn(() => () => {});
    const location = { watch, startBackground: async () => {}, stopBackground: async () => {} };
    const { phone } = await listening({ services: { location } });
    watch.mock.calls[0][1](new Error('Location unavailable'));
    await phone.clock.advance(5000);
    expect(watch).toHaveBeenCalledTimes(2);
  });

  test('watching follows the location permission', async () => {
    const { phone } = await listening();
    phone.device.changeGrants({ location: 'blocked' });
    await settle();
    expect(phone.device.getState()).toMatchObject({ watching: false, backgroundTask: false });
    phone.device.changeGrants({ location: 'granted' });
    await settle();
    expect(phone.device.getState()).toMatchObject({ watching: true, backgroundTask: true });
  });
});
