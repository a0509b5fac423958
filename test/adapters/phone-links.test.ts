import { Linking, Platform } from 'react-native';

import { phoneLinks } from '@/adapters/phone-links';

const ios = Platform.OS === 'ios';

async function linkTo(place) {
  await phoneLinks.openMaps(place);
  return Linking.openURL.mock.lastCall[0];
}

test('opens the system’s maps app at the position, without asking first whether it can', async () => {
  expect(await linkTo({ lat: -43.95, lon: -176.56, name: 'Hotel Chatham' })).toBe(
    ios
      ? 'https://maps.apple.com/?ll=-43.950000,-176.560000&q=Hotel%20Chatham'
      : 'geo:0,0?q=-43.950000,-176.560000(Hotel%20Chatham)',
  );
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test.each(['Bill’s (Old) Bar & Grill', 'A)&ll=0,0#b?c=100% +', 'Ōmakau 🦘'])(
  '%s stays plain text',
  async (name) => {
    const link = await linkTo({ lat: -30, lon: 135, name });
    const [, label] = link.match(ios ? /135\.000000&q=([\w%]+)$/ : /135\.000000\(([\w%]+)\)$/);
    expect(decodeURIComponent(label)).toBe(name);
  },
);

test('rejects when there is no maps app', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));
  await expect(linkTo({ lat: -30, lon: 135, name: 'Pub' })).rejects.toThrow('No Activity found');
});

test('opens the app’s page in system settings', async () => {
  await phoneLinks.openSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});
