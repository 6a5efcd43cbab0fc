import NetInfo from '@react-native-community/netinfo';

import { startConnectivity } from '../../src/services/connectivity';
import { selectIsOnline } from '../../src/store/appStatusSlice';
import { CONFIG, createTestRuntime } from '../support/createTestRuntime';

let runtime;

beforeEach(async () => {
  jest.clearAllMocks();
  runtime = await createTestRuntime();
  startConnectivity(runtime);
});

test('checks reachability against our own server', () => {
  expect(NetInfo.configure.mock.calls[0][0].reachabilityUrl).toBe(
    `${CONFIG.apiUrl}/health`,
  );
});

test.each([
  [{ isConnected: false, isInternetReachable: null }, false],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: true }, true],
])('%j gives isOnline=%s', (networkState, expected) => {
  const [listener] = NetInfo.addEventListener.mock.calls[0];

  listener(networkState);

  expect(selectIsOnline(runtime.store.getState())).toBe(expected);
});

test('a request that cannot connect triggers a reachability check', async () => {
  await runtime.client.get('/unreachable').catch(() => {});

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
