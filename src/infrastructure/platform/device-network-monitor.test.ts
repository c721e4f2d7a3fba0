import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createDeviceNetworkMonitor } from './device-network-monitor';

async function startMonitor() {
  const listener = jest.fn();
  const removeListener = createDeviceNetworkMonitor().addConnectionListener(listener);
  await jest.advanceTimersByTimeAsync(0);
  return { listener, removeListener };
}

function emitNetworkState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

beforeEach(() => {
  jest.useFakeTimers();
  // Only the native half of NetInfo is mocked, so its reachability logic runs. As on iOS, the
  // native state has no isInternetReachable field, which is what starts the default poll.
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  global.fetch = jest.fn(async () => ({ status: 204 }));
});
afterEach(() => jest.useRealTimers());

it('reports the current state', async () => {
  const { listener } = await startMonitor();

  expect(listener).toHaveBeenLastCalledWith(true);
});

it.each([
  [{ type: 'none', isConnected: false }, false],
  [{ type: 'cellular', isConnected: true }, true],
  [{ type: 'unknown', isConnected: null }, true],
])('reports a change to %j as %s', async (state, expected) => {
  const { listener } = await startMonitor();
  listener.mockClear();

  emitNetworkState(state);

  expect(listener).toHaveBeenLastCalledWith(expected);
});

it('stops calling a removed listener', async () => {
  const { listener, removeListener } = await startMonitor();

  removeListener();
  emitNetworkState({ type: 'none', isConnected: false });

  expect(listener).not.toHaveBeenCalledWith(false);
});

it('makes no reachability request', async () => {
  await startMonitor();

  await jest.advanceTimersByTimeAsync(120_000);

  expect(fetch).not.toHaveBeenCalled();
});
