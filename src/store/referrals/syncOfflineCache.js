import * as referralsApi from '../../api/referrals';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import {
  selectIsSignedIn,
  selectUser,
  syncCompleted,
} from '../session/sessionSlice';
import { selectReferralIdsWithWork } from '../unsentWork/unsentWorkSelectors';
import {
  referralsEvicted,
  selectRecentReferralIds,
} from './recentReferralsSlice';
import {
  recordsReceived,
  referralsUncached,
  selectAllReferrals,
  selectReferral,
} from './recordsSlice';
import { refreshRecord } from './referralThunks';
import { removeReferrals } from './removeReferrals';

export const OFFLINE_REFERRAL_LIMIT = 500;
/** Comparing all records with the stored ones at once would block the UI. */
const MERGE_BATCH_SIZE = 50;

/** A referral that is missing from a full snapshot may only be older than all of it. */
function isPastSnapshot(referral, records) {
  return (
    records.length >= OFFLINE_REFERRAL_LIMIT &&
    Date.parse(referral.receivedAt) <=
      Date.parse(records[records.length - 1].referral.receivedAt)
  );
}

/** Unsent work outlives the cache, so only a request tells whether its referral is still visible. */
const fetchReferralsWithWork = () => (dispatch, getState) =>
  Promise.all(
    selectReferralIdsWithWork(getState())
      .filter(referralId => !selectReferral(getState(), referralId))
      .map(referralId => dispatch(refreshRecord(referralId))),
  );

/** Makes the cache equal to the server's snapshot of the newest referrals. */
export const syncOfflineCache =
  () =>
  async (dispatch, getState, { client }) => {
    // Read before the request: a referral that arrives during it is not in the snapshot, yet visible.
    const knownReferrals = selectAllReferrals(getState());
    const { items: records } = await referralsApi.getOfflineSnapshot(client, {
      isBackground: true,
    });

    const { branchIds } = selectUser(getState());
    const snapshotIds = new Set(records.map(record => record.referral.id));
    const olderIds = [];
    const removedIds = [];
    for (const referral of knownReferrals) {
      if (!snapshotIds.has(referral.id)) {
        const isOlder =
          branchIds.includes(referral.branchId) &&
          isPastSnapshot(referral, records);
        (isOlder ? olderIds : removedIds).push(referral.id);
      }
    }

    // A referral that left the store since the request began is no longer visible, yet in the snapshot.
    const knownIds = new Set(knownReferrals.map(referral => referral.id));
    const isStillVisible = ({ referral: { id } }) =>
      !knownIds.has(id) || selectReferral(getState(), id) !== undefined;

    for (let index = 0; index < records.length; index += MERGE_BATCH_SIZE) {
      const batch = records.slice(index, index + MERGE_BATCH_SIZE);
      dispatch(recordsReceived(batch.filter(isStillVisible)));
      await yieldToEventLoop();
      if (!selectIsSignedIn(getState())) {
        return;
      }
    }
    // A referral that was uncached on an earlier run can leave its chat and emails behind.
    // It may still be visible, so it is only evicted, which keeps its scan and drafts.
    const orphanedIds = selectRecentReferralIds(getState()).filter(
      referralId => !selectReferral(getState(), referralId),
    );
    dispatch(referralsUncached(olderIds));
    dispatch(referralsEvicted(orphanedIds));
    dispatch(removeReferrals(removedIds));
    dispatch(syncCompleted(Date.now()));
    await dispatch(fetchReferralsWithWork());
  };
