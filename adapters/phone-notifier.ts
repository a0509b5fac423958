import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import * as Notifications from 'expo-notifications';
import { Platform, Vibration } from 'react-native';

import type { Notifier } from '@/lib/alerts/notifier';
import type { Visibility } from '@/lib/device/device';

interface Signals {
  sound: boolean;
  vibrate: boolean;
}

const CHIME = 'pub_alert.wav';
const SILENCE = 'silence.wav';

/** Three pulses. Android takes pauses and pulses in turn, and iOS the time from one pulse to the next. */
const PULSES = Platform.OS === 'android' ? [0, 400, 200, 400, 200, 400] : [0, 600, 600];

/** Android fixes a channel's sound and vibration when it is made, so each choice has its own. */
const CHANNELS = [
  { sound: true, vibrate: true, name: 'Pub alerts with sound and vibration' },
  { sound: true, vibrate: false, name: 'Pub alerts with sound' },
  { sound: false, vibrate: true, name: 'Pub alerts with vibration' },
  { sound: false, vibrate: false, name: 'Silent pub alerts' },
];

const channelId = ({ sound, vibrate }: Signals): string =>
  `pub-alerts${sound ? '-sound' : ''}${vibrate ? '-vibration' : ''}`;

const makeChannel = (channel: (typeof CHANNELS)[number]): Promise<unknown> =>
  Notifications.setNotificationChannelAsync(channelId(channel), {
    name: channel.name,
    importance: Notifications.AndroidImportance.HIGH,
    sound: channel.sound ? CHIME : null,
    enableVibrate: channel.vibrate,
    ...(channel.vibrate && { vibrationPattern: PULSES }),
  });

/** iOS vibrates only along with a sound, and Android shows no banner without one, so silence is a sound too. */
function soundFor({ sound, vibrate }: Signals): string | false {
  if (sound) return CHIME;
  return vibrate || Platform.OS === 'android' ? SILENCE : false;
}

async function post(title: string, body: string, signals: Signals): Promise<void> {
  if (Platform.OS === 'android') await Promise.all(CHANNELS.map(makeChannel));
  await Notifications.scheduleNotificationAsync({
    content: {
      title,
      body,
      sound: soundFor(signals),
      // Android 7 has no channels, and reads these.
      priority: Notifications.AndroidNotificationPriority.HIGH,
      ...(signals.vibrate && { vibrate: PULSES }),
    },
    trigger: { channelId: channelId(signals) },
  });
}

/**
 * On screen the app chimes and vibrates by itself, over music and whatever the ringer switch says, and its
 * notification is quiet. Off screen the notification does both. So each signal has exactly one source.
 */
export function createPhoneNotifier(visibility: Visibility): Notifier {
  let player: AudioPlayer | undefined;

  Notifications.setNotificationHandler({
    // Each notification says whether it is quiet. Refusing sound here would also stop Android's vibration.
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function chime(): Promise<boolean> {
    try {
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
      player?.remove();
      player?.release();
      player = undefined;
      player = createAudioPlayer(require('@/assets/sounds/pub_alert.wav'));
      player.play();
      return true;
    } catch {
      return false;
    }
  }

  return {
    async alert(title, body, sound, vibrate) {
      if (!visibility.isVisible()) return post(title, body, { sound, vibrate });
      if (vibrate) Vibration.vibrate(PULSES);
      const stillToSound = sound && !(await chime());
      const { granted } = await Notifications.getPermissionsAsync();
      if (granted) await post(title, body, { sound: stillToSound, vibrate: false });
    },
  };
}
