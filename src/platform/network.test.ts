import { DeviceEventEmitter } from 'react-native';

import { createNetworkService } from './network';

// Only the native module is mocked, so NetInfo's own reachability check runs and test/setup.ts
// fails the test if that check makes a request.
jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeModule', () => ({
  __esModule: true,
  default: {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  },
}));

async function subscribeToNetwork() {
  const listener = jest.fn();
  const unsubscribe = createNetworkService().subscribe(listener);
  await new Promise((resolve) => setTimeout(resolve));
  return { listener, unsubscribe };
}

function emitConnection(isConnected: boolean | null): void {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'unknown', isConnected });
}

test('reports the current connection without a reachability request', async () => {
  const { listener } = await subscribeToNetwork();

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('reports a lost connection', async () => {
  const { listener } = await subscribeToNetwork();

  emitConnection(false);

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('keeps the last state while the connection is unknown', async () => {
  const { listener } = await subscribeToNetwork();

  emitConnection(null);

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('stops reporting after unsubscribe', async () => {
  const { listener, unsubscribe } = await subscribeToNetwork();

  unsubscribe();
  emitConnection(false);

  expect(listener).not.toHaveBeenCalledWith(false);
});
