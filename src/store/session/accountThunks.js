import * as accountApi from '../../api/account';
import { unlocked } from '../lockSlice';
import {
  accountReceived,
  biometricSetupCompleted,
  notificationSettingsChanged,
  selectIsSignedIn,
} from './sessionSlice';

export const fetchAccount =
  options =>
  async (dispatch, _getState, { client }) => {
    dispatch(accountReceived(await accountApi.getAccount(client, options)));
  };

export const setNotificationSetting =
  (settingName, isEnabled) =>
  async (dispatch, _getState, { client }) => {
    const changes = { [settingName]: isEnabled };
    await accountApi.updateNotificationSettings(client, changes);
    dispatch(notificationSettingsChanged(changes));
  };

/** Shows the system prompt and resolves to whether it unlocked the app. */
export const unlockApp =
  () =>
  async (dispatch, getState, { device }) => {
    const isAuthenticated =
      await device.biometrics.authenticate('Unlock Porchlight');
    // The session can end while the prompt is open.
    if (isAuthenticated && selectIsSignedIn(getState())) {
      dispatch(biometricSetupCompleted());
      dispatch(unlocked());
    }
    return isAuthenticated;
  };
