import NetInfo from '@react-native-community/netinfo';

import { isConnectionError } from '../api/ApiError';
import { onlineChanged } from '../store/appStatusSlice';
import { combineCleanups } from '../utils/combineCleanups';

const OFFLINE_POLL_INTERVAL_MS = 3_000;
const HEALTH_TIMEOUT_MS = 8_000;

/** Online means that our `/health` answers, so a captive portal or a server outage is offline. */
export function startConnectivity({ config, store, client, socket }) {
  NetInfo.configure({
    reachabilityUrl: `${config.apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.status === 200,
    reachabilityShortTimeout: OFFLINE_POLL_INTERVAL_MS,
    reachabilityRequestTimeout: HEALTH_TIMEOUT_MS,
    useNativeReachability: false,
    shouldFetchWiFiSSID: false,
  });

  return combineCleanups([
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      // `isInternetReachable` is null while a check is running.
      if (isConnected === false || isInternetReachable !== null) {
        store.dispatch(
          onlineChanged(isConnected !== false && isInternetReachable),
        );
      }
    }),
    client.subscribe('error', error => {
      if (isConnectionError(error)) {
        NetInfo.refresh();
      }
    }),
    socket.subscribe('closed', () => NetInfo.refresh()),
    socket.subscribe('ready', () => NetInfo.refresh()),
  ]);
}
