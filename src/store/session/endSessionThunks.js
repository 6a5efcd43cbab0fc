import * as accountApi from '../../api/account';
import { accountCleared, sessionExpired } from '../accountActions';
import { selectPushToken } from '../notifications/pushSlice';
import { accessEnded, selectIsSignedIn } from './sessionSlice';

export const TOKEN_ENTRY_NAME = 'sessionToken';

/**
 * Removes everything about the account from the phone. A step that fails does not stop the others,
 * and a launch without an account runs the wipe again.
 */
export const wipeAccount =
  () =>
  async (dispatch, _getState, { client, device, storage }) => {
    client.setToken(null);
    dispatch(accountCleared());
    await Promise.allSettled([
      storage.destroy(),
      device.secureStorage.removeItem(TOKEN_ENTRY_NAME),
      device.files.removeAllFiles(),
      device.notifications.cancelAll(),
    ]);
  };

export const endAccess = () => async dispatch => {
  const wipe = dispatch(wipeAccount());
  dispatch(accessEnded());
  await wipe;
};

/** Wipes at once, offline too. A session that the server never hears about expires when idle. */
export const signOut =
  () =>
  async (dispatch, getState, { client }) => {
    accountApi.signOut(client, selectPushToken(getState())).catch(() => {});
    await dispatch(wipeAccount());
  };

/** Keeps the token: the server still answers it with `access_ended` once the user is removed. */
export const expireSession =
  () =>
  async (dispatch, getState, { client, flushStore }) => {
    if (selectIsSignedIn(getState())) {
      client.cancelRequests();
      dispatch(sessionExpired());
      await flushStore();
    }
  };
