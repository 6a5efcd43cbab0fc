import { ignoreApiError } from '../../api/ApiError';
import * as referralsApi from '../../api/referrals';
import { recordsReceived, referralsReceived } from './recordsSlice';
import { removeReferrals } from './removeReferrals';

/** Rejects with `not_found`, and drops the referral, when the user can no longer see it. */
export const fetchRecord =
  (referralId, options) =>
  async (dispatch, _getState, { client }) => {
    try {
      const record = await referralsApi.getRecord(client, referralId, options);
      dispatch(recordsReceived([record]));
    } catch (error) {
      if (error.code === 'not_found') {
        dispatch(removeReferrals([referralId]));
      }
      throw error;
    }
  };

/** Brings a record up to date without the user waiting for it. */
export const refreshRecord = referralId => dispatch =>
  dispatch(fetchRecord(referralId, { isBackground: true })).catch(
    ignoreApiError,
  );

/** Stores the changed referral. After a refusal that means the cache is stale, refetches first. */
const sendChange =
  (referralId, sendRequest) =>
  async (dispatch, _getState, { client }) => {
    try {
      const referral = await sendRequest(client);
      dispatch(referralsReceived([referral]));
      return referral;
    } catch (error) {
      if (['version_conflict', 'not_found'].includes(error.code)) {
        await dispatch(refreshRecord(referralId));
      }
      throw error;
    }
  };

/**
 * `version` is the one that the user saw when they began the change, not the latest in the store.
 *
 * @param {{id: string, version: number}} referral
 * @param {{to: string, reason?: string, reasonCode?: string}} change
 */
export const changeStatus = ({ id, version }, change) =>
  sendChange(id, client =>
    referralsApi.changeStatus(client, id, { version, ...change }),
  );

export const assignReferral = ({ id, version }, assigneeId) =>
  sendChange(id, client =>
    referralsApi.updateReferral(client, id, { version, assigneeId }),
  );

export const markReviewed = ({ id }) =>
  sendChange(id, client => referralsApi.addReview(client, id));
