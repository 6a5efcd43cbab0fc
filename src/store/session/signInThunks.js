import * as accountApi from '../../api/account';
import { sessionExpired } from '../accountActions';
import { unlocked } from '../lockSlice';
import { endAccess, TOKEN_ENTRY_NAME, wipeAccount } from './endSessionThunks';
import { isSessionOver } from './sessionExpiry';
import {
  selectIsBiometricSetupComplete,
  selectIsSignedIn,
  selectSession,
  selectUser,
  signedIn,
} from './sessionSlice';

/** Runs at launch, before anything renders. */
export const restoreSession =
  () =>
  async (dispatch, getState, { client, device, flushStore }) => {
    const token = await device.secureStorage.getItem(TOKEN_ENTRY_NAME);
    // iOS keeps keychain entries after an uninstall, so a token alone proves nothing.
    if (!token || !selectUser(getState())) {
      await dispatch(wipeAccount());
      return;
    }
    client.setToken(token);
    // An earlier expiry is repeated, because the app may have been killed before its cache was deleted.
    if (
      !selectIsSignedIn(getState()) ||
      isSessionOver(selectSession(getState()), Date.now())
    ) {
      dispatch(sessionExpired());
      await flushStore();
    }
  };

/** A refusal wipes the phone only when `email` is the stored user's own address. */
const sendSignInRequest = (email, request) => async (dispatch, getState) => {
  try {
    return await request;
  } catch (error) {
    const isStoredUser =
      selectUser(getState())?.email.toLowerCase() === email.toLowerCase();
    if (error.code === 'access_ended' && isStoredUser) {
      await dispatch(endAccess());
    }
    throw error;
  }
};

/** Resolves to the number of seconds until a resend is allowed. */
export const requestCode =
  email =>
  async (dispatch, _getState, { client }) => {
    const request = accountApi.requestCode(client, email);
    const response = await dispatch(sendSignInRequest(email, request));
    return response.resendAfterSeconds;
  };

export const verifyCode =
  ({ email, code }) =>
  async (dispatch, getState, { client, device, storage, flushStore }) => {
    const request = accountApi.verifyCode(client, { email, code });
    const { token, ...session } = await dispatch(
      sendSignInRequest(email, request),
    );

    const storedUser = selectUser(getState());
    if (storedUser && storedUser.id !== session.user.id) {
      await dispatch(wipeAccount());
    }
    await storage.createKey();
    await device.secureStorage.setItem(TOKEN_ENTRY_NAME, token);
    client.setToken(token);

    if (selectIsBiometricSetupComplete(getState())) {
      dispatch(unlocked());
    }
    dispatch(signedIn({ ...session, signedInAt: Date.now() }));
    await flushStore();
  };
