import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Connection, NetworkSource } from '@/lib/net/network';

function toConnection({ type }: NetInfoState): Connection {
  return type === 'wifi' || type === 'cellular' || type === 'none' ? type : 'other';
}

/** Call it once: configuring NetInfo drops its listeners. */
export function createPhoneNetwork(): NetworkSource {
  // Left on, this polls a Google server from iOS. The app has its own probe.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `fetch` would answer from a cache, which on iOS misses changes made in the background.
    read: () => NetInfo.refresh().then(toConnection),
    watch: (listener) => NetInfo.addEventListener((state) => listener(toConnection(state))),
  };
}
