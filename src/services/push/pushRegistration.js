import { v4 as generateUuid } from 'uuid';

import { ignoreApiError } from '../../api/ApiError';
import { registerPushToken } from '../../api/notifications';
import { selectSyncCount } from '../../store/appStatusSlice';
import { selectIsLocked } from '../../store/lockSlice';
import {
  permissionRequested,
  pushTokenCreated,
  selectHasRequestedPermission,
  selectPushToken,
} from '../../store/notifications/pushSlice';
import { observeStore } from '../../store/observeStore';
import { combineCleanups } from '../../utils/combineCleanups';
import { showPush } from './systemNotifications';

function getOrCreatePushToken(store) {
  if (!selectPushToken(store.getState())) {
    store.dispatch(pushTokenCreated(generateUuid()));
  }
  return selectPushToken(store.getState());
}

/** Registers this phone with the gateway and the server, and shows the pushes that arrive. */
export function startPushRegistration({ store, client, socket, device }) {
  const gateway = device.createPushGateway({ socket });
  const token = getOrCreatePushToken(store);
  let isTokenSent = false;

  async function sendToken() {
    if (!isTokenSent) {
      await registerPushToken(client, token, { isBackground: true });
      isTokenSent = true;
    }
  }

  // Android reports 'denied' before its first prompt, so the status cannot tell whether to ask.
  function requestPermissionOnce() {
    const state = store.getState();
    if (!selectIsLocked(state) && !selectHasRequestedPermission(state)) {
      store.dispatch(permissionRequested());
      device.notifications.requestPermission();
    }
  }

  gateway.register(token);
  requestPermissionOnce();
  return combineCleanups([
    gateway.onMessage(payload => showPush({ store, device }, payload)),
    // A sync follows every sign-in, launch and reconnect, which also repeats a failed request.
    observeStore(store, selectSyncCount, () =>
      sendToken().catch(ignoreApiError),
    ),
    observeStore(store, selectIsLocked, requestPermissionOnce),
    () => gateway.unregister(),
  ]);
}
