import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createPhoneNetwork } from '@/adapters/phone-network';
import { settle } from '@/test/support/clock';

// NetInfo's own JavaScript runs here, over jest-expo's mock of the native module.
const { getCurrentState } = NativeModules.RNCNetInfo;
const fetched = jest.spyOn(globalThis, 'fetch').mockImplementation(() => new Promise(() => {}));
const state = (type) => ({ type, isConnected: type !== 'none' && type !== 'unknown', details: {} });
const network = createPhoneNetwork();

test.each([
  ['wifi', 'wifi'],
  ['cellular', 'cellular'],
  ['none', 'none'],
  ['vpn', 'other'],
  ['bluetooth', 'other'],
  ['unknown', 'other'],
])('asks the system afresh for its default link: %s is %s', async (type, connection) => {
  getCurrentState.mockResolvedValue(state(type));
  expect(await network.read()).toBe(connection);
  expect(getCurrentState).toHaveBeenLastCalledWith(undefined);
});

test('reports changes until stopped', () => {
  const listener = jest.fn();
  const stop = network.watch(listener);
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state('cellular'));
  stop();
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state('none'));
  expect(listener).toHaveBeenLastCalledWith('cellular');
});

test('NetInfo makes no request of its own', async () => {
  getCurrentState.mockResolvedValue(state('wifi'));
  await network.read();
  await settle();
  expect(fetched).not.toHaveBeenCalled();
});
