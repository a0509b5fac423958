import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Notifications from 'expo-notifications';
import { Platform, Vibration } from 'react-native';

import { createPhoneNotifier } from '@/adapters/phone-notifier';
import { poi, testPhone } from '@/test/support/runtime';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-notifications', () => jest.requireActual('./support/native-modules').notifications());

const android = Platform.OS === 'android';
const player = { play: jest.fn(), remove: jest.fn(), release: jest.fn() };
const vibrated = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
const posted = () => Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);
const channels = () => Object.fromEntries(Notifications.setNotificationChannelAsync.mock.calls);

const alert = (visible, sound, vibrate) =>
  createPhoneNotifier({ isVisible: () => visible }).alert('Royal Hotel', '4.9 km north', sound, vibrate);

/** What the system does with a notification: Android goes by the channel, and iOS vibrates with any sound. */
function systemSignals({ content, trigger }) {
  if (!android) return { sound: content.sound === 'pub_alert.wav', vibrate: content.sound !== false };
  const channel = channels()[trigger.channelId];
  return { sound: channel.sound !== null, vibrate: channel.enableVibrate };
}

const CHOICES = [
  [true, true],
  [true, false],
  [false, true],
  [false, false],
];

beforeEach(() => {
  jest.clearAllMocks();
  createAudioPlayer.mockReturnValue(player);
});

test.each(CHOICES)(
  'off screen, sound %s and vibration %s come from the notification',
  async (sound, vibrate) => {
    await alert(false, sound, vibrate);
    const [request] = posted();
    expect(request.content).toMatchObject({ title: 'Royal Hotel', body: '4.9 km north' });
    expect(systemSignals(request)).toEqual({ sound, vibrate: vibrate || (sound && !android) });
    expect(Array.isArray(request.content.vibrate)).toBe(vibrate);
    expect(player.play).not.toHaveBeenCalled();
    expect(vibrated).not.toHaveBeenCalled();
  },
);

test.each(CHOICES)('on screen, sound %s and vibration %s come from the app, once', async (sound, vibrate) => {
  await alert(true, sound, vibrate);
  expect(player.play).toHaveBeenCalledTimes(Number(sound));
  expect(vibrated).toHaveBeenCalledTimes(Number(vibrate));
  expect(posted().map(systemSignals)).toEqual([{ sound: false, vibrate: false }]);
});

test('no choice falls back on the system’s own tone', async () => {
  for (const [sound, vibrate] of CHOICES) await alert(false, sound, vibrate);
  expect(posted().map(({ content }) => content.sound)).toEqual([
    'pub_alert.wav',
    'pub_alert.wav',
    'silence.wav',
    android ? 'silence.wav' : false,
  ]);
});

test('Android alone gets channels: four, each important enough for a banner', async () => {
  await alert(false, true, true);
  const made = Object.values(channels()).map(({ sound, enableVibrate, importance }) => [
    sound,
    enableVibrate,
    importance,
  ]);
  const { HIGH } = Notifications.AndroidImportance;
  expect(made).toEqual(
    android ? CHOICES.map(([sound, vibrate]) => [sound ? 'pub_alert.wav' : null, vibrate, HIGH]) : [],
  );
});

test('the handler lets a notification show, sound and vibrate with the app open', async () => {
  createPhoneNotifier({ isVisible: () => true });
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

test('the chime lowers other audio without stopping it, and frees the player before it', async () => {
  const notifier = createPhoneNotifier({ isVisible: () => true });
  await notifier.alert('One', '', true, false);
  await notifier.alert('Two', '', true, false);
  expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  expect(player.release).toHaveBeenCalledTimes(1);
});

test('when the chime can’t play, as during a call, the notification sounds instead', async () => {
  player.play.mockImplementationOnce(() => {
    throw new Error('Session activation failed');
  });
  await alert(true, true, false);
  expect(systemSignals(posted()[0]).sound).toBe(true);
});

test('on screen, an alert is heard and felt even with notifications refused', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', granted: false });
  await alert(true, true, true);
  expect(player.play).toHaveBeenCalled();
  expect(vibrated).toHaveBeenCalled();
  expect(posted()).toEqual([]);
});

test('with sound switched off after one alert, the next only vibrates, through another channel', async () => {
  const phone = testPhone({
    pois: [poi('First Hotel', 'pub', -30.02, 135), poi('Second Hotel', 'pub', -30.08, 135)],
    services: { notifier: createPhoneNotifier({ isVisible: () => false }) },
  });
  const app = await phone.launch();
  await app.points.updateNow();
  phone.device.setState({ visible: false });
  async function driveThrough(lat) {
    await phone.fix(lat, 135, { speedMs: 25 });
    await phone.clock.advance(1000);
    await phone.fix(lat - 0.0002, 135, { speedMs: 25 });
  }

  await driveThrough(-30);
  await app.settings.update({ alertSound: false });
  await phone.clock.advance(180_000);
  await driveThrough(-30.04);

  const [first, second] = posted();
  expect(posted().map(systemSignals)).toEqual([
    { sound: true, vibrate: true },
    { sound: false, vibrate: true },
  ]);
  expect(second.trigger.channelId).not.toBe(first.trigger.channelId);
});
