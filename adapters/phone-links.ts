import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { Links } from '@/lib/device/device';

/** `encodeURIComponent` leaves brackets, which would end a `geo:` label early. */
const encodeLabel = (name: string): string =>
  encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');

export const phoneLinks: Links = {
  async openMaps({ lat, lon, name }) {
    const spot = `${lat.toFixed(6)},${lon.toFixed(6)}`;
    const label = encodeLabel(name);
    // Without `ll`, Apple Maps would search for the name.
    await openURL(
      Platform.OS === 'ios' ? `https://maps.apple.com/?ll=${spot}&q=${label}` : `geo:0,0?q=${spot}(${label})`,
    );
  },
  openSettings,
};
