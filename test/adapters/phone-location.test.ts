import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { defineLocationTask, phoneLocation } from '@/adapters/phone-location';
import { settle } from '@/test/support/clock';
import { testPhone } from '@/test/support/runtime';

import { locationReport as report } from './support/native-modules';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => jest.requireActual('./support/native-modules').location());

const remove = jest.fn();
const watcher = () => {
  const [options, deliver, fail] = Location.watchPositionAsync.mock.lastCall;
  return { options, deliver, fail };
};

beforeEach(() => {
  jest.clearAllMocks();
  Location.watchPositionAsync.mockResolvedValue({ remove });
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
});

describe('the watcher', () => {
  test('asks for every GPS fix, with no distance filter and no settings dialog', () => {
    phoneLocation.watch(jest.fn(), jest.fn());
    expect(watcher().options).toEqual({
      accuracy: Location.Accuracy.Highest,
      distanceInterval: 0,
      timeInterval: 1000,
      mayShowUserSettingsDialog: false,
    });
  });

  test('delivers fixes in whole milliseconds', () => {
    const onFix = jest.fn();
    phoneLocation.watch(onFix, jest.fn());
    watcher().deliver(report(5000.25));
    expect(onFix).toHaveBeenCalledWith({
      lat: -30,
      lon: 135,
      t: 5000,
      speedMs: 25,
      courseDeg: 90,
      accuracyM: 8,
    });
  });

  test('is removed even when stopped before it has started', async () => {
    const onFix = jest.fn();
    phoneLocation.watch(onFix, jest.fn())();
    watcher().deliver(report(1));
    await settle();
    expect(remove).toHaveBeenCalledTimes(1);
    expect(onFix).not.toHaveBeenCalled();
  });

  test('reports a refusal to start', async () => {
    const onError = jest.fn();
    Location.watchPositionAsync.mockRejectedValue(new Error('Not authorized'));
    phoneLocation.watch(jest.fn(), onError);
    await settle();
    expect(onError).toHaveBeenCalledWith(new Error('Not authorized'));
  });

  test('is replaced after an error ends it', async () => {
    const phone = testPhone({ services: { location: phoneLocation } });
    const app = await phone.launch();
    watcher().fail('kCLErrorDomain error 2');
    expect(remove).toHaveBeenCalledTimes(1);

    await phone.clock.advance(5000);
    watcher().deliver(report(phone.clock.now()));
    await settle();
    expect(app.location.getState().live).toBe(true);
  });

  test.each([
    ['iOS', { speed: -1, heading: -1, accuracy: -1 }, { speedMs: null, courseDeg: null, accuracyM: null }],
    ['Android', { speed: 0, heading: 0, accuracy: 0 }, { speedMs: 0, accuracyM: null }],
  ])('unknown values from %s reach the app as unknown', async (_, coords, expected) => {
    const phone = testPhone({ services: { location: phoneLocation } });
    const app = await phone.launch();
    watcher().deliver(report(phone.clock.now(), coords));
    await settle();
    expect(app.location.getState().fix).toMatchObject(expected);
  });
});

describe('the background task', () => {
  const define = (receive = jest.fn()) => {
    defineLocationTask(receive);
    return defineTask.mock.lastCall;
  };

  test('starts under its defined name, as a foreground service that never pauses', async () => {
    const [name] = define();
    await phoneLocation.startBackground();
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(name, {
      accuracy: Location.Accuracy.Highest,
      distanceInterval: 0,
      timeInterval: 5000,
      pausesUpdatesAutomatically: false,
      activityType: Location.ActivityType.OtherNavigation,
      showsBackgroundLocationIndicator: true,
      foregroundService: expect.objectContaining({ killServiceOnDestroy: true }),
    });
  });

  test('is stopped only if it is running, since the library would throw', async () => {
    const [name] = define();
    await phoneLocation.stopBackground();
    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();

    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
    await phoneLocation.stopBackground();
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(name);
  });

  test('is started again on each return to the screen, and never from the background', async () => {
    const phone = testPhone({ services: { location: phoneLocation } });
    phone.device.setState({ visible: false });
    await phone.launch();
    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();

    for (const visible of [true, false, true]) {
      phone.device.setState({ visible });
      await settle();
    }
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(2);
  });

  describe('started while system Location is off', () => {
    beforeEach(async () => {
      Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
      phoneLocation.watch(jest.fn(), jest.fn());
      await phoneLocation.startBackground();
      Location.startLocationUpdatesAsync.mockClear();
    });

    test('is restarted once when fixes begin to arrive', () => {
      watcher().deliver(report(1000));
      watcher().deliver(report(2000));
      expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
    });

    test('is not restarted after stopBackground', async () => {
      await phoneLocation.stopBackground();
      watcher().deliver(report(1000));
      expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
    });

    test('is restarted at the next fix if the first restart fails', async () => {
      Location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('Start not allowed'));
      watcher().deliver(report(1000));
      await settle();
      watcher().deliver(report(2000));
      expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(2);
    });
  });

  test('hands on a whole batch, and ends only when it has been dealt with', async () => {
    const handled = [];
    const [, run] = define((fixes) => settle().then(() => handled.push(...fixes.map(({ t }) => t))));
    await run({ data: { locations: [report(1000), report(6000)] }, error: null });
    expect(handled).toEqual([1000, 6000]);
  });

  test.each([null, {}])('survives an error whose data is %j', async (data) => {
    const receive = jest.fn();
    await define(receive)[1]({ data, error: { code: 0, message: 'Location unknown' } });
    expect(receive).toHaveBeenCalledWith([]);
  });
});
